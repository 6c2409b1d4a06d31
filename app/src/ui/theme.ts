import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, type Colors, type Scheme } from './tokens';

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = (): Scheme => useContext(SchemeContext);
export const useColors = (): Colors => COLORS[useScheme()];

/** Gives a hook for a style sheet that is built once for each scheme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  return function useStyles() {
    const scheme = useScheme();
    sheets[scheme] ??= StyleSheet.create(build(COLORS[scheme]));
    return sheets[scheme];
  };
}
