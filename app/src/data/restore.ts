import type { Library } from '@grade/domain/records/library';
import type { AnyRecord } from '@grade/domain/records/record';
import { type Edit, revertTo } from './store/write-edits';

const RECENT_MS = 30 * 86_400_000;

const revive = (record: AnyRecord): Edit => revertTo({ ...record, deleted: false });

/** What the student deleted in the last 30 days, on any device, newest first. */
export function recentlyDeleted(library: Library, now: number): AnyRecord[] {
  const since = new Date(now - RECENT_MS).toISOString();
  return [library.result, library.university, library.countdownEvent, library.subject]
    .flatMap((shelf): AnyRecord[] => [...shelf.values()])
    .filter(({ deleted, updatedAt }) => deleted && updatedAt >= since)
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
}

function childrenOf(library: Library, { type, id }: AnyRecord): AnyRecord[] {
  if (type === 'result') return [...(library.scoresByResult.get(id)?.values() ?? [])];
  if (type !== 'university') return [];
  return [...library.weightTable.values(), ...library.plan.values()].filter(({ data }) => data.universityId === id);
}

/** The result of a score, or the university of a table or plan. */
export function parentOf(library: Library, { type, data }: AnyRecord): AnyRecord | undefined {
  return type === 'score'
    ? library.result.get(String(data.resultId))
    : library.university.get(String(data.universityId));
}

/**
 * A delete removes only the parent, but undoing an import removes the children with it. Those come back too. A score
 * that was cleared before its result was deleted stays cleared.
 */
export function restoreDeleted(library: Library, record: AnyRecord): Edit[] {
  const removedWithIt = childrenOf(library, record).filter(
    ({ deleted, updatedAt }) => deleted && updatedAt >= record.updatedAt,
  );
  return [record, ...removedWithIt].map(revive);
}

/** Makes an edit that lost the newest again. It would not show under a deleted parent, so that is restored as well. */
export function restoreReplaced(library: Library, record: AnyRecord): Edit[] {
  const parent = parentOf(library, record);
  return [...(parent?.deleted ? restoreDeleted(library, parent) : []), revive(record)];
}
