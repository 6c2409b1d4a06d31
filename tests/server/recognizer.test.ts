import { fork } from 'node:child_process';
import { getPriority } from 'node:os';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { createRecognizer, QUEUE_LENGTH } from '../../server/src/scan/create-recognizer';
import { signUp } from '../../server/src/testing/client';
import { startServer } from '../../server/src/testing/start-server';
import { CARD, fixture, scan, scanAndLeave, tally } from './scanning';

// The real recogniser in its real process. `fork` is only watched, to learn which process that is.
vi.mock('node:child_process', async (original) => {
  const real = await original();
  return { ...real, fork: vi.fn(real.fork) };
});
vi.setConfig({ testTimeout: 180_000 });
afterEach(() => fork.mockClear());

const eventually = (check) => vi.waitFor(check, 20_000);
const children = () => fork.mock.results.map(({ value }) => value);
const killed = (child) => eventually(() => expect(child.signalCode).toBe('SIGKILL'));

/** Holds the process still, as a photo that takes for ever would. */
async function frozenChild() {
  await eventually(() => expect(children()).toHaveLength(1));
  const [child] = children();
  child.kill('SIGSTOP');
  return child;
}

// The usual limit is left to scan-route.test.ts, since a busy machine could pass it here.
async function start({ modelsDir, scanTimeoutMs = 120_000 } = {}) {
  const recognizer = createRecognizer({ modelsDir });
  const recognize = vi.spyOn(recognizer, 'recognize');
  const server = await startServer({ recognizer, scanTimeoutMs });
  onTestFinished(() => server.close());
  const queued = (count) => eventually(() => expect(recognize).toHaveBeenCalledTimes(count));
  return { server, recognize, queued, student: await signUp(server) };
}

test('one process, at a lower priority, reads on after a damaged file, a photo of something else and a Ctrl-C', async () => {
  const { student } = await start();
  const gutted = Buffer.concat([CARD.subarray(0, CARD.length / 2), CARD.subarray(-2)]);
  expect((await scan(student, gutted)).outcome).toBe('400 invalid_image');
  expect((await scan(student, fixture('not-a-card.jpg'))).outcome).toBe('502 scan_failed');
  const [child] = children();
  child.kill('SIGINT');
  expect((await scan(student)).body.lines).toContainEqual(expect.objectContaining({ subject: '国語', raw: 142 }));
  expect(children()).toEqual([child]);
  expect(getPriority(child.pid)).toBe(Math.min(19, getPriority() + 3));
});

test('past the time limit the process is killed, and the answer is 502', async () => {
  const { student } = await start({ scanTimeoutMs: 300 });
  const answer = scan(student);
  const child = await frozenChild();
  expect((await answer).outcome).toBe('502 scan_failed');
  await killed(child);
});

test('when a client hangs up, its work is killed or leaves the queue, and the next scan is read', async () => {
  const { server, student, recognize, queued } = await start();
  const leaveWhileRead = scanAndLeave(server, student);
  const child = await frozenChild();
  const leaveWhileWaiting = scanAndLeave(server, student);
  await queued(2);
  const next = scan(student);
  await queued(3);

  leaveWhileWaiting();
  await expect(recognize.mock.results[1].value).rejects.toThrow('stopped');
  expect(child.signalCode).toBeNull();
  leaveWhileRead();
  await killed(child);
  expect((await next).status).toBe(200);
});

test('a crash fails only the scan that was being read', async () => {
  const { student, queued } = await start();
  const first = scan(student);
  const child = await frozenChild();
  const second = scan(student);
  await queued(2);
  child.kill('SIGKILL');
  expect([(await first).outcome, (await second).outcome]).toEqual(['502 scan_failed', '200']);
});

test('while the queue is full and stuck, one more scan, a non-image and a sync are all answered', async () => {
  const { server, student, queued } = await start();
  const hangUps = Array.from({ length: QUEUE_LENGTH }, () => scanAndLeave(server, student));
  await frozenChild();
  await queued(QUEUE_LENGTH);

  const refused = await scan(student);
  expect([refused.outcome, refused.headers.get('retry-after')]).toEqual(['503 scan_busy', '5']);
  expect((await scan(student, Buffer.from('text'))).outcome).toBe('400 invalid_image');
  expect((await student.pull()).records).toEqual([]);
  for (const hangUp of hangUps) hangUp();
});

test('missing weights give 502 to each scan', async () => {
  const { student } = await start({ modelsDir: import.meta.dirname });
  expect(tally(await Promise.all([scan(student), scan(student)]))).toEqual({ '502 scan_failed': 2 });
});

test('closing rejects the scans under way and ends the process', async () => {
  const recognizer = createRecognizer({});
  const recognize = () => recognizer.recognize(CARD, [], new AbortController().signal).catch(({ failure }) => failure);
  const underWay = [recognize(), recognize()];
  await recognizer.close();
  expect(await Promise.all([...underWay, recognize()])).toEqual(['failed', 'failed', 'failed']);
  expect(children().map(({ signalCode }) => signalCode)).toEqual(['SIGKILL']);
});
