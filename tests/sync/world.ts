import { randomUUID } from 'node:crypto';
import { client, PASSWORD } from '../../server/src/testing/client';
import { startServer, type TestServer } from '../../server/src/testing/start-server';
import { Ledger } from './ledger';

export const MINUTE = 60_000;
export const YEAR = 365 * 24 * 60 * MINUTE;

/** The real server on a clock that the simulation moves, so that a seed always plays out the same way. */
export async function startStage(env = {}) {
  const clock = { now: Date.parse('2026-04-01T00:00:00Z') };
  return { clock, server: await startServer({ env, clock: () => clock.now }) };
}
export type Stage = Awaited<ReturnType<typeof startStage>>;

/** One student's run: the dice, the true time, and the record of what was really done. */
export class World {
  readonly credentials = { email: `${randomUUID()}@example.com`, password: PASSWORD };
  readonly ledger = new Ledger();
  readonly server: TestServer;
  /** What happened, for the failure message. */
  readonly story: string[] = [];
  /** How often each kind of event happened, to show that the run met them. */
  readonly seen: Record<string, number> = {};
  /** While false, the network loses nothing and nothing happens during a request. */
  stormy = true;
  /** Runs while a request is in flight. */
  meanwhile: () => Promise<void> = async () => {};
  private state: number;

  constructor(
    readonly stage: Stage,
    seed: number,
    /** Lets a test put a faulty server in front of the real one. */
    readonly fetch: typeof globalThis.fetch = stage.server.fetch,
  ) {
    this.server = stage.server;
    this.state = Math.imul(seed + 1, 0x9e3779b1) | 1;
  }

  get now() {
    return this.stage.clock.now;
  }

  pass(milliseconds: number) {
    this.stage.clock.now += milliseconds;
  }

  /** A whole number below `limit`, by xorshift. */
  below(limit: number) {
    this.state ^= this.state << 13;
    this.state ^= this.state >>> 17;
    this.state ^= this.state << 5;
    return Math.floor(((this.state >>> 0) / 2 ** 32) * limit);
  }

  chance(percent: number) {
    return this.below(100) < percent;
  }

  pick<T>(items: readonly T[]): T | undefined {
    return items[this.below(items.length)];
  }

  note(event: string, detail = '') {
    this.seen[event] = (this.seen[event] ?? 0) + 1;
    this.story.push(`${new Date(this.now).toISOString()} ${event} ${detail}`);
  }

  /** The account as the server has it, reached without the app's code. */
  async api() {
    const { accessToken } = await client(this.server).succeed('POST', '/auth/login', this.credentials);
    return client(this.server, accessToken);
  }
}
