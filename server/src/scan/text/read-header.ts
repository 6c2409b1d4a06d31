import { FOREIGN, HEADER_WORDS, type HeaderMeaning, type Role } from './header-words';
import { type Letter, textOf } from './word';

/** All that some header text says about the figures that it heads. */
export interface Header {
  readonly roles: readonly Role[];
  readonly distance: number;
  readonly aside: boolean;
  readonly stub: boolean;
  /** Which of several exams is meant. A later exam has a higher number. */
  readonly sitting?: number;
}

export interface HeaderWord {
  readonly from: number;
  readonly to: number;
  readonly meaning: HeaderMeaning;
}

const LATIN = /[a-z]/i;

export function findHeaderWords(letters: readonly Letter[]): HeaderWord[] {
  const found: HeaderWord[] = [];
  for (let from = 0; from < letters.length; from++) {
    if (
      LATIN.test(letters[from]?.text ?? '') &&
      /[a-z]{2}|[A-Z]{2}|[A-Z][a-z]/.test(textOf(letters.slice(Math.max(0, from - 1), from + 1)))
    )
      continue;
    for (const [word, meaning] of HEADER_WORDS) {
      const to = endOfMatch(letters, from, word);
      if (to === undefined) continue;
      found.push({ from, to, meaning });
      from = to - 1;
      break;
    }
  }
  return found;
}

/** A word of three letters or more may have one weakly read letter wrong. */
function endOfMatch(letters: readonly Letter[], from: number, word: string): number | undefined {
  const latin = LATIN.test(word);
  let slips = word.length >= (latin ? 6 : 3) ? 1 : 0;
  let at = from;
  for (const wanted of word) {
    while (latin && at > from && /[ .-]/.test(letters[at]?.text ?? '')) at++;
    const letter = letters[at++];
    if (!letter) return undefined;
    if (letter.text.toLowerCase() === wanted || letter.other === wanted) continue;
    // The last letter of 得点率 and 前回比 is all that tells them from 得点 and 前回.
    const telling = !latin && at - from === word.length && !/[値ルク]$/.test(word);
    if (slips-- === 0 || telling || letter.chance > 0.9 || /[\s/()]/.test(letter.text)) return undefined;
  }
  return latin && /[a-z]/.test(letters[at]?.text ?? '') ? undefined : at;
}

export function readHeader(letters: readonly Letter[]): Header {
  const text = textOf(letters);
  const meanings = findHeaderWords(letters).map((word) => word.meaning);
  const roles = [...new Set(meanings.flatMap((meaning) => meaning.role ?? []))];
  // In 平均得点 and Max Score the word for a score only carries the other word.
  const carried = roles.includes('other')
    ? (['other'] as const)
    : LATIN.test(text) && roles.length > 1
      ? roles.filter((role) => role !== 'raw')
      : roles;
  return {
    roles: carried,
    distance: Math.min(
      FOREIGN + 3,
      meanings.reduce((total, meaning) => total + (meaning.distance ?? 0), 0),
    ),
    aside: meanings.some((meaning) => meaning.aside) || /第\d+[問間]|^[問Q]\d/.test(text),
    stub: meanings.some((meaning) => meaning.stub),
    sitting: sittingOf(text),
  };
}

function sittingOf(text: string): number | undefined {
  const round = /(\d+)回|(?:Test|Mock|Exam|Term|Round) ?(\d)\b/.exec(text);
  if (round) return Number(round[1] ?? round[2]);
  const month = /(\d+)月(?!\d+日.)|^\d{4}[/.-](\d+)/.exec(text);
  // The school year starts in April.
  if (month) return 100 + ((Number(month[1] ?? month[2]) + 8) % 12);
  const term = Number(
    /(\d)学期/.exec(text)?.[1] ??
      ['', '前期', '後期', '', '学年末'].findLastIndex((word) => text.includes(word) && word !== ''),
  );
  const part = ['中間', '期末'].findIndex((word) => text.includes(word));
  return term > 0 || part >= 0 ? 10 * Math.max(term, 0) + part + 1 : undefined;
}
