import { SCANS_PER_DAY } from '@grade/domain/protocol/scan';
import { sql } from 'kysely';
import { DAY_MS, HOUR_MS } from '../clock';
import type { Query } from '../db/database';
import { Refusal } from '../refusal';

// Japan has no summer time.
const JAPAN_OFFSET_MS = 9 * HOUR_MS;

/**
 * Takes one of today's scans in a single statement, so that parallel requests cannot overdraw them. Returns a function
 * that gives it back.
 */
export async function takeScan(query: Query, accountId: string, now: number): Promise<() => Promise<void>> {
  const today = Math.floor((now + JAPAN_OFFSET_MS) / DAY_MS);
  const newDay = sql<boolean>`scan_counts.day < excluded.day`;
  const { rows } = await sql<{ day: number }>`
    insert into scan_counts (account_id, day, used) select id, ${today}, 1 from accounts where id = ${accountId}
    on conflict (account_id) do update
    set day = case when ${newDay} then excluded.day else scan_counts.day end,
      used = case when ${newDay} then 1 else scan_counts.used + 1 end
    where ${newDay} or scan_counts.used < ${SCANS_PER_DAY}
    returning day
  `.execute(query);

  const [taken] = rows;
  if (!taken) {
    const untilMidnight = (today + 1) * DAY_MS - JAPAN_OFFSET_MS - now;
    const message = `Today's ${SCANS_PER_DAY} scans are used. There are more at midnight in Japan.`;
    throw new Refusal('scan_limit', message, untilMidnight);
  }
  return async () => {
    await query
      .updateTable('scan_counts')
      .set({ used: sql`used - 1` })
      .where('account_id', '=', accountId)
      .where('day', '=', taken.day)
      .execute();
  };
}
