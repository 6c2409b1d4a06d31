import { expect, test } from 'vitest';
import { libraryOf, subject } from '../../progress/testing/library-of';
import { allUniversities } from '../../records/select';
import { buildSheet } from '../sheet';
import { standingOf } from '../standing';
import { anyOf, id, scored, sheetWith, universityWith } from '../testing/students';
import { secondStageNeed, startingSheet } from './second-stage';
import { simulate } from './simulation';
import { suggestSplit } from './suggest-split';

const commonTest = { slots: [anyOf(500, 'math1A')] };
const secondStage = { slots: [anyOf(400, 'written'), anyOf(150, 'interview')] };

function need(value: number, unit: string, tables, math1A: number | null = 82) {
  const library = libraryOf(
    [subject('written'), subject('interview')],
    universityWith({ passingTotal: { value, unit } }, tables),
  );
  const standing = standingOf(library, allUniversities(library)[0]!, sheetWith({ math1A }));
  return { library, ...secondStageNeed(library, standing) };
}

// Figures published for Oita University by lexus-ec.com.
test('783.5 of 1050 with a common test of 410 leaves 373.5 of 550, or 68%', () => {
  const found = need(783.5, 'points', { commonTest, secondStage });
  expect(found).toMatchObject({ status: 'needed', points: 373.5, fullTotal: 550, combinedFull: 1050, percent: 67.9 });
  if (found.status !== 'needed') return;
  const split = suggestSplit(found.goal, startingSheet(found.library, secondStage));
  expect(split).toEqual({ reachable: true, gains: { [id('written')]: 272, [id('interview')]: 102 } });
});

// A Kyoto applicant's disclosure, published at ameblo.jp/martinik/entry-12746261537.html.
test('marks out of other full marks convert to 513.67', () => {
  const papers = [
    [94.7, 150, 200],
    [143, 200, 250],
    [50.4, 100, 100],
    [126.6, 200, 250],
  ];
  const scores = papers.map(([raw, fullMarks], at) => ({ subjectId: id(`p${at}`), raw, fullMarks }));
  const sheet = buildSheet(
    papers.map((_, at) => subject(`p${at}`)),
    scores,
  );
  expect(scored({ slots: papers.map(([, , points], at) => anyOf(points, `p${at}`)) }, sheet).totalToFourPlaces).toBe(
    513.6667,
  );
});

test.each([
  ['a percentage of both stages', need(70, 'percent', { commonTest, secondStage }), { status: 'needed', points: 325 }],
  ['a gate-only route', need(60, 'percent', { secondStage }, null), { status: 'needed', points: 330 }],
  ['a common-test-only route', need(400, 'points', { commonTest }), { status: 'commonTestOnly', margin: 10 }],
  ['a total already passed', need(400, 'points', { commonTest, secondStage }), { status: 'secured', points: 0 }],
  [
    'more than the stage holds',
    need(1000, 'points', { commonTest, secondStage }),
    { status: 'outOfReach', points: 590 },
  ],
  ['an incomplete common test', need(700, 'points', { commonTest, secondStage }, null), { status: 'waiting' }],
  ['a unit from a newer app', need(3, 'rank', { commonTest, secondStage }), { status: 'needsUpdate' }],
])('%s', (_, found, expected) => expect(found).toMatchObject(expected));

test('the combined total is rounded once', () => {
  const table = { slots: [anyOf(25, 'math1A')] };
  const sheet = sheetWith({ math1A: 29 });
  expect(simulate({ table, target: 15, carried: scored(table, sheet) }, sheet)).toMatchObject({
    total: 14.5,
    gap: 0.5,
  });
});
