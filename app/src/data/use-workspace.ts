import type { Library } from '@grade/domain/records/library';
import { createContext, useContext } from 'react';
import { usePacedStore } from './use-paced-store';
import type { Workspace } from './workspace';

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) throw new Error('This screen needs a signed-in student');
  return workspace;
}

/** With a selector, which must return the same object while its records stay the same, redraws only on a change. */
export function useLibrary(): Library;
export function useLibrary<T>(select: (library: Library) => T): T;
export function useLibrary(select: (library: Library) => unknown = (library) => library): unknown {
  return usePacedStore(useWorkspace().library, select);
}
