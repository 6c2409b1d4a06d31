import { assign, isAssignment } from './assign';
import { type Choice, type Filling, valueOfFilling } from './choice';
import { pricePapers } from './price-papers';
import { search } from './search';

/** Overlapping blends make this set packing, which no method solves quickly for every input. */
export class TooComplexError extends Error {}

const FEW_FILLINGS = 200;
const QUICK_STEPS = 2000;
const MOST_STEPS = 1_500_000;

function plainSearch<C extends Choice>(slots: readonly (readonly C[])[], tolerance: number): Filling<C> {
  let best: Filling<C> = [];
  let toBeat = -1;
  const path: Filling<C> = [];
  const visit = (depth: number, used: bigint, value: number): void => {
    const choices = slots[depth];
    if (choices) {
      for (let at = 0; at <= choices.length; at++) {
        const choice = choices[at];
        path[depth] = choice;
        if (!choice) visit(depth + 1, used, value);
        else if (!(used & choice.option.mask)) visit(depth + 1, used | choice.option.mask, value + choice.value);
      }
    } else if (value > toBeat) {
      best = path.slice();
      toBeat = value + tolerance;
    }
  };
  visit(0, 0n, 0);
  return best;
}

const mostPerPaper = (choices: readonly Choice[]): number =>
  choices.reduce((most, { value, option }) => Math.max(most, value / option.covers.length), 0);

function pricedSearch<C extends Choice>(
  slots: readonly (readonly C[])[],
  start: Filling<C>,
  tolerance: number,
): Filling<C> {
  // The slots that make most of a paper go first: they have the fewest good choices, so a dead end shows early.
  const order = slots
    .map((choices, slot) => ({ choices, slot, rank: mostPerPaper(choices) }))
    .sort((a, b) => b.rank - a.rank);
  const ordered = order.map(({ choices }) => choices);
  let filling = order.map(({ slot }) => start[slot]);
  // The first prices mostly serve to find a good filling, which in turn gives better prices.
  for (const steps of [QUICK_STEPS * 5, MOST_STEPS]) {
    const found = search(ordered, filling, pricePapers(ordered, valueOfFilling(filling)), { tolerance, steps });
    filling = found.filling;
    if (found.proven) return slots.map((_, slot) => filling[order.findIndex((each) => each.slot === slot)]);
  }
  throw new TooComplexError();
}

/**
 * The choices, at most one a slot and no paper twice, with the highest sum. Sums within `tolerance` are a tie.
 * Throws TooComplexError, and never guesses, when the best cannot be proven in a bounded number of steps.
 */
export function bestFilling<C extends Choice>(slots: readonly (readonly C[])[], tolerance: number): Filling<C> {
  let fillings = 1;
  for (let slot = 0; slot < slots.length; slot++) fillings *= (slots[slot]?.length ?? 0) + 1;
  if (fillings <= FEW_FILLINGS) return plainSearch(slots, tolerance);
  if (isAssignment(slots)) return assign(slots);

  const quick = search(slots, [], [], { tolerance, steps: QUICK_STEPS });
  return quick.proven ? quick.filling : pricedSearch(slots, quick.filling, tolerance);
}
