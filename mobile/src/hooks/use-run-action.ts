import { useCallback } from 'react';
import { toast } from 'sonner-native';
import { useErrorMessage } from './use-error-message.ts';

/** Returns a function that starts an asynchronous action and reports its rejection in a toast. */
export function useRunAction(): (action: () => Promise<unknown>) => void {
  const getErrorMessage = useErrorMessage();
  return useCallback(
    (action) => {
      action().catch((error: unknown) => toast.error(getErrorMessage(error)));
    },
    [getErrorMessage],
  );
}
