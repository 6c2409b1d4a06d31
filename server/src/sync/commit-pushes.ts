import type { PushResult } from '@grade/domain/protocol/sync';
import { sql } from 'kysely';
import { newCommitTag } from '../db/commit-tag';
import type { Cell, Database, Tables } from '../db/database';
import type { AccountLimits } from './limits';
import { type Ledger, mergePush, type Push, recordKey } from './merge-push';

interface OpenLedger extends Ledger {
  readonly head: { readonly seq: number; readonly tag: string };
}

/** The lock makes numbers appear in the order in which they were given. Locking by id order rules out deadlock. */
async function lockLedgers({ query, dialect }: Database, pushes: readonly Push[]): Promise<Map<string, OpenLedger>> {
  const accounts = await sql<Tables['accounts']>`
    select id, seq, tag, record_count, record_bytes from accounts
    where id in (select value ->> 0 from ${dialect.rows(pushes.map(({ accountId }) => [accountId]))})
    order by id ${dialect.lockRows}
  `.execute(query);
  const ledgers = new Map<string, OpenLedger>();
  for (const { id, seq, tag, record_count: count, record_bytes: bytes } of accounts.rows) {
    ledgers.set(id, { head: { seq, tag }, seq, count, bytes, records: new Map() });
  }

  const keys = pushes.flatMap(({ accountId, records }) =>
    records.flatMap((record) => ('status' in record ? [] : [[accountId, record.type, record.id]])),
  );
  const stored = await sql<Tables['records']>`
    select * from records
    where (account_id, type, id) in (select value ->> 0, value ->> 1, value ->> 2 from ${dialect.rows(keys)})
  `.execute(query);
  for (const row of stored.rows) ledgers.get(row.account_id)?.records.set(recordKey(row), row);
  return ledgers;
}

async function writeLedgers({ query, dialect }: Database, ledgers: ReadonlyMap<string, OpenLedger>): Promise<void> {
  const records: Cell[][] = [];
  const oldHeads: Cell[][] = [];
  const newHeads: Cell[][] = [];
  for (const [accountId, { head, ...ledger }] of ledgers) {
    if (ledger.seq === head.seq) continue;
    oldHeads.push([accountId, head.seq, head.tag]);
    newHeads.push([accountId, ledger.seq, newCommitTag(), ledger.count, ledger.bytes]);
    for (const { seq, type, id, bytes, body } of ledger.records.values()) {
      if (seq > head.seq) records.push([accountId, seq, type, id, bytes, body]);
    }
  }
  if (records.length === 0) return;

  // Without `where true`, SQLite reads `on conflict` as the start of a join condition.
  await sql`
    insert into records (account_id, seq, type, id, bytes, body)
    select value ->> 0, cast(value ->> 1 as bigint), value ->> 2, value ->> 3, cast(value ->> 4 as integer),
      value ->> 5
    from ${dialect.rows(records)} where true
    on conflict (account_id, type, id) do update
    set seq = excluded.seq, bytes = excluded.bytes, body = excluded.body
  `.execute(query);
  await sql`
    insert into commits (account_id, seq, tag)
    select value ->> 0, cast(value ->> 1 as bigint), value ->> 2 from ${dialect.rows(oldHeads)}
  `.execute(query);
  await sql`
    update accounts
    set seq = cast(value ->> 1 as bigint), tag = value ->> 2,
      record_count = cast(value ->> 3 as integer), record_bytes = cast(value ->> 4 as bigint)
    from ${dialect.rows(newHeads)} where accounts.id = value ->> 0
  `.execute(query);
}

/** Applies any number of pushes in five statements and one commit. A push whose account is gone gets null. */
export function commitPushes(
  { query, dialect }: Database,
  pushes: readonly Push[],
  limits: AccountLimits,
): Promise<(PushResult[] | null)[]> {
  return query.transaction().execute(async (transaction) => {
    const database = { query: transaction, dialect };
    const ledgers = await lockLedgers(database, pushes);
    const answers = pushes.map((push) => {
      const ledger = ledgers.get(push.accountId);
      return ledger ? mergePush(ledger, push, limits) : null;
    });
    await writeLedgers(database, ledgers);
    return answers;
  });
}
