import { useEffect, useReducer, useState } from 'react';
import { useAdapters } from '../../app-context.tsx';

interface AsyncValue<Value> {
  /** Undefined until `load` has resolved. */
  value: Value | undefined;
  hasFailed: boolean;
  reload: () => void;
}

/** Runs `load`, which must be memoized, on mount and on each `reload`. */
export function useAsyncValue<Value>(load: () => Promise<Value>): AsyncValue<Value> {
  const { logError } = useAdapters();
  const [result, setResult] = useState<Omit<AsyncValue<Value>, 'reload'>>({ value: undefined, hasFailed: false });
  const [reloadCount, reload] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (value) => {
        if (isCurrent) setResult({ value, hasFailed: false });
      },
      (error: unknown) => {
        logError(error);
        if (isCurrent) setResult({ value: undefined, hasFailed: true });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [load, logError, reloadCount]);

  return { ...result, reload };
}
