import type {
  AccountState,
  DeviceSummary,
  IncomingPrompt,
  NetworkStatus,
  Peer,
  Settings,
  Transfer,
} from '@crosslane/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useEngine, useStores } from '../app-context.tsx';
import type { OutgoingContent } from './app-stores.ts';
import { listActiveTransfers } from './transfers-state.ts';

const NO_SPEED_SAMPLES: readonly number[] = [];

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useStores().settings, (settings) => settings[key]);
}

export function useLocalDevice(): DeviceSummary {
  const engine = useEngine();
  const name = useSetting('deviceName');
  return useMemo(() => {
    const { id, platform, formFactor, certFingerprint } = engine.getLocalDevice();
    return { id, name, platform, formFactor, fingerprint: certFingerprint };
  }, [engine, name]);
}

export function useNetworkStatus(): NetworkStatus {
  return useStore(useStores().network);
}

export function usePeers(): Peer[] {
  return useStore(useStores().peers);
}

export function usePeer(peerId: string): Peer | undefined {
  return useStore(useStores().peers, (peers) => peers.find((peer) => peer.id === peerId));
}

export function useIsPeerOnline(peerId: string): boolean {
  return useStore(useStores().peers, (peers) => peers.some((peer) => peer.id === peerId && peer.route !== null));
}

export function useAccountState(): AccountState {
  return useStore(useStores().account);
}

export function usePrompts(): IncomingPrompt[] {
  return useStore(useStores().prompts);
}

export function useIsPromptDeferred(): boolean {
  return useStore(useStores().promptDeferralCount, (count) => count > 0);
}

export function useDraft(): OutgoingContent | null {
  return useStore(useStores().draft);
}

/** Returns the transfer with its current progress. */
export function useTransfer(transferId: string): Transfer | undefined {
  return useStore(
    useStores().transfers,
    ({ ongoing, history }) => ongoing.get(transferId)?.transfer ?? history.get(transferId),
  );
}

/** Returns every transfer, newest first. Progress does not update the result: rows read it with `useTransfer`. */
export function useTransferHistory(): ReadonlyMap<string, Transfer> {
  return useStore(useStores().transfers, ({ history }) => history);
}

/** Returns the transfer as of its last state change, for a component that shows no progress. */
export function useTransferSnapshot(transferId: string): Transfer | undefined {
  return useStore(useStores().transfers, ({ history }) => history.get(transferId));
}

export function useSpeedSamples(transferId: string): readonly number[] {
  return useStore(useStores().transfers, ({ ongoing }) => ongoing.get(transferId)?.speedSamples ?? NO_SPEED_SAMPLES);
}

/** Returns the number of unfinished transfers, counting a batch once. */
export function useOngoingTransferCount(): number {
  return useStore(
    useStores().transfers,
    ({ ongoing }) => new Set(Array.from(ongoing.values(), ({ transfer }) => transfer.batchId ?? transfer.id)).size,
  );
}

export function useActivePeerTransfer(peerId: string): Transfer | undefined {
  return useStore(useStores().transfers, (state) =>
    listActiveTransfers(state).find((transfer) => transfer.peerId === peerId),
  );
}
