import { isKnownLabel } from '@grade/domain/catalog/match-label';
import type { Spelling, SubjectSpeller } from './subject-speller';
import { type Letter, textOf } from './word';

/** What may stand before a paper's name: its subject area, and whether it was answered first. */
const LEAD_IN =
  /^\W*?(?:(?:理科[①②]?|地理?歴史?・?(?:公民)?|地公|公民|社会|外国語|国語(?= ?[国現古漢論文言])|数学[①②]?(?= ?数)|情報(?= ?情)) ?(?=..))?(?:\(?第 ?[12](?:解答)?(?:科目)?\)? ?)?/u;
const LEAD_OUT = / ?\(?第 ?[12](?:解答)?(?:科目)?\)?$|は$/;
/** The dots that lead from a name to its figures, as they get read. */
const LEADER = /(?<=..)(?:[ー一二・.-]{2}|(?<=グ)[ー一二]).*$/;

/** The subject that some letters name, whatever notes stand round the name. */
export function subjectOf(letters: readonly Letter[], spell: SubjectSpeller): Spelling | undefined {
  const text = textOf(letters);
  const end = text.replace(LEADER, '').replace(LEAD_OUT, '').length;
  const whole = spell(letters.slice(0, end));
  const start = LEAD_IN.exec(text)?.[0].length ?? 0;
  const rest = start > 0 ? spell(letters.slice(start, end)) : undefined;
  return rest && (!whole || rest.cost < whole.cost) ? rest : whole;
}

/** Where the first of several names ends. In narrow columns the detector joins neighbours. */
export function seamOfSubjects(
  letters: readonly Letter[],
  isName: (part: readonly Letter[]) => boolean,
  most = 5,
): number | undefined {
  for (let at = letters.length - 2; at >= 2; at--) {
    const [first, rest] = [letters.slice(0, at), letters.slice(at)];
    const likely = rest[0]?.text === ' ' || isKnownLabel(textOf(first)) || isKnownLabel(textOf(rest));
    if (likely && isName(first) && (isName(rest) || (most > 2 && seamOfSubjects(rest, isName, most - 1)))) return at;
  }
  return undefined;
}

/** Where a sentence ends that leads up to a name. */
export function endOfSentence(
  letters: readonly Letter[],
  isName: (part: readonly Letter[]) => boolean,
): number | undefined {
  return [...textOf(letters).matchAll(/(?<=[ぁ-ん].*)[。,.]/g)].find(({ index }) => isName(letters.slice(index)))
    ?.index;
}
