import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '../platform/elements';
import { Caption } from './text';
import { space } from './tokens';

/** Short captions side by side. A narrow screen breaks the line between them, never inside "128 / 200". */
export function Facts({ facts }: { readonly facts: readonly string[] }): ReactElement {
  return (
    <Box style={styles.line}>
      {facts.map((fact) => (
        <Caption key={fact} style={styles.fact}>
          {fact}
        </Caption>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.m },
  fact: { flexShrink: 1 },
});
