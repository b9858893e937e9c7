import type { ArchiveContext } from '@crosslane/core/archive';
import { useMemo } from 'react';
import { useAdapters, useEngine } from '../../app-context.tsx';

export function useArchiveContext(): ArchiveContext {
  const { inbox } = useEngine();
  const { archives, crypto, fileSystem } = useAdapters();
  return useMemo(() => ({ crypto, fileSystem, inbox, reader: archives.reader }), [archives, crypto, fileSystem, inbox]);
}
