import { Workbox } from 'workbox-window';

const CHECK_EVERY_MS = 60 * 60_000;

/**
 * Caches the app for offline use. A new version waits until it is whole and the student accepts it or closes the
 * app, so a running page never mixes two versions.
 */
export function watchForUpdate(onReady: (apply: () => void) => void): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const workbox = new Workbox('/sw.js');
  workbox.addEventListener('waiting', () =>
    onReady(() => {
      workbox.addEventListener('controlling', () => location.reload());
      workbox.messageSkipWaiting();
    }),
  );
  // Both fail while offline, and are tried again at the next start or check.
  workbox.register().catch(() => {});
  setInterval(() => workbox.update().catch(() => {}), CHECK_EVERY_MS);
}
