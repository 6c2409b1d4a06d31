import { isTotalLabel } from '@grade/domain/catalog/match-label';
import { heightOf } from '../geometry';
import { sum } from '../statistics';
import { endOfSentence, type NameOf, seamOfSubjects, subjectOf } from './find-subjects';
import { seamOfHeaders } from './header-seam';
import { LONE_SCORE_WORDS } from './header-words';
import { findHeaderWords, type Header, readHeader, respellHeader } from './read-header';
import type { SubjectSpeller } from './subject-speller';
import type { Text } from './token';
import { chanceOf, partOf, textOf, type Word } from './word';

const NO_HEADER: Header = { roles: [], distance: 0, aside: false, stub: false };
/** A rule between two cells is read as 丨. */
const SIGNIFICANT = /(?!丨)[\p{L}\p{N}]|(?<=^\(?)%(?=\)?$)/u;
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
  const subject = subjectOf(word.letters, spell);
  const ownName: NameOf = (letters) => {
    const part = subjectOf(letters, spell);
    const own = part?.sure && (part.own || (part.name.length > 2 && isTotalLabel(part.name)));
    if (own && part.cost < (subject?.cost ?? 1)) return part.name;
    return !subject && /^ \S{3,6}$/.test(textOf(letters)) && isTotalLabel(textOf(letters))
      ? textOf(letters)
      : undefined;
  };
  const stop = subject ? undefined : endOfSentence(word.letters, ownName);
  if (stop) return split(stop);
  // Two subjects read as one may look like a third, or like their total.
  const ownSeam = subject?.cost === 0 ? undefined : seamOfSubjects(word.letters, ownName);
  if (ownSeam) return split(ownSeam);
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
  if (first && first.from > 1 && subjectOf(word.letters.slice(0, first.from), spell)) return split(first.from);
  // Narrow spaces in English part the words of one header; in Japanese they part two.
  const isWide = (at: number): boolean =>
    (word.letters[at + 1]?.x ?? 0) - (word.letters[at - 1]?.x ?? 0) > 1.1 * heightOf(word.box);
  const gap = [...text.matchAll(/(?<![A-Za-z.]) | (?![A-Za-z])|(?<=.)[/(]|( )/g)].find(
    ({ index, 1: english }) =>
      (!english || isWide(index)) && !headerWords.some(({ from, to }) => from < index && index < to),
  )?.index;
  if (gap) {
    const parts = split(gap);
    if (parts.some((part) => part.subject || part.total) || headerWords.length > 0) return parts;
  }
  const seam =
    seamOfHeaders(text, headerWords) ??
    seamOfSubjects(word.letters, (part) => (spell(part)?.sure ? textOf(part) : undefined));
  if (seam) return split(seam);
  const header = readHeader(word.letters);
  if (isSmudge(token) && header.roles.length === 0 && !header.aside) return [];
  return [{ ...token, header: LONE_SCORE_WORDS.test(text) ? { ...header, roles: ['raw'] } : header }];
}

/** Dotted leaders, bars and rules come out as a few weak letters, which would pass for an unknown name. */
const isSmudge = ({ text, chance }: Text): boolean =>
  chance < 0.6 && !/\p{Script=Han}{2}|^[ -~]{4,}$/u.test(text) && new Set(text.match(/[ァ-ヺ]/g)).size < 3;
