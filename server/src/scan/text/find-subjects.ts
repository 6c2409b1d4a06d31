import { isKnownLabel, meaningOfLabel } from '@grade/domain/catalog/match-label';
import type { Spelling, SubjectSpeller } from './subject-speller';
import { type Letter, textOf } from './word';

/** What may stand before a paper's name: its subject area, and whether it was answered first. */
const LEAD_IN =
  /^\W*?(?:(?:理科[①②]?|地理?歴史?・?(?:公民)?|地公|公民|社会|外国語|国語(?= ?[国現古漢論文言])|数学[①②]?(?= ?数)|情報(?= ?情)) ?(?=..))?(?:\(?第 ?[12!I](?:解答)?(?:科目)?\)? ?)?/u;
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

/** The name that some letters are, if they are of the kind that is looked for. */
export type NameOf = (letters: readonly Letter[]) => string | undefined;

const LONGEST_NAME = 20;

/** Where the first of several names ends. In narrow columns the detector joins neighbours. */
export function seamOfSubjects(letters: readonly Letter[], nameOf: NameOf): number | undefined {
  for (const first of namesAtStart(letters, nameOf)) {
    const rest = letters.slice(first.end);
    if (/\+ ?$/.test(textOf(letters.slice(0, first.end))) || /^ ?\+/.test(textOf(rest))) continue;
    for (const { name } of namesAtStart(rest, nameOf))
      if (meaningOfLabel(name) !== meaningOfLabel(first.name)) return first.end;
  }
  return undefined;
}

/** Longest first. Spelling is slow, so it is tried only at a space or beside a name that was read exactly. */
function* namesAtStart(letters: readonly Letter[], nameOf: NameOf): Generator<{ name: string; end: number }> {
  const text = textOf(letters);
  for (let end = Math.min(LONGEST_NAME, text.length); end >= 2; end--) {
    const likely = (text[end] ?? ' ') === ' ' || isKnownLabel(text.slice(0, end)) || isKnownLabel(text.slice(end));
    const name = likely && nameOf(letters.slice(0, end));
    if (name) yield { name, end };
  }
}

/** Where a sentence ends that leads up to a name. */
export function endOfSentence(letters: readonly Letter[], nameOf: NameOf): number | undefined {
  return [...textOf(letters).matchAll(/(?<=[ぁ-ん].*)[。,.]/g)].find(({ index }) => nameOf(letters.slice(index)))
    ?.index;
}
