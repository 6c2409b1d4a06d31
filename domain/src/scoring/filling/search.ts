import { type Choice, type Filling, valueOfFilling } from './choice';
import { priceOf } from './price-papers';

interface SearchLimits {
  /** A filling must beat the best one by more than this. */
  readonly tolerance: number;
  readonly steps: number;
}

/** The highest price, the same for every paper, at which no choice makes a loss, and what all the papers then cost. */
function flatPrice(slots: readonly (readonly Choice[])[]): { readonly each: number; readonly all: number } {
  const papers = new Set<number>();
  let each = Number.MAX_VALUE;
  for (const choices of slots) {
    for (let at = 0; at < choices.length; at++) {
      const { value, option } = choices[at] as Choice;
      each = Math.min(each, value / option.covers.length);
      for (let paper = 0; paper < option.covers.length; paper++) papers.add(option.covers[paper] as number);
    }
  }
  return { each, all: each * papers.size };
}

/**
 * Branch and bound from a known filling. `proven` is false when the steps ran out first. A second bound, from a flat
 * price, sees the papers running out, which the best prices miss when every slot can only just be filled.
 */
export function search<C extends Choice>(
  slots: readonly (readonly C[])[],
  start: Filling<C>,
  prices: readonly number[],
  { tolerance, steps }: SearchLimits,
): { readonly filling: Filling<C>; readonly proven: boolean } {
  const flat = flatPrice(slots);
  const levels = slots.map((choices) => ({
    moves: [
      ...choices.map((choice) => ({
        choice,
        mask: choice.option.mask,
        profit: choice.value - priceOf(choice, prices),
        flatProfit: choice.value - flat.each * choice.option.covers.length,
      })),
      { choice: undefined, mask: 0n, profit: 0, flatProfit: 0 },
    ].sort((a, b) => b.profit - a.profit),
    profitAfter: 0,
    flatProfitAfter: 0,
    wantedFromHere: 0n,
    visited: new Map<bigint, number>(),
  }));
  let profitAfter = 0;
  let flatProfitAfter = 0;
  let wanted = 0n;
  for (const level of [...levels].reverse()) {
    level.profitAfter = profitAfter;
    profitAfter += level.moves[0]?.profit ?? 0;
    level.flatProfitAfter = flatProfitAfter;
    flatProfitAfter += level.moves.reduce((most, move) => Math.max(most, move.flatProfit), 0);
    for (const move of level.moves) wanted |= move.mask;
    level.wantedFromHere = wanted;
  }

  let filling = start;
  let toBeat = valueOfFilling(start) + tolerance;
  let stepsLeft = steps;
  const path: Filling<C> = [];

  const visit = (depth: number, used: bigint, value: number, credit: number, flatCredit: number): void => {
    const level = levels[depth];
    if (!level) {
      if (value > toBeat) {
        filling = path.slice();
        toBeat = value + tolerance;
      }
      return;
    }
    const state = used & level.wantedFromHere;
    if ((level.visited.get(state) ?? -1) >= value) return;
    level.visited.set(state, value);

    const { moves } = level;
    const reach = credit + level.profitAfter;
    const flatReach = flatCredit + level.flatProfitAfter;
    for (let at = 0; at < moves.length && stepsLeft-- > 0; at++) {
      const move = moves[at] as (typeof moves)[number];
      if (reach + move.profit <= toBeat) break;
      if (flatReach + move.flatProfit <= toBeat || used & move.mask) continue;
      path[depth] = move.choice;
      visit(
        depth + 1,
        used | move.mask,
        value + (move.choice?.value ?? 0),
        credit + move.profit,
        flatCredit + move.flatProfit,
      );
    }
  };

  visit(
    0,
    0n,
    0,
    prices.reduce((sum, price) => sum + price, 0),
    flat.all,
  );
  return { filling, proven: stepsLeft >= 0 };
}
