import type { Query } from './database';

/** Frees the space of expired rows. No check relies on it having run. */
export async function sweepExpired(query: Query, now: number): Promise<void> {
  for (const table of ['counters', 'reset_links', 'sign_ins'] as const) {
    await query.deleteFrom(table).where('expires_at', '<=', now).execute();
  }
}
