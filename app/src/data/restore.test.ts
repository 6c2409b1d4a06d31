import { randomUUID } from 'node:crypto';
import { remove } from '@grade/domain/records/change';
import { scoreId } from '@grade/domain/records/ids';
import { allResults, scoresOf } from '@grade/domain/records/select';
import { expect, it } from 'vitest';
import { recentlyDeleted, restoreDeleted, restoreReplaced } from './restore';
import { resultChanges } from './testing/sample-changes';
import { createTestDevice, signInTestStudent } from './testing/test-device';

const [id, english, math] = [randomUUID(), randomUUID(), randomUUID()];

async function withResult() {
  let time = Date.now();
  const { workspace } = await signInTestStudent(createTestDevice({ now: () => (time += 1000) }));
  const undo = await workspace.write(resultChanges(id, [english, math], 70));
  const library = () => workspace.library.getState();
  const restore = () => workspace.write(restoreDeleted(library(), recentlyDeleted(library(), Date.now())[0]));
  return { workspace, library, undo, restore };
}

it('brings a result back with its scores, but not with one cleared earlier', async () => {
  const { workspace, library, restore } = await withResult();
  await workspace.write([remove('score', scoreId(id, math))]);
  await workspace.write([remove('result', id)]);
  await restore();
  expect([...scoresOf(library(), id).keys()]).toEqual([english]);
  expect(recentlyDeleted(library(), Date.now())).toEqual([]);
});

it('brings back the scores of an undone addition', async () => {
  const { library, undo, restore } = await withResult();
  await undo();
  await restore();
  expect(scoresOf(library(), id).size).toBe(2);
});

it('lists a delete for 30 days', async () => {
  const { library, undo } = await withResult();
  await undo();
  expect(recentlyDeleted(library(), Date.now() + 29 * 86_400_000)).toHaveLength(1);
  expect(recentlyDeleted(library(), Date.now() + 31 * 86_400_000)).toEqual([]);
});

it('restores a replaced score together with its deleted result', async () => {
  const { workspace, library } = await withResult();
  const score = scoresOf(library(), id).get(math);
  await workspace.write([remove('result', id)]);
  await workspace.write(restoreReplaced(library(), { ...score, data: { ...score.data, raw: 99 } }));
  expect(allResults(library())).toHaveLength(1);
  expect(scoresOf(library(), id).get(math).data.raw).toBe(99);
});
