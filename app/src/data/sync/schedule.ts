import type { Device } from '../device';
import type { Sync } from './create-sync';

const AFTER_WRITE_MS = 400;
/** With its jitter and the writer's delay, this shows a change on an open second device within 15 s. */
const POLL_MS = 10_000;
const FIRST_RETRY_MS = 2000;
const RETRY_MAX_MS = 120_000;

export interface Schedule {
  wrote(): void;
  stop(): void;
}

/** Syncs at the start, after a write, on reconnecting, on coming to the front, and on a timer while in front. */
export function scheduleSync(
  sync: Pick<Sync, 'run' | 'status'>,
  { network, foreground }: Pick<Device, 'network' | 'foreground'>,
): Schedule {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  function runIn(delay: number): void {
    clearTimeout(timer);
    if (!stopped && network.isOnline()) timer = setTimeout(run, delay);
  }

  async function run(): Promise<void> {
    timer = undefined;
    failures = (await sync.run()) ? 0 : failures + 1;
    if (timer !== undefined || !(foreground.isActive() || sync.status.getState().waiting > 0)) return;
    // The jitter keeps devices that failed together from coming back together.
    if (failures === 0) runIn(POLL_MS * (0.8 + 0.4 * Math.random()));
    else runIn(Math.min(RETRY_MAX_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (0.5 + 0.5 * Math.random()));
  }

  const subscriptions = [
    network.subscribe(() => {
      sync.status.setState({ online: network.isOnline() });
      failures = 0;
      runIn(0);
    }),
    foreground.subscribe(() => {
      // On the way out too, since a phone soon stops the timers of an app in the background.
      if (foreground.isActive() || sync.status.getState().waiting > 0) runIn(0);
    }),
  ];
  runIn(0);

  return {
    wrote: () => runIn(AFTER_WRITE_MS),
    stop() {
      stopped = true;
      clearTimeout(timer);
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
