import { expect, test } from 'vitest';
import { paperSubjectId } from '../records/ids';
import { EMPTY_LIBRARY } from '../records/library';
import { activeSubjects } from '../records/select';
import { addPapers } from '../records/subject-changes';
import { written } from '../scoring/testing/students';
import { confirmReview } from './confirm-review';
import { IGNORED, lineStatus, NEW_SUBJECT, reviewLines } from './review-line';

const [JAPANESE, PHYSICS] = ['japanese', 'physics'].map(paperSubjectId);
const NEW_ID = '00000000-0000-4000-8000-000000000001';
const library = written(EMPTY_LIBRARY, addPapers(EMPTY_LIBRARY, ['japanese', 'physics'], 'ja'));

const read = (label, subject, values, from = library) =>
  reviewLines(
    from,
    [{ label, subject, raw: null, full: null, deviation: null, grade: null, uncertain: false, ...values }],
    0,
  )[0];
const confirm = (...lines) =>
  confirmReview(library, { examType: 'choiceMock', name: null, date: null, lines }, 'ja', () => NEW_ID);

test('full marks come from the card, or else are assumed', () => {
  const { scanned, changes } = confirm(read('国語', '国語', { raw: 0 }), read('物理', '物理', { raw: 120, full: 150 }));
  expect(scanned.rows[JAPANESE]).toMatchObject({ raw: '0', fullMarks: '200' });
  expect(scanned.rows[PHYSICS]).toMatchObject({ raw: '120', fullMarks: '150' });
  expect(changes).toEqual([]);
});

test('out-of-range, unmapped and ignored lines are not filled in', () => {
  const lines = [
    read('物理', '物理', { raw: 101 }),
    read('美術', null, { raw: 5 }),
    { ...read('国語', '国語', { raw: 5 }), target: IGNORED },
  ];
  expect(lines.map((line) => lineStatus(line, lines, 100))).toEqual(['invalid', 'unmapped', 'ignored']);
  expect(confirm(...lines).scanned.rows).toEqual({});
});

test('a second page adds to a subject, and clashes only where it differs', () => {
  const first = read('物理', '物理', { raw: 80 });
  const adds = read('物理', '物理', { raw: 80, deviation: 61.3 });
  const differs = read('物理', '物理', { raw: 60 });
  expect(confirm(first, adds).scanned.rows[PHYSICS]).toMatchObject({ raw: '80', deviation: '61.3' });
  expect(lineStatus(first, [first, differs], 100)).toBe('clash');
});

test('a corrected label is remembered for the next card', () => {
  const after = written(
    library,
    confirm({ ...read('理科Ａ', null, { raw: 80 }), target: PHYSICS, assigned: true }).changes,
  );
  expect(read('理科 A', null, {}, after).target).toBe(PHYSICS);
});

test('a new subject is the catalog paper where the label names one', () => {
  const lines = ['化学', '家庭基礎'].map((label) => ({
    ...read(label, null, { raw: 40, full: 50 }),
    target: NEW_SUBJECT,
  }));
  const added = activeSubjects(written(library, confirm(...lines).changes)).slice(2);
  expect(added.map(({ id, data }) => [id, data.name, data.fullMarks])).toEqual([
    [paperSubjectId('chemistry'), '化学', 100],
    [NEW_ID, '家庭基礎', 50],
  ]);
});
