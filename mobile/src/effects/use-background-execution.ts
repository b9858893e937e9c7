import type { Transfer } from '@crosslane/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAdapters, useStores } from '../app-context.tsx';
import { formatPercent, getPercentage } from '../format/counts.ts';
import { formatBytes } from '../format/sizes.ts';
import { useKeepAwake } from '../hooks/use-keep-awake.ts';
import type { TransfersState } from '../stores/transfers-state.ts';

/**
 * How long an interruption keeps the app running. A suspended app cannot reconnect, and Android does not let it start
 * background execution again.
 */
const INTERRUPTION_GRACE_MS = 120_000;

interface Workload {
  isConnected: boolean;
  transferCount: number;
  totalBytes: number;
  /** Rounded to whole percent, which limits the number of notification updates. */
  progress: number;
}

/** Keeps the screen awake and the app running in the background while a transfer needs it. */
export function useBackgroundExecution(): void {
  const { t } = useTranslation();
  const { backgroundExecution, logError } = useAdapters();
  const { isConnected, transferCount, totalBytes, progress } = useStore(useStores().transfers, useShallow(getWorkload));
  const isRunning = useDelayedReset(isConnected, INTERRUPTION_GRACE_MS) && transferCount > 0;
  useKeepAwake(isRunning);

  useEffect(() => {
    if (!isRunning) return;
    const title = t('transfers.notification.title', { count: transferCount });
    const description = t('files.progress', { done: formatPercent(progress), total: formatBytes(totalBytes) });
    backgroundExecution.setStatus({ title, description, progress }).catch(logError);
  }, [isRunning, transferCount, totalBytes, progress, backgroundExecution, logError, t]);

  useEffect(() => {
    if (!isRunning) return;
    return () => void backgroundExecution.setStatus(null).catch(logError);
  }, [isRunning, backgroundExecution, logError]);
}

function hasConnection({ state }: Transfer): boolean {
  return state === 'active' || state === 'awaiting_accept';
}

function getWorkload({ ongoing }: TransfersState): Workload {
  const transfers = Array.from(ongoing.values(), ({ transfer }) => transfer).filter(
    (transfer) => hasConnection(transfer) || transfer.state === 'interrupted',
  );
  const totalBytes = transfers.reduce((sum, transfer) => sum + transfer.totalBytes, 0);
  const doneBytes = transfers.reduce((sum, transfer) => sum + transfer.doneBytes, 0);
  return {
    isConnected: transfers.some(hasConnection),
    transferCount: transfers.length,
    totalBytes,
    progress: totalBytes === 0 ? 0 : getPercentage(doneBytes / totalBytes) / 100,
  };
}

/** Returns true while `isSet` is true, and for `delayMs` afterwards. */
function useDelayedReset(isSet: boolean, delayMs: number): boolean {
  const [wasSet, setWasSet] = useState(isSet);
  if (isSet && !wasSet) setWasSet(true);

  useEffect(() => {
    if (isSet || !wasSet) return;
    const timer = setTimeout(() => setWasSet(false), delayMs);
    return () => clearTimeout(timer);
  }, [isSet, wasSet, delayMs]);

  return wasSet;
}
