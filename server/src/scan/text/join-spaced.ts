import { KNOWN_LABELS } from '@grade/domain/catalog/match-label';
import { centreY, heightOf, union } from '../geometry';
import { cheapest } from '../statistics';
import { HEADER_WORDS } from './header-words';
import { textOf, type Word } from './word';

const SPACED_WORDS = [...KNOWN_LABELS, ...HEADER_WORDS.map(([word]) => word), '合計', '総合'].filter((word) =>
  /^\p{Script=Han}{2,}$/u.test(word),
);
const startsWord = (text: string): boolean => SPACED_WORDS.some((word) => word.startsWith(text));
/** In heights of the line. */
const WIDEST_GAP = 4;

/** Makes one phrase of a word that is spaced out to fill its cell, as 物　　理 is. */
export function joinSpaced(phrases: readonly Word[]): Word[] {
  const packed = (parts: readonly Word[]): string =>
    textOf(parts.flatMap(({ letters }) => letters))
      .replace(/^[\d. ]+/, '')
      .replaceAll(' ', '');
  const after = ({ box }: Word): Word | undefined =>
    cheapest(phrases, (other) => {
      const gap = (other.box.left - box.right) / heightOf(box);
      const level = Math.abs(centreY(other.box) - centreY(box)) < 0.4 * heightOf(box);
      return level && other.box.left > box.left && gap < WIDEST_GAP ? gap : Number.POSITIVE_INFINITY;
    });

  const taken = new Set<Word>();
  return phrases
    .toSorted((a, b) => a.box.left - b.box.left)
    .flatMap((first) => {
      if (taken.has(first)) return [];
      const parts = [first];
      for (let next = packed(parts).length === 1 && after(first); next; next = after(next)) {
        if (next.letters.length > 1 || !startsWord(packed([...parts, next]))) break;
        parts.push(next);
      }
      while (parts.length > 1 && !SPACED_WORDS.includes(packed(parts))) parts.pop();
      for (const part of parts) taken.add(part);
      return [{ box: union(parts.map(({ box }) => box)), letters: parts.flatMap(({ letters }) => letters) }];
    });
}
