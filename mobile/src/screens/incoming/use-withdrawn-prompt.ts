import type { IncomingPrompt } from '@crosslane/core';
import { useEffect, useState } from 'react';
import { useEngine } from '../../app-context.tsx';

/** Long enough that a tap meant for the withdrawn prompt cannot accept the next one. */
const NOTICE_DURATION_MS = 2_000;

interface Withdrawal {
  withdrawnPrompt: IncomingPrompt | null;
  dismissWithdrawal: () => void;
}

/** Holds the prompt `currentTransferId` once its sender withdraws it, until it is dismissed or another one waits. */
export function useWithdrawnPrompt(currentTransferId: string | undefined): Withdrawal {
  const engine = useEngine();
  const [withdrawnPrompt, setWithdrawnPrompt] = useState<IncomingPrompt | null>(null);

  useEffect(
    () =>
      engine.subscribe('promptWithdrawn', (prompt) => {
        if (prompt.transferId === currentTransferId) setWithdrawnPrompt(prompt);
      }),
    [engine, currentTransferId],
  );

  useEffect(() => {
    if (withdrawnPrompt === null || currentTransferId === undefined) return;
    const timer = setTimeout(() => setWithdrawnPrompt(null), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [withdrawnPrompt, currentTransferId]);

  return { withdrawnPrompt, dismissWithdrawal: () => setWithdrawnPrompt(null) };
}
