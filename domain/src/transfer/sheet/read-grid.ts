import Encoding from 'encoding-japanese';
import Papa from 'papaparse';
import { BACKUP_FORMAT } from '../backup/backup-file';
import { checkSize, SHEET_BYTES_MAX, UnreadableFile } from '../file-problem';
import type { Grid } from './cell';

const CELLS_MAX = 3_000_000;
const DELIMITER_SAMPLE = 30_000;
/** How .xlsx, .ods and .numbers files begin, and how .xls files do. */
const WORKBOOK_STARTS = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];
/** NUL, and the escape that begins a terminal's colour codes. */
const NEVER_IN_A_TABLE = ['\0', '\x1b'];

/** Reads CSV, or cells pasted from a spreadsheet. Empty rows stay, so that rows keep their numbers. */
export function gridOfText(text: string): Grid {
  checkSize(text.length, SHEET_BYTES_MAX);
  if (NEVER_IN_A_TABLE.some((letter) => text.includes(letter))) throw new UnreadableFile({ code: 'notText' });
  if (text.slice(0, 100).includes(BACKUP_FORMAT)) throw new UnreadableFile({ code: 'isBackup' });

  const lines = text.replace(/\r\n?/g, '\n');
  // Given the whole text, Papa reads all of it for each wrong delimiter that meets a quote.
  const sample = lines.slice(0, DELIMITER_SAMPLE);
  const { delimiter } = Papa.parse(sample, { newline: '\n', preview: 1, skipEmptyLines: true }).meta;
  const { data, errors } = Papa.parse<string[]>(lines, { newline: '\n', delimiter });
  // An unclosed quote swallows the rows after it.
  const broken = errors.find(({ type }) => type === 'Quotes');
  if (broken) throw new UnreadableFile({ code: 'brokenQuotes', row: (broken.row ?? 0) + 1 });

  let width = 0;
  const grid = data.map((row) => {
    const cells = row.map((cell) => cell.trim());
    while (cells.at(-1) === '') cells.pop();
    width = Math.max(width, cells.length);
    return cells;
  });
  while (grid.at(-1)?.length === 0) grid.pop();
  if (width === 0) throw new UnreadableFile({ code: 'empty' });
  if (width * grid.length > CELLS_MAX) throw new UnreadableFile({ code: 'tooManyCells', max: CELLS_MAX });
  return grid;
}

export function gridOfFile(bytes: Uint8Array): Grid {
  checkSize(bytes.length, SHEET_BYTES_MAX);
  const begins = (start: readonly number[]): boolean => start.every((byte, index) => bytes[index] === byte);
  if (WORKBOOK_STARTS.some(begins)) throw new UnreadableFile({ code: 'workbook' });
  return gridOfText(Encoding.convert(bytes, { to: 'UNICODE', from: 'AUTO', type: 'string' }));
}
