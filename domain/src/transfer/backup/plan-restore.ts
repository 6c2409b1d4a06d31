import { deepEqual } from 'fast-equals';
import type { Change } from '../../records/change';
import { EMPTY_LIBRARY, withRecords } from '../../records/library';
import type { AnyRecord } from '../../records/record';
import type { Backup } from './backup-file';
import { countsIn, ownersOf } from './record-owner';

/** One thing as the student thinks of it, such as a result with its scores. */
export interface RestoreItem {
  readonly key: string;
  /** The result, university or other record that names the item. */
  readonly head: AnyRecord;
  readonly records: readonly { readonly saved: AnyRecord; readonly current?: AnyRecord }[];
}

export interface RestorePlan {
  /** Absent or deleted here. */
  readonly added: readonly RestoreItem[];
  /** Live here, and different. These are replaced only when the student says so. */
  readonly differing: readonly RestoreItem[];
}

const keyOf = ({ type, id }: Pick<AnyRecord, 'type' | 'id'>): string => `${type} ${id}`;

const filledFields = ({ data }: AnyRecord): unknown =>
  Object.fromEntries(Object.entries(data).filter(([, value]) => value !== null && value !== undefined));

/** An editor may write null where an import wrote nothing, which is no difference to the student. */
const sameData = (a: AnyRecord, b: AnyRecord): boolean =>
  deepEqual(a.data, b.data) || deepEqual(filledFields(a), filledFields(b));

export function planRestore(backup: Backup, stored: readonly AnyRecord[]): RestorePlan {
  const library = withRecords(EMPTY_LIBRARY, stored);
  const here = new Map(stored.filter((record) => countsIn(library, record)).map((record) => [keyOf(record), record]));
  const inFile = new Map(backup.records.map((record) => [keyOf(record), record]));
  const added = new Map<string, RestoreItem & { records: RestoreItem['records'][number][] }>();
  const differing: typeof added = new Map();

  for (const saved of backup.records) {
    const current = here.get(keyOf(saved));
    if (saved.deleted || (current && sameData(current, saved))) continue;
    const key = keyOf(ownersOf(saved)[0] ?? saved);
    const items = current ? differing : added;
    const item = items.get(key) ?? { key, head: here.get(key) ?? inFile.get(key) ?? saved, records: [] };
    item.records.push({ saved, current });
    items.set(key, item);
  }
  return { added: [...added.values()], differing: [...differing.values()] };
}

export function restoreChanges(plan: RestorePlan, replacedKeys: ReadonlySet<string>): Change[] {
  return [...plan.added, ...plan.differing.filter(({ key }) => replacedKeys.has(key))].flatMap(({ records }) =>
    records.map(({ saved: { type, id, data } }): Change => ({ kind: 'put', type, id, data })),
  );
}
