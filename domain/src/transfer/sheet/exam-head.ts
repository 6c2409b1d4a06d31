import { type Cell, type CellText, unguardText } from './cell';
import type { Table } from './find-tables';
import { isBlank } from './read-value';

/** The cells that say which exam a line belongs to. */
export interface ExamHead {
  readonly name: CellText;
  readonly date: CellText;
  readonly examType: string;
  readonly repeat: string;
}

/** One row of a table, or one column where exams are in columns. */
export interface Line {
  text(column: number | undefined): string;
  cell(column: number): Cell;
}

function dateText({ fields }: Table, { text }: Line): string {
  const date = text(fields.date);
  if (fields.date !== fields.month || !/^[\d０-９]{1,2}月?$/.test(date)) return isBlank(date) ? '' : date;
  const part = (column: number | undefined, unit: string): string => {
    const digits = text(column).replace(unit, '');
    return digits && digits + unit;
  };
  return part(fields.year, '年') + part(fields.month, '月') + part(fields.day, '日');
}

/** A log of past papers often has no names, and a series of mocks has its name once and then only 2, 3. */
function nameText({ fields }: Table, { text }: Line, date: string, above: ExamHead | undefined): string {
  const round = text(fields.round).replace(/^[\d０-９]+$/, '第$&回');
  const paperYear = text(fields.paperYear).replace(/^[\d０-９]+$/, '$&年度');
  if (fields.name === undefined) return round || paperYear || text(fields.examType) || date;
  const name = unguardText(text(fields.name));
  const series = name || (round && above?.name.text.replace(/ \S+$/, ''));
  return series && round ? `${series} ${round}` : name;
}

/** Where an exam takes several lines, those that leave its cells blank or repeat them get `above` itself. */
export function headOf(table: Table, line: Line, above: ExamHead | undefined): ExamHead {
  const { fields, caption } = table;
  if (caption && !line.text(fields.date))
    return above ?? { ...caption, examType: line.text(fields.examType), repeat: '' };
  const date = dateText(table, line);
  const name = nameText(table, line, date, above);
  const examType = line.text(fields.examType);
  const repeat = line.text(fields.repeat);

  if (above && (fields.subject !== undefined || fields.measure !== undefined)) {
    const same = (own: string, earlier: string): boolean => !own || own === earlier;
    const sameKind = !(name && date) || (examType === above.examType && repeat === above.repeat);
    if (same(name, above.name.text) && same(date, above.date.text) && sameKind) return above;
  }
  return {
    name: { text: name, cell: line.cell(fields.name ?? fields.date ?? 0) },
    date: { text: date, cell: line.cell(fields.date ?? 0) },
    examType,
    repeat,
  };
}
