import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createSwitch } from '../testing/test-device';
import { scheduleSync } from './schedule';

beforeEach(() => vi.useFakeTimers({ now: 0 }));
afterEach(() => vi.useRealTimers());

async function start({ succeeds = true } = {}) {
  const runs: number[] = [];
  const device = { network: createSwitch(true), foreground: createSwitch(true) };
  const status = createStore(() => ({ waiting: 0, online: true }));
  const schedule = scheduleSync({ status, run: async () => runs.push(Date.now()) > 0 && succeeds }, device);
  await vi.advanceTimersByTimeAsync(0);
  const runsWithin = async (ms: number) => {
    const before = runs.length;
    await vi.advanceTimersByTimeAsync(ms);
    return runs.length - before;
  };
  return { ...device, status, schedule, runsWithin, gaps: () => runs.slice(1).map((at, index) => at - runs[index]) };
}

it('polls at uneven gaps that keep a second device within 15 s', async () => {
  const { runsWithin, gaps } = await start();
  await runsWithin(600_000);
  expect(Math.max(...gaps())).toBeLessThanOrEqual(12_000);
  expect(new Set(gaps()).size).toBeGreaterThan(10);
});

it('syncs once soon after a burst of writes', async () => {
  const { schedule, runsWithin } = await start();
  for (let write = 0; write < 5; write++) schedule.wrote();
  expect(await runsWithin(1000)).toBe(1);
});

it('backs off to two minutes while the server fails', async () => {
  const { runsWithin, gaps } = await start({ succeeds: false });
  await runsWithin(3_600_000);
  expect(gaps()[0]).toBeLessThanOrEqual(2000);
  expect(Math.min(...gaps().slice(6))).toBeGreaterThanOrEqual(60_000);
  expect(Math.max(...gaps())).toBeLessThanOrEqual(120_000);
});

it('rests while offline, and syncs on reconnecting', async () => {
  const { network, schedule, status, runsWithin } = await start();
  network.set(false);
  schedule.wrote();
  expect(await runsWithin(600_000)).toBe(0);
  expect(status.getState().online).toBe(false);
  network.set(true);
  expect(await runsWithin(1)).toBe(1);
});

it('stops polling in the background, and syncs on coming to the front', async () => {
  const { foreground, runsWithin } = await start();
  foreground.set(false);
  expect(await runsWithin(600_000)).toBe(1);
  foreground.set(true);
  expect(await runsWithin(1)).toBe(1);
});

it('does nothing once stopped', async () => {
  const { schedule, network, runsWithin } = await start();
  schedule.stop();
  network.set(true);
  expect(await runsWithin(600_000)).toBe(0);
});
