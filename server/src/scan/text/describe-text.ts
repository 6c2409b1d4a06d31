import { isKnownLabel, isTotalLabel } from '@grade/domain/catalog/match-label';
import { sum } from '../statistics';
import { seamOfHeaders } from './header-seam';
import { LONE_SCORE_WORDS } from './header-words';
import { findHeaderWords, type Header, readHeader, respellHeader } from './read-header';
import type { SubjectSpeller } from './subject-speller';
import type { Text } from './token';
import { chanceOf, partOf, textOf, type Word } from './word';

const NO_HEADER: Header = { roles: [], distance: 0, aside: false, stub: false };
/** A rule between two cells is read as 丨. */
const SIGNIFICANT = /(?!丨)[\p{L}\p{N}]|(?<=^\(?)%(?=\)?$)/u;
/** What may stand before a paper's name: its subject area, and whether it was answered first. */
const LEAD_IN =
  /^\W*?(?:(?:理科[①②]?|地理?歴史?・?(?:公民)?|地公|公民|社会|外国語|国語|数学[①②]?|情報) ?(?=..))?(?:\(?第 ?[12](?:解答)?(?:科目)?\)? ?)?/u;
const LEAD_OUT = / ?\(?第 ?[12](?:解答)?(?:科目)?\)?$|は$/;
/** The dots that lead from a name to its figures, as they get read. */
const LEADER = /(?<=..)(?:[ー一二・.-]{2}|(?<=グ)[ー一二]).*$/;
const TITLE =
  /成績[表票]|通知[書表]|実施|\d年\d+月\d+日|(?=.{7}).*(?:模試|模擬|考査|テスト|試験)|(?=.{12}).*(?:Mock|Exam|Report)(?!.*(?:[Ss]core|[Mm]arks)$)/;
const LONGEST_LABEL = 40;

/** Says what a stretch of text is: a subject, a total, headers, or several of these in a row. */
export function describeText(stretch: Word, spell: SubjectSpeller): Text[] {
  const all = textOf(stretch.letters);
  const from = all.search(SIGNIFICANT);
  if (from < 0) return [];
  const word = partOf(stretch, from, all.replace(/(?:丨|[^\p{L}\p{N})%])+$/u, '').length);
  const text = textOf(word.letters);
  const trails = /[/(]/.test(all.slice(0, from));
  const token: Text = { kind: 'text', ...word, text, chance: chanceOf(word.letters), header: NO_HEADER, trails };
  const split = (at: number): Text[] => [
    ...describeText(partOf(word, 0, at), spell),
    ...describeText(partOf(word, at, text.length), spell),
  ];
  const packed = text.replaceAll(' ', '');
  const headerWords = findHeaderWords(word.letters);
  const mostlyHeaders = sum(headerWords.map(({ from, to }) => to - from)) > 0.6 * packed.length;
  if (TITLE.test(packed) && !/点$|値$/.test(text) && !mostlyHeaders)
    return [{ ...token, title: true, header: { ...readHeader(word.letters), roles: [], distance: 0, stub: false } }];
  const subject = subjectOf(word, spell);
  // A sentence may lead up to a subject, and two subjects read as one may look like a third.
  const start = subject?.cost === 0 ? undefined : startOfLastSubject(word, spell, subject);
  if (start) return split(start);
  if (text.length > LONGEST_LABEL) return [token];

  const respelt = headerWords.length === 0 ? respellHeader(word.letters) : undefined;
  if (respelt && respelt.cost < (subject?.cost ?? Number.POSITIVE_INFINITY))
    return [{ ...token, header: readHeader(respelt.letters), respelt: true }];
  const headsFigures = headerWords.some(({ meaning }) => meaning.role) && !/^総|^合計/.test(text);
  const total = isTotalLabel(subject?.name ?? text) || (isTotalLabel(text) && !/[歴地国]/.test(subject?.name ?? ''));
  if (total && !headsFigures) return [{ ...token, total }];
  const spellsHeader = headerWords.some(({ from, to }) => to - from >= packed.replace(')', '').length);
  if (subject && ((subject.sure && !spellsHeader) || headerWords.length === 0)) return [{ ...token, subject }];

  const [first] = headerWords;
  if (first && first.from > 1 && subjectOf(partOf(word, 0, first.from), spell)) return split(first.from);
  // Spaces in English part the words of one header; in Japanese they part two.
  const gap = [...text.matchAll(/(?<![A-Za-z.]) | (?![A-Za-z])|(?<=.)[/(]/g)].find(
    ({ index }) => !headerWords.some(({ from, to }) => from < index && index < to),
  )?.index;
  if (gap) {
    const parts = split(gap);
    if (parts.some((part) => part.subject || part.total) || headerWords.length > 0) return parts;
  }
  const seam = seamOfHeaders(text, headerWords) ?? seamOfSubjects(word, spell);
  if (seam) return split(seam);
  const header = readHeader(word.letters);
  if (isSmudge(token) && header.roles.length === 0 && !header.aside) return [];
  return [{ ...token, header: LONE_SCORE_WORDS.test(text) ? { ...header, roles: ['raw'] } : header }];
}

function startOfLastSubject(word: Word, spell: SubjectSpeller, whole: Text['subject']): number | undefined {
  const text = textOf(word.letters);
  const isOwn = (from: number, to: number): boolean => {
    const subject = subjectOf(partOf(word, from, to), spell);
    return subject?.own === true && subject.sure && subject.cost < (whole?.cost ?? 1);
  };
  if (!whole)
    return [...text.matchAll(/(?<=[ぁ-ん].*)[。,.]| (?=..)/g)].find(
      ({ 0: mark, index }) => isOwn(index, text.length) && (mark !== ' ' || isOwn(0, index)),
    )?.index;
  const seam = seamOfSubjects(word, spell);
  return seam && isOwn(0, seam) && isOwn(seam, text.length) ? seam : undefined;
}

function seamOfSubjects({ letters }: Word, spell: SubjectSpeller): number | undefined {
  for (let at = letters.length - 2; at >= 2; at--) {
    const halves = [letters.slice(0, at), letters.slice(at)];
    if (halves.some((half) => isKnownLabel(textOf(half))) && halves.every((half) => spell(half)?.sure)) return at;
  }
  return undefined;
}

/** Dotted leaders, bars and rules come out as a few weak letters, which would pass for an unknown name. */
const isSmudge = ({ text, chance }: Text): boolean =>
  chance < 0.6 && !/\p{Script=Han}{2}|^[ -~]{4,}$/u.test(text) && new Set(text.match(/[ァ-ヺ]/g)).size < 3;

function subjectOf({ letters }: Word, spell: SubjectSpeller): Text['subject'] {
  const text = textOf(letters);
  const end = text.replace(LEADER, '').replace(LEAD_OUT, '').length;
  const whole = spell(letters.slice(0, end));
  const start = LEAD_IN.exec(text)?.[0].length ?? 0;
  const rest = start > 0 ? spell(letters.slice(start, end)) : undefined;
  return rest && (!whole || rest.cost < whole.cost) ? rest : whole;
}
