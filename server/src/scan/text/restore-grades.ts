import { centreY, heightOf } from '../geometry';
import { groupBy, median } from '../statistics';
import { type Figure, isText, nextInLine, type Text, type Token } from './token';
import { UNREAD } from './word';

/**
 * A grade is one thin letter, which the detector misses, and both readers lose after katakana, as in ランク7. Where
 * some such words have theirs, each of the others gets an unread figure in the same place, to be looked at again.
 */
export function restoreGrades(tokens: readonly Token[]): Token[] {
  const keys = tokens.filter(isText).filter(({ header }) => header.roles[0] === 'grade' && !header.aside);
  return groupBy(keys, ({ text }) => /[ァ-ヺ]/.test(text) || text).reduce(restoreAfter, [...tokens]);
}

function restoreAfter(tokens: Token[], keys: readonly Text[]): Token[] {
  const graded = keys.flatMap((key) => {
    const next = nextInLine(key, tokens);
    return next?.kind === 'figure' && next.text.length < 3 ? [{ key, box: next.box }] : [];
  });
  if (graded.length < Math.max(2, keys.length / 3)) return tokens;

  const from = median(graded.map(({ key, box }) => box.left - key.box.left));
  const to = median(graded.map(({ key, box }) => box.right - key.box.left));
  const drop = median(graded.map(({ key, box }) => centreY(box) - centreY(key.box)));
  const runsOn = median(graded.map(({ key, box }) => (box.left - key.box.right) / heightOf(box))) < 0.6;
  return tokens.flatMap((token): Token[] => {
    if (!isText(token) || !keys.includes(token) || graded.some(({ key }) => key === token)) return [token];
    const { left, right, top, bottom } = token.box;
    const box = runsOn
      ? { ...token.box, left: right - 0.8 * heightOf(token.box) }
      : { left: left + from, right: left + to, top: top + drop, bottom: bottom + drop };
    const figure: Figure = { kind: 'figure', box, text: UNREAD, chance: 0 };
    return [{ ...token, box: { ...token.box, right: Math.min(right, box.left) } }, figure];
  });
}
