import { EMPTY_LIBRARY, type Library, withRecords } from '@grade/domain/records/library';
import type { AnyRecord } from '@grade/domain/records/record';
import type { SqlDriver } from '../sql-driver';
import { LazyShelf } from './lazy-shelf';
import { MAIN_SHELF, type Row } from './rows';

/** What the screens see, and the live records from a newer app that they cannot be shown. */
export interface Contents {
  readonly library: Library;
  readonly unreadable: readonly AnyRecord[];
}

/** A result without one of its scores, or a table without one of its subjects, would give a wrong total. */
function dependsOn(record: AnyRecord, unreadable: AnyRecord): boolean {
  if (unreadable.type === 'score') return record.type === 'result' && record.id === unreadable.data.resultId;
  return (
    unreadable.type === 'subject' && record.type === 'weightTable' && JSON.stringify(record).includes(unreadable.id)
  );
}

const shown = (records: AnyRecord[], unreadable: readonly AnyRecord[]): AnyRecord[] =>
  unreadable.length === 0 ? records : records.filter((record) => !unreadable.some((each) => dependsOn(record, each)));

export async function loadContents(driver: SqlDriver): Promise<Contents> {
  const rows = await driver.execute(
    `SELECT shelf, '[' || group_concat(body) || ']' AS bodies FROM records GROUP BY shelf`,
  );
  const scoresByResult = new Map<string, LazyShelf>();
  let records: AnyRecord[] = [];
  let unreadable: AnyRecord[] = [];
  for (const { shelf, bodies } of rows as readonly { shelf: string | null; bodies: string }[]) {
    if (shelf === MAIN_SHELF) records = JSON.parse(bodies);
    else if (shelf === null) unreadable = (JSON.parse(bodies) as AnyRecord[]).filter((record) => !record.deleted);
    else scoresByResult.set(shelf, new LazyShelf(bodies));
  }
  return { library: withRecords({ ...EMPTY_LIBRARY, scoresByResult }, shown(records, unreadable)), unreadable };
}

export function withRows({ library, unreadable }: Contents, rows: readonly Row[]): Contents {
  const records = rows.map(({ record }) => record);
  return { library: withRecords(library, shown(records, unreadable)), unreadable };
}
