import { nameKey } from '../../records/typed-text';
import { type Cell, type CellProblem, cellName } from './cell';
import { isWeight } from './column-roles';
import { type ExamHead, headOf, type Line } from './exam-head';
import type { Layout, Table } from './find-tables';
import { type Measure, measureOf } from './heading';
import { isBlank, readValue } from './read-value';
import { readDate } from './sheet-date';

/** What the student has corrected in the preview. The file itself is never changed. */
export interface Corrections {
  /** New texts by cell name, such as C4. */
  readonly cells?: Readonly<Record<string, string>>;
  /** Rows to leave out, or columns where exams are in columns, counted from 1. */
  readonly leftOut?: readonly number[];
}

/** By column, from a 満点 line. */
type FullMarks = ReadonlyMap<number, number>;

/** A line of values. The lines of one exam share their `head`. */
export interface TableLine extends Line {
  readonly table: Table;
  readonly head: ExamHead;
  readonly measure?: Measure;
  readonly fullMarks: FullMarks;
}
type BareLine = Omit<TableLine, 'fullMarks'>;

/** A total, an average or a note, or a line that the student has left out. */
export interface SkippedLine {
  readonly line: number;
  readonly text: string;
}

const SUMMARY =
  /^(?:.{0,6}(?:平均点?|合計点?|最[高低大小][点値]?|目標点?)|[小総]?計|中央値|標準偏差|前回[比差]|差|伸び|[得正][点答]率|順位|備考|メモ|コメント|notes?|remarks?|(?:grand|sub)?totals?|sum|average|avg|mean|median|max|min|best|target)[:：]?$/;
/** Other people's scores, or hoped-for ones, often carry the exam's date. */
const DATED_SUMMARY = /(?:平均|目標)点?$|average$/i;

function lineAt({ lines, examsIn }: Layout, index: number, { cells: corrected }: Corrections): Line {
  const cell = (at: number): Cell =>
    examsIn === 'rows' ? { row: index + 1, column: at + 1 } : { row: at + 1, column: index + 1 };
  return {
    cell,
    text: (at) => (at === undefined ? '' : (corrected?.[cellName(cell(at))]?.trim() ?? lines[index]?.[at] ?? '')),
  };
}

function measureIn(table: Table, title: string): Measure | undefined {
  const measure = measureOf(title);
  return measure && isWeight(table, title) ? 'other' : measure;
}

function measureLine(table: Table, title: string, above: ExamHead | undefined): 'skip' | Measure | undefined {
  const measure = measureIn(table, title);
  if (measure === 'other') return 'skip';
  return measure === 'full' || (above && (measure === 'deviation' || measure === 'grade')) ? measure : undefined;
}

/** What a line is when it is no exam: one to skip, or a measure written where the exam's name would be. */
function otherRole(
  table: Table,
  { text }: Line,
  filled: readonly string[],
  above?: ExamHead,
): 'skip' | Measure | undefined {
  const { fields } = table;
  const date = text(fields.date);
  if (date && (date === above?.date.text || readDate(date))) {
    // In this app's own export every line is a result, whatever its name.
    if (fields.repeat !== undefined) return undefined;
    return DATED_SUMMARY.test(text(fields.name)) ? 'skip' : measureLine(table, text(fields.name), above);
  }
  if (filled.length === 1 && !/^[\d０-９.]+$/.test(filled[0] ?? '')) return 'skip';
  const title = text(fields.name) || date || (fields.subject === undefined ? (filled[0] ?? '') : '');
  // In the column of measures, 満点 belongs to the exam above it.
  if (above && title === text(fields.measure)) return undefined;
  return measureLine(table, title, above) ?? (SUMMARY.test(nameKey(title)) ? 'skip' : undefined);
}

function readFullMarks({ fields, values }: Table, line: Line, problems: CellProblem[]): FullMarks {
  const fullMarks = new Map<number, number>();
  for (const { index, label, measure = 'raw' } of values) {
    const text = line.text(index);
    const reading = readValue('full', text);
    if (reading && 'value' in reading) fullMarks.set(index, Number(reading.value));
    else if (reading && label && measure === 'raw') {
      problems.push({ ...reading, cell: line.cell(index), text, label, examName: line.text(fields.name) });
    }
  }
  return fullMarks;
}

/**
 * `runs` are the lines before, between and after the 満点 lines. Each of those covers the run below it or, where the
 * scores end with one, the run above it. The first also covers whatever is above it.
 */
function withFullMarks(runs: readonly (readonly BareLine[])[], marks: readonly FullMarks[]): TableLine[] {
  const hasValues = ({ table, text }: BareLine): boolean => table.values.some(({ index }) => !isBlank(text(index)));
  const coversAbove = runs[0]?.some(hasValues) && !runs.at(-1)?.some(hasValues);
  return runs.flatMap((run, index) => {
    const fullMarks = marks[coversAbove ? index : Math.max(0, index - 1)] ?? new Map();
    return run.map((line) => ({ ...line, fullMarks }));
  });
}

/** Sorts a table's lines into those of exams, 満点 lines, and totals or notes, which are skipped. */
export function tableLines(
  layout: Layout,
  table: Table,
  corrections: Corrections,
  problems: CellProblem[],
): { lines: TableLine[]; skipped: SkippedLine[] } {
  const { fields } = table;
  const runs: BareLine[][] = [[]];
  const marks: FullMarks[] = [];
  const skipped: SkippedLine[] = [];
  let above: ExamHead | undefined;

  for (let index = table.first; index < table.end; index += 1) {
    const filled = layout.lines[index]?.filter(Boolean) ?? [];
    if (filled.length === 0) continue;
    const line = lineAt(layout, index, corrections);
    const { text, cell } = line;
    const role = corrections.leftOut?.includes(index + 1) ? 'skip' : otherRole(table, line, filled, above);

    if (role === 'skip') {
      skipped.push({ line: index + 1, text: text(fields.name) || (filled[0] ?? '') });
    } else if (role === 'full') {
      marks.push(readFullMarks(table, line, problems));
      runs.push([]);
    } else {
      const measure = role ?? (text(fields.measure) ? (measureIn(table, text(fields.measure)) ?? 'other') : undefined);
      above = role && above ? above : headOf(table, line, above);
      runs.at(-1)?.push({ text, cell, table, measure, head: above });
    }
  }
  return { lines: withFullMarks(runs, marks), skipped };
}
