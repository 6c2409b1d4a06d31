export type SerialQueue = <T>(job: () => Promise<T>) => Promise<T>;

/** Runs jobs one at a time, in order. A failed job fails only its own caller. */
export function createSerialQueue(): SerialQueue {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}
