import type { Language } from '@grade/domain/catalog/papers';

/** To the minute, in the device's time zone. */
export const formatMoment = (time: number | string, language: Language): string =>
  new Date(time).toLocaleString(language === 'ja' ? 'ja-JP' : 'en-GB', {
    month: 'short',
    day: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
  });
