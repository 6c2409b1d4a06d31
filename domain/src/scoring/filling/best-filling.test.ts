import fc from 'fast-check';
import { expect, test } from 'vitest';
import { RUNS } from '../testing/arbitraries';
import { bestFilling, TooComplexError } from './best-filling';
import { type Choice, valueOfFilling } from './choice';

const choice = (covers: number[], value: number): Choice => ({
  value,
  option: { covers, mask: covers.reduce((bits, paper) => bits | (1n << BigInt(paper)), 0n) },
});

function overAllSubsets(slots: Choice[][]): number {
  let best = new Map([[0, 0]]);
  for (const choices of slots) {
    const next = new Map(best);
    for (const [used, sum] of best) {
      for (const { option, value } of choices) {
        const mask = Number(option.mask);
        if (!(used & mask)) next.set(used | mask, Math.max(next.get(used | mask) ?? 0, sum + value));
      }
    }
    best = next;
  }
  return Math.max(...best.values());
}

test.each([
  ['single papers', 1],
  ['overlapping blends', 3],
])('large tables of %s get their best filling', (_, widest) => {
  const covers = fc.uniqueArray(fc.nat(11), { minLength: 1, maxLength: widest });
  const choices = fc.array(fc.tuple(covers, fc.integer({ min: 1, max: 500 })), {
    minLength: 3,
    maxLength: 20,
    size: 'max',
  });
  fc.assert(
    fc.property(fc.array(choices, { minLength: 4, maxLength: 13, size: 'max' }), (drawn) => {
      const slots = drawn.map((each) => each.map(([papers, value]) => choice(papers, value * papers.length)));
      const filling = bestFilling(slots, 1e-10);
      expect(filling.filter((each, slot) => each && !slots[slot]?.includes(each))).toEqual([]);
      const used = filling.flatMap((each) => each?.option.covers ?? []);
      expect(new Set(used).size).toBe(used.length);
      expect(valueOfFilling(filling)).toBe(overAllSubsets(slots));
    }),
    { ...RUNS, numRuns: 120 },
  );
});

test('as many slots as possible are seated when the papers only just go round', () => {
  const covers = fc.oneof(
    { weight: 1, arbitrary: fc.uniqueArray(fc.nat(11), { minLength: 1, maxLength: 1 }) },
    { weight: 9, arbitrary: fc.uniqueArray(fc.nat(11), { minLength: 2, maxLength: 2 }) },
  );
  const slot = fc.array(covers, { minLength: 10, maxLength: 20 });
  fc.assert(
    fc.property(fc.array(slot, { minLength: 9, maxLength: 11 }), (drawn) => {
      const slots = drawn.map((each) => each.map((papers) => choice(papers, 1)));
      expect(valueOfFilling(bestFilling(slots, 0.999))).toBe(overAllSubsets(slots));
    }),
    { ...RUNS, numRuns: 120 },
  );
});

test('the best 30 of 100 subjects is solved', () => {
  const slots = Array.from({ length: 30 }, () => Array.from({ length: 100 }, (_, paper) => choice([paper], paper + 1)));
  expect(valueOfFilling(bestFilling(slots, 1e-10))).toBe(((71 + 100) * 30) / 2);
});

test('a table too tangled to settle is refused and not guessed', () => {
  const blends = fc.sample(fc.uniqueArray(fc.noBias(fc.nat(79)), { minLength: 6, maxLength: 6 }), {
    seed: 1,
    numRuns: 3000,
  });
  const slots = Array.from({ length: 30 }, (_, slot) =>
    blends.slice(slot * 100, slot * 100 + 100).map((papers, at) => choice(papers, 100 + (at % 7))),
  );
  expect(() => bestFilling(slots, 1e-10)).toThrow(TooComplexError);
});
