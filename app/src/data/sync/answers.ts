import type { PullResponse, PushResult } from '@grade/domain/protocol/sync';
import * as z from 'zod/mini';
import { ApiError, checkedAnswer } from '../api';

const timeField = z.iso.datetime({ offset: true });

const recordSchema = z.looseObject({
  type: z.string(),
  id: z.string(),
  updatedAt: timeField,
  deleted: z.boolean(),
  data: z.custom<Record<string, unknown>>((data) => typeof data === 'object' && data !== null),
});

const pullSchema = z.object({
  records: z.array(recordSchema),
  cursor: z.string(),
  more: z.boolean(),
  reset: z.boolean(),
  serverTime: timeField,
});

const pushSchema = z.object({
  results: z.array(
    z.discriminatedUnion('status', [
      z.object({ id: z.string(), status: z.literal('applied') }),
      z.object({ id: z.string(), status: z.literal('superseded'), current: recordSchema }),
      z.object({ id: z.string(), status: z.literal('rejected'), code: z.optional(z.string()), reason: z.string() }),
    ]),
  ),
});

export const readPullAnswer = (answer: unknown): PullResponse => checkedAnswer(pullSchema, answer);

export function readPushAnswer(answer: unknown, sent: readonly { readonly id: string }[]): readonly PushResult[] {
  const { results } = checkedAnswer(pushSchema, answer);
  if (results.length !== sent.length) throw new ApiError('bad_response');
  return results as PushResult[];
}
