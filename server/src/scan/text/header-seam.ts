import type { HeaderWord } from './read-header';

/** Where a second header starts. In narrow columns the detector joins neighbours, as in 得点満点. */
export function seamOfHeaders(text: string, words: readonly HeaderWord[]): number | undefined {
  const first = words.find(({ meaning }) => meaning.role);
  if (!first) return undefined;
  const capital = /(?<=(?: |[a-z])(?<![A-Z][a-z]*)[a-z]{4,} )[A-Z]/.exec(text);
  if (capital) return capital.index;
  const next = words[words.indexOf(first) + 1];
  return next && startsAnother(text, first, next) ? next.from : undefined;
}

/** The first word of 平均得点 or Max Score is part of the second, and a scope such as 全国 always comes first. */
function startsAnother(text: string, { meaning: first }: HeaderWord, { meaning: next, from }: HeaderWord): boolean {
  const [before, after] = [text.slice(0, from), text.slice(from)];
  const english = /[a-z]/.test(before);
  if (!next.role)
    return !english && next.distance !== undefined && (first.distance === undefined || /点$/.test(before));
  if (first.role === 'other') return /(?:順位|席次|[人者]数|平均点)$/.test(before);
  if (next.role === 'other')
    return !english && first.role !== 'raw' && !before.endsWith('評定') && /^(?:平均点|順位|席次)/.test(after);
  return next.role !== first.role && !(english && next.role === 'raw');
}
