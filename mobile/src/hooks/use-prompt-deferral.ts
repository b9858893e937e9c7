import { useEffect } from 'react';
import { useStores } from '../app-context.tsx';

/**
 * Defers the incoming prompt while a modal that is not a route is open. On iOS, presenting a sheet dismisses such a
 * modal without any event, so a system picker would never resolve and a dialog could not be opened again.
 */
export function usePromptDeferral(isModalOpen: boolean): void {
  const { promptDeferralCount } = useStores();

  useEffect(() => {
    if (!isModalOpen) return;
    promptDeferralCount.setState((count) => count + 1);
    return () => promptDeferralCount.setState((count) => count - 1);
  }, [isModalOpen, promptDeferralCount]);
}
