import type { Language } from '@grade/domain/catalog/papers';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { useSyncExternalStore } from 'react';
import { NAMESPACES } from './namespaces';

/** The first of the device's languages that the app speaks, else Japanese. */
function systemLanguage(): Language {
  const codes = getLocales().map((locale) => locale.languageCode);
  return codes.find((code) => code === 'ja' || code === 'en') ?? 'ja';
}

const texts = (language: Language): Record<string, object> =>
  Object.fromEntries(Object.entries(NAMESPACES).map(([name, both]) => [name, both[language]]));

export function speak(choice: Language | 'system'): Language {
  const language = choice === 'system' ? systemLanguage() : choice;
  if (!i18next.isInitialized) {
    void i18next.init({
      lng: language,
      resources: { ja: texts('ja'), en: texts('en') },
      defaultNS: 'common',
      initAsync: false,
      // React shows text as text, so escaping would only garble names.
      interpolation: { escapeValue: false },
    });
  } else if (i18next.language !== language) void i18next.changeLanguage(language);
  return language;
}

function onLanguageChange(notify: () => void): () => void {
  i18next.on('languageChanged', notify);
  return () => i18next.off('languageChanged', notify);
}

export function useLanguage(): Language {
  return useSyncExternalStore(onLanguageChange, () => (i18next.language === 'en' ? 'en' : 'ja'));
}
