import { ApiError, hasCode, TIMEOUT_MS } from '../api';

/** The size of the next request. It shrinks after a timeout, so that a slow link still gets somewhere. */
interface Pace {
  size(): number;
  /** `full` says whether the request used its whole size: only then does a quick answer argue for more. */
  run<T>(request: () => Promise<T>, full: (answer: T) => boolean): Promise<T>;
}

export const isTooLarge = (error: unknown): boolean => error instanceof ApiError && error.status === 413;

export function createPace(now: () => number, limits: { least: number; first: number; most: number }): Pace {
  let size = limits.first;
  let most = limits.most;
  return {
    size: () => size,
    async run(request, full) {
      const started = now();
      try {
        const answer = await request();
        if (full(answer) && now() - started < TIMEOUT_MS / 4) size = Math.min(most, size * 2);
        return answer;
      } catch (error) {
        if (hasCode(error, 'timeout') || isTooLarge(error)) size = Math.max(limits.least, Math.floor(size / 4));
        // A proxy's limit will not lift as a slow link may.
        if (isTooLarge(error)) most = size;
        throw error;
      }
    },
  };
}
