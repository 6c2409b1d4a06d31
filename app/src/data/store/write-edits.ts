import type { Change } from '@grade/domain/records/change';
import { type AnyRecord, DATA_SCHEMAS, dataProblem, isKnownType } from '@grade/domain/records/record';
import type { Transaction } from './replica';
import { findRows, keyOf, type Mark, type Row, shelfOf, shelfOfValid } from './rows';
import { type Content, sameContent } from './same-content';

/** A change from an editor, or a record put back exactly as it once was. */
export type Edit = Change | ({ readonly kind: 'revert'; readonly type: string; readonly id: string } & Content);

export const revertTo = ({ type, id, deleted, data }: AnyRecord): Edit => ({ kind: 'revert', type, id, deleted, data });

/** Small enough for the screen to redraw between batches, and large enough that round trips do not count. */
const BATCH = 2000;

class InvalidRecordError extends Error {
  constructor(type: string, problem: string) {
    super(`Invalid ${type}: ${problem}`);
    this.name = 'InvalidRecordError';
  }
}

function unknownFields({ type, data }: AnyRecord): AnyRecord['data'] {
  if (!isKnownType(type)) return {};
  return Object.fromEntries(Object.entries(data).filter(([field]) => !Object.hasOwn(DATA_SCHEMAS[type].shape, field)));
}

function contentAfter(edit: Edit, before: AnyRecord | undefined): Content | undefined {
  if (edit.kind === 'revert') return edit;
  if (edit.kind === 'remove') return before && { deleted: true, data: before.data };
  const problem = dataProblem(edit.type, edit.data);
  if (problem) throw new InvalidRecordError(edit.type, problem);
  // The copy is what a restart would load, and a form that goes on to change its own object cannot reach it.
  const data = JSON.parse(JSON.stringify(before ? { ...unknownFields(before), ...edit.data } : edit.data));
  return { deleted: false, data };
}

function markAfter(before: Row | undefined, change: number): Mark {
  const fresh = { state: 'waiting', change, rejection: null } as const;
  if (!before) return { ...fresh, base: null, earlier: null, floor: 0 };
  const { record, mark } = before;
  if (mark && mark.floor !== null) return { ...mark, ...fresh };
  const floor = Date.parse(record.updatedAt) + 1;
  return mark
    ? { ...fresh, base: mark.base, earlier: record.updatedAt, floor }
    : { ...fresh, base: record.updatedAt, earlier: null, floor };
}

/** Stamps and queues the records that the edits really change, and returns the edits that would undo them. */
export async function writeEdits(
  transaction: Transaction,
  edits: readonly Edit[],
  deviceTime: number,
  onProgress?: (share: number) => void,
): Promise<Edit[]> {
  const time = deviceTime + transaction.progress.clockOffset;
  const stamp = new Date(time).toISOString();
  const change = transaction.progress.lastChange + 1;
  const undo = new Map<string, Edit>();

  for (let start = 0; start < edits.length; start += BATCH) {
    const batch = edits.slice(start, start + BATCH);
    const stored = await findRows(transaction.driver, batch.map(keyOf));
    const changed = new Map<string, [Row, Row | undefined]>();

    for (const edit of batch) {
      const { type, id } = edit;
      const key = keyOf(edit);
      const before = changed.get(key)?.[0] ?? stored.get(key);
      const content = contentAfter(edit, before?.record);
      if (!content || (before && sameContent(before.record, content))) continue;

      const replacedAt = before ? Date.parse(before.record.updatedAt) : Number.NEGATIVE_INFINITY;
      const updatedAt = time > replacedAt ? stamp : new Date(replacedAt + 1).toISOString();
      const record = { type, id, updatedAt, deleted: content.deleted, data: content.data };
      const shelf = edit.kind === 'put' ? shelfOfValid(record) : shelfOf(record);
      changed.set(key, [{ record, shelf, mark: markAfter(before, change) }, stored.get(key)]);
      if (!undo.has(key)) undo.set(key, before ? revertTo(before.record) : { kind: 'remove', type, id });
    }

    await transaction.store([...changed.values()]);
    onProgress?.((start + batch.length) / edits.length);
  }

  if (undo.size > 0) transaction.progress = { ...transaction.progress, lastChange: change };
  return [...undo.values()];
}
