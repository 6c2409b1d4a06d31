import { type Cell, type CellProblem, columnName } from '@grade/domain/transfer/sheet/cell';
import type { Sheet } from '@grade/domain/transfer/sheet/read-sheet';
import type { TFunction } from 'i18next';

export type Words = TFunction<['transfer', 'common']>;

const QUOTED_MAX = 30;

export const shortened = (text: string): string => (text.length > QUOTED_MAX ? `${text.slice(0, QUOTED_MAX)}…` : text);

export const placeName = ({ row, column }: Cell, t: Words): string =>
  t('cell.place', { row, column: columnName(column) });

/** The row, or the column, that holds one exam. */
export function lineName(examsIn: Sheet['examsIn'], line: number, t: Words): string {
  return examsIn === 'rows' ? t('cell.row', { row: line }) : t('cell.column', { column: columnName(line) });
}

export function problemWords(problem: CellProblem, t: Words): string {
  const other = problem.code === 'conflict' ? placeName(problem.other, t) : '';
  return t(`cell.${problem.code}`, { min: 0, max: 0, ...problem, text: shortened(problem.text), other });
}
