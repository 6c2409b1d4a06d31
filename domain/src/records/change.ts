import { preferenceId } from './ids';
import type { PreferenceKey } from './preference';
import type { AnyRecord, DataOf, RecordType } from './record';

/** What an editor asks of the write path, which stamps it and skips it when nothing differs. */
export type Change =
  | { readonly kind: 'put'; readonly type: string; readonly id: string; readonly data: AnyRecord['data'] }
  | { readonly kind: 'remove'; readonly type: string; readonly id: string };

/** Creates, replaces or revives a record. Stored fields that this version does not know are kept. */
export function put<T extends RecordType>(type: T, id: string, data: DataOf<T>): Change {
  return { kind: 'put', type, id, data };
}

/** A soft delete: the data stays, so that it can be restored. */
export function remove(type: RecordType, id: string): Change {
  return { kind: 'remove', type, id };
}

export function putPreference(key: PreferenceKey, ids: readonly string[]): Change {
  return put('preference', preferenceId(key), { key, ids: [...ids] });
}
