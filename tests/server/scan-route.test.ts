import sharp from 'sharp';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { ScanError } from '../../server/src/scan/scan-recognizer';
import { client, signUp } from '../../server/src/testing/client';
import { startServer } from '../../server/src/testing/start-server';
import { CARD, scan, scanAndLeave, tally } from './scanning';

const LINE = { label: '国語', subject: '国語', raw: 142, full: 200, deviation: null, grade: null, uncertain: false };
const read = async () => ({ lines: [LINE] });
const fail = (failure) => () => Promise.reject(new ScanError(failure, 'as the test asked'));
const hang = () => new Promise(() => {});

let now;
const recognize = vi.fn();
const server = await startServer({ clock: () => now, recognizer: { recognize, close: async () => {} } });
afterAll(() => server.close());
beforeEach(() => {
  now = Date.parse('2027-01-16T12:00:00+09:00');
  recognize.mockReset().mockImplementation(read);
});

const scanAtOnce = async (student, count) =>
  tally(await Promise.all(Array.from({ length: count }, () => scan(student))));

/** Uses them up to count them. */
async function scansLeft(student) {
  recognize.mockImplementation(read);
  let left = 0;
  while ((await scan(student)).status === 200) left++;
  return left;
}

async function nextCall(start) {
  const called = new Promise((resolve) =>
    recognize.mockImplementationOnce((_image, _subjects, signal) => hang(resolve(signal))),
  );
  const started = start();
  return { started, signal: await called };
}

test('of 45 scans at once, 30 are read, and another student still has 30', async () => {
  expect(await scanAtOnce(await signUp(server), 45)).toEqual({ 200: 30, '429 scan_limit': 15 });
  expect(recognize).toHaveBeenCalledTimes(30);
  expect(await scansLeft(await signUp(server))).toBe(30);
});

test('the day turns at midnight in Japan, and Retry-After says when', async () => {
  const { email } = await signUp(server);
  async function at(time) {
    now = Date.parse(`${time}+09:00`);
    return client(server, (await client(server).login(email)).body.accessToken);
  }
  expect(await scansLeft(await at('2027-01-16T00:00:00'))).toBe(30);
  const late = await scan(await at('2027-01-16T23:58:30'));
  expect([late.outcome, late.headers.get('retry-after')]).toEqual(['429 scan_limit', '90']);
  expect(await scanAtOnce(await at('2027-01-17T00:00:00'), 35)).toEqual({ 200: 30, '429 scan_limit': 5 });
});

test.each([
  ['a failed read', fail('failed'), '502 scan_failed', 30],
  ['a crash', () => Promise.reject(new TypeError('crash')), '502 scan_failed', 30],
  ['an answer of the wrong shape', async () => ({ lines: [{ ...LINE, raw: '142' }] }), '502 scan_failed', 30],
  ['an answer with no lines', async () => ({ lines: [] }), '502 scan_failed', 30],
  ['a subject that was not sent', async () => ({ lines: [{ ...LINE, subject: '体育' }] }), '502 scan_failed', 30],
  ['one subject on two lines', async () => ({ lines: [LINE, LINE] }), '502 scan_failed', 30],
  ['a full queue', fail('busy'), '503 scan_busy', 30],
  ['a damaged file', fail('invalid_image'), '400 invalid_image', 30],
  ['a photo with no scores on it', fail('no_lines'), '502 scan_failed', 29],
])('%s has its own answer and cost', async (_name, answer, outcome, left) => {
  const student = await signUp(server);
  recognize.mockImplementation(answer);
  expect((await scan(student)).outcome).toBe(outcome);
  expect(await scansLeft(student)).toBe(left);
});

test('failures among parallel scans give back exactly what they took', async () => {
  const student = await signUp(server);
  let calls = 0;
  recognize.mockImplementation(() => (calls++ % 2 ? read() : fail('failed')()));
  const { 200: succeeded } = await scanAtOnce(student, 50);
  expect(succeeded + (await scansLeft(student))).toBe(30);
});

test("a scan that fails after midnight adds nothing to the new day's", async () => {
  now = Date.parse('2027-01-16T23:59:59+09:00');
  const student = await signUp(server);
  recognize.mockImplementationOnce(async () => {
    now += 2000;
    await scan(student);
    return fail('failed')();
  });
  expect((await scan(student)).status).toBe(502);
  expect(await scansLeft(student)).toBe(29);
});

test('at 20 s the work is told to stop and the answer is 502, even if it does not stop, at no cost', async () => {
  const student = await signUp(server);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  const { started, signal } = await nextCall(() => scan(student));
  vi.advanceTimersByTime(19_999);
  expect(signal.aborted).toBe(false);
  vi.advanceTimersByTime(1);
  expect(signal.aborted).toBe(true);
  expect((await started).outcome).toBe('502 scan_failed');
  expect(await scansLeft(student)).toBe(30);
});

test('a client that hangs up stops the work, and the scan counts', async () => {
  const student = await signUp(server);
  const { started: hangUp, signal } = await nextCall(() => scanAndLeave(server, student));
  hangUp();
  await vi.waitFor(() => expect(signal.aborted).toBe(true), 10_000);
  expect(await scansLeft(student)).toBe(29);
});

const png = await sharp(CARD).resize(200).png().toBuffer();
const huge = Buffer.from(png);
for (const side of [16, 20]) huge.writeUInt32BE(40_000, side);

test.each([
  ['nothing', Buffer.alloc(0)],
  ['text', Buffer.from('国語 142点')],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="99" height="99"/>')],
  ['a GIF', await sharp(png).gif().toBuffer()],
  ['half a JPEG', CARD.subarray(0, CARD.length / 2)],
  ['half a PNG', png.subarray(0, png.length / 2)],
  ['a header of 1,600 megapixels', huge],
])('%s is refused without waiting for the recogniser, at no cost', async (_name, file) => {
  const student = await signUp(server);
  expect((await scan(student, file)).outcome).toBe('400 invalid_image');
  expect(recognize).not.toHaveBeenCalled();
  expect(await scansLeft(student)).toBe(30);
});

test('a PNG, and a JPEG with something after its end, are read', async () => {
  const student = await signUp(server);
  expect((await scan(student, png)).body).toEqual({ lines: [LINE] });
  expect((await scan(student, Buffer.concat([CARD, png]))).body).toEqual({ lines: [LINE] });
});
