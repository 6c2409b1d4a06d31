import type { AnyRecord } from '@grade/domain/records/record';
import { type Row, shelfOf } from '../store/rows';
import { sameContent, sameVersion } from '../store/same-content';

interface Merged {
  readonly row: Row;
  /** The one of two concurrent edits that lost. */
  readonly loser?: AnyRecord;
}

/** A delete that lost holds nothing to restore, and neither does an edit that says the same as the winner. */
export const isWorthKeeping = (loser: AnyRecord, winner: AnyRecord): boolean =>
  !loser.deleted && !sameContent(loser, winner);

const fromServer = (record: AnyRecord): Row => ({ record, shelf: shelfOf(record), mark: null });

/** The later stamp wins, and the server wins a tie, as it does when it is pushed to. */
export function mergeRecord(local: Row | undefined, pulled: AnyRecord): Merged {
  if (!local) return { row: fromServer(pulled) };
  const { record, mark } = local;
  if (sameVersion(record, pulled)) return { row: { ...local, mark: null } };

  if (Date.parse(pulled.updatedAt) >= Date.parse(record.updatedAt)) {
    // An edit that the server took is replaced only by a device that has seen it.
    const delivered = !mark || (mark.base === record.updatedAt && mark.state === 'sent');
    return { row: fromServer(pulled), loser: !delivered && isWorthKeeping(record, pulled) ? record : undefined };
  }

  const seen = !mark || pulled.updatedAt === mark.base || pulled.updatedAt === mark.earlier;
  const queued = mark ?? { state: 'waiting', change: 0, earlier: null, floor: null, rejection: null };
  return {
    row: { ...local, mark: { ...queued, base: pulled.updatedAt } },
    loser: !seen && isWorthKeeping(pulled, record) ? pulled : undefined,
  };
}
