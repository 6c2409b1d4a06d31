import type { ViewStyle } from 'react-native';

// Styles that spare a browser the work of what is out of view. A phone's navigator and scroll view see to that.

export const BEHIND: ViewStyle = {};

export const BELOW_FOLD: ViewStyle = {};
