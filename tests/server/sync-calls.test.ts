import { afterAll, expect, onTestFinished, test } from 'vitest';
import { MINUTE_MS } from '../../server/src/clock';
import { event, events, signUp } from '../../server/src/testing/client';
import { startServer } from '../../server/src/testing/start-server';

const NOW = Date.parse('2027-01-06T00:00:00Z');
const server = await startServer({ clock: () => NOW });
afterAll(() => server.close());

const minute = (offset) => new Date(NOW + offset * MINUTE_MS).toISOString();
const outcomes = (results) => results.map(({ status, code }) => code ?? status);

async function withOneRecord() {
  const student = await signUp(server);
  const stored = event({ updatedAt: minute(-10) });
  await student.push([stored]);
  const edit = (offset, extra) => event({ id: stored.id, updatedAt: minute(offset), ...extra }, '二次試験');
  return { student, stored, edit, all: async () => (await student.pullAll()).records };
}

test('the later stamp wins, the server keeps its own on a tie, and a retry is applied', async () => {
  const { student, stored, edit, all } = await withOneRecord();
  expect(await student.push([edit(-11), edit(-10), stored])).toEqual([
    { id: stored.id, status: 'superseded', current: stored },
    { id: stored.id, status: 'superseded', current: stored },
    { id: stored.id, status: 'applied' },
  ]);
  expect(outcomes(await student.push([edit(-8), edit(-9)]))).toEqual(['applied', 'superseded']);
  expect(await all()).toEqual([edit(-8)]);
});

test('a version that a push displaces unseen comes back in the answer', async () => {
  const { student, stored, edit, all } = await withOneRecord();
  expect(await student.push([edit(-9, { baseUpdatedAt: null })])).toMatchObject([{ displaced: stored }]);
  expect(await student.push([edit(-8, { baseUpdatedAt: minute(-9) })])).toEqual([{ id: stored.id, status: 'applied' }]);
  expect(await all()).toEqual([edit(-8)]);
});

test('with keepUnseen, a version stays until a push names it as its base', async () => {
  const { student, stored, edit, all } = await withOneRecord();
  const push = (baseUpdatedAt) =>
    student.succeed('POST', '/sync/push', { records: [edit(-9, { baseUpdatedAt })], keepUnseen: true });
  expect((await push(minute(-20))).results).toMatchObject([{ status: 'superseded', current: stored }]);
  expect(await all()).toEqual([stored]);
  expect((await push(stored.updatedAt)).results).toMatchObject([{ status: 'applied' }]);
  expect(await all()).toEqual([edit(-9)]);
});

test('a bad record is rejected alone, and unknown types and fields pass through', async () => {
  const student = await signUp(server);
  const good = [
    event({ updatedAt: minute(5) }),
    event({ type: 'studyLog', data: { text: 'a\0b\ud800' } }),
    event({ data: { ...event().data, colour: 'red' }, deleted: true }),
  ];
  const bad = [
    event({ updatedAt: minute(6) }),
    event({}, ''),
    event({ id: 'no-uuid' }),
    null,
    event({ type: 'essay', data: { text: 'あ'.repeat(90_000) } }),
  ];
  const results = await student.push([...bad, ...good]);
  expect(outcomes(results.slice(0, bad.length))).toEqual(['clock_ahead', 'invalid', 'invalid', 'invalid', 'too_large']);
  expect((await student.pullAll()).records).toEqual(good);
});

test('a full account takes no new record, and still takes edits', async () => {
  const small = await startServer({ accountLimits: { records: 2, bytes: 10_000 } });
  onTestFinished(() => small.close());
  const student = await signUp(small);
  const records = events(3);
  expect(outcomes(await student.push(records))).toEqual(['applied', 'applied', 'account_full']);
  const edit = { ...records[0], updatedAt: '2025-02-01T00:00:00.000Z' };
  const swollen = { ...edit, data: { ...edit.data, note: 'x'.repeat(10_000) } };
  expect(outcomes(await student.push([swollen, edit]))).toEqual(['account_full', 'applied']);
});

test('a pull in pages misses no record that is edited between them', async () => {
  const student = await signUp(server);
  const records = events(3);
  await student.push(records);
  const first = await student.succeed('GET', '/sync/pull?limit=2');
  expect(first).toMatchObject({ records: records.slice(0, 2), more: true, reset: false, serverTime: minute(0) });
  const edited = { ...records[0], updatedAt: minute(0), deleted: true };
  await student.push([edited]);
  expect(await student.pull(first.cursor)).toMatchObject({ records: [records[2], edited], more: false, reset: false });
});

test("a cursor that is damaged, or another account's, answers reset with everything", async () => {
  const { student, stored } = await withOneRecord();
  const { cursor: foreign } = await (await withOneRecord()).student.pull();
  for (const cursor of [foreign, 'yesterday']) {
    expect(await student.pull(cursor)).toMatchObject({ reset: true, records: [stored] });
  }
});

test('a push of over 1,000 records or 4 MB is refused whole', async () => {
  const student = await signUp(server);
  const push = async (records) => (await student.call('POST', '/sync/push', { records })).outcome;
  expect(await push(events(1001))).toBe('400 invalid_request');
  expect(await push([event(), 'x'.repeat(4 * 1024 * 1024)])).toBe('413 body_too_large');
  expect((await student.pullAll()).records).toEqual([]);
});
