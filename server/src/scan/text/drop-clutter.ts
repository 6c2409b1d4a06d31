import { heightOf, overlapY, union, widthOf } from '../geometry';
import { median, sum } from '../statistics';
import {
  describesFigures,
  type Figure,
  isFigure,
  isLegend,
  isText,
  isUnderstood,
  namesLine,
  nextInLine,
  type Token,
} from './token';

/** In letters of Japanese, each of which says as much as two of English. */
const LEAST_PROSE = 10;

/** Whether a phrase is a sentence about no subject. Its figures are no row, and its words head none. */
export function isProse(tokens: readonly Token[]): boolean {
  const texts = tokens.filter(isText);
  const lengthOf = (some: readonly Token[]): number =>
    sum(some.map(({ text }) => text.replace(/[ -~]{2}/g, 'x').length));
  const unknown = lengthOf(texts.filter((text) => !isUnderstood(text)));
  const telling = texts.some((text) => namesLine(text) || text.title || isLegend(text));
  return tokens.length > 1 && !telling && unknown >= Math.max(LEAST_PROSE, lengthOf(tokens) / 2);
}

export const dropClutter = (tokens: readonly Token[]): Token[] => dropScales(dropTabs(dropSpecks(tokens)));

const LEAST_TICKS = 4;

/** Drops a chart's scale, 30 40 50 60, and the numbers of questions, 1 2 3 4. They would pass for a row amid the headers. */
function dropScales(tokens: readonly Token[]): Token[] {
  const figures = tokens.filter(isFigure);
  const after = (figure: Figure): Figure | undefined => nextInLine(figure, figures);
  const numbered = tokens
    .filter(({ text }) => /^[設大][問間]$|番号$/.test(text))
    .map((text) => nextInLine(text, tokens));
  const ticks = figures
    .filter((first) => /^(?:\d*[05]|1)$/.test(first.text) || numbered.includes(first))
    .flatMap((first) => {
      const run = [first];
      const step = Number(after(first)?.text) - Number(first.text);
      const isNext = ({ text }: Figure): boolean => Number(text) === Number(first.text) + step * run.length;
      for (let next = after(first); next && isNext(next); next = after(next)) run.push(next);
      if (numbered.includes(first) && step === 1) return run;
      const even = first.text === '1' ? step === 1 : step > 0 && step % 5 === 0;
      return even && run.length >= LEAST_TICKS ? run : [];
    });
  return tokens.filter((token) => !ticks.some((tick) => tick === token));
}

const TAB = /^(?:科目別|教科別|ホーム|トップ|Home)$/;

/** Drops an app's row of tabs, where 志望校 names another screen and not what follows. */
function dropTabs(tokens: readonly Token[]): Token[] {
  const tabs = tokens
    .filter(({ text }) => TAB.test(text) || /^(?:志望校|[設大][問間]別)/.test(text))
    .map(({ box }) => tokens.filter((token) => overlapY(token.box, box) > heightOf(box) / 2))
    // Captions of tables side by side stand far apart.
    .filter(
      (line) =>
        line.some(({ text }) => TAB.test(text)) ||
        line.length > 4 ||
        sum(line.map(({ box }) => widthOf(box))) > 0.6 * widthOf(union(line.map(({ box }) => box))),
    )
    .filter(
      (line) =>
        line.length > 2 &&
        line.every((token) => isText(token) && !token.subject && (token.header.aside || !describesFigures(token))),
    )
    .flat();
  return tokens.filter((token) => !tabs.includes(token));
}

/** Drops what was read in a leader or a speck, which is far lower than any line of text. */
function dropSpecks(tokens: readonly Token[]): Token[] {
  const size = median(tokens.map(({ box }) => heightOf(box)));
  return tokens.filter((token) => isFigure(token) || heightOf(token.box) > 0.35 * size);
}
