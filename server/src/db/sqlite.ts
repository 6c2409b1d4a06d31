import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely, sql } from 'kysely';
import Libsql from 'libsql';
import type { OpenDatabase, Query, Role } from './database';
import { readingDialect, writingDialect } from './sqlite-dialect';

export const sqliteFile = (dataDir: string): string => join(dataDir, 'grades.sqlite');

const CHECKPOINT_PAGES = 10_000;
const LOCK_WAIT_MS = 5000;

function connect(file: string, pragmas: string): Libsql.Database {
  const connection = new Libsql(file, { timeout: LOCK_WAIT_MS });
  connection.exec(pragmas);
  return connection;
}

/**
 * Only the server checkpoints. Before 3.51.3, which libsql predates, SQLite can lose commits when one process
 * checkpoints while another writes: https://sqlite.org/wal.html#the_wal_reset_bug
 */
export function connectSqlite(dataDir: string, role: Role): OpenDatabase {
  const file = sqliteFile(dataDir);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // Only a new file is touched: closing a descriptor drops every lock that this process holds on it.
  if (!existsSync(file)) closeSync(openSync(file, 'a', 0o600));

  const writer = connect(
    file,
    `pragma journal_mode = wal;
    pragma synchronous = full;
    pragma foreign_keys = on;
    pragma secure_delete = on;
    pragma cache_size = -16000;
    pragma wal_autocheckpoint = ${role === 'server' ? CHECKPOINT_PAGES : 0};
    pragma journal_size_limit = 67108864;`,
  );
  const query: Query = new Kysely({ dialect: writingDialect(writer) });
  const reads: Query = new Kysely({ dialect: readingDialect(() => connect(file, 'pragma query_only = on')) });

  /** Moves the log into the main file and empties it. It does not wait for a backup that is reading. */
  async function purge(): Promise<void> {
    if (role !== 'server') return;
    await query.connection().execute(async () => {
      try {
        writer.exec('pragma busy_timeout = 0; pragma wal_checkpoint(truncate)');
      } finally {
        writer.exec(`pragma busy_timeout = ${LOCK_WAIT_MS}`);
      }
    });
  }

  return {
    query,
    reads,
    purge,
    dialect: {
      rows: (rows) => sql`json_each(${JSON.stringify(rows)})`,
      lockRows: sql``,
      clustered: sql`without rowid`,
    },
    async close() {
      await reads.destroy();
      // Live statements keep the file open, so closing alone would leave the last commits in the log file.
      await purge();
      await query.destroy();
    },
  };
}
