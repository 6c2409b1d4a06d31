import { centreY, heightOf } from '../geometry';
import { type Figure, isFigure, isText, type Text, type Token } from './token';
import { UNREAD } from './word';

/**
 * After katakana, as in ランク7, both readers often lose the grade. Where some such words have theirs, each of the
 * others gets an unread figure at its end, to be looked at again.
 */
export function restoreGrades(tokens: readonly Token[]): Token[] {
  const hasFigure = ({ box }: Text): boolean =>
    tokens.some(
      (token) =>
        isFigure(token) &&
        Math.abs(token.box.left - box.right) < 0.6 * heightOf(box) &&
        Math.abs(centreY(token.box) - centreY(box)) < 0.4 * heightOf(box),
    );
  const keys = tokens.filter(isText).filter(({ header, text }) => header.roles[0] === 'grade' && /[ァ-ヺ]/.test(text));
  const bare = keys.filter((key) => !hasFigure(key));
  if (keys.length - bare.length < 2) return [...tokens];

  return tokens.flatMap((token): Token[] => {
    if (!isText(token) || !bare.includes(token)) return [token];
    const seam = token.box.right - 0.8 * heightOf(token.box);
    const figure: Figure = { kind: 'figure', box: { ...token.box, left: seam }, text: UNREAD, chance: 0 };
    return [{ ...token, box: { ...token.box, right: seam } }, figure];
  });
}
