import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from './text';
import { space } from './tokens';

/** Short captions side by side. A narrow screen breaks the line between them, never inside "128 / 200". */
export function Facts({ facts }: { readonly facts: readonly string[] }): ReactElement {
  return (
    <View style={styles.line}>
      {facts.map((fact) => (
        <Caption key={fact} style={styles.fact}>
          {fact}
        </Caption>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.m },
  fact: { flexShrink: 1 },
});
