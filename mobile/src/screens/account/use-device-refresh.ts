import { useEffect, useState } from 'react';
import { useEngine } from '../../app-context.tsx';
import { useErrorMessage } from '../../hooks/use-error-message.ts';

interface DeviceRefresh {
  /** User-visible text of the failure, or null while loading and after success. */
  error: string | null;
  retryRefresh: () => void;
}

/** Reloads the account's devices on mount. */
export function useDeviceRefresh(): DeviceRefresh {
  const engine = useEngine();
  const getErrorMessage = useErrorMessage();
  const [error, setError] = useState<string | null>(null);

  useEffect(() => {
    if (error === null) engine.account.refreshDevices().catch((cause: unknown) => setError(getErrorMessage(cause)));
  }, [engine, error, getErrorMessage]);

  return { error, retryRefresh: () => setError(null) };
}
