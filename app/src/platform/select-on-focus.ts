import type { TextInputProps } from 'react-native';

/** So that typing replaces the old number. */
export const SELECT_ON_FOCUS: TextInputProps = { selectTextOnFocus: true };
