import type { PullResponse } from '@grade/domain/protocol/sync';
import { sql } from 'kysely';
import type { Query } from '../db/database';
import { type Cursor, formatCursor, parseCursor } from './cursor';
import { PAGE_BYTES, PAGE_RECORDS_MAX } from './limits';

/** An account and its newest commit. */
interface Head {
  readonly accountId: string;
  readonly seq: number;
  readonly tag: string;
}

interface PullRequest {
  readonly cursor?: string;
  /** Lets a device on a slow link ask for smaller pages. */
  readonly limit?: number;
}

async function isOfThisHistory(query: Query, head: Head, { seq, tag }: Cursor): Promise<boolean> {
  if (seq >= head.seq) return seq === head.seq && tag === head.tag;
  const { rows } = await sql`
    select 1 from commits where account_id = ${head.accountId} and seq = ${seq} and tag = ${tag}
  `.execute(query);
  return rows.length > 0;
}

/** Stops at the head, even if a push has landed since: the cursor's tag vouches for nothing later. */
async function readPage(
  query: Query,
  head: Head,
  after: number,
  limit: number,
): Promise<{ bodies: string; position: number }> {
  const { rows } = await sql<{ bodies: string | null; position: number | null }>`
    with candidates as (
      select seq, bytes from records where account_id = ${head.accountId} and seq > ${after} and seq <= ${head.seq}
      order by seq limit ${Math.min(limit, PAGE_RECORDS_MAX)}
    ), sized as (
      select seq, sum(bytes) over (order by seq rows unbounded preceding) - bytes as bytes_before from candidates
    )
    select string_agg(body, ',' order by seq) as bodies, max(seq) as position from records
    where account_id = ${head.accountId} and seq > ${after}
      and seq <= (select max(seq) from sized where bytes_before < ${sql.lit(PAGE_BYTES)})
  `.execute(query);
  return { bodies: rows[0]?.bodies ?? '', position: rows[0]?.position ?? head.seq };
}

/** The next page, as the JSON text of a PullResponse. A poll that finds nothing new runs no query. */
export async function pull(query: Query, head: Head, request: PullRequest, now: number): Promise<string> {
  const { cursor: cursorText, limit = PAGE_RECORDS_MAX } = request;
  const cursor = cursorText ? parseCursor(cursorText) : null;
  const known = cursor !== null && (await isOfThisHistory(query, head, cursor));
  const after = known ? cursor.position : 0;
  const { bodies, position } =
    after < head.seq ? await readPage(query, head, after, limit) : { bodies: '', position: after };
  const rest: Omit<PullResponse, 'records'> = {
    cursor: formatCursor({ position, seq: head.seq, tag: head.tag }),
    more: position < head.seq,
    reset: Boolean(cursorText) && !known,
    serverTime: new Date(now).toISOString(),
  };
  return `{"records":[${bodies}],${JSON.stringify(rest).slice(1)}`;
}
