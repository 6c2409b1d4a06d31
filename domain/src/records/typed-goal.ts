import { exact, roundExact } from '../scoring/exact';
import { type FieldProblem, numberProblem } from './form-fields';
import { parseTypedNumber } from './typed-text';

/** A line to reach, as typed. Cram schools publish theirs as percentages. */
export interface TypedGoal {
  readonly value: string;
  /** `percent`, or else points. */
  readonly unit: string;
}

export const targetProblem = ({ value, unit }: TypedGoal, fullTotal: number): FieldProblem | null =>
  numberProblem(value, { min: 0, max: unit === 'percent' ? 100 : fullTotal });

/** In points, a percentage being rounded as a total is. Null when it is blank or has a problem. */
export function targetPoints(goal: TypedGoal, fullTotal: number): number | null {
  const value = targetProblem(goal, fullTotal) ? null : parseTypedNumber(goal.value);
  if (value === null || goal.unit === 'points') return value;
  return Math.min(fullTotal, roundExact(exact(value).mul(exact(fullTotal)).div(100), 1));
}
