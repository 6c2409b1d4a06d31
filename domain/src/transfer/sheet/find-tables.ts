import { nameKey } from '../../records/typed-text';
import { UnreadableFile } from '../file-problem';
import type { CellText, Grid } from './cell';
import { type ColumnRoles, columnRoles } from './column-roles';
import type { Heading, Vocabulary } from './heading';
import { readDate } from './sheet-date';
import { underTitle } from './table-title';

export interface Table extends ColumnRoles {
  /** The lines under the headings: from `first` up to, but not including, `end`. */
  readonly first: number;
  readonly end: number;
  /** The exam that a line above the headings names, for a table that holds one exam's subjects. */
  readonly caption?: { readonly name: CellText; readonly date: CellText };
}

/** A sheet turned so that exams run down it, whichever way it was written. */
export interface Layout {
  readonly examsIn: 'rows' | 'columns';
  readonly lines: Grid;
  readonly tables: readonly Table[];
}

const SEARCH_LINES = 50;
const SEARCH_CELLS = 400;
const HEADING_ROWS_MAX = 3;
const CAPTION_WORDS_MAX = 6;
const HEADINGS_MAX = 2000;
const FIGURE = /^[\d０-９][\d０-９\s/／.．:年月日-]*点?$/;

function transposed(grid: Grid, count = Number.POSITIVE_INFINITY): Grid {
  const width = grid.reduce((most, row) => Math.max(most, row.length), 0);
  return Array.from({ length: Math.min(width, count) }, (_, column) => grid.map((row) => row[column] ?? ''));
}

const headingsOf = (line: readonly string[], words: Vocabulary): Heading[] =>
  line.slice(0, SEARCH_CELLS).filter(Boolean).map(words.heading);

/** Headings such as 科目, 得点, 偏差値, each once: every line is one subject of one exam. */
function isBySubject(headings: readonly Heading[], words: Vocabulary): boolean {
  const counts = ['raw', 'deviation'].map(
    (kind) => headings.filter(({ measure, label }) => measure === kind && !label).length,
  );
  return (
    headings.some(({ field }) => field === 'subject') &&
    Math.max(...counts) === 1 &&
    !headings.some(({ label }) => words.isSubject(label))
  );
}

/** How many different subjects and exam fields a line names. */
function strength(line: readonly string[], words: Vocabulary): number {
  const headings = headingsOf(line, words);
  if (isBySubject(headings, words)) return SEARCH_CELLS;
  const named = headings.flatMap(({ field, label }) => {
    if (field) return field === 'subject' ? [] : [field];
    return label && words.isSubject(label) ? [nameKey(label)] : [];
  });
  return new Set(named).size;
}

const hasFigures = (line: readonly string[]): boolean => line.some((text) => FIGURE.test(text));

/** The first of the lines that are most like headings. */
function strongestLine(lines: Grid, words: Vocabulary): { index: number; strength: number } {
  const strengths = lines.slice(0, SEARCH_LINES).map((line) => strength(line, words));
  const most = Math.max(0, ...strengths);
  const earlier = strengths.findIndex(
    (each, index) => each >= 2 && most < SEARCH_CELLS && !hasFigures(lines[index] ?? []),
  );
  const index = strengths.indexOf(most);
  return { index: earlier >= 0 ? Math.min(earlier, index) : index, strength: most };
}

/** The rows of one heading block around the line at `at`, as [first, end). */
function headingBlock(lines: Grid, at: number, floor: number, words: Vocabulary): [number, number] {
  const isKnown = ({ field, measure, full, label }: Heading): unknown =>
    label ? words.isSubject(label) : (field ?? measure ?? full);
  // Where exams are in columns, a title's stray figure can end up among the headings.
  const belongs = (line: readonly string[] = []): boolean =>
    headingsOf(line, words).filter(isKnown).length > 2 * line.filter((text) => FIGURE.test(text)).length;
  // A second row such as R, L holds no known word, but leaves the exam's own columns blank.
  const corner = Math.max(0, lines[at]?.findIndex(Boolean) ?? 0);
  const continues = (line: readonly string[] = []): boolean =>
    belongs(line) || (!line[corner] && !hasFigures(line) && line.filter(Boolean).length > 1);
  let [first, end] = [at, at + 1];
  while (end - first < HEADING_ROWS_MAX && continues(lines[end])) end += 1;
  while (end - first < HEADING_ROWS_MAX && first > floor && belongs(lines[first - 1])) first -= 1;
  return [first, end];
}

/** Reads 第1回 全統模試 (2026/5/3) from the row above a table's headings, in one cell or several. */
function captionAt(lines: Grid, index: number): Table['caption'] {
  const line = lines[index] ?? [];
  const words = line
    .join(' ')
    .split(/[\s()（）]+/)
    .filter(Boolean);
  const date =
    words.length <= CAPTION_WORDS_MAX ? words.find((word) => /[/／年月-]/.test(word) && readDate(word)) : undefined;
  const name = words.filter((word) => word !== date).join(' ');
  const cell = { row: index + 1, column: line.findIndex(Boolean) + 1 };
  return date && name ? { name: { text: name, cell }, date: { text: date, cell } } : undefined;
}

/** Finds which way a sheet runs and its headings. A sheet may hold several tables, one under another. */
export function findTables(grid: Grid, words: Vocabulary): Layout {
  const inRows = strongestLine(grid, words);
  const inColumns = strongestLine(transposed(grid.slice(0, SEARCH_CELLS), SEARCH_LINES), words);
  const examsIn = inColumns.strength > inRows.strength ? 'columns' : 'rows';
  const start = examsIn === 'rows' ? inRows : inColumns;
  if (start.strength === 0) throw new UnreadableFile({ code: 'noHeadings' });
  const lines = examsIn === 'rows' ? grid : transposed(grid);
  if (lines.some((line) => line.length > HEADINGS_MAX)) {
    throw new UnreadableFile({ code: 'tooManySubjects', max: HEADINGS_MAX });
  }

  const blocks: { top: number; first: number; bySubject: boolean; caption: Table['caption'] }[] = [];
  for (let at = start.index; at < lines.length; at += 1) {
    const line = lines[at] ?? [];
    if (at > start.index && (hasFigures(line) || strength(line, words) < 2)) continue;
    const headings = headingsOf(line, words);
    const bySubject = isBySubject(headings, words);
    const oneExam =
      bySubject && examsIn === 'rows' && !headings.some(({ field }) => field === 'name' || field === 'date');
    const [top, first] = bySubject ? [at, at + 1] : headingBlock(lines, at, blocks.at(-1)?.first ?? 0, words);
    blocks.push({ top, first, bySubject, caption: oneExam ? captionAt(lines, at - 1) : undefined });
    at = first - 1;
  }

  const tables = blocks.map(({ top, first, bySubject, caption }, index) => {
    const next = blocks[index + 1];
    const end = next ? next.top - (next.caption ? 1 : 0) : lines.length;
    const floor = blocks[index - 1]?.first;
    let lead = floor === undefined ? 0 : top;
    while (lead > (floor ?? 0) && !hasFigures(lines[lead - 1] ?? [])) lead -= 1;
    const body = lines.slice(first, end);
    const roles = columnRoles(lines.slice(top, first), body, bySubject, words);
    return { first, end, caption, ...underTitle(roles, lines.slice(lead, first), body) };
  });
  return { examsIn, lines, tables };
}
