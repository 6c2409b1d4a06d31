import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';

type Subscribe = (notify: () => void) => () => void;

/** Decides when the components under it hear of a change. Whenever they draw, they read the store as it stands. */
export type Pace = (subscribe: Subscribe) => Subscribe;

export const PaceContext = createContext<Pace>((subscribe) => subscribe);

export function usePacedStore<S, T>(store: Pick<StoreApi<S>, 'subscribe' | 'getState'>, select: (state: S) => T): T {
  const pace = useContext(PaceContext);
  const subscribe = useMemo(() => pace(store.subscribe), [pace, store]);
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
