import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import {
  CompiledQuery,
  type DatabaseConnection,
  Kysely,
  SqliteAdapter,
  type SqliteDatabase,
  SqliteDialect,
  SqliteDriver,
  sql,
  type TransactionSettings,
} from 'kysely';
import Libsql from 'libsql';
import { adaptLibsql } from './adapt-libsql';
import type { Database } from './database';

export const sqliteFile = (dataDir: string): string => join(dataDir, 'grades.sqlite');

/** A transaction that reads first and writes later fails at once if another process wrote between. This one waits. */
class LockingDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings): Promise<void> {
    await connection.executeQuery(
      CompiledQuery.raw(settings?.accessMode === 'read only' ? 'begin' : 'begin immediate'),
    );
  }
}

/** SQLite can roll back a schema change, so a crash never leaves half a migration. */
class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function connect(file: string): SqliteDatabase {
  const connection = new Libsql(file, { timeout: 5000 });
  connection.exec(`
    pragma journal_mode = wal;
    pragma synchronous = full;
    pragma foreign_keys = on;
    pragma secure_delete = on;
    pragma cache_size = -16000;
    pragma wal_autocheckpoint = 10000;
    pragma journal_size_limit = 67108864;
  `);
  return adaptLibsql(connection);
}

export function connectSqlite(dataDir: string): Database {
  const file = sqliteFile(dataDir);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // Only a new file is touched: closing a descriptor drops every lock that this process holds on it.
  if (!existsSync(file)) closeSync(openSync(file, 'a', 0o600));

  const config = { database: connect(file) };
  const dialect = Object.assign(new SqliteDialect(config), {
    createDriver: () => new LockingDriver(config),
    createAdapter: () => new AtomicMigrationAdapter(),
  });
  return {
    query: new Kysely({ dialect }),
    dialect: {
      rows: (rows) => sql`json_each(${JSON.stringify(rows)})`,
      lockRows: sql``,
      clustered: sql`without rowid`,
    },
  };
}
