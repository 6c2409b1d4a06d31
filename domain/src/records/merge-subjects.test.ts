import { expect, test } from 'vitest';
import { sheetOf } from '../scoring/sheet';
import { standings } from '../scoring/standing';
import { written } from '../scoring/testing/students';
import { put, remove } from './change';
import { paperSubjectId, scoreId, weightTableId } from './ids';
import { EMPTY_LIBRARY } from './library';
import { mergeObstacle, mergeSubjects, twinSubjects } from './merge-subjects';
import { activeSubjects, allSubjects, isSubjectUsed } from './select';
import { addPapers } from './subject-changes';

const [TYPED, RESULT, UNIVERSITY] = [1, 2, 3].map((n) => `00000000-0000-4000-8000-00000000000${n}`);
const PHYSICS = paperSubjectId('physics');
const subject = (name, extra) => ({ name, category: 'science', fullMarks: 100, archived: false, ...extra });
const score = (subjectId, raw) =>
  put('score', scoreId(RESULT, subjectId), { resultId: RESULT, subjectId, raw, fullMarks: 100 });

const typedOnly = written(EMPTY_LIBRARY, [
  put('subject', TYPED, subject('物　理')),
  put('result', RESULT, {
    name: '模試',
    examType: 'choiceMock',
    date: '2026-08-09',
    progress: 'official',
    source: 'manual',
  }),
  score(TYPED, 80),
  put('university', UNIVERSITY, { name: 'A', targetScore: 100 }),
  put('weightTable', weightTableId(UNIVERSITY, 'commonTest'), {
    universityId: UNIVERSITY,
    stage: 'commonTest',
    slots: [{ points: 200, options: [{ [TYPED]: 1 }] }],
  }),
]);
const twins = written(typedOnly, [put('subject', PHYSICS, subject('物理', { paper: 'physics' }))]);
const total = (library) => standings(library, sheetOf(library, library.result.get(RESULT)))[0].score.total;

test('merging keeps the catalog subject, every score and every total', () => {
  const [pair] = twinSubjects(twins);
  expect(mergeObstacle(twins, pair)).toBeUndefined();
  const merged = written(twins, mergeSubjects(twins, pair));
  expect(allSubjects(merged).map(({ id }) => id)).toEqual([PHYSICS]);
  expect(total(merged)).toBe(160);
});

test('twins with different scores in one result are not merged', () => {
  const both = written(twins, [score(PHYSICS, 60)]);
  expect(mergeObstacle(both, twinSubjects(both)[0])).toBe('模試');
});

test('a second-stage paper is no twin of the common-test one', () => {
  expect(twinSubjects(written(twins, [put('subject', TYPED, subject('物理', { secondStage: true }))]))).toEqual([]);
});

test('taking a paper links the typed subject of its name', () => {
  const linked = written(typedOnly, addPapers(typedOnly, ['physics'], 'ja'));
  expect(allSubjects(linked).map(({ id, data }) => [id, data.paper])).toEqual([[TYPED, 'physics']]);
});

test('a used subject that another device deleted reads as archived, and its totals stand', () => {
  const deleted = written(typedOnly, [remove('subject', TYPED)]);
  expect(allSubjects(deleted)[0].data.archived).toBe(true);
  expect(activeSubjects(deleted)).toEqual([]);
  expect(total(deleted)).toBe(160);
});

test('only children of a live parent use a subject', () => {
  expect(isSubjectUsed(written(typedOnly, [remove('result', RESULT)]), TYPED)).toBe(true);
  expect(isSubjectUsed(written(typedOnly, [remove('result', RESULT), remove('university', UNIVERSITY)]), TYPED)).toBe(
    false,
  );
});

test('a deleted result keeps its first-answered paper through a merge, and stays deleted', () => {
  const { data } = twins.result.get(RESULT);
  const ordered = written(twins, [put('result', RESULT, { ...data, firstAnswered: [TYPED] })]);
  const deleted = written(ordered, [remove('result', RESULT)]);
  const merged = mergeSubjects(deleted, twinSubjects(deleted)[0]).reduce(
    (now, change) => written(now, [change]),
    deleted,
  );
  expect(merged.result.get(RESULT)).toMatchObject({ deleted: true, data: { firstAnswered: [PHYSICS] } });
});
