import { afterAll, beforeAll, expect, it } from 'vitest';
import { simulate } from './simulate';
import { type Stage, startStage, World } from './world';

// SYNC_SEEDS=1000 runs the whole. SYNC_FIRST_SEED=n SYNC_SEEDS=1 replays one.
const FIRST = Number(process.env.SYNC_FIRST_SEED ?? 0);
const SEEDS = Array.from({ length: Number(process.env.SYNC_SEEDS ?? 40) }, (_, index) => FIRST + index);

const EVENTS = [
  'offline',
  'lost request',
  'lost reply',
  'edit during a request',
  'clock jump',
  'newer app',
  'invalid record',
  'restore',
  'reset',
  'refused token',
  'sign-out',
  'sign-out tried offline',
  'edit replaced during a sign-out',
  'restart',
  'replaced edit',
];

let stage: Stage;
const seen: Record<string, number> = {};
beforeAll(async () => {
  stage = await startStage();
});
afterAll(() => stage.server.close());

it.each(SEEDS)('seed %i: nothing is lost, diverged, doubled or stuck', async (seed) => {
  const world = new World(stage, seed);
  const faults = await simulate(world);
  for (const [event, times] of Object.entries(world.seen)) seen[event] = (seen[event] ?? 0) + times;
  expect(faults, world.story.join('\n')).toEqual([]);
});

it.runIf(SEEDS.length >= 40)('met every kind of trouble', () => {
  if (process.env.SYNC_SEEDS) console.table(seen);
  expect(EVENTS.filter((event) => !seen[event])).toEqual([]);
});

/** The real server, but with a cursor that is a time: it answers with the records stamped after the last pull. */
const pullingByTime = ({ server }: Stage): typeof fetch => {
  return async (input, init) => {
    const url = new URL(String(input));
    if (url.pathname !== '/sync/pull') return server.fetch(input, init);
    const [since = '', cursor = ''] = url.searchParams.get('cursor')?.split('|') ?? [];
    const response = await server.fetch(`/sync/pull?cursor=${cursor}`, init);
    if (!response.ok) return response;
    const page = await response.json();
    const records = page.records.filter(({ updatedAt }: { updatedAt: string }) => page.reset || updatedAt > since);
    return Response.json({ ...page, records, cursor: `${page.serverTime}|${page.cursor}` });
  };
};

it('fails when pulls go by time and not by the cursor', { timeout: 0 }, async () => {
  const seeds = Array.from({ length: Math.max(5, SEEDS.length / 10) }, (_, seed) => seed);
  let failed = 0;
  for (const seed of seeds) {
    const faults = await simulate(new World(stage, seed, pullingByTime(stage)));
    if (faults.some((fault) => /^(lost|diverged)/.test(fault))) failed++;
  }
  if (process.env.SYNC_SEEDS)
    console.log(`Pulling by time lost an edit or diverged in ${failed} of ${seeds.length} seeds`);
  expect(failed).toBeGreaterThan(0);
});
