import { type ExamType, RESULT_NAME_MAX } from '../../records/result';
import { nameKey } from '../../records/typed-text';
import type { CellFault, CellProblem, CellText } from './cell';
import type { ExamHead } from './exam-head';
import { statedExamType } from './exam-type';
import type { Layout } from './find-tables';
import type { Vocabulary } from './heading';
import { lineValues, type SheetValue } from './line-values';
import { ASKED, type DateAnswers, type DateQuestion, type DateSettler, dateSettler } from './settle-dates';
import { type Corrections, type SkippedLine, tableLines } from './table-lines';

export interface SheetExam {
  readonly key: string;
  readonly name: string;
  /** Undefined while a problem or a question about it is open. */
  readonly date?: string;
  /** Only when the sheet states it. */
  readonly examType?: ExamType;
  readonly values: readonly SheetValue[];
}

export interface Sheet {
  readonly examsIn: Layout['examsIn'];
  /** Written by this app, so an exam without scores is a result all the same. */
  readonly isExport: boolean;
  readonly exams: readonly SheetExam[];
  readonly problems: readonly CellProblem[];
  /** Taken as blank. They do not stop the import, since a lookup fails for every exam still to come. */
  readonly failedFormulas: readonly CellText[];
  readonly questions: readonly DateQuestion[];
  readonly skippedLines: readonly SkippedLine[];
  readonly unusedHeadings: readonly string[];
}

export interface SheetContext {
  readonly words: Vocabulary;
  readonly today: string;
  readonly answers?: DateAnswers;
  readonly corrections?: Corrections;
}

function readHead(head: ExamHead, dates: DateSettler, problems: CellProblem[]): Omit<SheetExam, 'values'> {
  const name = head.name.text;
  const refuse = (at: CellText, fault: CellFault): number => problems.push({ ...fault, ...at, examName: name });
  if (!name) refuse(head.name, { code: 'missingName' });
  if (name.length > RESULT_NAME_MAX) refuse(head.name, { code: 'tooLong', max: RESULT_NAME_MAX });
  const settled = dates.settle(head.date.text, head.date.cell);
  if (!settled) refuse(head.date, { code: head.date.text ? 'notDate' : 'missingDate' });

  const date = settled === ASKED ? undefined : settled;
  const examType = statedExamType(head.examType);
  // An exam without a name or date is kept apart, or its scores would seem to contradict another's.
  const identity = [name ? nameKey(name) : head.name.cell, date ?? (head.date.text || head.date.cell)];
  return { key: JSON.stringify([...identity, examType, head.repeat]), name, date, examType };
}

/** Reads every line into exams. It knows nothing of what is already recorded. */
export function readSheet(layout: Layout, { words, today, answers = {}, corrections = {} }: SheetContext): Sheet {
  const problems: CellProblem[] = [];
  const tables = layout.tables.map((table) => tableLines(layout, table, corrections, problems));
  const lines = tables.flatMap((table) => table.lines);
  const dates = dateSettler(
    lines.map(({ head }) => head.date.text),
    answers,
    today,
  );
  const exams = new Map<string, SheetExam & { values: SheetValue[] }>();
  const heads = new Map<ExamHead, Omit<SheetExam, 'values'>>();
  const isExport = layout.tables.every(({ fields }) => fields.repeat !== undefined);
  const failedFormulas: CellText[] = [];
  const valuesOf = lineValues(words, problems, failedFormulas);

  for (const line of lines) {
    const problemsBefore = problems.length;
    const values = valuesOf(line);
    const hasScores =
      problems.length > problemsBefore || values.some(({ kind }) => kind !== 'provider' && kind !== 'progress');
    // A line with only a name and a date is an exam still to come.
    if (!hasScores && !isExport) continue;
    const head = heads.get(line.head) ?? readHead(line.head, dates, problems);
    heads.set(line.head, head);
    const exam = exams.get(head.key) ?? { ...head, values: [] };
    exam.values.push(...values);
    exams.set(head.key, exam);
  }

  return {
    examsIn: layout.examsIn,
    isExport,
    exams: [...exams.values()],
    problems,
    failedFormulas,
    questions: [...dates.questions.values()],
    skippedLines: tables.flatMap(({ skipped }) => skipped),
    unusedHeadings: [...new Set(layout.tables.flatMap(({ unused }) => unused))],
  };
}
