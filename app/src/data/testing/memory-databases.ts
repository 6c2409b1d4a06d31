import Database from 'libsql';
import type { Databases, SqlDriver } from '../sql-driver';

export interface MemoryDatabases extends Databases {
  names(): string[];
  /** While set, a statement for which it returns true fails, as on a full disk. */
  failWhen: ((sql: string) => boolean) | null;
}

/** Real SQLite, in memory unless given a file. A database outlives `close` either way. */
export function createMemoryDatabases(path = ':memory:'): MemoryDatabases {
  const files = new Map<string, { database: Database.Database; statements: Map<string, Database.Statement> }>();

  const databases: MemoryDatabases = {
    failWhen: null,
    names: () => [...files.keys()],
    async open(name): Promise<SqlDriver> {
      const file = files.get(name) ?? { database: new Database(path), statements: new Map() };
      files.set(name, file);
      let closed = false;
      return {
        async execute(sql, values = []) {
          if (closed) throw new Error('database is closed');
          if (databases.failWhen?.(sql)) throw new Error('database or disk is full');
          const statement = file.statements.get(sql) ?? file.database.prepare(sql);
          file.statements.set(sql, statement);
          if (statement.columns().length > 0) return statement.all([...values]) as Record<string, unknown>[];
          statement.run([...values]);
          return [];
        },
        async close() {
          closed = true;
        },
      };
    },
    async remove(name) {
      files.get(name)?.database.close();
      files.delete(name);
    },
  };
  return databases;
}
