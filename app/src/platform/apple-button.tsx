import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';

export interface AppleButtonProps {
  readonly scheme: 'light' | 'dark';
  readonly height: number;
  readonly radius: number;
  readonly onPress: () => void;
  /** For where the system has no such button. */
  readonly plain: ReactElement;
}

/** The system's own, which App Review asks for. It words and translates itself. */
export function AppleButton({ scheme, height, radius, onPress }: AppleButtonProps): ReactElement {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={scheme === 'dark' ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={radius}
      style={{ height }}
      onPress={onPress}
    />
  );
}
