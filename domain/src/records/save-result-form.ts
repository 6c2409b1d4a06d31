import { deepEqual } from 'fast-equals';
import { type Change, put, remove } from './change';
import { rawProblem } from './check-result-form';
import { numberProblem } from './form-fields';
import { scoreId } from './ids';
import type { Library } from './library';
import type { ResultData, ScoreData } from './result';
import { fieldsOf, isBlankRow, type ResultFields, type ResultForm, rowOf, type ScoreRow } from './result-form';
import { scoresOf } from './select';
import { FULL_MARKS_RULE } from './subject-form';
import { parseTypedNumber } from './typed-text';

function scoreDataOf(resultId: string, subjectId: string, row: ScoreRow): ScoreData {
  return {
    resultId,
    subjectId,
    raw: row.notSat ? null : parseTypedNumber(row.raw),
    fullMarks: parseTypedNumber(row.fullMarks) as number,
    notSat: row.notSat || null,
    deviation: parseTypedNumber(row.deviation),
    grade: row.grade.trim() || null,
    comment: row.comment.trim() || null,
  };
}

function resultDataOf(fields: ResultFields, defaultName: string): ResultData {
  const { examType, date, progress, source, firstAnswered } = fields;
  return {
    name: fields.name.trim() || defaultName,
    examType,
    date,
    progress,
    source,
    provider: fields.provider.trim() || null,
    overallGrade: fields.overallGrade || null,
    overallDeviation: parseTypedNumber(fields.deviation),
    firstAnswered: firstAnswered.length > 0 ? firstAnswered : null,
  };
}

/** The scores of a form in mid-typing. One that is not valid yet counts as blank. */
export function scoresBeingTyped(rows: ResultForm['scores']): ScoreData[] {
  return Object.entries(rows)
    .filter(([, row]) => row.notSat || !(rawProblem(row) || numberProblem(row.fullMarks, FULL_MARKS_RULE)))
    .map(([subjectId, row]) => scoreDataOf('', subjectId, row));
}

/** What the student changed, laid over what is stored now, which another device may have changed meanwhile. */
function overlay<T extends object>(stored: T, opened: T | undefined, typed: T): T {
  const changed = Object.entries(typed).filter(([key, value]) => !deepEqual(value, opened?.[key as keyof T]));
  return { ...stored, ...Object.fromEntries(changed) };
}

function rowToSave(stored: ScoreData | undefined, opened: ScoreRow | undefined, typed: ScoreRow): ScoreRow {
  if (!stored) return typed;
  const before = opened ?? rowOf({ fullMarks: parseTypedNumber(typed.fullMarks) as number });
  const merged = overlay(rowOf(stored), before, typed);
  // A raw score means nothing without the full marks that it was typed beside.
  const { raw, fullMarks, notSat } = typed;
  const markChanged = raw !== before.raw || fullMarks !== before.fullMarks || notSat !== before.notSat;
  return markChanged ? { ...merged, raw, fullMarks, notSat } : merged;
}

export interface ResultSave {
  readonly id: string;
  /** The form before any typing. */
  readonly opened: ResultForm;
  /** A form that has passed `resultFormSchema`. */
  readonly typed: ResultForm;
  /** Stands in for a name left blank. */
  readonly defaultName: string;
}

export function resultChanges(library: Library, { id, opened, typed, defaultName }: ResultSave): Change[] {
  const stored = library.result.get(id);
  const fields = stored ? overlay<ResultFields>(fieldsOf(stored.data), opened, typed) : typed;
  const changes = [put('result', id, resultDataOf(fields, defaultName))];

  const scores = scoresOf(library, id);
  for (const subjectId of new Set([...Object.keys(opened.scores), ...Object.keys(typed.scores)])) {
    const before = opened.scores[subjectId];
    // A row leaves the form only once it is blank.
    const after = typed.scores[subjectId] ?? rowOf({ fullMarks: Number(before?.fullMarks) });
    if (deepEqual(before, after)) continue;
    const score = scores.get(subjectId);
    const row = rowToSave(score?.data, before, after);
    if (!isBlankRow(row)) changes.push(put('score', scoreId(id, subjectId), scoreDataOf(id, subjectId, row)));
    else if (score) changes.push(remove('score', score.id));
  }
  return changes;
}
