import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import { Box } from '../platform/elements';
import { themedStyles } from './theme';

interface MeterProps {
  /** 0 to 1. */
  readonly share: number;
  /** How much more is still to be scored, 0 to 1. */
  readonly open?: number;
  /** Where the target stands, 0 to 1. */
  readonly mark?: number | null;
  readonly color?: string;
  /** Makes it a progress bar. Without a label it only repeats the figures beside it. */
  readonly label?: string;
}

const percent = (share: number): number => Math.round(Math.min(1, Math.max(0, share || 0)) * 1000) / 10;
const width = (share: number): DimensionValue => `${percent(share)}%`;

export function Meter({ share, open = 0, mark, color, label }: MeterProps): ReactElement {
  const styles = useStyles();
  const meaning = label
    ? ({
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(percent(share)),
      } as const)
    : { 'aria-hidden': true };
  return (
    <Box {...meaning} style={styles.track}>
      {open > 0 && <Box style={[styles.open, { width: width(share + open) }]} />}
      <Box style={[styles.fill, { width: width(share) }, color ? { backgroundColor: color } : null]} />
      {typeof mark === 'number' && <Box style={[styles.mark, { left: width(mark) }]} />}
    </Box>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 4, marginVertical: 4, backgroundColor: colors.rule },
  fill: { height: 4, backgroundColor: colors.accent },
  open: { position: 'absolute', height: 4, backgroundColor: colors.page, borderWidth: 1, borderColor: colors.accent },
  mark: { position: 'absolute', top: -4, width: 2, height: 12, marginLeft: -1, backgroundColor: colors.ink },
}));
