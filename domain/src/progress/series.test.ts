import { describe, expect, test } from 'vitest';
import type { Library } from '../records/library';
import { allResults } from '../records/select';
import { filterChoices, type Measure, matchingResults } from './analysis-filter';
import { subjectBalance } from './balance';
import { commentsBySubject } from './comments';
import { latestOf, type Series, subjectSeries, totalSeries } from './series';
import { exam, libraryOf, subject } from './testing/library-of';

const values = (series: Series) => series.map(({ value }) => value);
const total = (library: Library, measure: Measure = 'percent') => totalSeries(library, allResults(library), measure);
const ofSubject = (library: Library, key: string) =>
  subjectSeries(library, allResults(library), subject(key), 'percent');
const pastPaper = { examType: 'pastPaper' };

describe('the total line', () => {
  test('one-subject past papers stand off it', () => {
    const series = total(
      libraryOf(
        exam('2026-05-01', { math1A: 70, reading: 70 }),
        exam('2026-05-10', { physics: 20 }, pastPaper),
        exam('2026-05-20', { math1A: 30, math2BC: 30 }, pastPaper),
        exam('2026-06-01', { math1A: 80, reading: 70 }),
        exam('2026-06-10', { physics: 25 }, pastPaper),
      ),
    );
    expect(values(series.filter(({ strand }) => strand !== null))).toEqual([70, 75]);
    expect(values(series.filter(({ strand }) => strand === null))).toEqual([20, 30, 25]);
    expect(latestOf(series)).toMatchObject({ value: 75, change: 5 });
  });

  test('day 1 alone is not compared with a whole mock', () => {
    const mock = exam('2027-01-04', { japanese: 170, reading: 85, math1A: 85 });
    const after = (scores: Record<string, number>) =>
      latestOf(total(libraryOf(mock, exam('2027-01-16', scores, { examType: 'commonTest' }))));
    expect(after({ japanese: 160, reading: 80 })).toMatchObject({ value: 80, change: null, partial: true });
    expect(after({ japanese: 160, reading: 80, math1A: 80 })).toMatchObject({ change: -5, partial: false });
  });

  test('written and multiple-choice exams part once each can show a trend', () => {
    const exams = [70, 45, 72, 48, 75, 50].map((raw, at) =>
      exam(`2026-0${at + 1}-01`, { math1A: raw, reading: raw }, { examType: at % 2 ? 'writtenMock' : 'choiceMock' }),
    );
    expect(new Set(total(libraryOf(...exams.slice(0, 5))).map(({ strand }) => strand)).size).toBe(1);
    const series = total(libraryOf(...exams));
    expect(values(series.filter(({ strand }) => strand === 'choice'))).toEqual([70, 72, 75]);
    expect(latestOf(series)).toMatchObject({ value: 50, change: 2 });
  });

  test('with nothing but one-subject results, joins each subject to itself', () => {
    const series = total(
      libraryOf(
        exam('2026-05-01', { physics: 40 }, pastPaper),
        exam('2026-05-02', { reading: 90 }, pastPaper),
        exam('2026-05-03', { physics: 50 }, pastPaper),
      ),
    );
    expect(latestOf(series)).toMatchObject({ value: 50, change: 10 });
  });

  test('deviations are joined and compared within a provider only', () => {
    const mock = (date: string, provider: string, overallDeviation?: number) =>
      exam(date, { physics: { raw: 50, deviation: 70 } }, { provider, overallDeviation });
    const series = total(
      libraryOf(mock('2026-05-01', 'Ｚ会', 58.1), mock('2026-06-01', '駿台', 50), mock('2026-07-01', 'z 会', 61.3)),
      'deviation',
    );
    expect(new Set(series.map(({ strand }) => strand)).size).toBe(2);
    expect(latestOf(series)).toMatchObject({ value: 61.3, change: 3.2 });
    expect(total(libraryOf(mock('2026-05-01', '駿台')), 'deviation')).toEqual([]);
  });
});

describe('a subject line', () => {
  test('has a gap for a missing score, and none for exams that never hold the subject', () => {
    const library = libraryOf(
      exam('2026-05-01', { physics: 60, reading: 70 }),
      exam('2026-05-10', { reading: 70 }, pastPaper),
      exam('2026-05-20', { reading: 70, math1A: 50 }, { examType: 'writtenMock' }),
      exam('2026-06-01', { reading: 70 }),
      exam('2026-07-01', { physics: 0 }),
    );
    expect(values(ofSubject(library, 'physics'))).toEqual([60, null, 0]);
  });

  test('国語 is the sum of its parts only when all three are there', () => {
    const library = libraryOf(
      exam('2026-05-01', { modernJapanese: 80, classicalJapanese: 30, classicalChinese: 40 }),
      exam('2026-06-01', { modernJapanese: 80, classicalJapanese: 30 }),
    );
    expect(values(ofSubject(library, 'japanese'))).toEqual([75, null]);
  });
});

test('filters offer what the results have, and combine', () => {
  const results = allResults(
    libraryOf(
      exam('2026-05-01', {}, { provider: '河合 塾' }),
      exam('2026-06-01', {}, { provider: '河合塾', examType: 'writtenMock' }),
      exam('2026-07-01', {}, { examType: 'fromNewerApp' }),
    ),
  );
  expect(filterChoices(results)).toEqual({
    examTypes: ['choiceMock', 'writtenMock', 'other'],
    providers: new Map([['河合塾', '河合塾']]),
  });
  expect(matchingResults(results, { provider: '河合塾' })).toHaveLength(2);
  expect(matchingResults(results, { provider: '河合塾', examType: 'choiceMock' })).toHaveLength(1);
  expect(matchingResults(results, { examType: 'other' })).toHaveLength(1);
});

describe('subject balance', () => {
  const library = libraryOf(
    exam('2026-04-01', { physics: { raw: 40, deviation: 50 }, reading: 60 }, { provider: 'A' }),
    exam('2026-05-01', { physics: { raw: 60, deviation: 65 }, math1A: 50 }, { provider: 'B' }),
    exam(
      '2026-06-01',
      { physics: { raw: 55, deviation: 54 }, reading: { raw: 70, comment: ' 時間 ' } },
      { provider: 'A' },
    ),
    exam('2026-05-20', { 二次数学: 40, 二次英語: 50 }, { examType: 'writtenMock' }),
    exam('2026-06-05', { physics: 10 }, pastPaper),
  );
  const rows = (measure: Measure) =>
    subjectBalance(library, allResults(library), measure)?.rows.map((row) => [row.subject.data.paper, row.change]);

  test('sets the latest full result against the one before that shares a subject', () => {
    expect(rows('percent')).toEqual([
      ['physics', -5],
      ['reading', null],
    ]);
  });

  test("sets a deviation against the same provider's", () => {
    expect(rows('deviation')).toEqual([['physics', 4]]);
  });

  test('comments are grouped under the subjects that have any', () => {
    expect(commentsBySubject(library, allResults(library))).toMatchObject([
      { subject: { data: { paper: 'reading' } }, comments: [{ text: '時間' }] },
    ]);
  });
});
