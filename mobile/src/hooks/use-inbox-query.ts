import type { InboxService } from '@crosslane/core';
import { useEffect, useReducer, useState } from 'react';
import { useAdapters, useEngine } from '../app-context.tsx';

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
 * during a run cause one further run.
 */
export function useInboxQuery<Data>(load: InboxLoader<Data>, groupId?: string): InboxQuery<Data> {
  const engine = useEngine();
  const { logError } = useAdapters();
  const [result, setResult] = useState<QueryResult<Data> | null>(null);
  const [reloadCount, reload] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    let isSubscribed = true;
    let isRunning = false;
    let isStale = false;

    async function runQuery(): Promise<void> {
      isStale = true;
      if (isRunning) return;
      isRunning = true;
      while (isStale && isSubscribed) {
        isStale = false;
        try {
          const data = await load(engine.inbox);
          if (isSubscribed) setResult({ load, data, hasFailed: false });
        } catch (error) {
          logError(error);
          if (isSubscribed) setResult({ load, data: undefined, hasFailed: true });
        }
      }
      isRunning = false;
    }

    void runQuery();
    const unsubscribe = engine.subscribe('inboxChanged', (changedGroupId) => {
      if (groupId === undefined || groupId === changedGroupId) void runQuery();
    });
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }, [engine, load, groupId, logError, reloadCount]);

  const currentResult = result?.load === load ? result : null;
  return { data: currentResult?.data, hasFailed: currentResult?.hasFailed ?? false, reload };
}
