import {
  extractArchive,
  getFileTotals,
  type Archive,
  type ArchiveNode,
  type ArchiveSelection,
  type FileTotals,
} from '@crosslane/core/archive';
import { useEffect, useRef, useState } from 'react';
import { useAdapters } from '../../app-context.tsx';
import { useKeepAwake } from '../../hooks/use-keep-awake.ts';
import { classifyError, type ArchiveFailure } from './archive-failure.ts';
import { useArchiveContext } from './use-archive-context.ts';

const PROGRESS_INTERVAL_MS = 100;

type ExtractionState =
  | { status: 'idle' }
  | { status: 'locked'; nodes: readonly ArchiveNode[] }
  | { status: 'running'; totals: FileTotals; doneBytes: number; isCanceling: boolean }
  | { status: 'completed'; totals: FileTotals; groupId: string }
  | { status: 'failed'; failure: ArchiveFailure };

interface Extraction {
  state: ExtractionState;
  startExtraction: (nodes: readonly ArchiveNode[]) => void;
  /** The state stays `locked` until the first bytes are extracted. Resolves with false when `password` is wrong. */
  unlockExtraction: (nodes: readonly ArchiveNode[], password: string) => Promise<boolean>;
  /** Cancels a running extraction, or leaves any other state. */
  resetExtraction: () => void;
}

/** Runs one extraction at a time, and reuses a password that worked. Unmounting cancels the extraction. */
export function useExtraction(
  archive: Archive,
  listingPassword: string | null,
  selection: ArchiveSelection,
): Extraction {
  const context = useArchiveContext();
  const { haptics, logError } = useAdapters();
  const [state, setState] = useState<ExtractionState>({ status: 'idle' });
  const passwordRef = useRef(listingPassword);
  const controllerRef = useRef<AbortController>(null);

  // A new selection dismisses the result of the previous extraction.
  const [previousSelection, setPreviousSelection] = useState(selection);
  if (selection !== previousSelection) {
    setPreviousSelection(selection);
    if (state.status === 'completed' || state.status === 'failed') setState({ status: 'idle' });
  }

  useKeepAwake(state.status === 'running');
  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Resolves with false when the password was refused before any progress. */
  async function runExtraction(nodes: readonly ArchiveNode[], password: string | null): Promise<boolean> {
    controllerRef.current?.abort();
    const { signal } = (controllerRef.current = new AbortController());
    const totals = getFileTotals(nodes);
    let lastProgressAt = 0;

    function onProgress(doneBytes: number): void {
      if (doneBytes === 0 || signal.aborted || Date.now() - lastProgressAt < PROGRESS_INTERVAL_MS) return;
      lastProgressAt = Date.now();
      setState({ status: 'running', totals, doneBytes, isCanceling: false });
    }

    try {
      const group = await extractArchive(context, archive, nodes, { password, signal, onProgress });
      passwordRef.current = password;
      haptics.playFeedback('success');
      setState({ status: 'completed', totals, groupId: group.id });
    } catch (error) {
      const outcome = classifyError(error, logError);
      if (outcome === 'wrong_password') passwordRef.current = null;
      if (outcome === 'password_required' || (outcome === 'wrong_password' && lastProgressAt === 0)) return false;
      if (outcome === 'canceled') {
        if (controllerRef.current.signal === signal) setState({ status: 'idle' });
      } else {
        haptics.playFeedback('error');
        setState({ status: 'failed', failure: outcome });
      }
    }
    return true;
  }

  function startExtraction(nodes: readonly ArchiveNode[]): void {
    setState({ status: 'running', totals: getFileTotals(nodes), doneBytes: 0, isCanceling: false });
    void runExtraction(nodes, passwordRef.current).then((isPasswordAccepted) => {
      if (!isPasswordAccepted) setState({ status: 'locked', nodes });
    });
  }

  function resetExtraction(): void {
    controllerRef.current?.abort();
    setState((current) => (current.status === 'running' ? { ...current, isCanceling: true } : { status: 'idle' }));
  }

  return { state, startExtraction, unlockExtraction: runExtraction, resetExtraction };
}
