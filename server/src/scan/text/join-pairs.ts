import { heightOf, overlapX, overlapY, union, widthOf } from '../geometry';
import { USUAL_FULL_MARKS } from '../values/parse-figure';
import { type Figure, isFigure, nextInLine, type Token } from './token';

type Halves = readonly [Figure, Figure];

export function joinFigures(first: Figure, second: Figure, between = ' '): Figure {
  const [box, chance] = [union([first.box, second.box]), Math.min(first.chance, second.chance)];
  return { ...first, box, chance, text: first.text + between + second.text };
}

/** On a page or in a column of pairs such as 78/100, joins the halves of one that lost its slash. */
export function joinPairs(all: readonly Token[]): Token[] {
  const slashes = all.flatMap((token) => misreadSlashAfter(token, all) ?? []);
  const tokens = all.filter((token) => !slashes.includes(token));
  const figures = tokens.filter(isFigure);
  const pairs = figures.filter(({ text }) => USUAL_FULL_MARKS.test(text.split(/\d ?\/ ?/)[1] ?? ''));
  const possible = figures.flatMap((first): Halves[] => {
    const second = /^\d+$/.test(first.text) && !first.unit ? nextInLine(first, tokens) : undefined;
    return second?.kind === 'figure' && !second.bracketed && USUAL_FULL_MARKS.test(second.text)
      ? [[first, second]]
      : [];
  });
  const close = possible.filter(([a, b]) => b.box.left - a.box.right < heightOf(a.box));
  const halves = possible.filter(
    (both) => (close.includes(both) && close.length < pairs.length) || pairs.some((pair) => linesUp(both, pair)),
  );
  const taken = new Set<Token>(halves.flat());
  return [...tokens.filter((token) => !taken.has(token)), ...halves.map((pair) => joinFigures(...pair, '/'))];
}

/** A wide slash that was found by itself is read as 1 or 7. */
function misreadSlashAfter(score: Token, tokens: readonly Token[]): Token | undefined {
  const slash = /^\d+$/.test(score.text) ? nextInLine(score, tokens) : undefined;
  const full = slash && /^[17]$/.test(slash.text) ? nextInLine(slash, tokens) : undefined;
  return full && USUAL_FULL_MARKS.test(full.text) && full.box.left - score.box.right < 1.6 * heightOf(full.box)
    ? slash
    : undefined;
}

const linesUp = ([{ box: first }, { box: second }]: Halves, { box }: Figure): boolean =>
  overlapX(first, box) > 0.5 * widthOf(first) &&
  Math.abs(box.right - second.right) < heightOf(box) &&
  -overlapY(first, box) < 12 * heightOf(box);
