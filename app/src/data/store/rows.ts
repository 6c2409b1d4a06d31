import { type AnyRecord, dataProblem } from '@grade/domain/records/record';
import type { SqlDriver } from '../sql-driver';

// On the web each statement is a round trip to a worker, so each of these takes a whole batch as one JSON value.

/** A record's place in the queue of what the server has yet to confirm. */
export interface Mark {
  /** `sent` was answered and has not yet come back in a pull. */
  readonly state: 'waiting' | 'sent' | 'rejected';
  /** The write that it belongs to: the records of one save count as one change. */
  readonly change: number;
  /** The stamp of the server's version that the edit started from. */
  readonly base: string | null;
  /** The stamp of this device's last pushed edit, which the server holds if only its answer was lost. */
  readonly earlier: string | null;
  /** The lowest stamp that still exceeds the replaced one. Null once the stamp has met the server's clock. */
  readonly floor: number | null;
  /** The server's code and reason, as JSON. */
  readonly rejection: string | null;
}

export interface Row {
  readonly record: AnyRecord;
  /** The group that it loads in. Null when it breaks this version's schema. */
  readonly shelf: string | null;
  readonly mark: Mark | null;
}

/** Every readable record that is not a score. A score's shelf is its result's id. */
export const MAIN_SHELF = '';

export const keyOf = ({ type, id }: Pick<AnyRecord, 'type' | 'id'>): string => `${type}/${id}`;

export const shelfOfValid = ({ type, data }: AnyRecord): string =>
  type === 'score' ? String(data.resultId) : MAIN_SHELF;

export const shelfOf = (record: AnyRecord): string | null =>
  dataProblem(record.type, record.data) === null ? shelfOfValid(record) : null;

export async function findRows(driver: SqlDriver, keys: readonly string[]): Promise<Map<string, Row>> {
  if (keys.length === 0) return new Map();
  const found = await driver.execute(
    `SELECT r.key, shelf, body, state, change, base, earlier, floor, rejection
     FROM json_each(?) AS wanted CROSS JOIN records AS r ON r.key = wanted.value LEFT JOIN queue AS q ON q.key = r.key`,
    [JSON.stringify(keys)],
  );
  return new Map(
    found.map(({ key, shelf, body, ...mark }) => [
      key as string,
      {
        record: JSON.parse(body as string) as AnyRecord,
        shelf: shelf as string | null,
        mark: mark.state === null ? null : (mark as unknown as Mark),
      },
    ]),
  );
}

export async function storeRecords(driver: SqlDriver, rows: readonly Row[]): Promise<void> {
  if (rows.length === 0) return;
  await driver.execute(
    `INSERT INTO records (key, shelf, body) SELECT value ->> 0, value ->> 1, value -> 2 FROM json_each(?) WHERE true
     ON CONFLICT (key) DO UPDATE SET shelf = excluded.shelf, body = excluded.body`,
    [JSON.stringify(rows.map(({ record, shelf }) => [keyOf(record), shelf, record]))],
  );
}

/** A row without a mark leaves the queue. */
export async function storeMarks(driver: SqlDriver, rows: readonly Row[]): Promise<void> {
  const marked = rows.flatMap(({ record, mark: m }) =>
    m ? [[keyOf(record), m.state, m.change, record.updatedAt, m.base, m.earlier, m.floor, m.rejection]] : [],
  );
  const cleared = rows.filter(({ mark }) => !mark).map(({ record }) => keyOf(record));
  if (marked.length > 0) {
    await driver.execute(
      `INSERT OR REPLACE INTO queue (key, state, change, stamp, base, earlier, floor, rejection)
       SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6, value ->> 7
       FROM json_each(?)`,
      [JSON.stringify(marked)],
    );
  }
  if (cleared.length > 0) {
    await driver.execute('DELETE FROM queue WHERE key IN (SELECT value FROM json_each(?))', [JSON.stringify(cleared)]);
  }
}
