import { type FieldProblem, numberProblem } from '../../records/form-fields';
import { OPTIONS_MAX, POINTS_MAX } from '../../records/university';
import { exact } from '../exact';
import { englishPairOf, type Line, numberIn } from './line';

/** What a table's own fields can have wrong, beyond what any field can. */
export type RuleProblem = 'noSubjects' | 'tooFewSubjects' | 'tooManySubjects' | 'unevenPoints' | 'noRatio';

export type LineProblems = Partial<
  Record<'points' | 'options' | 'reading' | 'listening' | 'base' | 'factor' | 'atLeast', FieldProblem | RuleProblem>
>;

const POINTS = { min: 0, max: POINTS_MAX };
const PERCENT = { min: 0, max: 100 };

function optionsProblem({ options, count }: Line): RuleProblem | null {
  if (options.length === 0) return 'noSubjects';
  if (options.length < count) return 'tooFewSubjects';
  return options.length > OPTIONS_MAX ? 'tooManySubjects' : null;
}

/** Empty when the line can be saved. A line with no points is left out of the table, so its rules do not matter. */
export function lineProblems(line: Line): LineProblems {
  if (line.source) return {};
  const points = numberProblem(line.points, POINTS);
  if (points) return { points };
  if (numberIn(line.points) === 0) return {};

  // A third of 100 has no exact decimal, and a rounded share would give a wrong total.
  const even = exact(numberIn(line.points)).mul(10_000).divisible(line.count);
  const noRatio = numberIn(line.reading) + numberIn(line.listening) === 0 ? 'noRatio' : null;
  const found = {
    points: even ? null : 'unevenPoints',
    options: optionsProblem(line),
    ...(englishPairOf(line.options) && {
      reading: numberProblem(line.reading, { ...POINTS, required: true }) ?? noRatio,
      listening: numberProblem(line.listening, { ...POINTS, required: true }),
    }),
    ...(line.adjusting && {
      base: numberProblem(line.base, PERCENT),
      factor: numberProblem(line.factor, PERCENT),
      atLeast: numberProblem(line.atLeast, PERCENT),
    }),
  };
  return Object.fromEntries(Object.entries(found).filter(([, problem]) => problem));
}

export const isLineValid = (line: Line): boolean => Object.keys(lineProblems(line)).length === 0;
