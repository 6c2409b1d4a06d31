import { heightOf, overlapX, union, widthOf } from '../geometry';
import { type Figure, isFigure, nextInLine, type Token } from './token';

const FULL_MARKS = /^(?:[12]00|50)$/;

export function joinFigures(first: Figure, second: Figure, between = ' '): Figure {
  const [box, chance] = [union([first.box, second.box]), Math.min(first.chance, second.chance)];
  return { ...first, box, chance, text: first.text + between + second.text };
}

/** On a page or in a column of pairs such as 78/100, joins the halves of one that lost its slash. */
export function joinPairs(tokens: readonly Token[]): Token[] {
  const figures = tokens.filter(isFigure);
  const pairs = figures.filter(({ text }) => FULL_MARKS.test(text.split(/\d ?\/ ?/)[1] ?? ''));
  const likely = figures.flatMap((first) => {
    const second = /^\d+$/.test(first.text) && !first.unit ? nextInLine(first, tokens) : undefined;
    if (second?.kind !== 'figure' || second.bracketed || !FULL_MARKS.test(second.text)) return [];
    return second.box.left - first.box.right < heightOf(first.box) ? [[first, second] as const] : [];
  });
  const halves = likely.filter(
    (both) =>
      likely.length < pairs.length ||
      pairs.some((pair) =>
        both.every(
          ({ box }) =>
            overlapX(box, pair.box) > 0.5 * widthOf(box) &&
            Math.abs(pair.box.right - both[1].box.right) < heightOf(box),
        ),
      ),
  );
  const taken = new Set<Token>(halves.flat());
  return [...tokens.filter((token) => !taken.has(token)), ...halves.map((pair) => joinFigures(...pair, '/'))];
}
