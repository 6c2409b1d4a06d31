import type { Transaction } from '../store/replica';
import { findRows, type Row } from '../store/rows';

const iso = (time: number): string => new Date(time).toISOString();

/**
 * Each new edit was made between the last contact and now, whatever the device's clock said, so its stamp is moved
 * inside those bounds. Only once: moved again after a lost answer, it would beat edits that came after it.
 */
export async function settleStamps(transaction: Transaction, serverNow: number): Promise<void> {
  const { driver, progress } = transaction;
  const earliest = Math.min(progress.lastContact ?? 0, serverNow);
  const outside = await driver.execute('SELECT key FROM queue WHERE floor IS NOT NULL AND (stamp < ? OR stamp > ?)', [
    iso(earliest),
    iso(serverNow),
  ]);
  const keys = outside.map(({ key }) => key as string);
  const rows = [...(await findRows(driver, keys)).values()];

  await transaction.store(
    rows.map((row): [Row, Row] => {
      const inside = Math.min(Math.max(Date.parse(row.record.updatedAt), earliest), serverNow);
      const updatedAt = iso(Math.max(inside, row.mark?.floor ?? 0));
      return [{ ...row, record: { ...row.record, updatedAt }, mark: row.mark && { ...row.mark, floor: null } }, row];
    }),
  );
  await driver.execute('UPDATE queue SET floor = NULL WHERE floor IS NOT NULL');
}
