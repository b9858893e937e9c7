import type { InboxService } from '@crosslane/core';
import { useEffect, useReducer, useState } from 'react';
import { useAdapters, useEngine } from '../app-context.tsx';

/** A running transfer changes its group many times a second. */
const MIN_RELOAD_INTERVAL_MS = 400;

type InboxLoader<Data> = (inbox: InboxService) => Promise<Data>;

export interface InboxQuery<Data> {
  /** Undefined until the current `load` has resolved once. */
  data: Data | undefined;
  hasFailed: boolean;
  reload: () => void;
}

interface QueryResult<Data> {
  load: InboxLoader<Data>;
  data: Data | undefined;
  hasFailed: boolean;
}

/**
 * Runs `load`, which must be memoized, and reruns it when the group `groupId` (default: any group) changes. Changes
 * during a run, or shortly after one that a change caused, are coalesced into one further run.
 */
export function useInboxQuery<Data>(load: InboxLoader<Data>, groupId?: string): InboxQuery<Data> {
  const engine = useEngine();
  const { logError } = useAdapters();
  const [result, setResult] = useState<QueryResult<Data> | null>(null);
  const [reloadCount, reload] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    let isSubscribed = true;
    let isBusy = false;
    let isStale = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function runQuery(throttleMs: number): Promise<void> {
      isBusy = true;
      isStale = false;
      const nextResult = await load(engine.inbox).then(
        (data) => ({ load, data, hasFailed: false }),
        (error: unknown) => {
          logError(error);
          return { load, data: undefined, hasFailed: true };
        },
      );
      if (!isSubscribed) return;
      setResult(nextResult);
      timer = setTimeout(() => {
        isBusy = false;
        if (isStale) void runQuery(MIN_RELOAD_INTERVAL_MS);
      }, throttleMs);
    }

    void runQuery(0);
    const unsubscribe = engine.subscribe('inboxChanged', (changedGroupId) => {
      if (groupId !== undefined && groupId !== changedGroupId) return;
      if (isBusy) isStale = true;
      else void runQuery(MIN_RELOAD_INTERVAL_MS);
    });
    return () => {
      isSubscribed = false;
      clearTimeout(timer);
      unsubscribe();
    };
  }, [engine, load, groupId, logError, reloadCount]);

  const currentResult = result?.load === load ? result : null;
  return { data: currentResult?.data, hasFailed: currentResult?.hasFailed ?? false, reload };
}
