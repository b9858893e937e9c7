import { useCallback, useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 250;

/** Returns the whole seconds until the timestamp `deadline`, and 0 when it is null or has passed. */
export function useSecondsUntil(deadline: number | null): number {
  const subscribe = useCallback(
    (onChange: () => void) => {
      if (deadline === null) return () => undefined;
      const timer = setInterval(() => {
        if (Date.now() >= deadline) clearInterval(timer);
        onChange();
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    [deadline],
  );
  return useSyncExternalStore(subscribe, () => Math.max(0, Math.ceil(((deadline ?? 0) - Date.now()) / 1_000)));
}
