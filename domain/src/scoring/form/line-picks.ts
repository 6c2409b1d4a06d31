import {
  BASIC_SCIENCE_PAIRS,
  ENGLISH,
  JAPANESE_WITHOUT_KANBUN,
  MATH,
  type Option,
  SCIENCE_PAIRS,
} from '../../catalog/options';
import { PAPERS } from '../../catalog/papers';
import { paperSubjectId } from '../../records/ids';
import { CATEGORIES } from '../../records/subject';
import type { SubjectGuide } from '../subject-guide';
import { editLine, type Line, type Method, signatureOf, subjectsOfLine } from './line';

const SETS = { basicPairs: BASIC_SCIENCE_PAIRS, sciencePairs: SCIENCE_PAIRS } as const;
const BLENDS = [...ENGLISH, ...MATH, ...JAPANESE_WITHOUT_KANBUN];

/** Something that a line can be told to count: a paper, papers that go together, or "any two 基礎". */
export interface LinePick {
  readonly id: string;
  readonly set?: keyof typeof SETS;
  readonly options: readonly Option[];
  readonly checked: boolean;
  /** The student sits its papers. */
  readonly taken: boolean;
}

/** Papers entered together are weighted by their full marks. */
export const together = (ids: readonly string[], guide: SubjectGuide): Option =>
  Object.fromEntries(ids.map((id) => [id, guide.of(id).fullMarks]));

/** Everything that the line counts or could count, by 教科. */
export function picksOf(line: Line, guide: SubjectGuide, secondStage: boolean): readonly LinePick[] {
  const held = line.method === 'together' ? subjectsOfLine(line).map((id) => ({ [id]: 1 })) : line.options;
  const heldSignatures = new Set(held.map(signatureOf));
  const pick = (options: readonly Option[], set?: keyof typeof SETS): LinePick => ({
    id: options.map(signatureOf).join(' '),
    set,
    options,
    checked: options.every((option) => heldSignatures.has(signatureOf(option))),
    taken: options.some((option) => Object.keys(option).every((id) => guide.of(id).taken)),
  });

  const own = guide.offered.filter((facts) => secondStage || !facts.secondStage).map((facts) => facts.key);
  const listed = secondStage ? [] : PAPERS.map((paper) => paperSubjectId(paper.id));
  const singles = [...listed, ...own].filter((id) => !guide.of(id).archived).map((id) => ({ [id]: 1 }));
  const compound = line.method !== 'together' && !secondStage;
  const sets = compound ? (['basicPairs', 'sciencePairs'] as const).map((set) => pick(SETS[set], set)) : [];
  const inSets = new Set(sets.filter((set) => set.checked).flatMap((set) => set.options.map(signatureOf)));
  const loose = [...(compound ? BLENDS : []), ...singles, ...held.filter((option) => !inSets.has(signatureOf(option)))];

  const rank = ({ options }: LinePick): number =>
    CATEGORIES.indexOf(guide.of(subjectsOfLine({ options })[0] ?? '').category);
  const picks = [...loose.map((option) => pick([option])), ...sets];
  return [...new Map(picks.map((each) => [each.id, each])).values()].sort((a, b) => rank(a) - rank(b));
}

export function togglePick(line: Line, { options, checked }: LinePick, guide: SubjectGuide): Line {
  if (line.method === 'together') {
    const ids = subjectsOfLine({ options });
    const rest = subjectsOfLine(line).filter((id) => !ids.includes(id));
    const next = checked ? rest : [...rest, ...ids];
    return editLine(line, { options: next.length > 0 ? [together(next, guide)] : [] });
  }
  const signatures = new Set(options.map(signatureOf));
  const rest = line.options.filter((option) => !signatures.has(signatureOf(option)));
  return editLine(line, { options: checked ? rest : [...rest, ...options] });
}

/** Keeps the line's papers. Taken apart, reading and listening stay one English. */
export function withMethod(line: Line, method: Method, count: number, guide: SubjectGuide): Line {
  const ids = subjectsOfLine(line);
  if ((method === 'together') === (line.method === 'together') || ids.length === 0) {
    return editLine(line, { method, count });
  }
  if (method === 'together') {
    // A choice lists every paper that the university accepts, and a sum must hold only those that are sat.
    const taken = ids.filter((id) => guide.of(id).taken);
    return editLine(line, { method, count, options: [together(taken.length > 0 ? taken : ids, guide)] });
  }
  const pairs = ENGLISH.filter((pair) => Object.keys(pair).every((id) => ids.includes(id)));
  const singles = ids.filter((id) => !pairs.some((pair) => id in pair)).map((id) => ({ [id]: 1 }));
  return editLine(line, { method, count, options: [...pairs, ...singles] });
}
