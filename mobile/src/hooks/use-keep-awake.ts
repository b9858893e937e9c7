import { useEffect } from 'react';
import { useAdapters, useStores } from '../app-context.tsx';

/** Keeps the screen awake while any caller passes true. */
export function useKeepAwake(isActive: boolean): void {
  const { keepAwake, logError } = useAdapters();
  const { keepAwakeCount } = useStores();

  useEffect(() => {
    if (!isActive) return;

    function changeCount(delta: number): void {
      keepAwakeCount.setState((count) => count + delta);
      keepAwake.setKeepAwake(keepAwakeCount.getState() > 0).catch(logError);
    }

    changeCount(1);
    return () => changeCount(-1);
  }, [isActive, keepAwake, keepAwakeCount, logError]);
}
