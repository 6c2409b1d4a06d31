import { deepEqual } from 'fast-equals';
import { english, type Option, renamed } from '../../catalog/options';
import type { Category } from '../../records/subject';
import { parseTypedNumber } from '../../records/typed-text';
import type { Slot } from '../../records/university';
import { exact, tidy } from '../exact';
import type { SubjectGuide } from '../subject-guide';

/** together: the papers are added up. best: the highest `count` of them count. first: the one answered first counts. */
export type Method = 'together' | 'best' | 'first';

/** One line of a table as a guide prints it: "理科 2科目 200点". Numbers are kept as typed. */
export interface Line {
  readonly key: number;
  /** For the whole line, shared equally when several papers count. */
  readonly points: string;
  readonly method: Method;
  readonly count: number;
  readonly options: readonly Option[];
  /** The English ratio, where the line has reading and listening together. */
  readonly reading: string;
  readonly listening: string;
  /** Switches a base score or an outside English test on. `base` and `atLeast` are percentages. */
  readonly adjusting: boolean;
  readonly base: string;
  readonly factor: string;
  readonly atLeast: string;
  /** The stored slot that the line was opened from. Until the line is edited, it is saved back exactly. */
  readonly source: Slot | null;
}

/** Names an option's papers, whatever their weights. */
export const signatureOf = (option: Option): string => Object.keys(option).sort().join();

const [READING = '', LISTENING = ''] = Object.keys(english(1, 1));
const ENGLISH_PAIR = signatureOf(english(1, 1));

/** The one option that the ratio applies to. A choice between two ratios has none, and keeps its weights. */
export function englishPairOf(options: readonly Option[]): Option | undefined {
  const pairs = options.filter((option) => signatureOf(option) === ENGLISH_PAIR);
  return pairs.length === 1 ? pairs[0] : undefined;
}

export const subjectsOfLine = ({ options }: Pick<Line, 'options'>): string[] => [
  ...new Set(options.flatMap(Object.keys)),
];

/** The 教科 that all of the line's papers belong to, if there is one. */
export function categoryOfLine(line: Pick<Line, 'options'>, guide: SubjectGuide): Category | undefined {
  const categories = new Set(subjectsOfLine(line).map((id) => guide.of(id).category));
  return categories.size === 1 ? [...categories][0] : undefined;
}

/** An adjustment to a language paper is an outside test, which belongs to one student. Any other is a base score. */
export const adjustsByOutsideTest = (line: Pick<Line, 'options'>, guide: SubjectGuide): boolean =>
  subjectsOfLine(line).some((id) => guide.of(id).category === 'foreign');

export const numberText = (value: number | null | undefined, times = 1): string =>
  value == null ? '' : exact(value).mul(times).toString(20);

/** A blank or unreadable field is 0. */
export const numberIn = (typed: string): number => parseTypedNumber(typed) || 0;

export function lineOf(slot: Slot, count: number, key: number, guide: SubjectGuide): Line {
  const options = slot.options.map((option) => renamed(option, (id) => guide.of(id).key));
  const pair = englishPairOf(options);
  const { adjust } = slot;
  return {
    key,
    points: slot.points > 0 ? numberText(slot.points, count) : '',
    method: slot.firstAnswered ? 'first' : options.length > 1 || count > 1 ? 'best' : 'together',
    count,
    options,
    reading: numberText(pair?.[READING]),
    listening: numberText(pair?.[LISTENING]),
    adjusting: Boolean(adjust),
    base: numberText(adjust?.base, 100),
    factor: adjust ? numberText(adjust.factor ?? 1) : '',
    atLeast: numberText(adjust?.atLeast, 100),
    source: slot,
  };
}

/** Equal slots become one line: "the best two". Slots worth nothing hold no rule and are left out. */
export function linesOf(slots: readonly Slot[], guide: SubjectGuide): Line[] {
  const runs: { slot: Slot; count: number }[] = [];
  for (const slot of slots.filter((each) => each.points > 0)) {
    const run = slot.firstAnswered ? undefined : runs.find((each) => deepEqual(each.slot, slot));
    if (run) run.count++;
    else runs.push({ slot, count: 1 });
  }
  return runs.map(({ slot, count }, key) => lineOf(slot, count, key, guide));
}

export function editLine(line: Line, change: Partial<Omit<Line, 'key' | 'source'>>): Line {
  const next = { ...line, ...change, source: null };
  const pair = englishPairOf(next.options);
  const gainedEnglish = pair && !englishPairOf(line.options);
  return gainedEnglish ? { ...next, reading: '1', listening: '1' } : next;
}

function adjustOf(line: Line, guide: SubjectGuide): Slot['adjust'] {
  const share = (percent: string): number => tidy(numberIn(percent) / 100);
  const base = share(line.base);
  // A base score takes its share of the points and the paper fills the rest. An outside test's bonus comes on top.
  const factor = parseTypedNumber(line.factor) ?? (adjustsByOutsideTest(line, guide) ? 1 : tidy(1 - base));
  return { atLeast: share(line.atLeast), base, factor };
}

/** Takes a line that has no problems. */
export function slotsOf(line: Line, guide: SubjectGuide): Slot[] {
  const { source, count } = line;
  const repeated = (slot: Slot): Slot[] => Array.from({ length: count }, () => slot);
  if (source) return source.points > 0 ? repeated(source) : [];
  if (numberIn(line.points) === 0) return [];

  const pair = englishPairOf(line.options);
  const ratio = Object.entries(english(numberIn(line.reading), numberIn(line.listening))).filter(([, w]) => w > 0);
  return repeated({
    points: tidy(numberIn(line.points) / count),
    options: line.options.map((option) =>
      renamed(option === pair ? Object.fromEntries(ratio) : option, (id) => guide.of(id).ownId),
    ),
    ...(line.method === 'first' && { firstAnswered: true }),
    ...(line.adjusting && { adjust: adjustOf(line, guide) }),
  });
}
