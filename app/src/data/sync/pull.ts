import type { PullResponse } from '@grade/domain/protocol/sync';
import type { AnyRecord } from '@grade/domain/records/record';
import type { ApiRequest } from '../api';
import type { Replica, Transaction } from '../store/replica';
import { findRows, keyOf, type Row } from '../store/rows';
import { readPullAnswer } from './answers';
import { keepReplaced } from './history';
import { mergeRecord } from './merge-record';
import { createPace } from './pace';
import { queueEverything } from './queue-everything';
import { settleStamps } from './settle-stamps';

/** By the device's clock. */
interface Trip {
  readonly sent: number;
  readonly answered: number;
}

/**
 * The server read its clock at some moment of the trip, which bounds the offset. Moving it no further than that keeps
 * a right clock right, even when an answer sat for a minute in a suspended app.
 */
const offsetAfter = (offset: number, serverTime: number, { sent, answered }: Trip): number =>
  Math.max(serverTime - answered, Math.min(offset, serverTime - sent));

async function mergePage(transaction: Transaction, page: PullResponse, trip: Trip): Promise<void> {
  const { driver } = transaction;
  const serverTime = Date.parse(page.serverTime);
  const clockOffset = offsetAfter(transaction.progress.clockOffset, serverTime, trip);
  // A clock that proved right may stamp an edit made while the answer travelled. One that did not gets no such credit.
  const clockHeld = clockOffset === transaction.progress.clockOffset;
  await settleStamps(transaction, clockHeld ? trip.answered + clockOffset : serverTime);
  if (page.reset) await queueEverything(transaction);

  const stored = await findRows(driver, page.records.map(keyOf));
  const losers: AnyRecord[] = [];
  await transaction.store(
    page.records.map((pulled): [Row, Row | undefined] => {
      const local = stored.get(keyOf(pulled));
      const { row, loser } = mergeRecord(local, pulled);
      if (loser) losers.push(loser);
      return [row, local];
    }),
  );
  await keepReplaced(driver, losers);

  // What was pushed has come back by now, unless the server was restored to a moment between the cursor and the
  // push. The cursor is still good then, and no reset would tell of the loss.
  if (!page.more) await driver.execute(`UPDATE queue SET state = 'waiting' WHERE state = 'sent'`);

  transaction.progress = {
    ...transaction.progress,
    cursor: page.cursor,
    firstPullDone: transaction.progress.firstPullDone || !page.more,
    lastContact: serverTime,
    clockOffset,
  };
}

/** Returns the step that merges all that the server has after the cursor, a page to a transaction. */
export function createPull(replica: Replica, request: ApiRequest, now: () => number): () => Promise<void> {
  const pace = createPace(now, { least: 10, first: 1000, most: 4000 });

  return async () => {
    let page: PullResponse;
    do {
      const { cursor } = replica.progress();
      const query = `limit=${pace.size()}${cursor === null ? '' : `&cursor=${encodeURIComponent(cursor)}`}`;
      const sent = now();
      page = await pace.run(
        async () => readPullAnswer(await request(`/sync/pull?${query}`)),
        ({ more }) => more,
      );
      const trip = { sent, answered: now() };
      await replica.transact((transaction) => mergePage(transaction, page, trip));
    } while (page.more);
  };
}
