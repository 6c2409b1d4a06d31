import { groupBy, sum } from '../statistics';
import type { Guess } from './parse-figure';

/** One look at a cell. */
export interface Reading {
  readonly text: string;
  readonly chance: number;
}

export interface Verdict<T> {
  readonly value: T;
  readonly sure: boolean;
  /** What other looks made of it, likeliest first. */
  readonly rivals: readonly T[];
  /** Every look agreed, and clearly. */
  readonly firm: boolean;
  /** Another figure on the card bears it out. */
  readonly confirmed?: boolean;
}

/** A value needs about one clear look and one fair one, and far more support than any other. */
const SURE_SUPPORT = 1.15;
const SURE_LEAD = 3;

export function vote<T>(
  readings: readonly Reading[],
  parse: (text: string) => readonly Guess<T>[],
): Verdict<T> | undefined {
  const guesses = readings.flatMap(({ text, chance }) =>
    parse(text).map(({ value, weight }) => ({ value, weight: weight * chance })),
  );
  const [best, ...others] = groupBy(guesses, ({ value }) => value)
    .flatMap((group) =>
      group.slice(0, 1).map(({ value }) => ({ value, support: sum(group.map(({ weight }) => weight)) })),
    )
    .sort((a, b) => b.support - a.support);
  if (!best) return undefined;
  return {
    value: best.value,
    sure: best.support >= SURE_SUPPORT && best.support >= SURE_LEAD * (others[0]?.support ?? 0),
    rivals: others.map(({ value }) => value),
    firm: others.length === 0 && best.support >= 0.97 * readings.length,
  };
}
