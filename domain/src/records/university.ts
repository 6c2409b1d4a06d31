import * as z from 'zod/mini';
import { idField, numberField, openEnumField, textField } from './fields';
import { FULL_MARKS_MAX } from './subject';

export const STAGES = ['commonTest', 'cutOff', 'secondStage'] as const;
export type Stage = (typeof STAGES)[number];

export const UNIVERSITY_NAME_MAX = 60;
export const NOTE_MAX = 1000;
export const POINTS_MAX = 10_000;
export const SLOTS_MAX = 30;
export const OPTIONS_MAX = 100;

const pointsField = numberField(0, POINTS_MAX);

export const universitySchema = z.object({
  name: textField(1, UNIVERSITY_NAME_MAX),
  faculty: z.nullish(textField(0, UNIVERSITY_NAME_MAX)),
  route: z.nullish(textField(0, UNIVERSITY_NAME_MAX)),
  admissionYear: z.nullish(z.int().check(z.gte(2000), z.lte(2100))),
  /** Null until the student sets one, and for a route that gives the common test no points. */
  targetScore: z.nullable(pointsField),
  cutOffScore: z.nullish(pointsField),
  /** Both stages together. The unit is points or percent. */
  passingTotal: z.nullish(z.looseObject({ value: pointsField, unit: openEnumField })),
  note: z.nullish(textField(0, NOTE_MAX)),
});
export type UniversityData = z.infer<typeof universitySchema>;

/** Subject id to its weight in the blend. */
const optionSchema = z.record(idField, z.number().check(z.gt(0), z.lte(POINTS_MAX)));

const slotSchema = z.object({
  points: pointsField,
  options: z.array(optionSchema).check(z.maxLength(OPTIONS_MAX)),
  firstAnswered: z.nullish(z.boolean()),
  adjust: z.nullish(
    z.object({
      atLeast: z.nullish(numberField(0, 1)),
      base: z.nullish(numberField(0, 1)),
      factor: z.nullish(numberField(0, 100)),
    }),
  ),
});
export type Slot = z.infer<typeof slotSchema>;

export const weightTableSchema = z.object({
  universityId: idField,
  stage: openEnumField,
  slots: z.array(slotSchema).check(z.maxLength(SLOTS_MAX)),
  rescaleTo: z.nullish(pointsField),
});
export type WeightTableData = z.infer<typeof weightTableSchema>;

export const planSchema = z.object({
  universityId: idField,
  baseResultId: idField,
  /** Subject id to the raw points that the student plans to add. */
  gains: z.record(idField, numberField(0, FULL_MARKS_MAX)),
});
