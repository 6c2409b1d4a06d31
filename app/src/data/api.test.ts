import { afterEach, expect, it, vi } from 'vitest';
import { createSend } from './api';
import { createSwitch } from './testing/test-device';

afterEach(() => vi.useRealTimers());

const sendWith = (fetch, online = true) => createSend({ fetch, network: createSwitch(online) }, () => '');
const hanging = (_url, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
const failing = () => Promise.reject(new TypeError('Network request failed'));
const codeOf = (call) => call.catch((error) => error.code);

it('tells no network from no server', async () => {
  expect(await codeOf(sendWith(failing, false)('/'))).toBe('offline');
  expect(await codeOf(sendWith(failing, true)('/'))).toBe('unreachable');
});

it("gives up after 10 s, or after the caller's own time", async () => {
  vi.useFakeTimers();
  const codes = [];
  for (const timeoutMs of [undefined, 30_000])
    codeOf(sendWith(hanging)('/', { timeoutMs })).then((code) => codes.push(code));
  await vi.advanceTimersByTimeAsync(9999);
  expect(codes).toEqual([]);
  await vi.advanceTimersByTimeAsync(1);
  expect(codes).toEqual(['timeout']);
  await vi.advanceTimersByTimeAsync(20_000);
  expect(codes).toEqual(['timeout', 'timeout']);
});

it('can be cancelled', async () => {
  const controller = new AbortController();
  const call = sendWith(hanging)('/', { signal: controller.signal });
  controller.abort();
  expect(await codeOf(call)).toBe('cancelled');
});

it.each([
  [429, '{"error":{"code":"scan_limit","message":"No more today"}}', 'scan_limit'],
  [502, '<html>Bad Gateway</html>', 'unavailable'],
  [401, '<html>Sign in to this Wi-Fi</html>', 'bad_response'],
  [200, '<html>Sign in to this Wi-Fi</html>', 'bad_response'],
])('reads a %i of %s as %s', async (status, body, code) => {
  expect(await codeOf(sendWith(async () => new Response(body, { status }))('/'))).toBe(code);
});
