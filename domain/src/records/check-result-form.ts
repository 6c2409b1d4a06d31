import * as z from 'zod/mini';
import { type FieldProblem, numberProblem, problemMessage, typedDate, typedNumber, typedText } from './form-fields';
import { COMMENT_MAX, DEVIATION_POSSIBLE, DEVIATION_USUAL, GRADE_MAX, PROVIDER_MAX, RESULT_NAME_MAX } from './result';
import type { DeviationFields, ResultForm, ScoreRow } from './result-form';
import { FULL_MARKS_MAX } from './subject';
import { FULL_MARKS_RULE } from './subject-form';
import { parseTypedNumber } from './typed-text';

export function rawProblem({ raw, fullMarks }: Pick<ScoreRow, 'raw' | 'fullMarks'>): FieldProblem | null {
  const max = numberProblem(fullMarks, FULL_MARKS_RULE) ? FULL_MARKS_MAX : (parseTypedNumber(fullMarks) as number);
  return numberProblem(raw, { min: 0, max });
}

export const isUnusualDeviation = (typed: string): boolean =>
  !numberProblem(typed, DEVIATION_POSSIBLE) && numberProblem(typed, DEVIATION_USUAL) !== null;

function deviationProblem({ deviation, confirmedDeviation }: DeviationFields): FieldProblem | null {
  if (!isUnusualDeviation(deviation)) {
    const problem = numberProblem(deviation, DEVIATION_POSSIBLE);
    return problem?.code === 'outOfRange' ? { ...problem, ...DEVIATION_USUAL } : problem;
  }
  return deviation === confirmedDeviation ? null : { code: 'unusualDeviation', ...DEVIATION_USUAL };
}

function checkAt<T>(field: string, findProblem: (value: T) => FieldProblem | null): z.core.$ZodCheck<T> {
  return z.superRefine<T>((value, context) => {
    const problem = findProblem(value);
    if (problem) context.addIssue({ code: 'custom', path: [field], message: problemMessage(problem) });
  });
}

const deviationShape = { deviation: z.string(), confirmedDeviation: z.string() };

const scoreRowSchema = z
  .object({
    ...deviationShape,
    raw: z.string(),
    fullMarks: typedNumber(FULL_MARKS_RULE),
    notSat: z.boolean(),
    grade: typedText(GRADE_MAX),
    comment: typedText(COMMENT_MAX),
  })
  .check(
    checkAt<ScoreRow>('raw', (row) => (row.notSat ? null : rawProblem(row))),
    checkAt<ScoreRow>('deviation', deviationProblem),
  );

export const resultFormSchema: z.ZodMiniType<ResultForm, ResultForm> = z
  .object({
    ...deviationShape,
    name: typedText(RESULT_NAME_MAX),
    examType: z.string(),
    date: typedDate,
    progress: z.string(),
    source: z.string(),
    provider: typedText(PROVIDER_MAX),
    overallGrade: z.string(),
    firstAnswered: z.array(z.string()),
    scores: z.record(z.string(), scoreRowSchema),
  })
  .check(checkAt<ResultForm>('deviation', deviationProblem));
