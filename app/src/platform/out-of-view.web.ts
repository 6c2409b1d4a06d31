import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ViewStyle } from 'react-native';

/** A page behind another, out of the keyboard's way. Unlike `display: none` this keeps its layout for the way back. */
export const BEHIND = (
  CSS.supports('content-visibility', 'hidden') ? { contentVisibility: 'hidden' } : { display: 'none' }
) as ViewStyle;

/** Stops the stack from setting `display: none` on the pages under the top one, which `BEHIND` hides instead. */
export const STACKED: NativeStackNavigationOptions = { presentation: 'transparentModal' };

/** Laid out once it is scrolled near. The margin keeps focus rings whole. */
export const BELOW_FOLD = {
  contentVisibility: 'auto',
  containIntrinsicHeight: 'auto 600px',
  overflowClipMargin: '4px',
} as ViewStyle;
