import type {
  AccountState,
  Engine,
  FileSelection,
  IncomingPrompt,
  NetworkStatus,
  Peer,
  Settings,
} from '@crosslane/core';
import { createStore, type StoreApi } from 'zustand';
import {
  applyTransferChange,
  applyTransferRemoval,
  createTransfersState,
  type TransfersState,
} from './transfers-state.ts';

export type OutgoingContent = { type: 'files'; selection: FileSelection } | { type: 'text'; text: string };

export interface AppStores {
  settings: StoreApi<Settings>;
  network: StoreApi<NetworkStatus>;
  peers: StoreApi<Peer[]>;
  account: StoreApi<AccountState>;
  prompts: StoreApi<IncomingPrompt[]>;
  transfers: StoreApi<TransfersState>;
  /** Shared or forwarded content that has no target yet. It can be too large for a route parameter. */
  draft: StoreApi<OutgoingContent | null>;
  /** The number of components that keep the screen awake. */
  keepAwakeCount: StoreApi<number>;
  /** The number of open dialogs and system pickers that defer the incoming prompt. */
  promptDeferralCount: StoreApi<number>;
}

export function createAppStores(engine: Engine): AppStores {
  return {
    settings: createStore(() => engine.settings.getSettings()),
    network: createStore(() => engine.getNetworkStatus()),
    peers: createStore(() => engine.peers.listPeers()),
    account: createStore(() => engine.account.getAccountState()),
    prompts: createStore(() => engine.transfers.listPrompts()),
    transfers: createStore(() => createTransfersState(engine.transfers.listTransfers())),
    draft: createStore<OutgoingContent | null>(() => null),
    keepAwakeCount: createStore(() => 0),
    promptDeferralCount: createStore(() => 0),
  };
}

/** Keeps `stores` equal to the engine's state. Returns the function that unsubscribes. */
export function connectStores(engine: Engine, stores: AppStores): () => void {
  // The engine may have changed since `createAppStores` read it.
  stores.settings.setState(engine.settings.getSettings(), true);
  stores.network.setState(engine.getNetworkStatus(), true);
  stores.peers.setState(engine.peers.listPeers(), true);
  stores.account.setState(engine.account.getAccountState(), true);
  stores.prompts.setState(engine.transfers.listPrompts(), true);
  stores.transfers.setState(createTransfersState(engine.transfers.listTransfers()), true);

  const unsubscribers = [
    engine.subscribe('settingsChanged', (settings) => stores.settings.setState(settings, true)),
    engine.subscribe('networkChanged', (status) => stores.network.setState(status, true)),
    engine.subscribe('peersChanged', (peers) => stores.peers.setState(peers, true)),
    engine.subscribe('accountChanged', (state) => stores.account.setState(state, true)),
    engine.subscribe('promptsChanged', (prompts) => stores.prompts.setState(prompts, true)),
    engine.subscribe('transferChanged', (transfer) =>
      stores.transfers.setState((state) => applyTransferChange(state, transfer)),
    ),
    engine.subscribe('transferRemoved', (transferId) =>
      stores.transfers.setState((state) => applyTransferRemoval(state, transferId)),
    ),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
