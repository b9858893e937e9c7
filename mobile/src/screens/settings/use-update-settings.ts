import type { Settings } from '@crosslane/core';
import { useEngine } from '../../app-context.tsx';
import { useRunAction } from '../../hooks/use-run-action.ts';

/** Returns a function that saves `changes` and reports a failure in a toast. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const engine = useEngine();
  const runAction = useRunAction();
  return (changes) => runAction(() => engine.settings.updateSettings(changes));
}
