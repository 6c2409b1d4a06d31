import type { Transaction } from '../store/replica';

/** For a server that may lack anything: one restored from a backup, or a new account. Stamps stay as they are. */
export async function queueEverything(transaction: Transaction): Promise<void> {
  const change = transaction.progress.lastChange + 1;
  await transaction.driver.execute(
    `INSERT OR IGNORE INTO queue (key, state, change, stamp, base)
     SELECT key, 'waiting', ?, body ->> 'updatedAt', body ->> 'updatedAt' FROM records`,
    [change],
  );
  await transaction.driver.execute(`UPDATE queue SET state = 'waiting', rejection = NULL, earlier = NULL`);
  transaction.progress = { ...transaction.progress, cursor: null, lastChange: change };
}
