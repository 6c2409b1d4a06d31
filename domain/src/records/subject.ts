import * as z from 'zod/mini';
import { openEnumField, textField } from './fields';

export const CATEGORIES = ['japanese', 'social', 'math', 'science', 'foreign', 'information', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

export const SUBJECT_NAME_MAX = 30;
export const FULL_MARKS_MAX = 1000;

export const fullMarksField = z.int().check(z.gte(1), z.lte(FULL_MARKS_MAX));

export const subjectSchema = z.object({
  name: textField(1, SUBJECT_NAME_MAX),
  category: openEnumField,
  fullMarks: fullMarksField,
  archived: z.boolean(),
  /** The catalog paper that this subject is. */
  paper: z.nullish(openEnumField),
  /** A second-stage paper, interview or document: kept out of common-test entry. */
  secondStage: z.nullish(z.boolean()),
});
export type SubjectData = z.infer<typeof subjectSchema>;
