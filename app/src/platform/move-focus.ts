import { AccessibilityInfo, type View } from 'react-native';

/** Takes the screen reader to a control. The caller scrolls. */
export function moveFocus(control: View): void {
  AccessibilityInfo.sendAccessibilityEvent(control, 'focus');
}

/** A phone's screen reader finds a new screen, and its way back from a dialog, by itself. */
export function recoverFocus(): void {}
