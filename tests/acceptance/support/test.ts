import { type BrowserContext, type BrowserContextOptions, test as base, expect, type Page } from '@playwright/test';
import { type RunningServer, runServer } from '../../support/run-server';

export { expect };

/** Chromium itself logs this for a request made offline or answered with an error, which tests bring about. */
const BROWSERS_OWN = /^Failed to load resource: (net::ERR_|the server responded with a status of (?!404|500))/;

/** Gathers what no test may cause: a console error, an uncaught exception, a request that leaves this machine. */
function watch(context: BrowserContext, faults: string[]) {
  context.on('console', (message) => {
    if (message.type() === 'error' && !BROWSERS_OWN.test(message.text())) faults.push(message.text());
  });
  context.on('weberror', (error) => faults.push(error.error().stack ?? error.error().message));
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && !['127.0.0.1', 'localhost'].includes(hostname)) faults.push(request.url());
  });
}

interface Fixtures {
  /** A test that causes a fault on purpose empties this list. */
  faults: string[];
  /** Another device: a page with storage of its own. */
  newDevice(options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures, { server: RunningServer }>({
  server: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await runServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  faults: [
    async ({ context }, use) => {
      const faults: string[] = [];
      watch(context, faults);
      await use(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
  newDevice: async ({ browser, baseURL, faults }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext({ baseURL, ...options });
      contexts.push(context);
      watch(context, faults);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
