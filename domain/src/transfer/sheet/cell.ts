export type Grid = readonly (readonly string[])[];

/** Counted from 1, as the spreadsheet shows it. */
export interface Cell {
  readonly row: number;
  readonly column: number;
}

export interface CellText {
  readonly cell: Cell;
  readonly text: string;
}

export function columnName(column: number): string {
  const letter = String.fromCharCode(65 + ((column - 1) % 26));
  return column > 26 ? columnName(Math.floor((column - 1) / 26)) + letter : letter;
}

/** Such as C4. */
export const cellName = ({ row, column }: Cell): string => columnName(column) + row;

export type CellFault =
  | { readonly code: 'notScore' | 'notNumber' | 'notFullMarks' | 'notOverallGrade' | 'notDate' }
  | { readonly code: 'missingName' | 'missingDate' | 'missingSubject' }
  | { readonly code: 'tooLong' | 'overFullMarks' | 'overAssumedMarks'; readonly max: number }
  | { readonly code: 'outOfRange'; readonly min: number; readonly max: number }
  | { readonly code: 'conflict'; readonly other: Cell };

/** A cell that stops the import until it is corrected or its line is left out. The app words it. */
export type CellProblem = CellFault & {
  readonly cell: Cell;
  readonly text: string;
  readonly examName: string;
  /** The subject label that it stands under. Ignoring that label clears the problem. */
  readonly label?: string;
};

/** How a blank is often written. */
export const DASHES = /^[-‐-―−ー－ｰ─━]*$/;

/** What a formula leaves when it fails, in Excel, Google Sheets, LibreOffice or a script. */
export const FORMULA_ERROR = /^(?:#(?:n\/a|name\?|(?:div\/0|value|ref|num|null|spill|calc|error)!)|err:5\d\d|nan)$/i;

// What a spreadsheet would run as a formula or turn into a number or date, and the apostrophe that guards them.
const NEEDS_GUARD = /^\s*[=+\-@＝＋－＠']|^[\t\r\n]|^[\d/:.-]+$/;

const needsGuard = (text: string): boolean => NEEDS_GUARD.test(text) || DASHES.test(text) || FORMULA_ERROR.test(text);

export const guardText = (text: string): string => (needsGuard(text) ? `'${text}` : text);

export const unguardText = (text: string): string =>
  text.startsWith("'") && needsGuard(text.slice(1)) ? text.slice(1).trim() : text;
