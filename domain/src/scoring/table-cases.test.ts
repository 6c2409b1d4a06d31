import { expect, test } from 'vitest';
import { runCase } from './table-cases';

const slot = { points: 25, options: [{ math1A: 1 }] };
const good = { name: 'quarter', table: { slots: [slot] }, sheet: { scores: { math1A: 29 } } };

test('a case gives its totals as strings, and says where a stated one differs', () => {
  expect(runCase({ ...good, total: '7.3' })).toEqual({
    name: 'quarter',
    total: '7.3',
    totalToFourPlaces: '7.2500',
    differences: [],
  });
  expect(runCase({ ...good, total: '7.2' }).differences).toEqual(['total is 7.3, but the case states 7.2']);
});

test.each([
  [{ sheet: { scores: { maths: 1 } } }, 'unknown paper "maths"'],
  [{ sheet: { scores: { math1A: 101 } } }, 'math1A is 101, outside 0–100'],
  [{ table: { slots: [{ ...slot, points: -1 }] } }, 'table.slots.0.points: Too small'],
  [{ table: { slots: [{ ...slot, bonus: 5 }] } }, 'unknown rule "bonus"'],
  [{ sheet: { ...good.sheet, firstanswered: [] } }, 'sheet: Unrecognized key: "firstanswered"'],
  [{ sheet: undefined }, 'sheet: Invalid input'],
])('a bad case is refused with its cause: %j', (change, message) => {
  expect(() => runCase({ ...good, ...change })).toThrow(message);
});
