import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Inline } from './layout';
import { space } from './tokens';

/** A few live figures for a Screen's `pinned`. */
export function PinnedLine({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <Inline wrap spread align="baseline" gap="none" style={styles.line}>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({ line: { columnGap: space.m, paddingVertical: space.s } });
