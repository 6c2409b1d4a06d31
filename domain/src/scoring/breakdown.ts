import Fraction from 'fraction.js';
import type { CompiledOption, CompiledSlot, CompiledTable } from './compile-table';
import { exact, exactSum, roundExact } from './exact';
import type { FilledGroup } from './fill-group';
import type { Mark, Sheet } from './sheet';

/** A paper as it counted. Points are after any rescaling, to four places. */
export interface CountedPaper extends Mark {
  readonly earned: number;
  readonly points: number;
  /** A base score or an outside test changed its rate. */
  readonly adjusted: boolean;
}

export interface SlotScore {
  /** The slot's position in the table. */
  readonly index: number;
  readonly earned: number;
  readonly points: number;
  /** Empty when nothing fills the slot. */
  readonly papers: readonly CountedPaper[];
  /** Every subject that the slot could take. */
  readonly candidates: readonly string[];
  readonly firstAnswered: boolean;
  readonly requirementMet: boolean;
}

const ZERO = new Fraction(0);
const ONE = new Fraction(1);

function adjusted(rate: Fraction, { adjust }: CompiledSlot): Fraction {
  if (!adjust) return rate;
  const moved = exact(adjust.base).add(exact(adjust.factor).mul(rate));
  const floored = moved.lt(exact(adjust.atLeast)) ? exact(adjust.atLeast) : moved;
  return floored.gt(ONE) ? ONE : floored;
}

function exactTerms(slot: CompiledSlot, { terms }: CompiledOption, sheet: Sheet) {
  const perWeight = exact(slot.points).div(exactSum(terms.map((term) => exact(term.weight))));
  return terms.map(({ subjectId, seat, weight }) => {
    const mark: Mark = sheet.marks[seat] ?? { subjectId, state: 'notTaken', raw: null, fullMarks: 100 };
    const plainRate = mark.raw === null ? ZERO : exact(mark.raw).div(mark.fullMarks);
    const rate = mark.raw === null ? ZERO : adjusted(plainRate, slot);
    const points = perWeight.mul(exact(weight));
    return { mark, points, earned: points.mul(rate), adjusted: rate !== plainRate && !rate.equals(plainRate) };
  });
}

const picksOf = (groups: readonly FilledGroup[]) =>
  groups.flatMap(({ group, filling, unmet }) =>
    group.slots.map((slot, at) => ({ slot, option: filling[at]?.option, requirementMet: !unmet.includes(slot) })),
  );

const scaleOf = ({ fullTotal, points }: CompiledTable): Fraction =>
  points > 0 ? exact(fullTotal).div(exact(points)) : ZERO;

export function exactTotal(table: CompiledTable, groups: readonly FilledGroup[], sheet: Sheet): Fraction {
  const terms = picksOf(groups).flatMap(({ slot, option }) => (option ? exactTerms(slot, option, sheet) : []));
  return exactSum(terms.map((term) => term.earned)).mul(scaleOf(table));
}

export function breakdown(table: CompiledTable, groups: readonly FilledGroup[], sheet: Sheet): readonly SlotScore[] {
  const scale = scaleOf(table);
  const shown = (value: Fraction): number => roundExact(value.mul(scale), 4);
  return picksOf(groups)
    .sort((a, b) => a.slot.index - b.slot.index)
    .map(({ slot, option, requirementMet }) => {
      const terms = option ? exactTerms(slot, option, sheet) : [];
      const named = slot.options.flatMap((each) => each.terms);
      return {
        index: slot.index,
        earned: shown(exactSum(terms.map((term) => term.earned))),
        points: shown(exact(slot.points)),
        papers: terms.map(({ mark, earned, points, adjusted }) => {
          return { ...mark, earned: shown(earned), points: shown(points), adjusted };
        }),
        candidates: [...new Set(named.map((term) => sheet.marks[term.seat]?.subjectId ?? term.subjectId))],
        firstAnswered: slot.options.some((each) => each.needsFirst),
        requirementMet,
      };
    });
}
