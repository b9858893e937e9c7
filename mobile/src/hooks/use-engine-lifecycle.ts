import type { Engine } from '@crosslane/core';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

interface EngineLifecycle {
  /** Null until the engine has loaded, and after it failed to start. */
  engine: Engine | null;
  /** True once any attempt has failed. */
  hasFailed: boolean;
  isLoading: boolean;
  retryStartup: () => void;
}

function waitForOnboarding(engine: Engine): Promise<void> {
  return new Promise((resolve) => {
    if (engine.settings.getSettings().hasCompletedOnboarding) return resolve();
    const unsubscribe = engine.subscribe('settingsChanged', ({ hasCompletedOnboarding }) => {
      if (!hasCompletedOnboarding) return;
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Loads the engine, starts it once onboarding is complete, refreshes its network in the foreground and stops it on
 * unmount. Starting earlier would raise the local network permission prompt before Welcome has explained it.
 */
export function useEngineLifecycle(
  loadEngine: () => Promise<Engine>,
  logError: (error: unknown) => void,
): EngineLifecycle {
  const [engine, setEngine] = useState<Engine | null>(null);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [failureCount, setFailureCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    let isStarted = false;
    let loadedEngine: Engine | null = null;

    async function stopEngine(): Promise<void> {
      const stopping = loadedEngine?.stop();
      loadedEngine = null;
      await stopping?.catch(logError);
    }

    async function startEngine(): Promise<void> {
      const nextEngine = await loadEngine();
      loadedEngine = nextEngine;
      if (!isCurrent) return stopEngine();
      setEngine(nextEngine);
      await waitForOnboarding(nextEngine);
      await nextEngine.start();
      isStarted = true;
    }

    startEngine().catch(async (error: unknown) => {
      logError(error);
      // The next attempt opens the same database, so Retry appears only after this one has closed it.
      await stopEngine();
      if (!isCurrent) return;
      setEngine(null);
      setFailureCount(attemptIndex + 1);
    });

    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active' && isStarted) loadedEngine?.refreshNetwork().catch(logError);
    });

    return () => {
      isCurrent = false;
      subscription.remove();
      void stopEngine();
    };
  }, [attemptIndex, loadEngine, logError]);

  return {
    engine,
    hasFailed: failureCount > 0,
    isLoading: engine === null && failureCount === attemptIndex,
    retryStartup: () => setAttemptIndex(failureCount),
  };
}
