import { nameKey } from '../../records/typed-text';
import { UnreadableFile } from '../file-problem';
import { type Cell, type CellProblem, type CellText, FORMULA_ERROR, unguardText } from './cell';
import type { Vocabulary } from './heading';
import { ANSWERED_FIRST, EXAM_FACTS, isBlank, type Reading, readValue, type ValueKind } from './read-value';
import type { TableLine } from './table-lines';

/** One thing that a cell says about an exam or, with a label, about one of its subjects. */
export interface SheetValue {
  readonly kind: ValueKind;
  readonly value: number | string;
  readonly cell: Cell;
  readonly text: string;
  readonly label?: string;
  /** The full marks that a heading or a 満点 line gives. Full marks in the exam's own line win over them. */
  readonly headingFull?: number;
}

const LABELS_MAX = 500;
const WHOLE_EXAM = /^(?:合計|総合計?|全体|総合成績|total|overall|\d+(?:教科|科目)(?:合計|総合|計)?)$/;
const OVERALL: Partial<Record<ValueKind, ValueKind>> = { deviation: 'overallDeviation', grade: 'overallGrade' };

/** Returns a reader for the lines of one sheet, which adds their bad cells to `problems` and `failedFormulas`. */
export function lineValues(
  words: Vocabulary,
  problems: CellProblem[],
  failedFormulas: CellText[],
): (line: TableLine) => SheetValue[] {
  const spellings = new Map<string, string>();
  const labels = new Map<string, string>();
  const readings = new Map<ValueKind, Map<string, Reading>>();
  let above: TableLine | undefined;
  let totalLabel: string | undefined;

  /** Spellings that differ only in width, case or spaces become the first of them. */
  function labelOf(text: string): string {
    let label = labels.get(text);
    if (label === undefined) {
      const key = nameKey(text);
      label = spellings.get(key) ?? text;
      spellings.set(key, label);
      if (spellings.size > LABELS_MAX) throw new UnreadableFile({ code: 'tooManySubjects', max: LABELS_MAX });
      labels.set(text, label);
      if (WHOLE_EXAM.test(key) && !words.isSubject(label)) totalLabel ??= label;
    }
    return label;
  }

  /** A long sheet holds the same few hundred numbers over and over. */
  function readOnce(kind: ValueKind, text: string): Reading {
    const known = readings.get(kind) ?? new Map<string, Reading>();
    if (known.size === 0) readings.set(kind, known);
    if (!known.has(text)) known.set(text, readValue(kind, text));
    return known.get(text) ?? null;
  }

  return (line) => {
    const { fields, values: columns } = line.table;
    const examName = line.head.name.text;
    const values: SheetValue[] = [];

    function read(kind: ValueKind, column: number, label?: string, headingFull?: number): void {
      const text = line.text(column);
      const reading = text ? readOnce(kind, text) : null;
      if (!reading) {
        if (FORMULA_ERROR.test(text)) failedFormulas.push({ cell: line.cell(column), text });
        return;
      }
      const cell = line.cell(column);
      if ('code' in reading) problems.push({ ...reading, cell, text, examName, label });
      else {
        values.push({ kind, value: reading.value, cell, text, label, headingFull });
        if (reading.outOf) values.push({ kind: 'full', value: reading.outOf, cell, text, label });
      }
    }

    /** A 第1解答 cell may name the paper, which need not be the one that it stands beside. */
    function readNamedFirst(column: number, subject: string): void {
      const text = line.text(column);
      const names = [text, ...text.split(/[\s、,，/／・]+/)].map(nameKey);
      for (const label of new Set(columns.map((each) => each.label ?? subject))) {
        if (!label || !names.includes(nameKey(label))) continue;
        values.push({ kind: 'first', value: ANSWERED_FIRST, cell: line.cell(column), text, label: labelOf(label) });
      }
    }

    for (const fact of EXAM_FACTS) {
      const column = fields[fact];
      const repeated = above?.head === line.head && above.text(column) === line.text(column);
      if (column !== undefined && !repeated) read(fact, column);
    }
    const subject = unguardText(line.text(fields.subject) || line.text(fields.area));
    for (const { index, label: heading, measure, full } of columns) {
      const kind = measure ?? line.measure ?? 'raw';
      if (kind === 'other') continue;
      if (kind === 'first' && line.text(index) && !readOnce(kind, line.text(index))) readNamedFirst(index, subject);
      if (!heading && !subject) {
        const text = line.text(index);
        if (kind !== 'raw' || isBlank(text) || !/\d/.test(text)) continue;
        const cell = line.cell(fields.subject ?? index);
        problems.push({ code: 'missingSubject', cell, text: fields.subject === undefined ? text : '', examName });
        continue;
      }
      const label = labelOf(heading ?? subject);
      const overall = label === totalLabel ? OVERALL[kind] : undefined;
      if (overall && fields[overall as 'overallGrade'] === undefined) read(overall, index);
      else read(kind, index, label, line.fullMarks.get(index) ?? full);
    }
    // A line without scores may be dropped, so the next one reads the exam's facts again.
    above = values.some(({ label }) => label) ? line : undefined;
    return values;
  };
}
