import { expect, test } from 'vitest';
import { crossCheck } from './cross-check';
import { parseNumber } from './parse-figure';
import { vote } from './vote';

/** Each argument is one look at the cell. */
const seen = (...texts) =>
  vote(
    texts.map((text) => ({ text, chance: 0.9 })),
    parseNumber,
  );
const line = (text, raw, more = {}) => ({
  entry: { label: { text, total: text === '合計' } },
  raw,
  full: seen('100', '100'),
  ...more,
});
const total = (raw, full) => line('合計', seen(raw, raw), { full: seen(full, full) });
const raws = (lines) => crossCheck(lines).map(({ raw }) => `${raw.value}${raw.sure ? '' : '?'}`);

test('two looks that agree are sure; one look, or two that differ, are not', () => {
  expect([seen('76', '76').sure, seen('76').sure, seen('76', '76', '78').sure]).toEqual([true, false, false]);
});

test('the total picks the rival reading that adds up', () => {
  const lines = [line('物理', seen('78', '78', '76')), line('化学', seen('55', '55')), total('131', '200')];
  expect(raws(lines)).toEqual(['76', '55', '131']);
});

test('a total that no reading explains puts its parts in doubt, unless it covers other papers', () => {
  const parts = [line('物理', seen('78', '78')), line('化学', seen('55', '55'))];
  expect(raws([...parts, total('131', '200')])).toEqual(['78?', '55?', '131']);
  expect(raws([...parts, total('231', '300')])).toEqual(['78', '55', '231']);
});

test('a percentage picks the rival reading, and a range does so without being sure', () => {
  expect(raws([line('物理', seen('78', '78', '76'), { percent: seen('76', '76') })])).toEqual(['76']);
  expect(raws([line('物理', seen('176', '176', '76'))])).toEqual(['76?']);
});

test('full marks of 108 show that zeros blur, so every eight is doubted', () => {
  const lines = [line('物理', seen('68', '68'), { full: seen('108', '108') }), line('化学', seen('55', '55'))];
  expect(raws(lines)).toEqual(['68?', '55']);
  expect(crossCheck(lines)[0].full).toMatchObject({ value: 100, sure: false });
});
