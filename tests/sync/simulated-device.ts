import type { Change } from '@grade/domain/records/change';
import type { AnyRecord } from '@grade/domain/records/record';
import type { Ready } from '../../app/src/data/account-state';
import { type Accounts, createAccounts } from '../../app/src/data/accounts';
import { createTestDevice, type TestDevice, whenReady } from '../../app/src/data/testing/test-device';
import type { Edit } from './ledger';
import type { World } from './world';

export const keyOf = ({ type, id }: { type: string; id: string }) => `${type}/${id}`;

/** The app's real data layer, on a bad network and with a clock that may be wrong. */
export class SimulatedDevice {
  readonly device: TestDevice;
  accounts: Accounts;
  /** In the middle of a request. */
  busy = false;
  private skew = 0;
  /** Whether the device has compared its clock with the server's since the clock last jumped. */
  private knowsTime = true;
  /** How far out its corrected clock can be: the length of the sync that corrected it. */
  private blur = 0;
  private lastContact = 0;
  private undated: Edit[] = [];

  constructor(
    private readonly world: World,
    readonly name: string,
  ) {
    this.device = createTestDevice({
      authProvider: undefined,
      now: () => world.now + this.skew,
      fetch: (url, init) => this.travel(url, init),
    });
    this.accounts = createAccounts(this.device);
  }

  get session(): Ready | undefined {
    const state = this.accounts.state.getState();
    return state.phase === 'ready' ? state : undefined;
  }

  private async travel(url: string, init: RequestInit): Promise<Response> {
    const { world } = this;
    const path = new URL(url).pathname;
    if (!this.device.network.isOnline()) throw new TypeError('offline');
    // The app does not wait for a logout, so dice thrown for it would make the order of events a race.
    if (path === '/auth/logout') return world.fetch(url, init);

    const mishap = async (lost: string) => {
      world.pass(1 + world.below(40));
      if (!world.stormy) return;
      if (world.chance(15)) await world.meanwhile();
      if (!world.chance(6)) return;
      world.note(lost, `${this.name} ${path}`);
      throw new TypeError(lost);
    };
    await mishap('lost request');
    // Small pages, so that a pull can break off half-way.
    const response = await world.fetch(url.replace(/limit=\d+/, `limit=${world.chance(30) ? 3 : 1000}`), init);
    if (path === '/sync/pull' && response.ok && (await response.clone().json()).reset) world.note('reset', this.name);
    await mishap('lost reply');
    return response;
  }

  setClock(skew: number) {
    this.skew = skew;
    this.knowsTime = false;
  }

  async signIn() {
    await this.accounts.signIn(this.world.credentials).catch(() => {});
  }

  async sync(run = (session: Ready) => session.sync.run()) {
    const started = this.world.now;
    const undated = [...this.undated];
    const { session } = this;
    const done = session && (await run(session));
    if (done) {
      for (const edit of undated) edit.latest = this.world.now;
      this.undated = this.undated.filter((edit) => !undated.includes(edit));
      this.blur = this.knowsTime ? Math.min(this.blur, this.world.now - started) : this.world.now - started;
      this.knowsTime = true;
      this.lastContact = started;
    } else if (session?.sync.status.getState().problem === 'invalid_token') {
      this.world.note('refused token', this.name);
      await this.restart();
    }
    await this.reportReplaced();
    return done;
  }

  /** The list goes with the database at a sign-out, so the oracle is shown it after each sync. */
  private async reportReplaced() {
    for (const { body } of await this.query('SELECT body FROM replaced')) {
      const record = JSON.parse(body as string);
      this.world.ledger.offer(keyOf(record), record);
    }
  }

  async signOut() {
    const { sync } = this.session!;
    const before = sync.status.getState();
    const left = await this.sync(({ signOut }) => signOut());
    const { waiting, rejected, replaced, problem } = sync.status.getState();
    if (problem && waiting + rejected === 0) this.world.note('sign-out tried offline', this.name);
    if (replaced > before.replaced) this.world.note('edit replaced during a sign-out', this.name);
    if (left) {
      this.knowsTime = this.skew === 0;
      this.lastContact = 0;
    }
    return left;
  }

  async restart() {
    await this.accounts.close();
    this.accounts = createAccounts(this.device);
    if (this.accounts.state.getState().phase === 'opening') await whenReady(this.accounts);
  }

  /** The record as the screens see it. */
  shown(type: string, id: string): AnyRecord | undefined {
    return this.allShown().find((record) => record.type === type && record.id === id);
  }

  allShown(): AnyRecord[] {
    const { scoresByResult, ...shelves } = this.session!.workspace.library.getState();
    return [...Object.values(shelves), ...scoresByResult.values()].flatMap((shelf): AnyRecord[] => [...shelf.values()]);
  }

  async allStored(): Promise<AnyRecord[]> {
    return (await this.query('SELECT body FROM records')).map(({ body }) => JSON.parse(body as string));
  }

  private async query(sql: string) {
    const [name] = this.device.databases.names();
    return name ? (await this.device.databases.open(name)).execute(sql) : [];
  }

  /** Saves as an editor does, and tells the oracle what should come of it. */
  async save(changes: readonly Change[]) {
    const { world } = this;
    world.pass(1 + world.below(500));
    const edits = changes.map((change): Edit => {
      const over = this.shown(change.type, change.id);
      const newerField = over?.data.mood === undefined ? {} : { mood: over.data.mood };
      const wrote =
        change.kind === 'put'
          ? { deleted: false, data: { ...newerField, ...change.data } }
          : { ...over!, deleted: true };
      world.story.push(`  ${this.name} ${keyOf(change)} ${wrote.deleted ? 'deleted' : JSON.stringify(wrote.data)}`);
      const [earliest, latest] = this.knowsTime
        ? [world.now - this.blur, world.now + this.blur]
        : [this.lastContact, Number.POSITIVE_INFINITY];
      return { key: keyOf(change), over, wrote, earliest, latest };
    });
    await this.session!.workspace.write(changes);
    for (const edit of edits.filter(({ key }) => !world.ledger.invalid.has(key))) world.ledger.edited(edit);
    if (!this.knowsTime) this.undated.push(...edits);
  }
}
