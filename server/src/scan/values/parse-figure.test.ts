import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseDeviation, parseGrade, parseNumber, parsePair } from './parse-figure';

const RUNS = { seed: 20270116, numRuns: 1000 };
const values = (guesses) => guesses.map(({ value }) => value);

test.each([
  ['78/100', [[78, 100]]],
  ['78点 / 100点', [[78, 100]]],
  ['200点満点中142点', [[142, 200]]],
  ['89 100', [[89, 100]]],
  ['781100', [[78, 100]]],
  ['78/100/3', []],
  ['78', []],
])('the pair %s', (text, pairs) => expect(values(parsePair(text))).toEqual(pairs));

test.each([
  ['67.3', [67.3]],
  ['673', [67.3]],
  ['67 3', [67.3]],
  ['67,3', [67.3]],
  ['19.4', [19.4]],
  ['6731', []],
])('the deviation %s', (text, deviations) => expect(values(parseDeviation(text, true))).toEqual(deviations));

test.each([
  ['8', 'letter', ['B']],
  ['0', 'letter', ['D']],
  ['8', 'number', ['8']],
  ['Al', 'letterAndDigit', ['A1']],
  ['11', 'number', []],
  ['X', 'letter', []],
])('the grade %s on a %s scale', (text, scale, grades) => expect(values(parseGrade(text, scale))).toEqual(grades));

test('what is plainly printed is read at full weight, and as nothing else', () => {
  fc.assert(
    fc.property(fc.nat(1000), fc.nat(1000), fc.integer({ min: 100, max: 999 }), (raw, full, tenths) => {
      expect(parseNumber(`${raw}点`)).toEqual([{ value: raw, weight: 1 }]);
      expect(parsePair(`${raw}/${full}`)).toEqual([{ value: [raw, full], weight: 1 }]);
      expect(parseDeviation((tenths / 10).toFixed(1), true)).toEqual([{ value: tenths / 10, weight: 1 }]);
    }),
    RUNS,
  );
});

test('a pair whose slash is lost or misread keeps its true value among the repairs', () => {
  const slash = fc.constantFrom('', ' ', '1', '7');
  fc.assert(
    fc.property(fc.constantFrom(50, 100, 200), fc.nat(200), slash, (full, any, seen) => {
      const raw = any % (full + 1);
      const guesses = parsePair(`${raw}${seen}${full}`);
      expect(values(guesses)).toContainEqual([raw, full]);
      expect(guesses.filter(({ weight }) => weight >= 1)).toEqual([]);
    }),
    RUNS,
  );
});

test('any text gives only numbers whose digits it holds, and only real grades', () => {
  fc.assert(
    fc.property(fc.oneof(fc.stringMatching(/^[\d./, 点中満SA-Fl+-]{0,10}$/), fc.string()), (text) => {
      const guesses = [...parseNumber(text), ...parsePair(text), ...parseDeviation(text, false)];
      for (const value of values(guesses).flat())
        for (const digit of String(value).replace('.', '')) expect(text).toContain(digit);
      for (const scale of ['letter', 'letterAndDigit', 'number'])
        for (const grade of values(parseGrade(text, scale))) expect(grade).toMatch(/^([SA-G][1-3+-]?|[1-9]|10)$/);
    }),
    RUNS,
  );
});
