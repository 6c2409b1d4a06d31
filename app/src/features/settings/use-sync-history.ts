import { useEffect, useState } from 'react';
import type { Sync } from '../../data/sync/create-sync';
import { useSession, useSyncStatus } from '../../data/use-accounts';

type List = 'rejected' | 'replaced';
type Entries<L extends List> = Awaited<ReturnType<Sync[L]>>;

/** Older entries move up as these are dealt with. */
const LISTED_MAX = 500;

/** One of sync's lists, read again whenever its length changes. Null when the database could not be read. */
export function useSyncHistory<L extends List>(list: L): Entries<L> | readonly never[] | null {
  const { sync } = useSession();
  const length = useSyncStatus((status) => status[list]);
  const [entries, setEntries] = useState<Entries<L> | readonly never[] | null>([]);

  useEffect(() => {
    // The database answers in order, so an older read never lands on a newer one.
    (sync[list](Math.min(length, LISTED_MAX)) as Promise<Entries<L>>).then(setEntries, () => setEntries(null));
  }, [sync, list, length]);

  return entries;
}
