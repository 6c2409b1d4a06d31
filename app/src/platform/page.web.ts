import { recoverFocus } from './move-focus';

export function announcePage(title: string): void {
  document.title = title;
  recoverFocus();
}

/** So that the next person to sign in here starts at Home. */
export function forgetAddress(): void {
  history.replaceState(null, '', '/');
}

export function setPageLanguage(language: string): void {
  document.documentElement.lang = language;
}

export function setPageScheme(scheme: 'light' | 'dark' | 'system', background: string): void {
  document.documentElement.style.colorScheme = scheme === 'system' ? 'light dark' : scheme;
  document.body.style.backgroundColor = background;
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', background);
}
