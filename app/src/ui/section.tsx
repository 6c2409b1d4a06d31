import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { themedStyles } from './theme';
import { space } from './tokens';

interface SectionProps {
  readonly title: string;
  /** A plain button at the end of the title line. */
  readonly action?: ReactNode;
  /** Rows sit flush under the title. Anything else wants `padded`. */
  readonly padded?: boolean;
  readonly children?: ReactNode;
}

export function Section({ title, action, padded, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={padded && styles.padded}>
      <View style={styles.titleLine}>
        <Text role="heading" aria-level={2} bold style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

/** Holds a screen's headline. */
export function Panel({ children }: { readonly children: ReactNode }): ReactElement {
  return <View style={useStyles().panel}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  padded: { gap: space.m },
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
