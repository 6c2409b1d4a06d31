import { isCommonTestOn } from './common-test-days';
import type { Library } from './library';
import type { ResultData, ScoreData } from './result';
import { allResults, allSubjects, type Result, scoresOf } from './select';
import { usualFullMarks, usualSubjects } from './usual-papers';

/** A deviation as typed, and the unusual value that the student has vouched for, if any. */
export interface DeviationFields {
  deviation: string;
  confirmedDeviation: string;
}

/** One subject's row, as typed. */
export interface ScoreRow extends DeviationFields {
  raw: string;
  fullMarks: string;
  notSat: boolean;
  grade: string;
  comment: string;
}

export interface ResultFields extends DeviationFields {
  name: string;
  examType: string;
  date: string;
  progress: string;
  source: string;
  provider: string;
  overallGrade: string;
  firstAnswered: string[];
}

export interface ResultForm extends ResultFields {
  /** By subject id. */
  scores: Record<string, ScoreRow>;
}

const typed = (value: number | null | undefined): string => value?.toString() ?? '';

export function rowOf(score: Pick<ScoreData, 'fullMarks'> & Partial<ScoreData>): ScoreRow {
  return {
    raw: typed(score.raw),
    fullMarks: typed(score.fullMarks),
    notSat: Boolean(score.notSat),
    deviation: typed(score.deviation),
    confirmedDeviation: typed(score.deviation),
    grade: score.grade ?? '',
    comment: score.comment ?? '',
  };
}

export function fieldsOf(result: ResultData): ResultFields {
  return {
    name: result.name,
    examType: result.examType,
    date: result.date,
    progress: result.progress,
    source: result.source,
    provider: result.provider ?? '',
    overallGrade: result.overallGrade ?? '',
    deviation: typed(result.overallDeviation),
    confirmedDeviation: typed(result.overallDeviation),
    firstAnswered: [...(result.firstAnswered ?? [])],
  };
}

export const isBlankRow = ({ raw, notSat, deviation, grade, comment }: ScoreRow): boolean =>
  !notSat && `${raw}${deviation}${grade}${comment}`.trim() === '';

export const blankRow = (library: Library, examType: string, subjectId: string): ScoreRow =>
  rowOf({ fullMarks: usualFullMarks(library, examType, subjectId) });

function usualRows(library: Library, examType: string): ResultForm['scores'] {
  return Object.fromEntries(usualSubjects(library, examType).map(({ id }) => [id, blankRow(library, examType, id)]));
}

/** The type that a new result starts as: the common test while it is on, or else that of the latest one. */
export function usualExamType(library: Library, today: string): string {
  if (isCommonTestOn(library, today)) return 'commonTest';
  const latest = allResults(library)[0]?.data.examType ?? 'choiceMock';
  // Practice saved as a second common test would take the real one's place in every university's total.
  return latest === 'commonTest' ? 'pastPaper' : latest;
}

export function newResultForm(library: Library, today: string): ResultForm {
  const examType = usualExamType(library, today);
  const fields = fieldsOf({ name: '', examType, date: today, progress: 'selfGraded', source: 'manual' });
  return { ...fields, scores: usualRows(library, examType) };
}

export function resultFormOf(library: Library, { id, data }: Result): ResultForm {
  const stored = [...scoresOf(library, id)].map(([subjectId, score]) => [subjectId, rowOf(score.data)]);
  return { ...fieldsOf(data), scores: { ...usualRows(library, data.examType), ...Object.fromEntries(stored) } };
}

/**
 * The rows after choosing another exam type: its usual subjects, and every row with something in it. Full marks
 * follow the type only where they were assumed, never where they were saved, typed or read from a card.
 */
export function rowsForExamType(
  library: Library,
  form: ResultForm,
  examType: string,
  isNew: boolean,
): ResultForm['scores'] {
  const rows = usualRows(library, examType);
  for (const [subjectId, row] of Object.entries(form.scores)) {
    const untouched = row.fullMarks === blankRow(library, form.examType, subjectId).fullMarks;
    if (untouched && isBlankRow(row)) continue;
    const assumed = untouched && isNew && form.source === 'manual';
    rows[subjectId] = assumed ? { ...row, fullMarks: blankRow(library, examType, subjectId).fullMarks } : row;
  }
  return rows;
}

/** The form's rows in the student's order. A row whose subject another device has deleted goes last. */
export function rowOrder(library: Library, subjectIds: readonly string[]): string[] {
  const ordered = allSubjects(library)
    .map(({ id }) => id)
    .filter((id) => subjectIds.includes(id));
  return [...new Set([...ordered, ...subjectIds])];
}
