import * as z from 'zod/mini';
import { openEnumField, textField } from './fields';

export const EVENT_KINDS = ['commonTest', 'secondStage', 'mock', 'applicationDeadline', 'other'] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

export const EVENT_TITLE_MAX = 100;

export const countdownEventSchema = z.object({
  title: textField(1, EVENT_TITLE_MAX),
  at: z.iso.datetime({ offset: true }),
  kind: openEnumField,
});
