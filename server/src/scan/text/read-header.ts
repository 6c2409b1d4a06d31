import { cheapest, sum } from '../statistics';
import { FOREIGN, HEADER_WORDS, type HeaderMeaning, type Role } from './header-words';
import { misreadingCosts, shapeOf, shapeOfName, toleranceFor } from './misreading';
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
    const run = wordsFrom(letters, from);
    // Only a long word is trusted in the middle of another, where a space was lost.
    const inside = /[a-z]{2}|[A-Z]{2}|[A-Z][a-z]/.test(textOf(letters.slice(Math.max(0, from - 1), from + 1)));
    if (inside && (run[0]?.to ?? 0) - from < 7) continue;
    found.push(...run);
    from = (run.at(-1)?.to ?? from + 1) - 1;
  }
  return found;
}

/** The header word that starts at a place. An English one must end there too, or run into more, as in Nationalrank. */
function wordsFrom(letters: readonly Letter[], from: number): HeaderWord[] {
  // With one slip at most, the first or the second letter of a word must be among these.
  const start = letters
    .slice(from, from + 4)
    .map(({ text, others }) => text.toLowerCase() + Object.keys(others ?? {}).join(''))
    .join('');
  for (const [word, meaning] of HEADER_WORDS) {
    if (!start.includes(word.charAt(0)) && !start.includes(word.charAt(1))) continue;
    const to = endOfMatch(letters, from, word);
    if (to === undefined) continue;
    const runsOn = LATIN.test(word) && /[a-z]/.test(letters[to]?.text ?? '');
    const rest = runsOn ? wordsFrom(letters, to) : [];
    if (!runsOn || rest.length > 0) return [{ from, to, meaning }, ...rest];
  }
  return [];
}

/** A word of three letters or more may have one weakly read letter wrong. */
function endOfMatch(letters: readonly Letter[], from: number, word: string): number | undefined {
  const latin = LATIN.test(word);
  let slips = word.length >= (latin ? 6 : 3) ? 1 : 0;
  const spacedOut = letters[from + 1]?.text === ' ';
  let at = from;
  for (const wanted of word) {
    while ((latin || spacedOut) && at > from && /[ .-]/.test(letters[at]?.text ?? '')) at++;
    const letter = letters[at++];
    if (!letter) return undefined;
    if (letter.text.toLowerCase() === wanted || (letter.others?.[wanted] ?? 0) > 0.05) continue;
    // The last letter of 得点率 and 前回比 is all that tells them from 得点 and 前回.
    const telling = !latin && at - from === word.length && !/[値ルク]$/.test(word);
    if (
      slips-- === 0 ||
      telling ||
      (letter.chance > 0.9 && (latin ? !/[01l]/.test(letter.text) : word.length < 4)) ||
      /[\s/()]/.test(letter.text)
    )
      return undefined;
  }
  return at;
}

/** Headers that nearly every card has, and that are worth knowing even when badly read. */
const USUAL =
  '得点 配点 満点 偏差値 平均点 順位 レベル ランク 評価 段階 科目 全国 校内 前回 今回 得点率 換算得点 得点配点 学年平均 学年順位 全国偏差値 校内偏差値'
    .split(' ')
    .map((name) => ({ name, shape: shapeOfName(name) }));

export function respellHeader(letters: readonly Letter[]): { letters: Letter[]; cost: number } | undefined {
  const costOf = misreadingCosts(shapeOf(letters));
  const fits = USUAL.map(({ name, shape }) => ({ name, cost: costOf(shape, toleranceFor(shape) + 0.1) }));
  const best = cheapest(fits, ({ cost }) => cost);
  return best && { letters: [...best.name].map((text) => ({ text, x: 0, chance: 1 })), cost: best.cost };
}

/** In a title or a sentence, a word such as レベル or 時間 heads nothing. */
const LEAST_COVER = 0.35;
const MOST_UNKNOWN = 7;

export function readHeader(letters: readonly Letter[]): Header {
  const text = textOf(letters);
  const words = findHeaderWords(letters);
  const covered =
    sum(words.map(({ from, to }) => to - from)) >= Math.max(LEAST_COVER * text.length, text.length - MOST_UNKNOWN);
  const meanings = words.map((word) => word.meaning).filter((meaning) => covered || meaning.aside);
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
      sum(meanings.map(({ distance = 0 }) => distance)) + (/^(?:[県校組]|[高学自]校)(?:偏差値)?$/.test(text) ? 2 : 0),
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
