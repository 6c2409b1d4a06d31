import { sql } from 'kysely';
import type { Query } from './database';

interface Allowance {
  readonly name: string;
  readonly limit: number;
  /** When a count that starts now is forgotten. */
  readonly expiresAt: number;
}

/**
 * Takes one use of an allowance in a single statement, so parallel requests and processes never overdraw it.
 * Returns 0, or the milliseconds to wait when none is left.
 */
export async function takeOne(query: Query, { name, limit, expiresAt }: Allowance, now: number): Promise<number> {
  const expired = sql<boolean>`counters.expires_at <= ${now}`;
  const taken = await query
    .insertInto('counters')
    .values({ name, used: 1, expires_at: expiresAt })
    .onConflict((conflict) =>
      conflict
        .column('name')
        .doUpdateSet({
          used: sql`case when ${expired} then 1 else counters.used + 1 end`,
          expires_at: sql`case when ${expired} then excluded.expires_at else counters.expires_at end`,
        })
        .where(sql<boolean>`${expired} or counters.used < ${limit}`),
    )
    .returning('used')
    .executeTakeFirst();
  if (taken) return 0;
  const counter = await query.selectFrom('counters').select('expires_at').where('name', '=', name).executeTakeFirst();
  return Math.max(1, (counter?.expires_at ?? now) - now);
}

export async function forget(query: Query, names: readonly string[]): Promise<void> {
  await query.deleteFrom('counters').where('name', 'in', names).execute();
}
