import { nameKey } from '../../records/typed-text';
import { type Cell, cellName, unguardText } from './cell';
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

export interface CellText {
  readonly cell: Cell;
  readonly text: string;
}

export interface ExamHead {
  readonly name: CellText;
  readonly date: CellText;
  readonly examType: string;
  readonly repeat: string;
}

/** A line of values. Lines under one merged exam name share their `head`. */
export interface TableLine {
  readonly table: Table;
  readonly head: ExamHead;
  readonly measure?: Measure;
  /** Full marks by column, from a 満点 line. */
  readonly fullMarks: ReadonlyMap<number, number>;
  text(column: number | undefined): string;
  cell(column: number): Cell;
}

/** A total, an average or a note, or a line that the student has left out. */
export interface SkippedLine {
  readonly line: number;
  readonly text: string;
}

const SUMMARY =
  /^(?:.{0,6}(?:平均点?|合計点?|最[高低大小][点値]?|目標点?)|[小総]?計|中央値|標準偏差|前回[比差]|差|伸び|[得正][点答]率|順位|備考|メモ|コメント|notes?|remarks?|(?:grand|sub)?totals?|sum|average|avg|mean|median|max|min|best|target)[:：]?$/;

type Line = Pick<TableLine, 'text' | 'cell'>;

function dateText({ fields }: Table, { text }: Line): string {
  const date = text(fields.date);
  if (fields.date !== fields.month || !/^[\d０-９]{1,2}月?$/.test(date)) return isBlank(date) ? '' : date;
  const part = (column: number | undefined, unit: string): string =>
    text(column).replace(unit, '').replace(/.$/, `$&${unit}`);
  return part(fields.year, '年') + part(fields.month, '月') + part(fields.day, '日');
}

function headOf(table: Table, line: Line, above: ExamHead | undefined): ExamHead {
  const { fields } = table;
  const date = dateText(table, line);
  const examType = line.text(fields.examType);
  const round = line.text(fields.round).replace(/^[\d０-９]+$/, '第$&回');
  const own = fields.name === undefined ? examType || date : unguardText(line.text(fields.name));
  const name = own && round ? `${own} ${round}` : own;
  const spansLines = fields.subject !== undefined || fields.measure !== undefined;
  const repeat = line.text(fields.repeat);
  if (above && spansLines) {
    const same = (own: string, earlier: string): boolean => !own || own === earlier;
    const describesItself = name && date;
    const sameKind = !describesItself || (examType === above.examType && repeat === above.repeat);
    if (same(name, above.name.text) && same(date, above.date.text) && sameKind) return above;
  }
  return {
    name: { text: name, cell: line.cell(fields.name ?? fields.date ?? 0) },
    date: { text: date, cell: line.cell(fields.date ?? 0) },
    examType,
    repeat,
  };
}

function fullMarksOf(table: Table, line: Line): [number, number][] {
  return table.values.flatMap(({ index }): [number, number][] => {
    const reading = readValue('full', line.text(index));
    return reading && 'value' in reading ? [[index, Number(reading.value)]] : [];
  });
}

/** Sorts a table's lines into exams, 満点 lines, and totals or notes, which are skipped. */
export function tableLines(
  layout: Layout,
  table: Table,
  corrections: Corrections,
): { lines: TableLine[]; skipped: SkippedLine[] } {
  const { fields } = table;
  const corrected = Object.keys(corrections.cells ?? {}).length > 0 ? corrections.cells : undefined;
  const lines: TableLine[] = [];
  const skipped: SkippedLine[] = [];
  // The first 満点 line also covers the lines above it; a later one covers those below it.
  let fullMarks = new Map<number, number>();

  for (let index = table.first; index < table.end; index += 1) {
    const cells = layout.lines[index] ?? [];
    const cell = (at: number): Cell =>
      layout.examsIn === 'rows' ? { row: index + 1, column: at + 1 } : { row: at + 1, column: index + 1 };
    const text = (at: number | undefined): string =>
      at === undefined ? '' : (corrected?.[cellName(cell(at))]?.trim() ?? cells[at] ?? '');
    const line = { cell, text };
    const filled = cells.filter(Boolean);
    if (filled.length === 0) continue;

    const undated =
      !text(fields.date) || !(text(fields.date) === lines.at(-1)?.head.date.text || readDate(text(fields.date)));
    const title = undated && fields.subject === undefined ? filled[0] : undefined;
    const caption = undated ? text(fields.name) || text(fields.date) || title || '' : '';
    const isNote = filled.length === 1 && undated && !/^[\d０-９.]+$/.test(filled[0] ?? '');
    const statesFullMarks =
      undated &&
      measureOf(caption) === 'full' &&
      (fields.measure === undefined || !lines.length || !!text(fields.name));
    if (
      corrections.leftOut?.includes(index + 1) ||
      isNote ||
      (undated && !statesFullMarks && SUMMARY.test(nameKey(caption)))
    ) {
      skipped.push({ line: index + 1, text: text(fields.name) || (filled[0] ?? '') });
    } else if (statesFullMarks) {
      if (fullMarks.size > 0) fullMarks = new Map();
      for (const [column, marks] of fullMarksOf(table, line)) fullMarks.set(column, marks);
    } else {
      const measure = text(fields.measure) ? (measureOf(text(fields.measure)) ?? 'other') : undefined;
      lines.push({ cell, text, table, measure, fullMarks, head: headOf(table, line, lines.at(-1)?.head) });
    }
  }
  return { lines, skipped };
}
