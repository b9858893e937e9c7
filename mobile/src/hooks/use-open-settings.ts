import { useAdapters } from '../app-context.tsx';
import type { Links } from '../platform/system.ts';
import { useRunAction } from './use-run-action.ts';

/** Returns a function that opens a page of the system settings and reports a failure in a toast. */
export function useOpenSettings(): (page: Parameters<Links['openSettings']>[0]) => void {
  const { links } = useAdapters();
  const runAction = useRunAction();
  return (page) => runAction(() => links.openSettings(page));
}
