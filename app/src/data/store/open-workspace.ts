import type { Undo, Workspace, WriteOptions } from '../workspace';
import { openDrafts } from './drafts';
import type { Replica } from './replica';
import { type Edit, writeEdits } from './write-edits';

export interface EditableWorkspace extends Workspace {
  write(edits: readonly Edit[], options?: WriteOptions): Promise<Undo>;
}

export async function openWorkspace(
  replica: Replica,
  now: () => number,
  onWritten: () => void,
): Promise<EditableWorkspace> {
  const drafts = await openDrafts(replica);

  async function write(edits: readonly Edit[], { discardDraft, onProgress }: WriteOptions = {}): Promise<Undo> {
    const undo = await replica.transact(async (transaction) => {
      if (discardDraft !== undefined) await drafts.discardIn(transaction, discardDraft);
      return writeEdits(transaction, edits, now(), onProgress);
    });
    if (undo.length > 0) onWritten();
    return async () => {
      await write(undo);
    };
  }

  const allRecords: Workspace['allRecords'] = async () => {
    const [row] = await replica.use((driver) =>
      driver.execute(`SELECT '[' || group_concat(body) || ']' AS bodies FROM records WHERE shelf IS NOT NULL`),
    );
    return JSON.parse(String(row?.bodies ?? '[]'));
  };

  return { library: replica.library, drafts, write, allRecords };
}
