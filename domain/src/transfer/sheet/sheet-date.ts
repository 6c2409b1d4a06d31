/** How three bare numbers can be meant. `reiwa` is 8.5.3 for 令和8年5月3日. */
export type DateOrder = 'ymd' | 'mdy' | 'dmy' | 'reiwa';

export type WrittenDate =
  | { readonly kind: 'exact'; readonly date: string }
  | { readonly kind: 'numbers'; readonly readings: ReadonlyMap<DateOrder, string> }
  | { readonly kind: 'partial'; readonly year?: number; readonly month: number; readonly day?: number };

const YEARS = { min: 1989, max: 2099 };
const BEFORE_REIWA = 2018;
const BEFORE_HEISEI = 1988;
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const LEAP_YEAR = 2000;

/** YYYY-MM-DD, or undefined for a day that the calendar lacks. */
export function isoDate(year: number, month: number, day: number): string | undefined {
  if (!(year >= YEARS.min && year <= YEARS.max)) return undefined;
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day ? date.toISOString().slice(0, 10) : undefined;
}

const fullYear = (digits: string): number => (digits.length === 2 ? 2000 + Number(digits) : Number(digits));

function exact(year: number, month: number, day: number): WrittenDate | undefined {
  const date = isoDate(year, month, day);
  return date ? { kind: 'exact', date } : undefined;
}

function partial(year: number | undefined, month: number, day?: number): WrittenDate | undefined {
  return isoDate(year ?? LEAP_YEAR, month, day ?? 1) ? { kind: 'partial', year, month, day } : undefined;
}

/** Drops the weekday, the time and the last day of an exam that takes several, and turns an era into a year. */
function plainDate(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‐-―−ー]/g, '-')
    .replace(/\([^)\d]*\)|[月火水木金土日]曜日?|\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*\b[.,]?/g, '')
    .replace(/(t|,?\s+)\d{1,2}[:時]\d.*$/, '')
    .replace(/\s*[~〜・].*$/, '')
    .replace(/^(.*[/月]\s*\d{1,2}日?)\s*[-,、]\s*(\d{1,2}[/月])?\d{1,2}日?$/, '$1')
    .trim()
    .replace(/^(令和?|r|平成?|h)\.?\s*(元|\d{1,2})/, (_, era: string, year: string) =>
      String((/[令r]/.test(era) ? BEFORE_REIWA : BEFORE_HEISEI) + (year === '元' ? 1 : Number(year))),
    );
}

function readNumbers(a: string, b: string, c: string): WrittenDate | undefined {
  if (a.length === 4) return exact(Number(a), Number(b), Number(c));
  const candidates: [DateOrder, string | undefined][] = [
    ['ymd', isoDate(fullYear(a), Number(b), Number(c))],
    ['mdy', isoDate(fullYear(c), Number(a), Number(b))],
    ['dmy', isoDate(fullYear(c), Number(b), Number(a))],
    ['reiwa', a.length === 1 ? isoDate(BEFORE_REIWA + Number(a), Number(b), Number(c)) : undefined],
  ];
  const readings = new Map(candidates.filter((each): each is [DateOrder, string] => each[1] !== undefined));
  return readings.size > 0 ? { kind: 'numbers', readings } : undefined;
}

function readMonthName(month: number, [first, second]: readonly string[]): WrittenDate | undefined {
  if (first?.length === 4) return second ? exact(Number(first), month, Number(second)) : partial(Number(first), month);
  return second
    ? exact(fullYear(second), month, Number(first))
    : partial(undefined, month, first ? Number(first) : undefined);
}

function readDigits(digits: string): WrittenDate | undefined {
  if (digits.length === 8)
    return exact(Number(digits.slice(0, 4)), Number(digits.slice(4, 6)), Number(digits.slice(6)));
  // A date cell that lost its format shows the days since the end of 1899.
  const date = new Date(Date.UTC(1899, 11, 30 + Number(digits)));
  return exact(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
}

/** What a cell says of a date, without guessing what it leaves open. Undefined when it is no date. */
export function readDate(text: string): WrittenDate | undefined {
  if (text.length > 60) return undefined;
  const plain = plainDate(text);
  const numbers = plain.match(/\d+/g) ?? [];
  const [a, b, c] = numbers;
  if (numbers.length > 3) return undefined;

  const words = plain.replace(/(\d)(st|nd|rd|th)\b/, '$1').replace(/[\d\s/.,-]/g, '');
  const month = /^[a-z]{3,9}$/.test(words) ? MONTHS.indexOf(words.slice(0, 3)) + 1 : 0;
  if (month > 0) return c ? undefined : readMonthName(month, numbers);
  if (!a || !/^年?月?日?$/.test(words)) return undefined;

  if (/^(\d{8}|\d{5}(\.\d+)?)$/.test(plain)) return readDigits(a);
  if (b && c) {
    if (!words.includes('年')) return readNumbers(a, b, c);
    return exact(a.length === 1 ? BEFORE_REIWA + Number(a) : fullYear(a), Number(b), Number(c));
  }
  if (!b) return words === '月' ? partial(undefined, Number(a)) : undefined;
  if (a.length === 4 || words.includes('年')) return partial(fullYear(a), Number(b));
  return partial(undefined, Number(a), Number(b));
}
