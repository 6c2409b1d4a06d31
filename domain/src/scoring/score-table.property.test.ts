import fc from 'fast-check';
import { expect, test } from 'vitest';
import { paperById } from '../catalog/papers';
import { subject } from '../progress/testing/library-of';
import { buildSheet } from './sheet';
import { anyMarks, anyOrder, anyTable, RUNS } from './testing/arbitraries';
import { bruteForce } from './testing/brute-force';
import { anyOf, id, scored, sheetWith } from './testing/students';

test('the total is the one that trying every filling gives', () => {
  fc.assert(
    fc.property(anyTable, anyMarks, anyOrder, (table, marks, first) => {
      const score = scored(table, sheetWith(marks, first));
      const expected = bruteForce(table, marks, first);
      expect(score.exactTotal.toFraction()).toBe(expected.toFraction());
      expect([score.total, score.totalToFourPlaces]).toEqual([
        expected.round(1).valueOf(),
        expected.round(4).valueOf(),
      ]);
      expect(score.slots.reduce((sum, slot) => sum + slot.earned, 0)).toBeCloseTo(expected.valueOf(), 3);
    }),
    { ...RUNS, numRuns: 1500 },
  );
});

test('a plain table gives Σ raw ÷ full marks × points, rounded half up', () => {
  const row = fc.record({
    fullMarks: fc.constantFrom(1, 45, 50, 100, 110, 200, 997),
    share: fc.nat(),
    points: fc.nat(400),
  });
  fc.assert(
    fc.property(fc.array(row, { minLength: 1, maxLength: 12 }), (drawn) => {
      const rows = drawn.map((each, at) => ({ ...each, name: `s${at}`, raw: each.share % (each.fullMarks + 1) }));
      const scores = rows.map(({ name, raw, fullMarks }) => ({ subjectId: id(name), raw, fullMarks }));
      const sheet = buildSheet(
        rows.map(({ name }) => subject(name)),
        scores,
      );
      const denominator = 19_800n * 997n;
      const sum = rows.reduce((n, r) => n + (BigInt(r.raw * r.points) * denominator) / BigInt(r.fullMarks), 0n);
      const tenths = (sum * 20n + denominator) / (2n * denominator);
      expect(scored({ slots: rows.map((r) => anyOf(r.points, r.name)) }, sheet).total).toBe(Number(tenths) / 10);
    }),
    RUNS,
  );
});

test('a higher score never lowers a total', () => {
  fc.assert(
    fc.property(anyTable, anyMarks, anyOrder, fc.integer({ min: 1, max: 60 }), (table, marks, first, gain) => {
      const before = scored(table, sheetWith(marks, first)).exactTotal;
      for (const [paper, raw] of Object.entries(marks)) {
        if (typeof raw !== 'number') continue;
        const higher = { ...marks, [paper]: Math.min(raw + gain, paperById(paper)!.fullMarks) };
        expect(scored(table, sheetWith(higher, first)).exactTotal.gte(before)).toBe(true);
      }
    }),
    RUNS,
  );
});

test('full marks on the blanks never raise a total that was called complete', () => {
  fc.assert(
    fc.property(anyTable, anyMarks, anyOrder, (table, marks, first) => {
      const score = scored(table, sheetWith(marks, first));
      const summed = sheetWith(marks).marks.some((mark) => mark.parts && mark.state === 'scored');
      const filled = Object.entries(marks).map(([paper, raw]) => [
        paper,
        raw === null && !(summed && paper === 'japanese') ? paperById(paper)!.fullMarks : raw,
      ]);
      const raised = bruteForce(table, Object.fromEntries(filled), first).gt(score.exactTotal);
      expect(raised && score.complete).toBe(false);
      expect(score.missing.length > 0).toBe(!score.complete);
    }),
    RUNS,
  );
});

test('archiving subjects changes no total', () => {
  fc.assert(
    fc.property(anyTable, anyMarks, anyOrder, (table, marks, first) => {
      const sheet = sheetWith(marks, first);
      const archived = sheet.subjects.map((each) => ({ ...each, data: { ...each.data, archived: true } }));
      const after = scored(table, buildSheet(archived, sheet.scores, sheet.firstAnswered));
      expect([after.totalToFourPlaces, after.complete]).toEqual([scored(table, sheet).totalToFourPlaces, true]);
    }),
    RUNS,
  );
});
