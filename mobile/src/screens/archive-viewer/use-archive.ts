import { EngineError, type InboxEntry } from '@crosslane/core';
import { openArchive, type Archive } from '@crosslane/core/archive';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useAdapters, useEngine } from '../../app-context.tsx';
import { classifyError, type ArchiveFailure } from './archive-failure.ts';
import { useArchiveContext } from './use-archive-context.ts';

export type ArchiveState =
  | { status: 'loading' }
  | { status: 'locked' }
  | { status: 'failed'; failure: ArchiveFailure }
  | { status: 'open'; archive: Archive; password: string | null };

interface ArchiveLoader {
  entry: InboxEntry | null;
  state: ArchiveState;
  /** Opens an archive whose listing is encrypted. Resolves with false when `password` is wrong. */
  unlockArchive: (password: string) => Promise<boolean>;
  reloadArchive: () => void;
}

/** Lists the archive of an Inbox entry. Unmounting cancels the listing. */
export function useArchive(entryId: string): ArchiveLoader {
  const { inbox } = useEngine();
  const { logError } = useAdapters();
  const context = useArchiveContext();
  const [entry, setEntry] = useState<InboxEntry | null>(null);
  const [state, setState] = useState<ArchiveState>({ status: 'loading' });
  const controllerRef = useRef<AbortController>(null);

  const loadArchive = useCallback(
    (password: string | null): Promise<boolean> => {
      controllerRef.current?.abort();
      const { signal } = (controllerRef.current = new AbortController());
      return inbox
        .getEntry(entryId)
        .then(async (loadedEntry) => {
          if (!loadedEntry) throw new EngineError('not_found', `entryId ${entryId} does not exist`);
          setEntry(loadedEntry);
          setState({
            status: 'open',
            archive: await openArchive(context, loadedEntry, { password, signal }),
            password,
          });
          return true;
        })
        .catch((error: unknown) => {
          const outcome = classifyError(error, logError);
          if (outcome === 'wrong_password') return false;
          if (outcome === 'password_required') setState({ status: 'locked' });
          else if (outcome !== 'canceled') setState({ status: 'failed', failure: outcome });
          return true;
        });
    },
    [context, entryId, inbox, logError],
  );

  useEffect(() => {
    void loadArchive(null);
    return () => controllerRef.current?.abort();
  }, [loadArchive]);

  function reloadArchive(): void {
    setState({ status: 'loading' });
    void loadArchive(null);
  }

  return { entry, state, unlockArchive: loadArchive, reloadArchive };
}
