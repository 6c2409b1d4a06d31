import { sum } from '../statistics';

/** Says that the weighted sum of `terms` should come to `target`, give or take `error`. */
export interface Clue {
  readonly terms: readonly number[];
  readonly target: number;
  readonly error: number;
}

export const weigh = (weights: readonly number[], terms: readonly number[]): number =>
  terms.reduce((total, term, at) => total + term * (weights[at] ?? 0), 0);

/** Least squares that discounts clues far from the fit. `limits` is the size to expect of each weight. */
export function fitCurve(clues: readonly Clue[], limits: readonly number[], start: readonly number[]): number[] {
  let weights = [...start];
  for (const tolerance of [6, 3, 2, 2]) {
    const trust = clues.map(({ terms, target, error }) => {
      const miss = (weigh(weights, terms) - target) / (error * tolerance);
      return 1 / (error * (1 + miss * miss)) ** 2;
    });
    const total = (row: number, of: (clue: Clue) => number): number =>
      sum(clues.map((clue, at) => (trust[at] ?? 0) * (clue.terms[row] ?? 0) * of(clue)));
    weights = solve(
      limits.map((limit, row) => [
        ...limits.map(
          (_, column) => total(row, (clue) => clue.terms[column] ?? 0) + (row === column ? limit ** -2 : 0),
        ),
        total(row, (clue) => clue.target),
      ]),
    );
  }
  return weights;
}

/** Gauss-Jordan elimination. The equations are positive definite, so no pivot is zero. */
function solve(equations: number[][]): number[] {
  let rows = equations;
  for (let pivot = 0; pivot < rows.length; pivot++) {
    const lead = (rows[pivot] ?? []).map((value, _, row) => value / (row[pivot] ?? 1));
    rows = rows.map((row, at) =>
      at === pivot ? lead : row.map((value, column) => value - (row[pivot] ?? 0) * (lead[column] ?? 0)),
    );
  }
  return rows.map((row) => row.at(-1) ?? 0);
}
