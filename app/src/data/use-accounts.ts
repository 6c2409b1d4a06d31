import { createContext, useContext, useRef } from 'react';
import { useStore } from 'zustand';
import type { AccountState, Ready } from './account-state';
import type { Accounts } from './accounts';
import type { SyncStatus } from './sync/create-sync';
import { usePacedStore } from './use-paced-store';

export const AccountsContext = createContext<Accounts | null>(null);

export function useAccounts(): Accounts {
  const accounts = useContext(AccountsContext);
  if (!accounts) throw new Error('AccountsContext is missing');
  return accounts;
}

export function useAccountState(): AccountState {
  return useStore(useAccounts().state);
}

/** For screens behind the sign-in. While one is being taken down after a sign-out, it sees the session that ended. */
export function useSession(): Ready {
  const state = useAccountState();
  const last = useRef<Ready>(undefined);
  if (state.phase === 'ready') last.current = state;
  if (!last.current) throw new Error('This screen needs a signed-in student');
  return last.current;
}

/** The status changes with every poll, so select a plain value of it where one is enough. */
export function useSyncStatus(): SyncStatus;
export function useSyncStatus<T>(select: (status: SyncStatus) => T): T;
export function useSyncStatus(select: (status: SyncStatus) => unknown = (status) => status): unknown {
  return usePacedStore(useSession().sync.status, select);
}
