import type { Choice } from './choice';

const ROUNDS = 60;

export function priceOf({ option: { covers } }: Choice, prices: readonly number[]): number {
  let price = 0;
  for (let at = 0; at < covers.length; at++) price += prices[covers[at] as number] ?? 0;
  return price;
}

/**
 * Puts a price on each paper, higher where slots compete for it (Lagrangian relaxation, by subgradient steps). Any
 * prices give a valid upper bound; good ones give a bound so close that the search has little left to try.
 */
export function pricePapers(slots: readonly (readonly Choice[])[], knownTotal: number): readonly number[] {
  const papers = [...new Set(slots.flatMap((choices) => choices.flatMap((choice) => choice.option.covers)))];
  const prices = new Array<number>(papers.reduce((most, paper) => Math.max(most, paper), 0) + 1).fill(0);
  let best = { bound: Infinity, prices };
  let pace = 1;

  for (let round = 0; round < ROUNDS; round++) {
    const excess: number[] = prices.map((price) => (price > 0 ? -1 : 0));
    const demand = prices.map(() => 0);
    let bound = prices.reduce((sum, price) => sum + price, 0);
    for (const choices of slots) {
      let wanted: Choice | undefined;
      let profit = 0;
      for (let at = 0; at < choices.length; at++) {
        const choice = choices[at] as Choice;
        if (choice.value <= profit) continue;
        const gain = choice.value - priceOf(choice, prices);
        if (gain > profit) {
          wanted = choice;
          profit = gain;
        }
      }
      bound += profit;
      for (const paper of wanted?.option.covers ?? []) {
        demand[paper] = (demand[paper] ?? 0) + 1;
        excess[paper] = (demand[paper] ?? 0) - 1;
      }
    }

    if (bound < best.bound) best = { bound, prices: prices.slice() };
    else pace *= 0.85;
    const norm = excess.reduce((sum, each) => sum + each * each, 0);
    if (norm === 0) break;
    const step = (pace * (bound - knownTotal)) / norm;
    for (const paper of papers) prices[paper] = Math.max(0, (prices[paper] ?? 0) + step * (excess[paper] ?? 0));
  }
  return best.prices;
}
