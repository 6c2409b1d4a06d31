import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nameKey, parseTypedNumber } from './typed-text';

test.each([
  ['１５０', 150],
  [' 8 5 ', 85],
  ['　62．5　', 62.5],
  ['62。5', 62.5],
  ['1,000', 1000],
  ['0', 0],
  ['-0', 0],
  ['ー3', -3],
  ['', null],
  ['　', null],
])('reads %j as %j', (typed, value) => expect(parseTypedNumber(typed)).toBe(value));

test.each(['1e2', '0x10', '62,5', '1.2.3', 'Infinity', '.', '-', '八十'])('%j is no number', (typed) =>
  expect(parseTypedNumber(typed)).toBeNaN(),
);

test('any score reads the same full-width and padded', () => {
  const wide = (text) => text.replace(/[!-~]/g, (char) => String.fromCharCode(char.charCodeAt(0) + 0xfee0));
  fc.assert(
    fc.property(
      fc.nat(100_000),
      (hundredths) => parseTypedNumber(`　${wide(String(hundredths / 100))} `) === hundredths / 100,
    ),
    { seed: 1 },
  );
});

test('names ignore width, case and spaces', () => expect(nameKey('数学 Ⅰ　Ａ')).toBe(nameKey('数学ia')));
