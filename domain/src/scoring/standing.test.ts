import { expect, test } from 'vitest';
import { exam, libraryOf, subject, university } from '../progress/testing/library-of';
import { allResults, allUniversities } from '../records/select';
import { sheetOf } from './sheet';
import { bestAndWorst, defaultBaseResult, standingOf, standings } from './standing';
import { anyOf, sheetWith, universityWith } from './testing/students';

function standing(data, tables, marks) {
  const library = libraryOf(universityWith(data, tables));
  return standingOf(library, allUniversities(library)[0]!, sheetWith(marks));
}

const commonTest = { slots: [anyOf(100, 'japanese'), anyOf(200, 'math1A')] };

test.each([
  [{ japanese: 150, math1A: 60 }, 'short', -5],
  [{ japanese: 160, math1A: 60 }, 'reached', 0],
  [{ japanese: 150, math1A: null }, 'incomplete', null],
  [{ japanese: 150 }, 'requirementNotMet', null],
])('%j is %s', (marks, status, margin) => {
  expect(standing({ targetScore: 200 }, { commonTest }, marks)).toMatchObject({ status, margin });
});

test('the cut-off is judged on its own table, or else on the main one', () => {
  const marks = { japanese: 150, math1A: 60 };
  const cutOff = { slots: [anyOf(200, 'japanese'), anyOf(100, 'math1A')] };
  expect(standing({ cutOffScore: 200 }, { commonTest }, marks).cutOff).toMatchObject({ status: 'short', margin: -5 });
  expect(standing({ cutOffScore: 200 }, { cutOff }, marks)).toMatchObject({
    status: 'noTable',
    cutOff: { margin: 10 },
  });
});

test('a merged target above the full total is flagged', () => {
  expect(standing({ targetScore: 301 }, { commonTest }, { japanese: 1, math1A: 1 }).targetOverFull).toBe(true);
});

test('best and worst go by share of the full total', () => {
  const library = libraryOf(
    exam('2026-10-01', { math1A: 80 }),
    university({ name: 'small', targetScore: 78 }, { math1A: 110 }),
    university({ name: 'large', targetScore: 770 }, { math1A: 1000 }),
    university({ name: 'waiting', targetScore: 100 }, { physics: 100 }),
    [subject('physics')],
  );
  const sheet = sheetOf(library, allResults(library)[0]!);
  const { best, worst } = bestAndWorst(standings(library, sheet))!;
  expect([best.university.data.name, best.margin, worst.university.data.name, worst.margin]).toEqual([
    'small',
    10,
    'large',
    30,
  ]);
  expect(sheetOf(library, allResults(library)[0]!)).toBe(sheet);
});

test('the base result is the latest common test, or until then the latest multiple-choice mock', () => {
  const mocks = [exam('2026-10-01', {}), exam('2027-02-01', {}), exam('2027-03-01', {}, { examType: 'pastPaper' })];
  expect(defaultBaseResult(libraryOf(...mocks))?.data.date).toBe('2027-02-01');
  const real = exam('2027-01-16', {}, { examType: 'commonTest' });
  expect(defaultBaseResult(libraryOf(...mocks, real))?.data.date).toBe('2027-01-16');
});
