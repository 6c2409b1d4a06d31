import { boxAt, centreX, centreY, heightOf, overlapX, overlapY, union, widthOf } from '../geometry';
import { cheapest } from '../statistics';
import { findHeaderWords, readHeader } from './read-header';
import type { SubjectSpeller } from './subject-speller';
import { describesFigures, isFigure, isFullMarksOf, isText, namesLine, type Text, type Token } from './token';
import { chanceOf, textOf } from './word';

const MOST_LINES = 3;

const under = <T extends Token>({ box }: Token, texts: Iterable<T>): T | undefined =>
  cheapest(texts, (text) => {
    const gap = -overlapY(box, text.box) / heightOf(box);
    const follows =
      centreY(text.box) > box.bottom &&
      overlapX(box, text.box) > (isText(text) ? 0.5 : 0) * Math.min(widthOf(box), widthOf(text.box)) &&
      gap < 0.6;
    return follows ? gap : Number.POSITIVE_INFINITY;
  });

function stacked(first: Text, rest: readonly Text[]): Text {
  const letters = [first, ...rest].flatMap((line) => line.letters);
  const box = union([first, ...rest].map((line) => line.box));
  return { ...first, box, letters, text: textOf(letters), chance: chanceOf(letters), full: rest.at(-1)?.full };
}

/** Gives a name the full marks that stand in brackets under it. */
export function joinFullMarks(tokens: readonly Token[]): Token[] {
  const taken = new Set<Token>();
  return tokens
    .map((token) => {
      const below = isText(token) && !describesFigures(token) && under(token, tokens);
      if (!below || !isFigure(below) || !isFullMarksOf(token, below)) return token;
      taken.add(below);
      return { ...token, full: below };
    })
    .filter((token) => !taken.has(token));
}

/** Makes one figure of 78 over /100, level with the cells beside it. */
export function joinWrappedPairs(tokens: readonly Token[]): Token[] {
  const seconds = tokens.filter(isFigure).filter(({ text }) => text.startsWith('/'));
  const taken = new Set<Token>();
  return tokens
    .map((first): Token => {
      const second = /^\d+$/.test(first.text) && under(first, seconds);
      if (!isFigure(first) || !second || tokens.some((other) => leadsUpTo(other, second))) return first;
      taken.add(second);
      const both = union([first.box, second.box]);
      const box = boxAt({ x: centreX(both), y: centreY(both) }, widthOf(both), heightOf(first.box));
      return { ...first, box, text: first.text + second.text, lines: [first, second] };
    })
    .filter((token) => !taken.has(token));
}

const leadsUpTo = ({ box, text }: Token, second: Token): boolean =>
  /^\d+$/.test(text) &&
  overlapY(box, second.box) > heightOf(second.box) / 2 &&
  box.left < second.box.left &&
  second.box.left - box.right < 1.5 * heightOf(box);

/** Makes one header of a word that wraps, since 得点 over 率 is no score and 標準 over 偏差 no deviation value. */
export function joinWrappedHeaders(tokens: readonly Token[]): Token[] {
  const open = new Set(
    tokens
      .filter(isText)
      .filter((text) => !namesLine(text))
      .sort((a, b) => a.box.top - b.box.top),
  );
  const joined = new Set(tokens);
  for (const first of open) {
    let text = first;
    for (let next = under(text, open); next; next = under(text, open)) {
      const whole = stacked(text, [next]);
      const breakAt = text.letters.length;
      // 考査 over 点数 is not the word 考査点.
      const least = breakAt + (findHeaderWords(next.letters).find(({ from }) => from === 0)?.to ?? 1);
      if (!findHeaderWords(whole.letters).some(({ from, to }) => from < breakAt && to >= least)) break;
      joined.delete(text);
      joined.delete(next);
      open.delete(next);
      // It keeps the place of its last line, which is level with the headers beside it or under them.
      text = { ...whole, box: { ...whole.box, top: next.box.top }, header: readHeader(whole.letters) };
      joined.add(text);
    }
  }
  return [...joined];
}

const isStrayIn = ({ box }: Text, token: Token): boolean =>
  token.text.length === 1 &&
  overlapX(box, token.box) > widthOf(token.box) / 2 &&
  overlapY(box, token.box) > heightOf(token.box) / 2;

/** Makes one label of a subject's name that wraps, as 数学Ⅱ，over 数学B，over 数学C does in a narrow column. */
export function joinWrappedNames(tokens: readonly Token[], spell: SubjectSpeller): Token[] {
  const figures = tokens.filter(isFigure).filter(({ text }) => text.length > 1);
  // 英語 over リスニング is two labels when each has figures of its own.
  const headsRow = ({ box }: Text): boolean =>
    figures.some(
      (each) => each.box.left > box.left && Math.abs(centreY(each.box) - centreY(box)) < 0.3 * heightOf(box),
    );
  const open = new Set(
    tokens
      .filter(isText)
      .filter((text) => !describesFigures(text) && !headsRow(text))
      .sort((a, b) => a.box.top - b.box.top),
  );

  let joined = [...tokens];
  for (const first of open) {
    const lines = [first];
    for (let next = under(first, open); next && lines.length < MOST_LINES; next = under(next, open)) lines.push(next);
    for (; lines.length > 1; lines.pop()) {
      const letters = lines.flatMap((line) => line.letters);
      const subject = spell(letters);
      if (!subject || subject.cost > 0.5 + Math.min(...lines.map((line) => line.subject?.cost ?? 1))) continue;
      const label = { ...stacked(first, lines.slice(1)), subject };
      joined = [...joined.filter((token) => !lines.some((line) => line === token) && !isStrayIn(label, token)), label];
      for (const line of lines) open.delete(line);
      break;
    }
  }
  return joined;
}
