import type { PushResult } from '@grade/domain/protocol/sync';
import type { Clock } from '../clock';
import type { Database } from '../db/database';
import { checkRecord } from './check-record';
import { commitPushes } from './commit-pushes';
import { groupCommit } from './group-commit';
import type { AccountLimits } from './limits';
import type { Push } from './merge-push';

// Small enough that one group holds the event loop for tens of milliseconds.
const GROUP_RECORDS = 1000;
const GROUP_BYTES = 1024 * 1024;

const shareOfGroup = ({ records }: Push): number =>
  records.reduce(
    (share, record) => share + Math.max(1 / GROUP_RECORDS, 'bytes' in record ? record.bytes / GROUP_BYTES : 0),
    0,
  );

/** Resolves once the records are on the disk, or with null when the account is gone. */
export type PushRecords = (
  accountId: string,
  request: { readonly records: readonly unknown[]; readonly keepUnseen?: boolean },
) => Promise<PushResult[] | null>;

export function createPush(database: Database, clock: Clock, limits: AccountLimits): PushRecords {
  const commit = groupCommit((pushes: readonly Push[]) => commitPushes(database, pushes, limits), shareOfGroup);
  return (accountId, { records, keepUnseen = false }) => {
    const now = clock();
    return commit({ accountId, keepUnseen, records: records.map((record) => checkRecord(record, now)) });
  };
}
