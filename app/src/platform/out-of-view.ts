import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ViewStyle } from 'react-native';

// Ways to spare a browser the work of what is out of view. A phone's navigator and scroll view see to that.

export const BEHIND: ViewStyle = {};

export const STACKED: NativeStackNavigationOptions = {};

export const BELOW_FOLD: ViewStyle = {};
