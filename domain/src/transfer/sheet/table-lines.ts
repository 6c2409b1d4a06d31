import { nameKey } from '../../records/typed-text';
import { type Cell, cellName } from './cell';
import { type ExamHead, headOf, type Line } from './exam-head';
import type { Layout, Table } from './find-tables';
import { type Measure, measureOf } from './heading';
import { readValue } from './read-value';
import { readDate } from './sheet-date';

/** What the student has corrected in the preview. The file itself is never changed. */
export interface Corrections {
  /** New texts by cell name, such as C4. */
  readonly cells?: Readonly<Record<string, string>>;
  /** Rows to leave out, or columns where exams are in columns, counted from 1. */
  readonly leftOut?: readonly number[];
}

/** A line of values. The lines of one exam share their `head`. */
export interface TableLine extends Line {
  readonly table: Table;
  readonly head: ExamHead;
  readonly measure?: Measure;
  /** Full marks by column, from a 満点 line. */
  readonly fullMarks: ReadonlyMap<number, number>;
}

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

/** What a line is when it is no exam: one to skip, or a measure written where the exam's name would be. */
function otherRole(
  { fields }: Table,
  { text }: Line,
  filled: readonly string[],
  above?: ExamHead,
): 'skip' | Measure | undefined {
  const date = text(fields.date);
  if (date && (date === above?.date.text || readDate(date))) {
    // In this app's own export every line is a result, whatever its name.
    return fields.repeat === undefined && DATED_SUMMARY.test(text(fields.name)) ? 'skip' : undefined;
  }
  if (filled.length === 1 && !/^[\d０-９.]+$/.test(filled[0] ?? '')) return 'skip';
  const title = text(fields.name) || date || (fields.subject === undefined ? (filled[0] ?? '') : '');
  // In the column of measures, 満点 belongs to the exam above it.
  if (above && title === text(fields.measure)) return undefined;
  const measure = measureOf(title);
  if (measure === 'full' || (above && (measure === 'deviation' || measure === 'grade'))) return measure;
  return SUMMARY.test(nameKey(title)) ? 'skip' : undefined;
}

/** Sorts a table's lines into those of exams, 満点 lines, and totals or notes, which are skipped. */
export function tableLines(
  layout: Layout,
  table: Table,
  corrections: Corrections,
): { lines: TableLine[]; skipped: SkippedLine[] } {
  const { fields } = table;
  const lines: TableLine[] = [];
  const skipped: SkippedLine[] = [];
  // The first 満点 line also covers the lines above it; a later one covers those below it.
  let fullMarks = new Map<number, number>();

  for (let index = table.first; index < table.end; index += 1) {
    const filled = layout.lines[index]?.filter(Boolean) ?? [];
    if (filled.length === 0) continue;
    const line = lineAt(layout, index, corrections);
    const { text, cell } = line;
    const above = lines.at(-1)?.head;
    const role = corrections.leftOut?.includes(index + 1) ? 'skip' : otherRole(table, line, filled, above);

    if (role === 'skip') {
      skipped.push({ line: index + 1, text: text(fields.name) || (filled[0] ?? '') });
    } else if (role === 'full') {
      if (fullMarks.size > 0) fullMarks = new Map();
      for (const { index: column } of table.values) {
        const reading = readValue('full', text(column));
        if (reading && 'value' in reading) fullMarks.set(column, Number(reading.value));
      }
    } else {
      const measure = role ?? (text(fields.measure) ? (measureOf(text(fields.measure)) ?? 'other') : undefined);
      lines.push({ text, cell, table, measure, fullMarks, head: role && above ? above : headOf(table, line, above) });
    }
  }
  return { lines, skipped };
}
