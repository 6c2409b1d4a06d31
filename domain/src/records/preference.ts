import * as z from 'zod/mini';
import { idField, openEnumField, textField } from './fields';

export type PreferenceKey = 'subjectOrder' | 'universityOrder' | 'pinnedEvent';

/** An order is one record, because unique positions and a single pin cannot survive row-by-row merging. */
export const preferenceSchema = z.object({
  key: openEnumField,
  ids: z.nullish(z.array(idField)),
});

export const LABEL_MAX = 100;

/** A label on a report card that the student has assigned to a subject. */
export const labelAliasSchema = z.object({
  label: textField(1, LABEL_MAX),
  subjectId: idField,
});
