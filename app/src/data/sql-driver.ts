export type SqlValue = string | number | null;

/** One open SQLite database. Each call takes one statement, and callers must not overlap transactions. */
export interface SqlDriver {
  execute(sql: string, values?: readonly SqlValue[]): Promise<readonly Record<string, unknown>[]>;
  close(): Promise<void>;
}

/** The device's databases, one for each account. */
export interface Databases {
  open(name: string): Promise<SqlDriver>;
  /** Deletes a closed database and its journal. */
  remove(name: string): Promise<void>;
}
