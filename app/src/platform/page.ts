import { Appearance } from 'react-native';

// What the browser shows around the app. A phone has no page title or address.

export function announcePage(_title: string): void {}

export function forgetAddress(): void {}

export function setPageLanguage(_language: string): void {}

/** Makes the keyboard and system dialogs follow the theme chosen in Settings. */
export function setPageScheme(scheme: 'light' | 'dark' | 'system', _background: string): void {
  Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme);
}
