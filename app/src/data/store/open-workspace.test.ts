import { randomUUID } from 'node:crypto';
import { put, remove } from '@grade/domain/records/change';
import { scoreId } from '@grade/domain/records/ids';
import { allResults, scoresOf } from '@grade/domain/records/select';
import { describe, expect, it } from 'vitest';
import { createAccounts } from '../accounts';
import { resultChanges } from '../testing/sample-changes';
import { createTestDevice, signInTestStudent, whenReady } from '../testing/test-device';

const id = randomUUID();
const subjects = Array.from({ length: 9 }, () => randomUUID());
const university = { name: '京都大学', targetScore: 180 };

async function start(overrides = {}) {
  const student = await signInTestStudent(createTestDevice(overrides));
  const reopen = async () => {
    await student.accounts.close();
    return whenReady(createAccounts(student.device));
  };
  const library = () => student.workspace.library.getState();
  return { ...student, reopen, library, waiting: () => student.session.sync.status.getState().waiting };
}

describe('the write path', () => {
  it('keeps a result and its scores over a restart, as one waiting change', async () => {
    const { workspace, reopen, library } = await start();
    await workspace.write(resultChanges(id, subjects, 70));
    const reopened = await reopen();
    const loaded = reopened.workspace.library.getState();
    expect(allResults(loaded)).toEqual(allResults(library()));
    expect(scoresOf(loaded, id)).toEqual(scoresOf(library(), id));
    expect(scoresOf(loaded, id).size).toBe(9);
    expect(reopened.sync.status.getState().waiting).toBe(1);
  });

  it('stores any text and number exactly', async () => {
    const { workspace, reopen } = await start();
    const data = { name: `"'\\\u0000\ud800😀\n`, targetScore: 0.1 + 0.2 };
    await workspace.write([put('university', id, data)]);
    expect((await reopen()).workspace.library.getState().university.get(id).data).toEqual(data);
  });

  it('stamps only what changed, and takes null for absent', async () => {
    const { workspace, library, waiting } = await start();
    await workspace.write([put('university', id, university)]);
    const before = library();
    await workspace.write([put('university', id, { note: null, ...university }), remove('result', id)]);
    expect(library()).toBe(before);
    expect(waiting()).toBe(1);
  });

  it('keeps the fields of a newer app, and clears known ones that are left out', async () => {
    const { workspace, library } = await start();
    await workspace.write([put('university', id, { ...university, note: 'old', campus: '桂' })]);
    await workspace.write([put('university', id, university)]);
    expect(library().university.get(id).data).toEqual({ ...university, campus: '桂' });
  });

  it('stamps later than the version replaced when the clock goes back', async () => {
    let time = Date.now();
    const { workspace, library } = await start({ now: () => time });
    await workspace.write([put('university', id, university)]);
    const first = library().university.get(id).updatedAt;
    time -= 365 * 86_400_000;
    await workspace.write([remove('university', id)]);
    expect(library().university.get(id).updatedAt > first).toBe(true);
  });

  it('undoes an edit, a delete and an addition as new writes', async () => {
    const { workspace, library } = await start();
    const undoAdding = await workspace.write(resultChanges(id, subjects, 70));
    await (await workspace.write([...resultChanges(id, subjects, 80), ...resultChanges(id, subjects, 90)]))();
    await (await workspace.write([remove('result', id)]))();
    expect(allResults(library())).toHaveLength(1);
    expect(scoresOf(library(), id).get(subjects[0]).data.raw).toBe(70);
    await undoAdding();
    expect(allResults(library())).toEqual([]);
  });

  it('stores nothing of a write with an invalid record, and names the field', async () => {
    const { workspace, reopen } = await start();
    const over = { resultId: id, subjectId: subjects[0], raw: 101, fullMarks: 100 };
    const changes = [...resultChanges(id, subjects, 70), put('score', scoreId(id, subjects[0]), over)];
    await expect(workspace.write(changes)).rejects.toThrow('raw: over fullMarks');
    expect(allResults((await reopen()).workspace.library.getState())).toEqual([]);
  });

  it.each(['INSERT INTO records', 'INTO queue', 'COMMIT'])('changes nothing when %s fails', async (statement) => {
    const { device, workspace, library, waiting } = await start();
    await workspace.drafts.save('form', { raw: '7' });
    const before = library();
    device.databases.failWhen = (sql) => sql.includes(statement);
    await expect(workspace.write(resultChanges(id, subjects, 70), { discardDraft: 'form' })).rejects.toThrow('full');
    expect(library()).toBe(before);
    expect(waiting()).toBe(0);
    expect(workspace.drafts.read('form')).toEqual({ raw: '7' });

    device.databases.failWhen = null;
    await workspace.write(resultChanges(id, subjects, 70));
    expect(allResults(library())).toHaveLength(1);
  });

  it('reports the progress of a large write', async () => {
    const { workspace, library } = await start();
    const shares = [];
    const changes = Array.from({ length: 500 }, () => resultChanges(randomUUID(), subjects, 50)).flat();
    await workspace.write(changes, { onProgress: (share) => shares.push(share) });
    expect(shares).toEqual([0.4, 0.8, 1]);
    expect(allResults(library())).toHaveLength(500);
  });
});

describe('drafts', () => {
  it('turns a burst of keystrokes into one write, which survives a restart', async () => {
    const { device, workspace, reopen } = await start();
    const statements = [];
    device.databases.failWhen = (sql) => statements.push(sql) < 0;
    await Promise.all(['1', '15', '150'].map((raw) => workspace.drafts.save('form', { raw })));
    expect(statements).toHaveLength(1);
    expect((await reopen()).workspace.drafts.read('form')).toEqual({ raw: '150' });
  });

  it('does not bring back the draft of a saved form', async () => {
    const { workspace, reopen } = await start();
    const saving = workspace.write([put('university', id, university)], { discardDraft: 'form' });
    await Promise.all([saving, workspace.drafts.save('form', { name: '京都' })]);
    expect((await reopen()).workspace.drafts.read('form')).toBeUndefined();
  });
});
