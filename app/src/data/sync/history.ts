import type { AnyRecord } from '@grade/domain/records/record';
import type { SqlDriver } from '../sql-driver';
import type { Replica } from '../store/replica';

export interface ReplacedEdit {
  readonly number: number;
  readonly record: AnyRecord;
}

export interface RejectedRecord {
  readonly record: AnyRecord;
  readonly code: string;
  readonly reason: string;
}

/** What sync could not settle by itself. */
export interface SyncHistory {
  /** Newest first. */
  replaced(limit: number): Promise<readonly ReplacedEdit[]>;
  forgetReplaced(number: number): Promise<void>;
  rejected(limit: number): Promise<readonly RejectedRecord[]>;
}

export async function keepReplaced(driver: SqlDriver, losers: readonly AnyRecord[]): Promise<void> {
  if (losers.length === 0) return;
  await driver.execute('INSERT OR IGNORE INTO replaced (body) SELECT value FROM json_each(?)', [
    JSON.stringify(losers),
  ]);
}

export function createHistory(replica: Replica): SyncHistory {
  const select = (sql: string, limit: number): ReturnType<SqlDriver['execute']> =>
    replica.use((driver) => driver.execute(sql, [limit]));

  return {
    async replaced(limit) {
      const rows = await select('SELECT number, body FROM replaced ORDER BY number DESC LIMIT ?', limit);
      return rows.map(({ number, body }) => ({ number: Number(number), record: JSON.parse(body as string) }));
    },
    async forgetReplaced(number) {
      await replica.transact(({ driver }) => driver.execute('DELETE FROM replaced WHERE number = ?', [number]));
    },
    async rejected(limit) {
      const rows = await select(
        `SELECT body, rejection FROM queue CROSS JOIN records USING (key) WHERE state = 'rejected'
         ORDER BY change DESC LIMIT ?`,
        limit,
      );
      return rows.map(({ body, rejection }) => ({
        ...JSON.parse(rejection as string),
        record: JSON.parse(body as string),
      }));
    },
  };
}
