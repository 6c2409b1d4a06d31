import { distance } from 'fastest-levenshtein';
import { nameKey } from '../records/typed-text';
import { labelKey } from './match-label-key';
import { COURSE_NAMES, PAPER_SPELLINGS } from './match-label-names';
import { PAPERS, type Paper } from './papers';

export interface LabelMatch {
  /** One of the subject names given, or null. */
  readonly subject: string | null;
  /** False when the match is a guess that the student should check. */
  readonly sure: boolean;
}

const spellingsOf = (paper: Paper): string[] => [
  paper.officialName,
  paper.name.ja,
  paper.name.en,
  ...paper.shortForms,
  ...(PAPER_SPELLINGS[paper.id] ?? []),
];

/** Every name of a paper or a school course that a label is compared with. */
export const KNOWN_LABELS: readonly string[] = [...PAPERS.flatMap(spellingsOf), ...COURSE_NAMES];

const paperByKey = new Map(PAPERS.flatMap((paper) => spellingsOf(paper).map((name) => [labelKey(name), paper])));
const knownKeys = new Set(KNOWN_LABELS.map(labelKey));

const ENGLISH = '英語';
const TOTAL =
  /計$|合計|総計|総点|総得点|^総合(?:成績|得点|点|\d|i*$)|総合$|[文理]系$|\+|\d(?:教科|科目)|^全(?:教科|科目|体)|total|overall|^sum$/;
const JOINED_PAPERS = /^(?:数学(?:12|iaiibc?)|英語(?:rl|リーディングリスニング)|[国数英理社]{2,5})$/;

/** The catalog paper that a name means. Nothing is guessed. */
export function paperOfLabel(label: string): Paper | undefined {
  return paperByKey.get(labelKey(label));
}

export const isKnownLabel = (label: string): boolean => knownKeys.has(labelKey(label));

/** Whether a label names a sum of papers, such as 総合, 英語+L or 数学①②. */
export function isTotalLabel(label: string): boolean {
  const key = labelKey(label);
  return !knownKeys.has(key) && (TOTAL.test(key) || JOINED_PAPERS.test(key));
}

const meaningOf = (key: string): string => paperByKey.get(key)?.id ?? key;

/** Equal for all names of one subject. */
export const meaningOfLabel = (label: string): string => meaningOf(labelKey(label));

/** The trailing letters and numerals that tell 数学Ⅱ from 数学Ⅲ. */
const levelOf = (key: string): string => /[iabc\d]*$/.exec(key)?.[0] ?? '';

/** The one meaning that an unknown key is a slip away from. */
function nearestMeaning(key: string, subjectKeys: readonly string[]): string | undefined {
  if (key.length < 4 || knownKeys.has(key) || subjectKeys.includes(key)) return undefined;
  const slips = key.length < 8 ? 1 : 2;
  const near = [...knownKeys, ...subjectKeys].filter(
    (other) => other.length >= 4 && levelOf(other) === levelOf(key) && distance(key, other) <= slips,
  );
  const meanings = new Set(near.map(meaningOf));
  return meanings.size === 1 ? [...meanings][0] : undefined;
}

/** 英語 is the reading paper beside listening, the sum of both beside reading, and may be either when alone. */
function senseOfEnglish(keys: readonly string[]): 'reading' | 'total' | 'open' {
  const meanings = keys.filter((key) => key !== ENGLISH).map(meaningOf);
  if (meanings.includes('reading')) return 'total';
  return meanings.includes('listening') ? 'reading' : 'open';
}

const SAME_NAME = 4;
const SAME_KEY = 3;
const SAME_MEANING = 2;
const GUESS = 1;

/**
 * Gives each label the subject that it names, or null. Each subject goes to one label at most: the closest, then the
 * first. Labels are read together, since 英語 means something else beside リスニング.
 */
export function matchLabels(labels: readonly string[], subjectNames: readonly string[]): readonly LabelMatch[] {
  const labelKeys = labels.map(labelKey);
  const subjectKeys = subjectNames.map(labelKey);
  const onCard = senseOfEnglish(labelKeys);
  const inSubjects = senseOfEnglish(subjectKeys);

  const candidates = labels.flatMap((label, at) => {
    const key = labelKeys[at] ?? '';
    const guess = isTotalLabel(label) ? undefined : nearestMeaning(key, subjectKeys);
    return subjectNames.flatMap((subject, index) => {
      const subjectKey = subjectKeys[index] ?? '';
      const senses = [key === ENGLISH ? onCard : 'reading', subjectKey === ENGLISH ? inSubjects : 'reading'];
      let rank = 0;
      if (senses.includes('total') && senses.includes('reading')) rank = 0;
      else if (nameKey(label) === nameKey(subject)) rank = SAME_NAME;
      else if (key !== '' && key === subjectKey) rank = SAME_KEY;
      else if (key !== '' && meaningOf(key) === meaningOf(subjectKey))
        rank = senses.includes('open') ? GUESS : SAME_MEANING;
      else if (guess === meaningOf(subjectKey)) rank = GUESS;
      return rank > 0 ? [{ at, subject, rank }] : [];
    });
  });

  const matches: LabelMatch[] = labels.map(() => ({ subject: null, sure: false }));
  const taken = new Set<string>();
  for (const { at, subject, rank } of candidates.sort((a, b) => b.rank - a.rank || a.at - b.at)) {
    if (taken.has(subject) || matches[at]?.subject !== null) continue;
    taken.add(subject);
    matches[at] = { subject, sure: rank > GUESS };
  }
  return matches;
}
