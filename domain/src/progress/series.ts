import { PAPERS, paperById } from '../catalog/papers';
import type { Library } from '../records/library';
import { allSubjects, type Result, type Subject, scoresOf, subjectsById } from '../records/select';
import { percentOf } from '../scoring/exact';
import { cohortOf, examTypeOf, type Measure, type ShownExamType } from './analysis-filter';
import { isMarked, resultTotal, totalOfScores } from './result-total';

export interface SeriesPoint {
  readonly result: Result;
  /** Null leaves a gap in the line. */
  readonly value: number | null;
  /** Only points of one strand are joined. Null stands alone, off every line. */
  readonly strand: string | null;
  /** The subject areas in a total of the common test's kind. */
  readonly areas?: ReadonlySet<string | undefined>;
}

/** Oldest first. */
export type Series = readonly SeriesPoint[];

export const ONLY_STRAND = 'all';

const WHOLE_PAPERS = new Map(
  PAPERS.map(({ id }) => [id, PAPERS.filter((each) => each.partOf === id).length] as const).filter(
    ([, parts]) => parts,
  ),
);

/** A blank 国語 is the sum of its parts when all of them are there. */
function percentFromParts(library: Library, result: Result, { data }: Subject): number | null {
  const partCount = WHOLE_PAPERS.get(data.paper ?? '');
  if (!partCount) return null;
  const subjects = subjectsById(library);
  const parts = Array.from(scoresOf(library, result.id).values(), (score) => score.data).filter(
    (score) => isMarked(score) && paperById(subjects.get(score.subjectId)?.data.paper)?.partOf === data.paper,
  );
  return parts.length === partCount ? (totalOfScores(subjects, parts)?.percent ?? null) : null;
}

export function subjectValue(library: Library, result: Result, subject: Subject, measure: Measure): number | null {
  const score = scoresOf(library, result.id).get(subject.id)?.data;
  if (score?.notSat) return null;
  if (measure === 'deviation') return score?.deviation ?? null;
  return isMarked(score) ? percentOf(score.raw, score.fullMarks) : percentFromParts(library, result, subject);
}

/** The overall deviation is the one that the card printed: a mean of the subjects' is another, wrong number. */
export function totalValue(library: Library, result: Result, measure: Measure): number | null {
  return (measure === 'percent' ? resultTotal(library, result)?.percent : result.data.overallDeviation) ?? null;
}

/** The subjects that have a value in some result, in the student's order. */
export function measuredSubjects(library: Library, results: readonly Result[], measure: Measure): Subject[] {
  return allSubjects(library).filter((subject) =>
    results.some((result) => subjectValue(library, result, subject, measure) !== null),
  );
}

const markedSubjectIds = (library: Library, result: Result): string[] =>
  [...scoresOf(library, result.id)].filter(([, score]) => isMarked(score.data)).map(([id]) => id);

function markedAreas(library: Library, result: Result): Set<string | undefined> {
  const subjects = subjectsById(library);
  return new Set(markedSubjectIds(library, result).map((id) => subjects.get(id)?.data.category));
}

/** One paper, or past papers of one category (both maths papers, say): it tells nothing about the total. */
export function isOneSubject(library: Library, result: Result): boolean {
  const papers = resultTotal(library, result)?.papers ?? 0;
  if (papers <= 1 || result.data.examType !== 'pastPaper') return papers === 1;
  const categories = markedAreas(library, result);
  return categories.size === 1 && !categories.has('other');
}

/** A blank is a gap only where a value was to be expected: that exam type has had one, and it is no past paper. */
function withGaps(results: readonly Result[], measure: Measure, read: (result: Result) => number | null): Series {
  const points = results.map((result) => ({
    result,
    value: read(result),
    strand: measure === 'deviation' ? cohortOf(result) : ONLY_STRAND,
  }));
  const expected = new Set(points.filter(({ value }) => value !== null).map(({ result }) => result.data.examType));
  expected.delete('pastPaper');
  return points.filter(({ result, value }) => value !== null || expected.has(result.data.examType)).reverse();
}

export function subjectSeries(
  library: Library,
  newestFirst: readonly Result[],
  subject: Subject,
  measure: Measure,
): Series {
  return withGaps(newestFirst, measure, (result) => subjectValue(library, result, subject, measure));
}

export const EXAM_STYLES = ['choice', 'written', 'school', 'other'] as const;
type ExamStyle = (typeof EXAM_STYLES)[number];

const STYLE_OF_TYPE: Record<ShownExamType, ExamStyle> = {
  commonTest: 'choice',
  choiceMock: 'choice',
  pastPaper: 'choice',
  writtenMock: 'written',
  secondStage: 'written',
  schoolTest: 'school',
  other: 'other',
};

function styleOf(library: Library, result: Result): ExamStyle {
  const isSecondStage = (id: string): boolean => Boolean(subjectsById(library).get(id)?.data.secondStage);
  const type = examTypeOf(result);
  return type === 'pastPaper' && markedSubjectIds(library, result).some(isSecondStage)
    ? 'written'
    : STYLE_OF_TYPE[type];
}

const ENOUGH_FOR_A_LINE = 3;

/**
 * One-subject results stand off the line; where there is nothing else, those of the same subject are joined. A written
 * mock's 50% is no fall from a multiple-choice 70%, so the styles part once two of them can each show a trend.
 */
export function totalSeries(library: Library, newestFirst: readonly Result[], measure: Measure): Series {
  const series = withGaps(newestFirst, measure, (result) => totalValue(library, result, measure));
  if (measure === 'deviation') return series;
  const styles = series
    .filter(({ result, value }) => value !== null && !isOneSubject(library, result))
    .map(({ result }) => styleOf(library, result));
  const trends = EXAM_STYLES.filter((style) => styles.filter((each) => each === style).length >= ENOUGH_FOR_A_LINE);

  return series.map(({ result, value, strand }) => {
    if (!isOneSubject(library, result)) {
      const style = styleOf(library, result);
      const areas = style === 'choice' ? markedAreas(library, result) : undefined;
      return { result, value, strand: trends.length > 1 ? style : strand, areas };
    }
    return { result, value, strand: styles.length > 0 ? null : markedSubjectIds(library, result).sort().join() };
  });
}

export interface Latest {
  readonly result: Result;
  readonly value: number;
  /** Since the point before it on the same line, or null when there is none to compare with. */
  readonly change: number | null;
  /** It lacks a subject area that the point before had, as on the night after day 1, so it shows no change. */
  readonly partial: boolean;
}

/** Rounded to four places, which is all that a form accepts: 61.3 − 58.1 is 3.2 and not 3.1999…. */
export const difference = (value: number, before: number): number => Number((value - before).toFixed(4)) + 0;

export function latestOf(series: Series): Latest | null {
  const [last, ...earlier] = series.filter(({ value, strand }) => value !== null && strand !== null).reverse();
  if (!last || last.value === null) return null;
  const { result, value, areas } = last;
  const before = earlier.find(({ strand }) => strand === last.strand);
  const partial = areas !== undefined && [...(before?.areas ?? [])].some((area) => !areas.has(area));
  return { result, value, partial, change: partial || before?.value == null ? null : difference(value, before.value) };
}
