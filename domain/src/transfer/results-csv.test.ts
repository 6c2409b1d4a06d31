import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { put, putPreference } from '../records/change';
import { derivedId, scoreId } from '../records/ids';
import { EMPTY_LIBRARY, withRecords } from '../records/library';
import { EXAM_TYPES, OVERALL_GRADES, PROGRESS_STATES } from '../records/result';
import { allResults } from '../records/select';
import { resultsCsv } from './results-csv';
import { importText, recordsOf, summary } from './testing/import-text';

const NAMES = ['国語', '英語', '物理', '数学Ⅲ', '総合', '=京大数学', '小論文 (200)', '得点'];
const subjectIds = NAMES.map((name) => derivedId('subject', name));
const subjects = [
  ...NAMES.map((name, index) =>
    put('subject', subjectIds[index]!, { name, category: 'other', fullMarks: 100, archived: index === 3 }),
  ),
  putPreference('subjectOrder', subjectIds),
];

const awkward = fc.constantFrom(
  '=1+1',
  '+81',
  '-',
  '@a',
  "'",
  "'=A1",
  '＝SUM(A1)',
  '=A1\n+2',
  'a;=b',
  'a\t=b',
  '"x", y',
  '1-2',
  '平均',
  '満点',
  '欠',
  '国語',
  '😀',
);
const text = (maxLength: number) =>
  fc
    .oneof(
      awkward,
      fc.string({ maxLength }).map((each) => each.trim()),
    )
    .filter((each) => each !== '' && each.length <= maxLength);
const deviation = fc.option(fc.integer({ min: 0, max: 1200 }).map((tenths) => tenths / 10));
const score = fc.record({
  share: fc.integer({ min: 0, max: 4 }),
  fullMarks: fc.integer({ min: 1, max: 1000 }),
  notSat: fc.boolean(),
  first: fc.boolean(),
  deviation,
  grade: fc.option(fc.constantFrom('A', 'B+', '-', 'S1', '5', '欠', '?', '秀')),
  comment: fc.option(text(500)),
});
const result = fc.record({
  name: text(100),
  date: fc.constantFrom('2026-05-03', '2027-01-16'),
  examType: fc.constantFrom(...EXAM_TYPES),
  progress: fc.constantFrom(...PROGRESS_STATES),
  provider: fc.option(text(40)),
  overallGrade: fc.option(fc.constantFrom(...OVERALL_GRADES)),
  overallDeviation: deviation,
  times: fc.integer({ min: 1, max: 2 }),
  scores: fc.array(fc.option(score), { maxLength: NAMES.length }),
});

const libraries = fc.array(result, { minLength: 1, maxLength: 5 }).map((results) => {
  const changes = results.flatMap(({ scores, times, ...data }, index) =>
    Array.from({ length: times }, (_, twin) => {
      const resultId = derivedId('result', `${index} ${twin}`);
      const sat = scores.slice(twin).flatMap((each, at) => (each ? [{ ...each, subjectId: subjectIds[at]! }] : []));
      const firstAnswered = sat.filter(({ first }) => first).map(({ subjectId }) => subjectId);
      return [
        put('result', resultId, { ...data, source: 'manual', firstAnswered }),
        ...sat.map(({ share, first: _, ...fields }) =>
          put('score', scoreId(resultId, fields.subjectId), {
            ...fields,
            resultId,
            raw: fields.notSat ? null : (fields.fullMarks * share) / 4,
          }),
        ),
      ];
    }).flat(),
  );
  return withRecords(EMPTY_LIBRARY, recordsOf([...subjects, ...changes]));
});
const languages = fc.constantFrom('ja' as const, 'en' as const);

test('export then import gives equal scores, and changes nothing in the account that it came from', () => {
  const sameSubjects = withRecords(EMPTY_LIBRARY, recordsOf(subjects));
  const progressOf = (library: typeof sameSubjects) =>
    allResults(library)
      .map(({ data }) => data.name + data.progress)
      .sort();
  const unordered = (library: typeof sameSubjects) =>
    summary(library)
      .map((line) => [...line].sort().join(''))
      .sort();
  fc.assert(
    fc.property(libraries, languages, (library, language) => {
      const file = Buffer.from(resultsCsv(library, language));
      const copy = importText(file, { library: sameSubjects });
      expect(copy.plan.problems).toEqual([]);
      expect(summary(copy.library).sort()).toEqual(summary(library).sort());
      expect(progressOf(copy.library)).toEqual(progressOf(library));
      expect(importText(file, { library }).changes).toEqual([]);
      expect(importText(file, { library: copy.library }).changes).toEqual([]);
      // An empty account makes its subjects in the order that it meets them.
      expect(unordered(importText(file).library)).toEqual(unordered(library));
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('the file has a byte-order mark, Windows line ends, and no cell that starts a formula', () => {
  fc.assert(
    fc.property(libraries, (library) => {
      const csv = resultsCsv(library, 'ja');
      expect(csv).toMatch(/^\uFEFF日付,.*\r\n/);
      const cells = Papa.parse<string[]>(csv, { delimiter: ',' }).data.flat();
      expect(cells.filter((cell) => /^\s*[=+\-@＝＋－＠]/.test(cell))).toEqual([]);
    }),
    { seed: 2, numRuns: 100 },
  );
});
