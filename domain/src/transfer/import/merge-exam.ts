import type { Library } from '../../records/library';
import type { ResultData, ScoreData } from '../../records/result';
import { type Score, type Subject, scoresOf, subjectsById } from '../../records/select';
import { nameKey } from '../../records/typed-text';
import type { CellProblem } from '../sheet/cell';
import { EXAM_FACTS, type ExamFact, NOT_SAT } from '../sheet/read-value';
import type { Gathered, Values } from './gather-values';

export type ScoreFields = Omit<ScoreData, 'resultId'>;
type Shown = string | number | null;

/** One value that the import would change in a recorded result. */
export interface Difference {
  readonly subject?: Subject;
  readonly field: ExamFact | 'raw' | 'fullMarks' | 'deviation' | 'grade' | 'comment' | 'first';
  /** Null where the import fills a blank. A paper not sat is `notSat`. */
  readonly before: Shown;
  readonly after: Shown;
}

export interface Merged {
  readonly result: ResultData;
  /** Only those that are new or changed. */
  readonly scores: readonly ScoreFields[];
  readonly differences: readonly Difference[];
  /** False when every difference is a recorded value that the student keeps. */
  readonly changes: boolean;
  readonly problems: readonly CellProblem[];
  /** Subjects whose full marks neither the sheet nor the record gave. */
  readonly assumed: readonly Subject[];
}

export interface MergeRules {
  readonly library: Library;
  /** Whether the sheet's value replaces a recorded one. Blanks are filled either way. */
  readonly replace: boolean;
  assumedFullMarks(examType: string, subject: Subject): number;
}

const OPTIONAL_FIELDS = ['deviation', 'grade', 'comment'] as const;

/** As a cell would give it back: a spreadsheet keeps neither the kind of line break nor the spaces around a text. */
const shown = (value: Shown | undefined): Shown =>
  typeof value === 'string' ? value.replace(/\r\n?/g, '\n').trim() || null : (value ?? null);

/** Two subjects of one name cannot be told apart in a sheet, so the one that the result already uses is meant. */
function recordedScore(library: Library, scores: ReadonlyMap<string, Score>, subject: Subject): Score | undefined {
  if (scores.size === 0 || scores.has(subject.id)) return scores.get(subject.id);
  const key = nameKey(subject.data.name);
  return [...scores.values()].find(
    ({ data }) => nameKey(subjectsById(library).get(data.subjectId)?.data.name ?? '') === key,
  );
}

/** Lays a sheet's values over a result, recorded or new. A blank cell has no value, so it never erases. */
export function mergeExam(
  gathered: Gathered,
  base: ResultData,
  resultId: string | undefined,
  rules: MergeRules,
): Merged {
  const { library, replace } = rules;
  const recorded = scoresOf(library, resultId ?? '');
  const differences: Difference[] = [];
  const problems: CellProblem[] = [];
  const assumed: Subject[] = [];
  const scores: ScoreFields[] = [];

  /** The value to write, or undefined to leave the field as it is. */
  function take(
    field: Difference['field'],
    was: Shown | undefined,
    after: Shown | undefined,
    subject?: Subject,
  ): Shown | undefined {
    const before = shown(was);
    if (after === undefined || after === before) return undefined;
    if (resultId) differences.push({ subject, field, before, after });
    return replace || before === null ? after : undefined;
  }

  function mergeScore(subject: Subject, values: Values): void {
    const stated = values.raw ?? values.deviation ?? values.grade ?? values.comment;
    const old = recordedScore(library, recorded, subject)?.data;
    if (!stated) return;
    const oldRaw = old?.notSat ? NOT_SAT : old?.raw;
    const full = values.full?.value ?? stated.headingFull;
    const raw = take('raw', oldRaw, values.raw?.value, subject);
    // The full marks of a blank score were never used, so they are no reason to keep or to question anything.
    const settled = typeof oldRaw === 'number' || (old && typeof raw !== 'number');
    const assumes = !settled && full === undefined;
    if (assumes) assumed.push(subject);
    const fullMarks = settled
      ? take('fullMarks', old?.fullMarks, full, subject)
      : (full ?? rules.assumedFullMarks(base.examType, subject));

    const taken: Record<string, unknown> = {};
    if (raw !== undefined) taken.raw = raw === NOT_SAT ? null : raw;
    if (raw === NOT_SAT || (raw !== undefined && old?.notSat)) taken.notSat = raw === NOT_SAT;
    if (fullMarks !== undefined) taken.fullMarks = fullMarks;
    for (const field of OPTIONAL_FIELDS) {
      const value = take(field, old?.[field], values[field]?.value, subject);
      if (value !== undefined) taken[field] = value;
    }
    if (Object.keys(taken).length === 0) return;
    const score = Object.assign({ subjectId: subject.id, raw: null }, old, taken) as ScoreFields;
    if (score.raw !== null && score.raw > score.fullMarks) {
      const { cell, text, label } = values.raw ?? values.full ?? stated;
      problems.push({
        code: assumes ? 'overAssumedMarks' : 'overFullMarks',
        max: score.fullMarks,
        cell,
        text,
        label,
        examName: base.name,
      });
    }
    scores.push(score);
  }

  const result = { ...base };
  for (const fact of EXAM_FACTS) {
    const value = take(fact, resultId ? base[fact] : null, gathered.facts[fact]?.value);
    if (value !== undefined) Object.assign(result, { [fact]: value });
  }
  for (const { subject, values } of gathered.papers) {
    mergeScore(subject, values);
    if (!values.first || result.firstAnswered?.includes(subject.id)) continue;
    const rival = base.firstAnswered
      ?.map((id) => subjectsById(library).get(id))
      .find((each) => each?.data.category === subject.data.category);
    if (take('first', rival?.data.name, subject.data.name) === undefined) continue;
    result.firstAnswered = [...(result.firstAnswered ?? []).filter((id) => id !== rival?.id), subject.id].slice(-10);
  }
  const changes = differences.some(({ before }) => replace || before === null);
  return { result, scores, differences, changes, problems, assumed };
}
