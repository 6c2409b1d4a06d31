import { useCallback, useSyncExternalStore } from 'react';
import { useIsForeground } from '../../platform/foreground';
import { useInFront } from '../../ui/use-in-front';

const SECOND_MS = 1000;
const startOfThisSecond = (): number => Date.now() - (Date.now() % SECOND_MS);

/**
 * The device's time in milliseconds, redrawing its caller on each second while that is on view. The clock is read
 * afresh and each wait is aimed at the next second, so neither a late timer nor sleep leaves an error behind.
 */
export function useNow(): number {
  const inFront = useInFront();
  const visible = useIsForeground() && inFront;
  const subscribe = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const tick = (): void => {
        timer = setTimeout(tick, SECOND_MS - (Date.now() % SECOND_MS));
        notify();
      };
      if (visible) tick();
      return () => clearTimeout(timer);
    },
    [visible],
  );
  return useSyncExternalStore(subscribe, startOfThisSecond);
}
