import { create } from 'zustand';
import type { StorageAccess } from './storage-access';

const LOCK = 'grade-management';
/** After a reload the old page lets go a moment later, which is no other tab. */
const PATIENCE_MS = 700;

/** Only one tab can open the database, so the app starts only in the tab that holds the lock. */
export const useStorageAccess = create<StorageAccess>(() => 'asking');

const set = (access: StorageAccess): void => useStorageAccess.setState(access, true);
const waiting = new AbortController();

function hold(options: LockOptions): void {
  let held = false;
  navigator.locks
    .request(LOCK, options, () => {
      held = true;
      set('granted');
      return new Promise<never>(() => {});
    })
    // Another tab took over. Reloading closes the database and comes back to wait; typed forms are kept as drafts.
    .catch(() => held && location.reload());
}

export function takeStorageFromOtherTab(): void {
  waiting.abort();
  hold({ steal: true });
}

async function ask(): Promise<void> {
  if (!isSecureContext) return set('insecure');
  await navigator.storage.getDirectory();
  hold({ signal: waiting.signal });
  setTimeout(() => useStorageAccess.getState() === 'asking' && set('otherTab'), PATIENCE_MS);
}

ask().catch(() => set('denied'));
