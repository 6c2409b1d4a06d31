import type { ReactElement, ReactNode } from 'react';
import { Box } from '../platform/elements';
import { BELOW_FOLD } from '../platform/out-of-view';
import { Text } from './text';
import { themedStyles } from './theme';
import { space } from './tokens';

interface SectionProps {
  readonly title: string;
  /** A plain button at the end of the title line. */
  readonly action?: ReactNode;
  /** Rows sit flush under the title. Anything else wants `padded`. */
  readonly padded?: boolean;
  /** A long section that starts under a phone's first screenful. */
  readonly belowFold?: boolean;
  readonly children?: ReactNode;
}

export function Section({ title, action, padded, belowFold, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <Box style={[padded && styles.padded, belowFold && styles.belowFold]}>
      <Box style={styles.titleLine}>
        <Text role="heading" aria-level={2} bold style={styles.title}>
          {title}
        </Text>
        {action}
      </Box>
      {children}
    </Box>
  );
}

/** Holds a screen's headline. */
export function Panel({ children }: { readonly children: ReactNode }): ReactElement {
  return <Box style={useStyles().panel}>{children}</Box>;
}

const useStyles = themedStyles((colors) => ({
  padded: { gap: space.m },
  belowFold: BELOW_FOLD,
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderBottomWidth: 1.5,
    borderColor: colors.ink,
  },
  title: { flexShrink: 1, paddingVertical: space.s },
  panel: {
    gap: space.s,
    padding: space.l,
    backgroundColor: colors.tint,
    borderLeftWidth: 3,
    borderColor: colors.rule,
  },
}));
