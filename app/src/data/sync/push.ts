import {
  BODY_BYTES_MAX,
  PUSH_RECORDS_MAX,
  type PushedRecord,
  type PushRequest,
  type PushResult,
} from '@grade/domain/protocol/sync';
import type { AnyRecord } from '@grade/domain/records/record';
import type { ApiRequest } from '../api';
import type { SqlDriver } from '../sql-driver';
import type { Replica, Transaction } from '../store/replica';
import { findRows, keyOf, type Mark, type Row } from '../store/rows';
import { readPushAnswer } from './answers';
import { keepReplaced } from './history';
import { isWorthKeeping } from './merge-record';
import { createPace, isTooLarge } from './pace';

const BASE_FIELD_BYTES = 45;
const BATCH_BYTES = { least: 4 * 1024, first: 256 * 1024, most: BODY_BYTES_MAX / 4 };

/** Oldest first, and at least one record whatever its size. An edit waits until a pull has checked its stamp. */
async function nextBatch(driver: SqlDriver, bytesMax: number): Promise<{ records: PushedRecord[]; full: boolean }> {
  const rows = await driver.execute(
    `SELECT body, base, length(CAST(body AS BLOB)) AS bytes FROM queue CROSS JOIN records USING (key)
     WHERE state = 'waiting' AND floor IS NULL ORDER BY change LIMIT ${PUSH_RECORDS_MAX}`,
  );
  const records: PushedRecord[] = [];
  let bytes = 0;
  for (const row of rows) {
    bytes += Number(row.bytes) + BASE_FIELD_BYTES;
    if (bytes > bytesMax && records.length > 0) break;
    records.push({ ...JSON.parse(row.body as string), baseUpdatedAt: row.base });
  }
  return { records, full: bytes > bytesMax };
}

/** An earlier edit that reached the server since the last pull. The server keeps it until this device has it. */
const rivalIn = (result: PushResult, sent: AnyRecord): AnyRecord | undefined =>
  result.status === 'superseded' && Date.parse(result.current.updatedAt) < Date.parse(sent.updatedAt)
    ? result.current
    : undefined;

function markAfter(mark: Mark, sent: AnyRecord, result: PushResult): Mark {
  const rival = rivalIn(result, sent);
  if (rival) return { ...mark, base: rival.updatedAt };
  // An edit made during the push has a stamp that no pull has checked yet. It stays in the queue.
  const editedSince = mark.floor !== null;
  if (result.status === 'rejected') {
    const rejection = JSON.stringify({ code: result.code, reason: result.reason });
    return editedSince ? mark : { ...mark, state: 'rejected', rejection };
  }
  // The version that superseded this one comes with the next pull, which keeps the loser. After a reset a record is
  // its own base, and left so it would pass for one that the server took.
  const base = result.status === 'applied' ? sent.updatedAt : null;
  return { ...mark, base, state: editedSince ? 'waiting' : 'sent' };
}

async function confirm(
  transaction: Transaction,
  batch: readonly PushedRecord[],
  results: readonly PushResult[],
): Promise<void> {
  const stored = await findRows(transaction.driver, batch.map(keyOf));
  const rows: [Row, Row][] = [];
  const losers: AnyRecord[] = [];
  batch.forEach((sent, index) => {
    const result = results[index];
    const row = stored.get(keyOf(sent));
    if (!result || !row?.mark) return;
    rows.push([{ ...row, mark: markAfter(row.mark, sent, result) }, row]);
    const rival = rivalIn(result, sent);
    if (rival && isWorthKeeping(rival, sent)) losers.push(rival);
  });
  await transaction.store(rows);
  await keepReplaced(transaction.driver, losers);
}

/** Returns the step that sends the queue, a batch to a request. */
export function createPush(replica: Replica, request: ApiRequest, now: () => number): () => Promise<void> {
  const pace = createPace(now, BATCH_BYTES);

  /** Null when the batch must be made again, smaller. */
  async function send(records: readonly PushedRecord[], full: boolean): Promise<readonly PushResult[] | null> {
    const couldShrink = records.length > 1 && pace.size() > BATCH_BYTES.least;
    try {
      const answer = await pace.run(
        () => request('/sync/push', { body: { records, keepUnseen: true } satisfies PushRequest }),
        () => full,
      );
      return readPushAnswer(answer, records);
    } catch (error) {
      if (!isTooLarge(error)) throw error;
      if (couldShrink) return null;
      return records.map(({ id }) => ({ id, status: 'rejected', code: 'too_large', reason: 'HTTP 413' }));
    }
  }

  return async () => {
    while (true) {
      const { records, full } = await replica.use((driver) => nextBatch(driver, pace.size()));
      if (records.length === 0) return;
      const results = await send(records, full);
      if (results) await replica.transact((transaction) => confirm(transaction, records, results));
    }
  };
}
