import { randomUUID } from 'node:crypto';
import { put } from '@grade/domain/records/change';
import { scoreId } from '@grade/domain/records/ids';
import { scoresOf } from '@grade/domain/records/select';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { ApiError } from '../../app/src/data/api';
import { restoreReplaced } from '../../app/src/data/restore';
import { openWorkspace } from '../../app/src/data/store/open-workspace';
import { openReplica } from '../../app/src/data/store/replica';
import { createSync } from '../../app/src/data/sync/create-sync';
import { resultChanges } from '../../app/src/data/testing/sample-changes';
import { createTestDevice } from '../../app/src/data/testing/test-device';
import { signUp } from '../../server/src/testing/client';
import { connect, SUBJECTS } from './connected-device';
import { type Stage, startStage } from './world';

let stage: Stage;
beforeAll(async () => {
  stage = await startStage();
});
afterAll(() => stage.server.close());

const manyResults = (count: number) =>
  Array.from({ length: count }, () => resultChanges(randomUUID(), SUBJECTS, 50)).flat();

async function twoDevicesWithResult() {
  const phone = await connect(stage);
  const tablet = await connect(stage, phone.credentials.email);
  const id = await phone.saveResult('模試', 70);
  await phone.sync();
  await tablet.sync();
  return { phone, tablet, id };
}

describe('two edits of one score', () => {
  it('keeps the later, and the earlier can be restored', async () => {
    const { phone, tablet, id } = await twoDevicesWithResult();
    await phone.saveResult('模試', 71, id);
    await tablet.saveResult('模試', 72, id);
    await tablet.sync();
    await phone.sync();
    expect(scoresOf(await phone.library(), id).get(SUBJECTS[0])?.data.raw).toBe(72);

    const { sync, workspace } = await phone.session();
    for (const { record } of await sync.replaced(10))
      await workspace.write(restoreReplaced(await phone.library(), record));
    await phone.sync();
    await tablet.sync();
    expect(scoresOf(await tablet.library(), id).get(SUBJECTS[0])?.data.raw).toBe(71);
  });

  it.each([
    ['arrives', false, 'スマホ'],
    ['is lost', true, 'スマホ'],
    ['is lost and the record is edited again', true, 'スマホで直した'],
  ])('keeps one that lands between a pull and a push, whose answer %s', async (_name, lost, lastName) => {
    const { phone, tablet, id } = await twoDevicesWithResult();
    await tablet.saveResult('タブレット', 70, id);
    await phone.saveResult('スマホ', 70, id);
    phone.wire.intercept = async (path, forward) => {
      if (path !== '/sync/push') return forward();
      phone.wire.intercept = undefined;
      await tablet.sync();
      const answer = await forward();
      if (lost) throw new TypeError('lost');
      return answer;
    };
    await phone.sync();
    await phone.saveResult(lastName, 70, id);
    await phone.sync();
    await tablet.sync();
    const replaced = await (await phone.session()).sync.replaced(10);
    expect(replaced.map(({ record }) => record.data.name)).toEqual(['タブレット']);
    expect((await phone.status()).waiting).toBe(0);
    expect(await tablet.resultNames()).toEqual([lastName]);
  });

  it('keeps one that a restored server lost, and that another device overtakes on its way back', async () => {
    const { phone, tablet } = await twoDevicesWithResult();
    const backup = await stage.server.backup();
    const added = await phone.saveResult('スマホ');
    await phone.sync();
    await stage.server.restore(backup);
    await tablet.saveResult('タブレット', 70, added);
    phone.wire.intercept = async (path, forward) => {
      if (path === '/sync/push') await tablet.sync();
      return forward();
    };
    await phone.sync();
    const replaced = await (await phone.session()).sync.replaced(10);
    expect(replaced.map(({ record }) => record.data.name)).toEqual(['スマホ']);
  });

  it("does not take the device's own earlier edit for a rival", async () => {
    const { phone, id } = await twoDevicesWithResult();
    await phone.saveResult('模試', 71, id);
    phone.wire.intercept = (path, forward) =>
      path === '/sync/push' ? forward().then(() => Promise.reject(new TypeError('lost'))) : forward();
    await phone.sync();
    phone.wire.intercept = undefined;
    await phone.saveResult('模試', 72, id);
    await phone.sync();
    expect(await phone.status()).toMatchObject({ waiting: 0, replaced: 0 });
  });
});

it('flags a rejected record with its reason, and sends the rest', async () => {
  const { phone, tablet } = await twoDevicesWithResult();
  const { workspace, sync } = await phone.session();
  await workspace.write([{ kind: 'put', type: 'essay', id: randomUUID(), data: { text: 'あ'.repeat(100_000) } }]);
  await phone.saveResult('次の模試');
  await phone.sync();
  await tablet.sync();
  expect(await tablet.resultNames()).toContain('次の模試');
  expect(await sync.rejected(10)).toMatchObject([{ code: 'too_large', reason: expect.stringContaining('bytes') }]);
  expect(await phone.status()).toMatchObject({ waiting: 0, rejected: 1 });
  expect(await (await phone.session()).signOut()).toBe(false);
});

it('sends again an acknowledged edit that a copy of the old database file lacks', async () => {
  const { phone, tablet } = await twoDevicesWithResult();
  await phone.saveResult('消えた模試');
  phone.wire.intercept = async (path, forward, init) => {
    if (path !== '/sync/push') return forward();
    phone.wire.intercept = undefined;
    const { records } = JSON.parse(String(init.body));
    return Response.json({ results: records.map(({ id }: { id: string }) => ({ id, status: 'applied' })) });
  };
  await phone.sync();
  await tablet.sync();
  expect(await tablet.resultNames()).toContain('消えた模試');
});

describe('a large library', () => {
  it("gets under a proxy's smaller body limit", async () => {
    const { phone, tablet } = await twoDevicesWithResult();
    phone.wire.intercept = async (_path, forward, { body }) =>
      String(body).length > 50_000 ? new Response('Too large', { status: 413 }) : forward();
    await (await phone.session()).workspace.write(manyResults(500));
    await phone.sync();
    await tablet.sync();
    expect(await tablet.resultNames()).toHaveLength(501);
  });

  it('goes up and comes back over a link that carries 20 KB before the timeout', async () => {
    const api = await signUp(stage.server);
    const device = createTestDevice({ now: () => stage.clock.now });
    const replica = await openReplica(await device.databases.open('slow'));
    const request = async (path: string, { body }: { body?: unknown } = {}) => {
      if (JSON.stringify(body ?? '').length > 20_000) throw new ApiError('timeout');
      const answer = await api.succeed(body ? 'POST' : 'GET', path, body);
      const share = JSON.stringify([body, answer]).length / 20_000;
      if (!body && share > 1) throw new ApiError('timeout');
      stage.clock.now += Math.round(share * 10_000);
      return answer;
    };
    const sync = createSync(replica, request, device);
    await (await openWorkspace(replica, device.now, () => {})).write(manyResults(200));

    let runs = 1;
    while (!(await sync.run()) && runs < 10) runs++;
    expect(runs).toBeLessThan(10);
    expect((await api.pullAll()).records).toHaveLength(600);
  });
});

describe('a record that only a newer version can read', () => {
  /** A newer server would let it through. This one does not, so it is slipped into a pull. */
  async function slipIn(phone: Awaited<ReturnType<typeof connect>>, record: object) {
    stage.clock.now += 1000;
    const stamped = { ...record, deleted: false, updatedAt: new Date(stage.clock.now).toISOString() };
    phone.wire.intercept = async (_path, forward) =>
      Response.json({ ...(await (await forward()).json()), records: [stamped] });
    await phone.sync();
    phone.wire.intercept = undefined;
    return stamped;
  }

  it('hides the result of such a score until it is readable, and is sent back untouched', async () => {
    const { phone, id } = await twoDevicesWithResult();
    const backup = await stage.server.backup();
    const data = { resultId: id, subjectId: SUBJECTS[0], raw: 1500, fullMarks: 2000 };
    const score = await slipIn(phone, { type: 'score', id: scoreId(id, SUBJECTS[0]), data });
    expect(await phone.resultNames()).toEqual([]);
    await phone.restart();
    expect(await phone.resultNames()).toEqual([]);
    expect((await phone.status()).unreadable).toBe(1);

    const pushed: object[] = [];
    phone.wire.intercept = (path, forward, { body }) => {
      if (path === '/sync/push') pushed.push(...JSON.parse(String(body)).records);
      return forward();
    };
    await stage.server.restore(backup);
    await phone.sync();
    expect(pushed).toMatchObject([score]);

    await slipIn(phone, { ...score, data: { ...data, raw: 75, fullMarks: 100 } });
    expect(await phone.resultNames()).toEqual(['模試']);
  });

  it('hides the tables that weigh such a subject', async () => {
    const phone = await connect(stage);
    const slots = [{ points: 100, options: [{ [SUBJECTS[0]]: 1 }] }];
    const table = put('weightTable', randomUUID(), { universityId: randomUUID(), stage: 'commonTest', slots });
    await (await phone.session()).workspace.write([table]);
    await phone.sync();
    await slipIn(phone, { type: 'subject', id: SUBJECTS[0], data: { name: { ja: '英語' } } });
    const library = await phone.library();
    expect([library.subject.size, library.weightTable.size]).toEqual([0, 0]);
  });
});
