import { randomUUID } from 'node:crypto';
import { allResults } from '@grade/domain/records/select';
import { createAccounts } from '../../app/src/data/accounts';
import { resultChanges } from '../../app/src/data/testing/sample-changes';
import { createTestDevice, whenReady } from '../../app/src/data/testing/test-device';
import { newEmail, PASSWORD } from '../../server/src/testing/client';
import type { Stage } from './world';

export const SUBJECTS = [randomUUID(), randomUUID()] as const;

type Intercept = (path: string, forward: () => Promise<Response>, init: RequestInit) => Promise<Response>;

/** A signed-in device whose requests a test can watch and meddle with. Without an address it registers. */
export async function connect({ server, clock }: Stage, email?: string) {
  const wire = { calls: [] as string[], intercept: undefined as Intercept | undefined };
  const device = createTestDevice({
    authProvider: undefined,
    now: () => clock.now,
    async fetch(url, init) {
      const { pathname, search } = new URL(url);
      wire.calls.push(pathname);
      clock.now += 10;
      if (!device.network.isOnline()) throw new TypeError('offline');
      const forward = () => server.fetch(url, init);
      return wire.intercept ? wire.intercept(pathname + search, forward, init) : forward();
    },
  });
  const credentials = { email: email ?? newEmail(), password: PASSWORD };
  const self = {
    wire,
    device,
    credentials,
    accounts: createAccounts(device),
    state: () => self.accounts.state.getState(),
    session: () => whenReady(self.accounts),
    sync: async () => (await self.session()).sync.run(),
    status: async () => (await self.session()).sync.status.getState(),
    library: async () => (await self.session()).workspace.library.getState(),
    resultNames: async () => allResults(await self.library()).map(({ data }) => data.name),
    async saveResult(name: string, raw = 70, id = randomUUID()) {
      clock.now += 1000;
      await (await self.session()).workspace.write(resultChanges(id, SUBJECTS, raw, name));
      return id;
    },
    /** Also waits for a sign-out that is under way. */
    async restart() {
      await self.accounts.close();
      self.accounts = createAccounts(device);
    },
  };
  await (email ? self.accounts.signIn(credentials) : self.accounts.register(credentials));
  return self;
}
