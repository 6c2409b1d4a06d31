import { type ReactElement, type Ref, useCallback, useRef } from 'react';
import { type TextInput, useWindowDimensions } from 'react-native';
import { scaled } from '../platform/typeface';
import { Input, type InputProps } from './input';

/** The number box at the end of a row. It widens with the text size, so that 12.5 or 1000 is never cut. */
export function PointsInput(props: InputProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return <Input numeric {...props} style={{ width: scaled(76 * Math.max(1, fontScale)) }} />;
}

/** Gives each box of a column the props that make Next move to the one below. */
export function useNextDown(): (index: number) => { readonly ref: Ref<TextInput>; readonly onNext: () => void } {
  const inputs = useRef<(TextInput | null)[]>([]);
  return useCallback(
    (index) => ({
      ref: (input) => {
        inputs.current[index] = input;
      },
      onNext: () => {
        const below = inputs.current.slice(index + 1).find(Boolean);
        if (below) below.focus();
        else inputs.current[index]?.blur();
      },
    }),
    [],
  );
}
