import type { ReactElement } from 'react';
import { Box } from '../platform/elements';
import { Text } from './text';
import { themedStyles } from './theme';

interface HeadlineProps {
  readonly value: string;
  /** The full total or the unit, as in "/ 225". */
  readonly suffix?: string;
}

/** The screen's one large number, over a highlighter stroke. It reads as one text: "174.3 / 225". */
export function Headline({ value, suffix }: HeadlineProps): ReactElement {
  const styles = useStyles();
  return (
    <Box style={styles.box}>
      <Box style={styles.stroke} />
      <Text size="headline" bold maxFontSizeMultiplier={1.5}>
        {value}
        {suffix ? <Text size="title">{` ${suffix}`}</Text> : null}
      </Text>
    </Box>
  );
}

const useStyles = themedStyles((colors) => ({
  box: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: 2 },
  stroke: { position: 'absolute', left: 0, right: 0, bottom: 3, height: 14, backgroundColor: colors.highlighter },
}));
