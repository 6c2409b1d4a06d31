import { centreY, heightOf, overlapX, overlapY, union } from '../geometry';
import { cheapest } from '../statistics';
import type { SubjectSpeller } from './subject-speller';
import { describesFigures, isFigure, isText, type Text, type Token } from './token';
import { chanceOf, textOf } from './word';

const MOST_LINES = 3;

/** Makes one label of a subject's name that wraps, as 数学Ⅱ，over 数学B，over 数学C does in a narrow column. */
export function joinWrapped(tokens: readonly Token[], spell: SubjectSpeller): Token[] {
  const figures = tokens.filter(isFigure);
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
  const under = ({ box }: Text): Text | undefined =>
    cheapest(open, (text) => {
      const gap = -overlapY(box, text.box) / heightOf(box);
      const follows = centreY(text.box) > box.bottom && overlapX(box, text.box) > 0 && gap < 0.6;
      return follows ? gap : Number.POSITIVE_INFINITY;
    });

  let joined = [...tokens];
  for (const first of open) {
    const lines = [first];
    for (let next = under(first); next && lines.length < MOST_LINES; next = under(next)) lines.push(next);
    for (; lines.length > 1; lines.pop()) {
      const letters = lines.flatMap((line) => line.letters);
      const subject = spell(letters);
      if (!subject || subject.cost > 0.5 + Math.min(...lines.map((line) => line.subject?.cost ?? 1))) continue;
      const box = union(lines.map((line) => line.box));
      const label = { ...first, box, letters, text: textOf(letters), chance: chanceOf(letters), subject };
      joined = [...joined.filter((token) => !lines.some((line) => line === token)), label];
      for (const line of lines) open.delete(line);
      break;
    }
  }
  return joined;
}
