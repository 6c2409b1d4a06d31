import type { TextInputProps } from 'react-native';

/** react-native-web's `selectTextOnFocus` selects on a timer, which can fire after a quick first digit and lose it. */
export const SELECT_ON_FOCUS: TextInputProps = {
  onFocus: (event) => (event.target as unknown as HTMLInputElement).select(),
};
