import type { OpenDatabase } from './database';

/** Drops expired rows, and the last traces of deleted ones. No check relies on it having run. */
export async function sweep({ query, purge }: OpenDatabase, now: number): Promise<void> {
  for (const table of ['counters', 'reset_links', 'sign_ins'] as const) {
    await query.deleteFrom(table).where('expires_at', '<=', now).execute();
  }
  await purge();
}
