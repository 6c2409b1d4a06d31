import { isDeepStrictEqual } from 'node:util';
import type { PushResult } from '@grade/domain/protocol/sync';
import type { AnyRecord } from '@grade/domain/records/record';
import type { Tables } from '../db/database';
import { type CheckedRecord, type Rejection, rejection } from './check-record';
import { type AccountLimits, ANSWER_BYTES_MAX } from './limits';

export type StoredRecord = Omit<Tables['records'], 'account_id'>;

/** An account as one transaction sees it. Merging changes it in place, so a repeated id meets its earlier self. */
export interface Ledger {
  seq: number;
  count: number;
  bytes: number;
  /** The stored versions of the records being pushed, by `recordKey`. */
  readonly records: Map<string, StoredRecord>;
}

export interface Push {
  readonly accountId: string;
  readonly records: readonly (CheckedRecord | Rejection)[];
  readonly keepUnseen: boolean;
}

export const recordKey = ({ type, id }: { type: string; id: string }): string => `${type}/${id}`;

function mergeRecord(ledger: Ledger, record: CheckedRecord, keepUnseen: boolean, limits: AccountLimits): PushResult {
  const { type, id, body, bytes } = record;
  const stored = ledger.records.get(recordKey(record));
  let displaced: AnyRecord | undefined;

  if (stored) {
    const current: AnyRecord = JSON.parse(stored.body);
    const stamp = Date.parse(current.updatedAt);
    if (stamp === record.stamp && (stored.body === body || isDeepStrictEqual(current, JSON.parse(body)))) {
      return { id, status: 'applied' };
    }
    const unseen = record.baseStamp !== undefined && record.baseStamp !== stamp;
    if (stamp >= record.stamp || (unseen && keepUnseen)) return { id, status: 'superseded', current };
    if (unseen) displaced = current;
  }

  const growth = bytes - (stored?.bytes ?? 0);
  if (!stored && ledger.count >= limits.records) {
    return rejection(id, 'account_full', `the account holds its limit of ${limits.records} records`);
  }
  if (growth > 0 && ledger.bytes + growth > limits.bytes) {
    return rejection(id, 'account_full', `the account holds its limit of ${limits.bytes} bytes`);
  }

  ledger.seq += 1;
  ledger.count += stored ? 0 : 1;
  ledger.bytes += growth;
  ledger.records.set(recordKey(record), { seq: ledger.seq, type, id, bytes, body });
  return { id, status: 'applied', displaced };
}

/** The later stamp wins and the server keeps its own on a tie. Answers per record, in order. */
export function mergePush(ledger: Ledger, { records, keepUnseen }: Push, limits: AccountLimits): PushResult[] {
  let quotable = 0;
  return records.map((record) => {
    if ('status' in record) return record;
    const stored = ledger.records.get(recordKey(record));
    quotable += stored?.bytes ?? 0;
    if (stored && quotable > ANSWER_BYTES_MAX) {
      return rejection(record.id, 'too_large', 'the push replaces too much at once: send fewer records');
    }
    return mergeRecord(ledger, record, keepUnseen, limits);
  });
}
