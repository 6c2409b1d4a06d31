/** Phones get updates from their store. */
export function watchForUpdate(_onReady: (apply: () => void) => void): void {}
