import { expect, test } from 'vitest';
import { analyse, hasFigure } from './analysis';
import { RECENT_RESULTS } from './analysis-filter';
import { exam, libraryOf, subject, university } from './testing/library-of';

const library = libraryOf(
  university({ name: 'A', targetScore: 200 }, { reading: 100, math1A: 200 }),
  exam('2026-05-01', { reading: 75, math1A: 60 }),
  exam('2026-06-01', { reading: 90 }),
  exam('2026-06-10', { math1A: 20 }, { examType: 'pastPaper' }),
  exam('2026-06-20', { reading: 10, math1A: 10 }, { examType: 'schoolTest' }),
  exam('2026-07-01', { reading: 80, math1A: 70 }),
  exam('2027-01-16', { reading: 95 }, { examType: 'commonTest' }),
);

test("a university's line holds complete totals only, so the night after day 1 is no drop", () => {
  const { figure } = analyse(library, { kind: 'university', measure: 'deviation', universityId: 'deleted' });
  const progress = figure.kind === 'university' ? figure.progress : null;
  expect(progress?.series.map(({ value }) => value)).toEqual([195, null, 220, null]);
  expect(progress?.rows.map(({ verdict }) => verdict.status)).toEqual(['incomplete', 'reached', 'incomplete', 'short']);
  expect(progress?.latest?.verdict.margin).toBe(20);
});

test('a filter or subject that no result has any more is dropped', () => {
  const stale = { examType: 'secondStage', provider: 'gone', subjectIds: [subject('physics').id] } as const;
  const analysis = analyse(library, { kind: 'subjects', measure: 'percent', ...stale });
  expect(analysis.results).toHaveLength(6);
  expect(analysis.figure).toMatchObject({ lines: [{ subject: analysis.subjects[0] }] });
});

test('there is no figure without values, or with every subject unticked', () => {
  expect(hasFigure(analyse(library, { kind: 'total', measure: 'percent' }))).toBe(true);
  expect(hasFigure(analyse(library, { kind: 'total', measure: 'deviation' }))).toBe(false);
  expect(hasFigure(analyse(library, { kind: 'subjects', measure: 'percent', subjectIds: [] }))).toBe(false);
});

test('a long history is cut to its recent results until the student asks for all', () => {
  const long = libraryOf(...Array.from({ length: 250 }, (_, at) => exam(`${1800 + at}-01-01`, { physics: 50 })));
  const recent = analyse(long, { kind: 'total', measure: 'percent' });
  expect([recent.results.length, recent.matching, recent.results[0]?.data.date]).toEqual([
    RECENT_RESULTS,
    250,
    '2049-01-01',
  ]);
  expect(analyse(long, { kind: 'total', measure: 'percent', everything: true }).results).toHaveLength(250);
});
