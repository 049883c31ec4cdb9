import { useCallback, useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

/** Returns the whole seconds left until `deadline`, a `Date.now()` value; 0 once it has passed or if it is null. */
export function useCountdown(deadline: number | null): number {
  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      const timer = deadline === null ? undefined : setInterval(onTick, TICK_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    [deadline],
  );
  return useSyncExternalStore(subscribeToTicks, () =>
    deadline === null ? 0 : Math.max(0, Math.ceil((deadline - Date.now()) / 1000)),
  );
}
