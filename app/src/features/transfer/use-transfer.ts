import type { Change } from '@grade/domain/records/change';
import { type FileProblem, UnreadableFile } from '@grade/domain/transfer/file-problem';
import { useState } from 'react';
import { useWorkspace } from '../../data/use-workspace';
import type { Drafts, Undo } from '../../data/workspace';
import { useSave } from '../../ui/use-save';

export type Failure = FileProblem | { readonly code: 'cannotRead' | 'cannotWrite' };
export type TransferKind = 'import' | 'restore';

export interface Written {
  readonly added: number;
  readonly changed: number;
  readonly undo: Undo;
}

export interface Transfer {
  /** 0 to 1 while work is under way. */
  readonly progress: number | null;
  readonly failure: Failure | null;
  /** The last write of this kind since the app started, until it is undone. */
  readonly written: Written | undefined;
  /** Runs work on a file, and turns what goes wrong into `failure`. */
  attempt(
    otherwise: 'cannotRead' | 'cannotWrite',
    work: (begin: () => Promise<void>) => Promise<unknown>,
  ): Promise<void>;
  write(changes: () => Change[] | Promise<Change[]>, counts: Omit<Written, 'undo'>): Promise<boolean>;
  undo(): Promise<boolean>;
}

// Outlives the screen, so that the student can look through their results first and come back to undo.
const lastWrites = new WeakMap<Drafts, Partial<Record<TransferKind, Written>>>();

const JUST_STARTED = 0.05;

export function useTransfer(kind: TransferKind): Transfer {
  const workspace = useWorkspace();
  const save = useSave();
  const [progress, setProgress] = useState<number | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const [written, setWritten] = useState(lastWrites.get(workspace.drafts)?.[kind]);

  function remember(write: Written | undefined): void {
    lastWrites.set(workspace.drafts, { ...lastWrites.get(workspace.drafts), [kind]: write });
    setWritten(write);
  }

  /** Lets the bar be drawn before the work takes the thread. */
  function begin(): Promise<void> {
    setProgress(JUST_STARTED);
    return new Promise((resolve) => setTimeout(resolve, 20));
  }

  const saveWithProgress = (work: () => Promise<void>): Promise<boolean> =>
    save(() =>
      begin()
        .then(work)
        .finally(() => setProgress(null)),
    );

  return {
    progress,
    failure,
    written,
    async attempt(otherwise, work) {
      setFailure(null);
      try {
        await work(begin);
      } catch (error) {
        setFailure(error instanceof UnreadableFile ? error.problem : { code: otherwise });
      } finally {
        setProgress(null);
      }
    },
    write: (changes, counts) =>
      saveWithProgress(async () => {
        const onProgress = (share: number): void => setProgress(Math.max(JUST_STARTED, share));
        remember({ ...counts, undo: await workspace.write(await changes(), { onProgress }) });
      }),
    undo: () =>
      saveWithProgress(async () => {
        await written?.undo();
        remember(undefined);
      }),
  };
}
