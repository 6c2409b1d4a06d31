import type * as z from 'zod/mini';
import { countdownEventSchema } from './countdown-event';
import { labelAliasSchema, preferenceSchema } from './preference';
import { resultSchema, scoreSchema } from './result';
import { subjectSchema } from './subject';
import { planSchema, universitySchema, weightTableSchema } from './university';

/** These schemas only check. Store the data as it came: parsing would drop the fields of a newer app. */
export const DATA_SCHEMAS = {
  subject: subjectSchema,
  result: resultSchema,
  score: scoreSchema,
  university: universitySchema,
  weightTable: weightTableSchema,
  plan: planSchema,
  countdownEvent: countdownEventSchema,
  preference: preferenceSchema,
  labelAlias: labelAliasSchema,
} as const;

export type RecordType = keyof typeof DATA_SCHEMAS;
export type DataOf<T extends RecordType> = z.infer<(typeof DATA_SCHEMAS)[T]>;

export const RECORD_TYPES = Object.keys(DATA_SCHEMAS) as readonly RecordType[];

/** A record as it is stored and sent. Its type may be one that this version does not know. */
export interface AnyRecord {
  readonly type: string;
  readonly id: string;
  readonly updatedAt: string;
  readonly deleted: boolean;
  readonly data: Readonly<Record<string, unknown>>;
}

export interface RecordOf<T extends RecordType> extends AnyRecord {
  readonly type: T;
  readonly data: DataOf<T>;
}

export function isKnownType(type: string): type is RecordType {
  return Object.hasOwn(DATA_SCHEMAS, type);
}

/** Names the first field that breaks its type's schema, or null. Data of an unknown type always passes. */
export function dataProblem(type: string, data: unknown): string | null {
  if (!isKnownType(type)) return null;
  const issue = DATA_SCHEMAS[type].safeParse(data).error?.issues[0];
  return issue ? `${issue.path.join('.') || 'data'}: ${issue.code === 'custom' ? issue.message : issue.code}` : null;
}
