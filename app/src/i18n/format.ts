import type { Language } from '@grade/domain/catalog/papers';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** Words a YYYY-MM-DD calendar date without making a moment of it, so no time zone can move it. */
export function formatDate(date: string, language: Language): string {
  const [year, month = 1, day] = date.split('-').map(Number);
  return language === 'ja' ? `${year}年${month}月${day}日` : `${day} ${MONTHS[month - 1]} ${year}`;
}

/** One decimal place, or more where the value has them (a target of 180.25), so nothing shown is rounded twice. */
export function formatPoints(value: number): string {
  return Number.isInteger(value) ? value.toFixed(1) : formatPlain(value);
}

/** With no trailing zeros: 225, 12.5. */
export const formatPlain = (value: number): string => String(Number(value.toFixed(4)));

/** +5.0, −5.0 or ±0.0. */
export function formatSigned(value: number): string {
  return `${value > 0 ? '+' : value < 0 ? '−' : '±'}${formatPoints(Math.abs(value))}`;
}

export function formatMonth(date: string, language: Language): string {
  const month = Number(date.slice(5, 7));
  return language === 'ja' ? `${month}月` : `${MONTHS[month - 1]}`;
}

/** 1/16 or 16 Jan, where the year goes without saying. */
export function formatDayOfYear(date: string, language: Language): string {
  const day = Number(date.slice(8));
  return language === 'ja' ? `${Number(date.slice(5, 7))}/${day}` : `${day} ${formatMonth(date, language)}`;
}
