import * as z from 'zod/mini';
import { idField, numberField, openEnumField, textField } from './fields';
import { FULL_MARKS_MAX, fullMarksField } from './subject';

export const EXAM_TYPES = [
  'commonTest',
  'choiceMock',
  'writtenMock',
  'schoolTest',
  'pastPaper',
  'secondStage',
] as const;
export type ExamType = (typeof EXAM_TYPES)[number];

export const PROGRESS_STATES = ['selfGraded', 'official'] as const;
export const OVERALL_GRADES = ['A', 'B', 'C', 'D', 'E'] as const;

export const RESULT_NAME_MAX = 100;
export const PROVIDER_MAX = 40;
export const GRADE_MAX = 3;
export const COMMENT_MAX = 500;

/** Outside the usual range a deviation needs confirming; real cards print 19.4 and 99.9. */
export const DEVIATION_USUAL = { min: 20, max: 90 } as const;
export const DEVIATION_POSSIBLE = { min: 0, max: 120 } as const;

const deviationField = z.nullish(numberField(DEVIATION_POSSIBLE.min, DEVIATION_POSSIBLE.max));

export const resultSchema = z.object({
  name: textField(1, RESULT_NAME_MAX),
  examType: openEnumField,
  /** A calendar date, YYYY-MM-DD, in no time zone. */
  date: z.iso.date(),
  progress: openEnumField,
  /** manual, scan or import. */
  source: openEnumField,
  overallGrade: z.nullish(openEnumField),
  overallDeviation: deviationField,
  provider: z.nullish(textField(0, PROVIDER_MAX)),
  /** The subject answered first in each sitting that has an order. */
  firstAnswered: z.nullish(z.array(idField).check(z.maxLength(10))),
});
export type ResultData = z.infer<typeof resultSchema>;

export const scoreSchema = z
  .object({
    resultId: idField,
    subjectId: idField,
    /** Null is blank, which differs from 0. */
    raw: z.nullable(numberField(0, FULL_MARKS_MAX)),
    fullMarks: fullMarksField,
    notSat: z.nullish(z.boolean()),
    deviation: deviationField,
    grade: z.nullish(textField(0, GRADE_MAX)),
    comment: z.nullish(textField(0, COMMENT_MAX)),
  })
  .check(
    z.refine(({ raw, fullMarks }) => raw === null || raw <= fullMarks, { path: ['raw'], error: 'over fullMarks' }),
  );
export type ScoreData = z.infer<typeof scoreSchema>;
