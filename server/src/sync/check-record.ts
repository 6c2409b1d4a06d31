import { CLOCK_AHEAD_MAX_MS, type PushResult } from '@grade/domain/protocol/sync';
import { dataProblem } from '@grade/domain/records/record';
import * as z from 'zod';
import { DATA_DEPTH_MAX, RECORD_BYTES_MAX } from './limits';

const stampField = z.iso.datetime({ offset: true });

export const wireRecordSchema = z.object({
  type: z.string().regex(/^[A-Za-z][\w.:-]{0,63}$/),
  id: z.guid(),
  updatedAt: stampField,
  deleted: z.boolean(),
  // Checked without being copied, so that every field is stored as it came.
  data: z
    .unknown()
    .refine((data) => typeof data === 'object' && data !== null && !Array.isArray(data), 'expected an object')
    .meta({ type: 'object' }),
});
export const pushedRecordSchema = wireRecordSchema.extend({ baseUpdatedAt: stampField.nullish() });

export type Rejection = Extract<PushResult, { status: 'rejected' }>;

export interface CheckedRecord {
  readonly type: string;
  readonly id: string;
  readonly stamp: number;
  /** Null when the device has seen no server version, undefined when it does not say. */
  readonly baseStamp: number | null | undefined;
  readonly body: string;
  readonly bytes: number;
}

export const rejection = (id: string, code: Rejection['code'], reason: string): Rejection => ({
  id,
  status: 'rejected',
  code,
  reason,
});

/** JSON.stringify overflows the stack on deep nesting, and writes 1e999 as null. */
function storageProblem(value: unknown, depth: number): string | null {
  if (typeof value === 'number') return Number.isFinite(value) ? null : 'data: a number is out of range';
  if (typeof value !== 'object' || value === null) return null;
  if (depth > DATA_DEPTH_MAX) return `data: nested more than ${DATA_DEPTH_MAX} deep`;
  for (const child of Object.values(value)) {
    const problem = storageProblem(child, depth + 1);
    if (problem) return problem;
  }
  return null;
}

/** Judges one pushed value alone, so that it can never fail its batch. */
export function checkRecord(pushed: unknown, now: number): CheckedRecord | Rejection {
  const parsed = pushedRecordSchema.safeParse(pushed);
  if (!parsed.success) {
    const id = (pushed as { id?: unknown } | null)?.id;
    const [issue] = parsed.error.issues;
    return rejection(
      typeof id === 'string' ? id : '',
      'invalid',
      `${issue?.path.join('.') || 'record'}: ${issue?.message}`,
    );
  }

  const { type, id, updatedAt, deleted, data, baseUpdatedAt } = parsed.data;
  const stamp = Date.parse(updatedAt);
  if (stamp > now + CLOCK_AHEAD_MAX_MS) {
    return rejection(id, 'clock_ahead', "updatedAt: more than 5 minutes ahead of the server's clock");
  }
  const unstorable = stamp < 0 ? 'updatedAt: before 1970' : storageProblem(data, 1);
  if (unstorable) return rejection(id, 'invalid', unstorable);

  // JSON.stringify escapes NUL and lone surrogates, which PostgreSQL could not store.
  const body = JSON.stringify({ type, id, updatedAt: new Date(stamp).toISOString(), deleted, data });
  const bytes = Buffer.byteLength(body);
  if (bytes > RECORD_BYTES_MAX) return rejection(id, 'too_large', `record: over ${RECORD_BYTES_MAX} bytes`);

  const problem = dataProblem(type, data);
  if (problem) return rejection(id, 'invalid', problem);
  const baseStamp = typeof baseUpdatedAt === 'string' ? Date.parse(baseUpdatedAt) : baseUpdatedAt;
  return { type, id, stamp, baseStamp, body, bytes };
}
