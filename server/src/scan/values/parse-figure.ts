import { DEVIATION_POSSIBLE } from '@grade/domain/records/result';
import { FULL_MARKS_MAX } from '@grade/domain/records/subject';

/** One thing that some text may stand for. The weight is 1 where it is plainly written, and less for a repair. */
export interface Guess<T> {
  readonly value: T;
  readonly weight: number;
}

export const isFullMarks = (value: number): boolean => value >= 10 && value <= FULL_MARKS_MAX && value % 5 === 0;

/** Those of nearly every paper. */
export const USUAL_FULL_MARKS = /^(?:[12]00|50)$/;

const tidy = (text: string): string =>
  text
    .trim()
    .replace(/,/g, '.')
    .replace(/^[./ ]+|[./ ]+$|点|満/g, '');

export function parseNumber(text: string): Guess<number>[] {
  const plain = tidy(text);
  if (/^(0|[1-9]\d{0,3})(\.\d\d?)?$/.test(plain)) return [{ value: Number(plain), weight: 1 }];
  return /^\d[\d ]{1,3}$/.test(plain) ? [{ value: Number(plain.replaceAll(' ', '')), weight: 0.4 }] : [];
}

/** The decimal point is what gets lost most, and 673 can only be 67.3. */
export function parseDeviation(text: string, decimalsExpected: boolean): Guess<number>[] {
  const plain = tidy(text).replace(/ ?\. ?/, '.');
  const pointless = /^(\d\d) ?(\d)$/.exec(plain);
  if (pointless) return [{ value: Number(`${pointless[1]}.${pointless[2]}`), weight: 0.9 }];
  return parseNumber(plain)
    .filter(({ value }) => value >= DEVIATION_POSSIBLE.min && value <= DEVIATION_POSSIBLE.max)
    .map((guess) => (decimalsExpected && !/^\d+\.\d+$/.test(plain) ? { ...guess, weight: 0.2 } : guess));
}

/** Gives a/b as [a, b], and "b点中a" likewise. A slash may have been dropped, or read as 1 or 7. */
export function parsePair(text: string): Guess<readonly [number, number]>[] {
  const plain = tidy(text).replace(/^(.+)中(.+)$/, '$2/$1');
  const halves = plain.split(/ *\/ */);
  const pairOf = (first: string, second: string, weight: number): Guess<readonly [number, number]>[] =>
    parseNumber(first).flatMap((a) =>
      parseNumber(second).map((b) => ({ value: [a.value, b.value] as const, weight: weight * a.weight * b.weight })),
    );
  if (halves.length > 1) return halves.length === 2 ? pairOf(halves[0] ?? '', halves[1] ?? '', 1) : [];

  const spaced = /^(\d+) (?:[17] ?)?([125]0+)$/.exec(plain);
  if (spaced) return pairOf(spaced[1] ?? '', spaced[2] ?? '', 0.8);
  const digits = plain.replaceAll(' ', '');
  return ['1000', '200', '100', '50'].flatMap((full) => {
    if (!digits.endsWith(full)) return [];
    const first = digits.slice(0, -full.length);
    const guesses = [
      ...pairOf(first, full, 0.6),
      ...(/[17]$/.test(first) ? pairOf(first.slice(0, -1), full, 0.4) : []),
    ];
    return guesses.filter(({ value }) => value[0] <= value[1]);
  });
}

export type GradeScale = 'letter' | 'letterAndDigit' | 'number';

const LIKE_A_LETTER: Readonly<Record<string, string>> = { 8: 'B', 0: 'D', O: 'D', 5: 'S', $: 'S', 4: 'A' };

export function scaleOf(grade: string): GradeScale {
  if (/^\d+$/.test(grade)) return 'number';
  return /^.[1-3Il]$/.test(grade) ? 'letterAndDigit' : 'letter';
}

export function parseGrade(text: string, scale: GradeScale): Guess<string>[] {
  const plain = text
    .replace(/[ ().]/g, '')
    .replace(/(?<=.)[Il]/, '1')
    .toUpperCase();
  if (scale === 'number') return /^(10|[1-9])$/.test(plain) ? [{ value: plain, weight: 1 }] : [];
  const value = (LIKE_A_LETTER[plain.charAt(0)] ?? plain.charAt(0)) + plain.slice(1);
  if (!/^[SA-G][1-3+-]?$/.test(value)) return [];
  return [{ value, weight: (value === plain ? 1 : 0.7) * (scaleOf(value) === scale ? 1 : 0.3) }];
}

/** Higher is better: S over A over B, A1 over A2, 9 over 1. */
export function standingOf(grade: string): number {
  if (/^\d+$/.test(grade)) return Number(grade);
  return -10 * 'SABCDEFG'.indexOf(grade.charAt(0)) - (Number(grade.charAt(1)) || 0);
}
