import type { Change } from '@grade/domain/records/change';
import type { Library } from '@grade/domain/records/library';
import type { AnyRecord } from '@grade/domain/records/record';
import type { StoreApi } from 'zustand/vanilla';

/** Puts the records of one write back as they were. It is a new write, so it syncs. */
export type Undo = () => Promise<void>;

export interface WriteOptions {
  /** A draft to drop in the same transaction, so that a saved form never comes back as unsaved. */
  readonly discardDraft?: string;
  /** Called with 0 to 1 during a large write. */
  readonly onProgress?: (share: number) => void;
}

/** Half-typed forms. They stay on this device, in the account's database. */
export interface Drafts {
  read(key: string): unknown;
  save(key: string, value: unknown): Promise<void>;
  discard(key: string): Promise<void>;
}

/** One signed-in student's records on this device. */
export interface Workspace {
  readonly library: StoreApi<Library>;
  readonly drafts: Drafts;
  /** Every record that this version can read, for a backup: deleted ones and those of unknown types too. */
  allRecords(): Promise<AnyRecord[]>;
  /** The one write path. All or nothing; it resolves after the commit and rejects when nothing was stored. */
  write(changes: readonly Change[], options?: WriteOptions): Promise<Undo>;
}
