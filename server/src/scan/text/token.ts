import { type Box, centreX, centreY, heightOf } from '../geometry';
import { cheapest } from '../statistics';
import type { Role } from './header-words';
import type { Header } from './read-header';
import type { Spelling } from './subject-speller';
import type { Letter } from './word';

interface Printed {
  readonly box: Box;
  readonly text: string;
  readonly chance: number;
}

/** A number, a pair such as 78/100, a grade, or the mark of a paper not sat. */
export interface Figure extends Printed {
  readonly kind: 'figure';
  /** What its own unit says that it is, as in 58位 or B判定. */
  readonly unit?: Role | 'points';
  readonly bracketed?: boolean;
  /** The two lines of a pair that wraps at its slash. */
  readonly lines?: readonly [Figure, Figure];
}

export interface Text extends Printed {
  readonly kind: 'text';
  readonly letters: readonly Letter[];
  readonly header: Header;
  /** The name or date of an exam, or of the sheet. It heads no figures, whatever words it holds. */
  readonly title?: boolean;
  /** It stands after a slash or in brackets, as the second header of 得点/配点 does. */
  readonly trails?: boolean;
  /** It is only like a header, and may be a badly read name. */
  readonly respelt?: boolean;
  readonly subject?: Spelling;
  readonly total?: boolean;
  /** Full marks printed as part of it, as in 国語(200). */
  readonly full?: Figure;
}

export type Token = Figure | Text;

export const isFigure = (token: Token): token is Figure => token.kind === 'figure';
export const isText = (token: Token): token is Text => token.kind === 'text';

export const namesLine = (text: Text): boolean => text.subject !== undefined || text.total === true;

/** Whether it says what figures are, or whose. */
export function describesFigures({ header }: Text): boolean {
  return header.roles.length > 0 || header.distance !== 0 || header.sitting !== undefined;
}

/** A note on what stands in brackets, or above and below in a cell. */
export const isLegend = ({ text }: Text): boolean => /^[上下]段|内は/.test(text);

export const isUnderstood = (text: Text): boolean =>
  namesLine(text) || describesFigures(text) || text.header.aside || text.header.stub;

/** Whether a figure that comes right after a text is its full marks, as in 国語(200). */
export const isFullMarksOf = ({ text }: Text, figure: Figure): boolean =>
  figure.bracketed === true &&
  figure.unit !== 'percent' &&
  /^\d+0$|^[1-9]5$/.test(figure.text) &&
  !/偏差|平均|順位/.test(text);

export const nextInLine = <T extends Token>({ box }: Token, tokens: readonly T[]): T | undefined =>
  cheapest(tokens, (other) =>
    centreX(other.box) > box.right && Math.abs(centreY(other.box) - centreY(box)) < 0.4 * heightOf(box)
      ? other.box.left
      : Number.POSITIVE_INFINITY,
  );
