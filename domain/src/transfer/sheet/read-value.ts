import { COMMENT_MAX, DEVIATION_POSSIBLE, GRADE_MAX, OVERALL_GRADES, PROVIDER_MAX } from '../../records/result';
import { FULL_MARKS_MAX } from '../../records/subject';
import { parseTypedNumber } from '../../records/typed-text';
import { type CellFault, DASHES, FORMULA_ERROR, unguardText } from './cell';
import { type Measure, wordFinder } from './heading';

export const NOT_SAT = 'notSat';
export const ANSWERED_FIRST = 1;

export const EXAM_FACTS = ['provider', 'progress', 'overallGrade', 'overallDeviation'] as const;
export type ExamFact = (typeof EXAM_FACTS)[number];
export type ValueKind = Exclude<Measure, 'other'> | ExamFact;

/** A cell's value, with the full marks of 85/100. Null when the cell says nothing. */
export type Reading = { readonly value: number | string; readonly outOf?: number } | CellFault | null;

const FIGURE_MAX = 100;
const BLANK = /^(?:[/／*＊・.?？]+|n\/?a|null|none|なし|未|未定|未返却)$/i;
const EXPONENT_FORM = /^[+-]?\d+(?:\.\d+)?e[+-]?\d{1,3}$/i;
const ABSENT = /^(?:[欠休]席?|未受験?|不受験|受験せず|受けていない|[×✕]|absent|abs|not ?sat)$/i;
const FIRST = /^(?:[○◯〇◎●⭕✓✔☑✅レ]\p{M}?|第?[1一](?:解答|科目目?|解答科目)?|はい|y|yes|true|first|1st|o)$/iu;

const progressOf = wordFinder({
  selfGraded: '自己採点|自己|self(graded|marked)?',
  official: '確定|正式(な成績)?|公式|返却済み?|official',
});

export const isBlank = (text: string): boolean => DASHES.test(text) || BLANK.test(text) || FORMULA_ERROR.test(text);

/** A cell worked out by a formula can carry fifteen places; the app keeps four. */
function numberOf(text: string): number {
  if (EXPONENT_FORM.test(text)) return Number(Number(text).toFixed(4)) + 0;
  const value = parseTypedNumber(text.replace(/^'/, '').replace(/^(\d+),(\d{1,2})$/, '$1.$2')) ?? Number.NaN;
  return Number.isInteger(value) ? value : Number(value.toFixed(4));
}

const marksOf = (text: string): number => numberOf(text.replace(/点?\s*(?:満点)?$|\s*(?:pts?|points?)$/i, ''));
const isFullMarks = (value: number): boolean => Number.isInteger(value) && value >= 1 && value <= FULL_MARKS_MAX;

function inRange(value: number, min: number, max: number): Reading {
  return value < min || value > max ? { code: 'outOfRange', min, max } : { value };
}

function readScore(text: string): Reading {
  const [score = '', full, ...rest] = text.split(/[/／]/);
  const value = marksOf(score);
  if (Number.isNaN(value) || rest.length > 0) return { code: 'notScore' };
  if (full === undefined || value < 0 || value > FULL_MARKS_MAX) return inRange(value, 0, FULL_MARKS_MAX);
  const outOf = marksOf(full);
  return isFullMarks(outOf) ? { value, outOf } : { code: 'notFullMarks' };
}

const readText = (value: string, max: number): Reading => (value.length > max ? { code: 'tooLong', max } : { value });

export function readValue(kind: ValueKind, text: string): Reading {
  if (DASHES.test(text) || FORMULA_ERROR.test(text)) return null;
  if (kind === 'comment') return readText(unguardText(text), COMMENT_MAX);
  if (kind === 'provider') return readText(unguardText(text), PROVIDER_MAX);
  if (kind === 'grade') return readText(unguardText(text).replace(/^(.+)判定$/, '$1'), GRADE_MAX);
  if (text.length > FIGURE_MAX) return { code: 'tooLong', max: FIGURE_MAX };
  if (isBlank(text)) return null;
  if (ABSENT.test(text)) return kind === 'raw' ? { value: NOT_SAT } : null;
  switch (kind) {
    case 'raw':
      return readScore(text);
    case 'full': {
      const value = marksOf(text.replace(/^[/／]/, ''));
      return isFullMarks(value) ? { value } : { code: 'notFullMarks' };
    }
    case 'deviation':
    case 'overallDeviation': {
      const value = numberOf(text);
      return Number.isNaN(value)
        ? { code: 'notNumber' }
        : inRange(value, DEVIATION_POSSIBLE.min, DEVIATION_POSSIBLE.max);
    }
    case 'overallGrade': {
      const value = text
        .normalize('NFKC')
        .replace(/\s*判定$/, '')
        .toUpperCase();
      return OVERALL_GRADES.some((grade) => grade === value) ? { value } : { code: 'notOverallGrade' };
    }
    case 'first':
      // Any other word leaves the order unrecorded, and the app asks.
      return FIRST.test(text.normalize('NFKC')) ? { value: ANSWERED_FIRST } : null;
    case 'progress': {
      const value = progressOf(text);
      return value ? { value } : null;
    }
  }
}
