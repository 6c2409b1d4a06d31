import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dataProblem } from '@grade/domain/records/record';
import { allResults, allUniversities, scoresOf } from '@grade/domain/records/select';
import { expect, it, onTestFinished } from 'vitest';
import { createMemoryDatabases } from '../testing/memory-databases';
import { openDrafts } from './drafts';
import { NewerDatabaseError } from './migrate';
import { openReplica } from './replica';

// Students' phones hold files like this one. Never make it again: add another beside it when the format changes.
it('opens a database saved by version 1, with its queue and drafts', async () => {
  const dir = mkdtempSync(join(tmpdir(), 'grade-device-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  copyFileSync(new URL('../fixtures/device-v1.sqlite', import.meta.url), join(dir, 'copy'));
  const replica = await openReplica(await createMemoryDatabases(join(dir, 'copy')).open('copy'));

  const library = replica.library.getState();
  const [latest, ...older] = allResults(library);
  expect(latest.data.name).toBe('残った名前');
  expect([...scoresOf(library, latest.id).values()].map(({ data }) => data.raw).sort()).toEqual([
    100, 84, 86, 88, 88, 91, 99,
  ]);
  expect([older.length, allUniversities(library).length, library.weightTable.size]).toEqual([4, 3, 6]);
  expect(replica.counts.getState()).toEqual({ waiting: 1, rejected: 1, replaced: 1, unreadable: 0 });
  expect(replica.progress()).toMatchObject({ firstPullDone: true, cursor: expect.any(String) });
  expect((await openDrafts(replica)).read('example')).toEqual({ name: '書きかけ' });

  const { scoresByResult, ...shelves } = library;
  const records = [...Object.values(shelves), ...scoresByResult.values()].flatMap((shelf) => [...shelf.values()]);
  expect(records.map(({ type, data }) => dataProblem(type, data)).filter(Boolean)).toEqual([]);
});

it('leaves alone a database from a newer version', async () => {
  const driver = await createMemoryDatabases().open('newer');
  await driver.execute('PRAGMA user_version = 99');
  await expect(openReplica(driver)).rejects.toThrow(NewerDatabaseError);
});
