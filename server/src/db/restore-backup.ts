import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { type Batch, batchSchema, headerSchema } from './backup-format';
import { newCommitTag } from './commit-tag';
import type { Query } from './database';
import { SCHEMA_VERSION } from './migrations';
import { countTotals, type Totals } from './totals';

async function* readBatches(file: string): AsyncGenerator<Batch> {
  // A failure of either stream reaches the loop below through readline.
  const input = pipeline(createReadStream(file), createGunzip(), () => {});
  let schema: number | undefined;
  try {
    for await (const line of createInterface({ input })) {
      if (schema === undefined) schema = headerSchema.parse(JSON.parse(line)).schema;
      else if (schema === SCHEMA_VERSION) yield batchSchema.parse(JSON.parse(line));
      else break;
    }
  } catch (cause) {
    if ((cause as NodeJS.ErrnoException).syscall) throw cause;
    throw new Error(`${file} is damaged, or is not a server backup. Nothing was changed.`, { cause });
  } finally {
    input.destroy();
  }
  if (schema !== SCHEMA_VERSION) throw new Error(`${file} is not a backup of this version. Nothing was changed.`);
}

/**
 * Replaces the database's contents in one transaction. Every account gets a new commit tag, so each device is told to
 * `reset` and sends what it has, even an edit that was acknowledged after its last pull.
 */
export function restoreBackup(query: Query, file: string): Promise<Totals> {
  return query.transaction().execute(async (transaction) => {
    for (const table of ['records', 'commits', 'accounts', 'secrets', 'counters'] as const) {
      await transaction.deleteFrom(table).execute();
    }
    for await (const { table, rows } of readBatches(file)) {
      await transaction
        .insertInto(table)
        .values(rows as never)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    // A student who deleted their account after the backup stays deleted.
    await transaction
      .deleteFrom('accounts')
      .where('id', 'in', transaction.selectFrom('deleted_accounts').select('id'))
      .execute();
    await transaction.updateTable('accounts').set({ tag: newCommitTag() }).execute();
    return countTotals(transaction);
  });
}
