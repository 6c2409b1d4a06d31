import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'kysely';
import { BACKUP_FORMAT, BACKUP_TABLES, type Batch } from './backup-format';
import type { Query } from './database';
import { SCHEMA_VERSION } from './migrations';
import { countTotals, type Totals } from './totals';

const BATCH_ROWS = 500;

async function* backupLines(snapshot: Query): AsyncGenerator<string> {
  yield `${JSON.stringify({ format: BACKUP_FORMAT, schema: SCHEMA_VERSION })}\n`;
  for (const [table, key] of Object.entries(BACKUP_TABLES)) {
    const columns = sql.join(key.map((column) => sql.ref(column)));
    let rest = sql`true`;
    for (;;) {
      const { rows } = await sql<Batch['rows'][number]>`
        select * from ${sql.table(table)} where ${rest} order by ${columns} limit ${sql.lit(BATCH_ROWS)}
      `.execute(snapshot);
      const last = rows.at(-1);
      if (!last) break;
      yield `${JSON.stringify({ table, rows })}\n`;
      rest = sql`(${columns}) > (${sql.join(key.map((column) => last[column]))})`;
    }
  }
}

/** Writes one moment of the database while servers go on using it. The file appears only once it is whole. */
export async function writeBackup(query: Query, file: string): Promise<Totals> {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose a new name for the backup.`);
  const partial = `${file}.${process.pid}.partial`;
  try {
    const totals = await query
      .transaction()
      .setIsolationLevel('repeatable read')
      .setAccessMode('read only')
      .execute(async (snapshot) => {
        const output = createWriteStream(partial, { flags: 'wx', mode: 0o600, flush: true });
        await pipeline(backupLines(snapshot), createGzip(), output);
        return countTotals(snapshot);
      });
    await rename(partial, file);
    return totals;
  } finally {
    await rm(partial, { force: true });
  }
}
