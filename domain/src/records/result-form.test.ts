import { describe, expect, test } from 'vitest';
import { written } from '../scoring/testing/students';
import { put } from './change';
import { resultFormSchema } from './check-result-form';
import { problemOf } from './form-fields';
import { paperSubjectId, scoreId } from './ids';
import { EMPTY_LIBRARY } from './library';
import { newResultForm, resultFormOf, rowsForExamType } from './result-form';
import { continuedWith, sameExam } from './same-exam';
import { resultChanges } from './save-result-form';
import { withScanned } from './scanned-result';
import { scoresOf } from './select';
import { addPapers } from './subject-changes';

const [JAPANESE, MATH, PHYSICS] = ['japanese', 'math1A', 'physics'].map(paperSubjectId);
const ID = '00000000-0000-4000-8000-000000000001';
const TODAY = '2027-01-16';
const start = written(EMPTY_LIBRARY, addPapers(EMPTY_LIBRARY, ['japanese', 'math1A', 'physics'], 'ja'));

function typing(form, rows, fields = {}) {
  const scores = { ...form.scores };
  for (const [id, row] of Object.entries(rows)) scores[id] = { ...scores[id], ...row };
  return { ...form, ...fields, scores };
}
const saved = (library, opened, rows, fields) =>
  written(
    library,
    resultChanges(library, { id: ID, opened, typed: typing(opened, rows, fields), defaultName: '模試' }),
  );
const withResult = (rows, fields) => saved(start, newResultForm(start, TODAY), rows, fields);
const reopened = (library) => resultFormOf(library, library.result.get(ID));
const score = (library, subjectId) => scoresOf(library, ID).get(subjectId)?.data;

describe('validation', () => {
  const problems = (row) =>
    resultFormSchema
      .safeParse(typing(newResultForm(start, TODAY), { [MATH]: row }))
      .error?.issues.map(({ path, message }) => [path.at(-1), problemOf(message).code]) ?? [];

  test.each([
    [{ raw: '100' }, []],
    [{ raw: '101' }, [['raw', 'outOfRange']]],
    [{ raw: '-1' }, [['raw', 'outOfRange']]],
    [{ raw: '150', fullMarks: '200' }, []],
    [{ raw: 'abc' }, [['raw', 'notNumber']]],
    [{ fullMarks: '0' }, [['fullMarks', 'outOfRange']]],
    [{ fullMarks: '' }, [['fullMarks', 'required']]],
    [{ deviation: '20' }, []],
    [{ deviation: '19.4' }, [['deviation', 'unusualDeviation']]],
    [{ deviation: '19.4', confirmedDeviation: '19.4' }, []],
    [{ deviation: '99', confirmedDeviation: '19.4' }, [['deviation', 'unusualDeviation']]],
    [{ deviation: '673', confirmedDeviation: '673' }, [['deviation', 'outOfRange']]],
    [{ grade: 'ABCD' }, [['grade', 'tooLong']]],
    [{ comment: 'あ'.repeat(501) }, [['comment', 'tooLong']]],
  ])('%j', (row, expected) => expect(problems(row)).toEqual(expected));
});

describe('saving', () => {
  test('a blank is no score, and 0 is one', () => {
    const library = withResult({ [MATH]: { raw: '０' }, [PHYSICS]: { notSat: true, raw: '50' } });
    expect(score(library, MATH).raw).toBe(0);
    expect(score(library, PHYSICS)).toMatchObject({ raw: null, notSat: true });
    expect(score(library, JAPANESE)).toBeUndefined();
    expect(library.result.get(ID).data.name).toBe('模試');
  });

  test('clearing a row removes its score', () => {
    const library = withResult({ [MATH]: { raw: '60' } });
    expect(score(saved(library, reopened(library), { [MATH]: { raw: '' } }), MATH)).toBeUndefined();
  });

  test('what another device changed while the form was open survives', () => {
    const library = withResult({ [MATH]: { raw: '60' }, [PHYSICS]: { raw: '70' } }, { name: 'first' });
    const opened = reopened(library);
    const pulled = saved(
      library,
      opened,
      { [MATH]: { comment: 'theirs' }, [PHYSICS]: { raw: '75' } },
      { name: 'renamed' },
    );
    const after = saved(pulled, opened, { [MATH]: { raw: '65' } }, { provider: 'mine' });
    expect(score(after, MATH)).toMatchObject({ raw: 65, comment: 'theirs' });
    expect(score(after, PHYSICS).raw).toBe(75);
    expect(after.result.get(ID).data).toMatchObject({ name: 'renamed', provider: 'mine' });
  });

  test('a raw score keeps the full marks that it was typed beside', () => {
    const library = withResult({ [JAPANESE]: { raw: '90' } });
    const opened = reopened(library);
    const pulled = written(library, [
      put('score', scoreId(ID, JAPANESE), { ...score(library, JAPANESE), fullMarks: 100 }),
    ]);
    expect(score(saved(pulled, opened, { [JAPANESE]: { raw: '150' } }), JAPANESE)).toMatchObject({
      raw: 150,
      fullMarks: 200,
    });
  });
});

describe('exam types', () => {
  const library = withResult({ [JAPANESE]: { raw: '80', fullMarks: '100' } }, { examType: 'schoolTest' });

  test('a new result remembers the subjects and full marks of its type', () => {
    const form = newResultForm(library, TODAY);
    expect(form).toMatchObject({ examType: 'schoolTest', scores: { [JAPANESE]: { fullMarks: '100' } } });
    expect(Object.keys(form.scores)).toEqual([JAPANESE]);
  });

  test('another type brings its own rows and full marks, and keeps what was typed', () => {
    const rows = rowsForExamType(
      library,
      typing(newResultForm(library, TODAY), { [JAPANESE]: { raw: '85' } }),
      'commonTest',
      true,
    );
    expect(Object.keys(rows)).toHaveLength(3);
    expect(rows[JAPANESE]).toMatchObject({ raw: '85', fullMarks: '200' });
  });

  test('changing a saved result’s type leaves its full marks alone', () => {
    expect(rowsForExamType(library, reopened(library), 'commonTest', false)[JAPANESE].fullMarks).toBe('100');
  });
});

test('a scanned card fills what it prints and leaves the rest as typed', () => {
  const opened = newResultForm(start, TODAY);
  const form = typing(opened, { [MATH]: { raw: '60', comment: 'mine' }, [PHYSICS]: { raw: '70' } });
  const rows = {
    [MATH]: { raw: '130', fullMarks: '200', deviation: '', grade: 'B' },
    [PHYSICS]: { raw: '', fullMarks: '50', deviation: '55', grade: '' },
  };
  const filled = withScanned(start, form, opened, { examType: 'choiceMock', name: '第3回', date: '2026-10-18', rows });
  expect(filled).toMatchObject({ name: '第3回', date: '2026-10-18', source: 'scan', progress: 'official' });
  expect(filled.scores[MATH]).toMatchObject({ raw: '130', fullMarks: '200', grade: 'B', comment: 'mine' });
  expect(filled.scores[PHYSICS]).toMatchObject({ raw: '70', fullMarks: '100', deviation: '55' });
});

describe('an exam that is already recorded', () => {
  test.each([
    ['commonTest', 'commonTest', '2027-01-17', ID],
    ['commonTest', 'commonTest', '2027-04-20', ID],
    ['commonTest', 'commonTest', '2028-01-15', undefined],
    ['commonTest', 'commonTest', '', undefined],
    ['commonTest', 'choiceMock', TODAY, undefined],
    ['choiceMock', 'choiceMock', TODAY, ID],
    ['choiceMock', 'choiceMock', '2027-01-17', undefined],
    ['pastPaper', 'pastPaper', TODAY, undefined],
  ])('a saved %s against a new %s of %s', (savedType, examType, date, expected) =>
    expect(sameExam(withResult({}, { examType: savedType }), examType, date)?.id).toBe(expected),
  );

  const dayOne = withResult(
    { [JAPANESE]: { raw: '90', fullMarks: '110', comment: 'rushed' }, [PHYSICS]: { raw: '70', grade: 'B' } },
    { name: 'first', provider: 'school', firstAnswered: [PHYSICS] },
  );
  const blank = newResultForm(start, '2027-01-17');

  test('is unchanged by a form with nothing in it', () =>
    expect(continuedWith(dayOne, reopened(dayOne), blank)).toEqual(reopened(dayOne)));

  test('takes all that was typed in the new form, and keeps the rest', () => {
    const typed = typing(
      blank,
      { [JAPANESE]: { deviation: '61', comment: 'kanji' }, [MATH]: { notSat: true }, [PHYSICS]: { raw: '0' } },
      { overallGrade: 'A', progress: 'official' },
    );
    const form = continuedWith(dayOne, reopened(dayOne), typed);
    expect(form).toMatchObject({ name: 'first', date: TODAY, provider: 'school', firstAnswered: [PHYSICS] });
    expect(form).toMatchObject({ overallGrade: 'A', progress: 'official' });
    expect(form.scores).toMatchObject({
      [JAPANESE]: { raw: '90', fullMarks: '110', deviation: '61', comment: 'rushed\nkanji' },
      [MATH]: { notSat: true },
      [PHYSICS]: { raw: '0', grade: 'B' },
    });
  });
});
