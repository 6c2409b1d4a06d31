import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyMarks, anyOrder, anyTable, RUNS } from '../testing/arbitraries';
import { anyOf, id, scored, sheetWith } from '../testing/students';
import { withGains } from './gains';
import { planRows, simulate } from './simulation';
import { suggestSplit } from './suggest-split';

const table = { slots: [anyOf(100, 'japanese'), anyOf(200, 'math1A')] };
const sheet = sheetWith({ japanese: 150, math1A: 60 });

test('the remaining gap falls with a gain, stops at 0, and a gain stops at full marks', () => {
  const gapWith = (gain: number) => simulate({ table, target: 200 }, sheet, { [id('math1A')]: gain })!;
  expect([0, 1, 3].map((gain) => gapWith(gain).gap)).toEqual([5, 3, 0]);
  expect(gapWith(500).total).toBe(275);
});

test('the gap is shared in proportion to points × room left', () => {
  // Rooms of 25 and 80 weighted points share a gap of 21 as 5 and 16.
  expect(suggestSplit({ table, target: 216 }, sheet)).toEqual({
    reachable: true,
    gains: { [id('japanese')]: 10, [id('math1A')]: 8 },
  });
});

test('each row has its cap and the worth of one raw point, which is nothing for a paper that does not count', () => {
  const choice = { slots: [...table.slots, anyOf(50, 'physics', 'chemistry')] };
  const rows = planRows(choice, sheetWith({ japanese: 200, math1A: 60, physics: 80, chemistry: 20 }));
  expect(rows.map((row) => [row.cap, row.pointWorth])).toEqual([
    [0, 0.5],
    [40, 2],
    [20, 0.5],
    [80, 0],
  ]);
});

test('a paper that does not count gets no share', () => {
  const split = suggestSplit(
    { table: { slots: [anyOf(100, 'physics', 'chemistry')] }, target: 90 },
    sheetWith({ physics: 80, chemistry: 20 }),
  );
  expect(split).toEqual({ reachable: true, gains: { [id('physics')]: 10 } });
});

test('the split passes no cap, reaches the target whenever it can be reached, and is tight', () => {
  fc.assert(
    fc.property(anyTable, anyMarks, anyOrder, fc.nat(115), (table, marks, first, ambition) => {
      const sheet = sheetWith(marks, first);
      const caps = Object.fromEntries(
        sheet.scores.map((s) => [s.subjectId, s.raw === null ? 0 : Math.floor(s.fullMarks - s.raw)]),
      );
      const totalWith = (gains) => scored(table, withGains(sheet, gains)).total;
      const [now, most] = [totalWith({}), totalWith(caps)];
      const target = Math.round((now + ((most - now) * ambition) / 100) * 10) / 10;

      const split = suggestSplit({ table, target }, sheet)!;
      expect(split.reachable).toBe(target <= most);
      if (!split.reachable) {
        expect(split.shortBy).toBeCloseTo(target - most, 6);
        return;
      }
      expect(totalWith(split.gains)).toBeGreaterThanOrEqual(target);
      for (const [subjectId, gain] of Object.entries(split.gains)) {
        expect(Number.isInteger(gain) && gain > 0 && gain <= caps[subjectId]!).toBe(true);
        expect(totalWith({ ...split.gains, [subjectId]: gain - 1 })).toBeLessThan(target);
      }
    }),
    RUNS,
  );
});
