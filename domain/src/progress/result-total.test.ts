import fc from 'fast-check';
import Fraction from 'fraction.js';
import { expect, test } from 'vitest';
import { withRecords } from '../records/library';
import { allResults } from '../records/select';
import { percentOf } from '../scoring/exact';
import { resultTotal } from './result-total';
import { exam, libraryOf, subject } from './testing/library-of';

function totalOf(scores: Parameters<typeof exam>[1]) {
  const library = libraryOf(exam('2026-05-01', scores));
  return resultTotal(library, allResults(library)[0]!);
}

test('sums the papers with a score, each out of its own full marks', () => {
  expect(totalOf({ japanese: 150, math1A: { raw: 30, fullMarks: 50 }, physics: 0 })).toEqual({
    raw: 180,
    fullMarks: 350,
    percent: 51.4,
    papers: 3,
  });
});

test('blank and not-sat papers add no full marks', () => {
  expect(totalOf({ math1A: 80, physics: {}, chemistry: { raw: 10, notSat: true } })).toMatchObject({ percent: 80 });
  expect(totalOf({ physics: { deviation: 60 } })).toBeNull();
});

test('国語 and its parts never both count', () => {
  const parts = { modernJapanese: 80, classicalJapanese: 30, classicalChinese: 40 };
  const once = { raw: 150, fullMarks: 200, percent: 75, papers: 1 };
  expect(totalOf({ japanese: 150, ...parts })).toEqual(once);
  expect(totalOf({ japanese: {}, ...parts })).toEqual(once);
  expect(totalOf({ modernJapanese: 55 })).toEqual({ raw: 55, fullMarks: 110, percent: 50, papers: 1 });
});

test('of two subjects linked to one paper, only the better counts', () => {
  const twin = subject('物理Ⅱ');
  const linked = { ...twin, data: { ...twin.data, paper: 'physics' } };
  const library = withRecords(libraryOf(exam('2026-05-01', { physics: 70, 物理Ⅱ: 90 })), [linked]);
  expect(resultTotal(library, allResults(library)[0]!)).toEqual({ raw: 90, fullMarks: 100, percent: 90, papers: 1 });
});

test('decimals add exactly', () => {
  expect(totalOf({ physics: 0.1, chemistry: 0.2 })?.raw).toBe(0.3);
});

test('a percentage is the exact fraction rounded half up', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 3000 }), fc.nat(), (fullMarks, any) => {
      const tenths = any % (fullMarks * 10 + 1);
      expect(percentOf(tenths / 10, fullMarks)).toBe(new Fraction(tenths * 10, fullMarks).round(1).valueOf());
    }),
    { seed: 1, numRuns: 2000, examples: [[400, 290]] },
  );
});

test('a total keeps its identity while other results change', () => {
  const library = libraryOf(exam('2026-05-01', { physics: 70 }));
  const result = allResults(library)[0]!;
  const before = resultTotal(library, result);
  const others = exam('2026-06-01', { physics: 80 }).filter(({ type }) => type !== 'subject');
  expect(resultTotal(withRecords(library, others), result)).toBe(before);
});
