import {
  DEFAULT_PORT,
  deviceNameSchema,
  EngineError,
  formatPairingUrl,
  type AccountState,
  type DeviceSummary,
  type Engine,
  type EngineEvents,
  type NetworkStatus,
  type Peer,
  type Settings,
} from '@crosslane/core';
import { EventEmitter } from 'eventemitter3';
import type { FakeEnvironment } from '../create-fakes.ts';
import { SIGNED_OUT_ACCOUNT } from '../sample-data/account.ts';
import { LOCAL_DEVICE } from '../sample-data/devices.ts';
import { applyLocalPlatform, createFakeAccountService } from './fake-account.ts';
import { createFakeInbox, type FakeInboxControls, type FakeInboxState } from './fake-inbox.ts';
import { createFakePeerService } from './fake-peers.ts';
import { createFakeTransfers, type FakeTransferControls, type FakeTransfersState } from './fake-transfers.ts';
import { createObservableValue } from './observable-value.ts';

export interface FakeEngineState extends FakeTransfersState, FakeInboxState {
  settings: Partial<Settings>;
  network: Partial<NetworkStatus>;
  account: Partial<AccountState>;
  peers: Peer[];
}

/** An in-memory engine. Nothing changes with time: the extra methods act for the peers and the network. */
export interface FakeEngine extends Engine, FakeTransferControls, FakeInboxControls {
  setPeers(peers: Peer[]): void;
  updateNetwork(changes: Partial<NetworkStatus>): void;
  updateAccount(changes: Partial<AccountState>): void;
}

const DEFAULT_SETTINGS: Settings = {
  deviceName: LOCAL_DEVICE.name,
  hasCompletedOnboarding: true,
  downloadLayout: 'per_transfer',
  outputDirectory: null,
  autoSaveToGallery: false,
  deleteAfterAutoSave: false,
  visibility: 'everyone',
};

export function createFakeEngine(state: Partial<FakeEngineState>, environment: FakeEnvironment): FakeEngine {
  const events = new EventEmitter<EngineEvents>();
  const device: DeviceSummary = { ...LOCAL_DEVICE, platform: environment.platform };
  const settings = createObservableValue({ ...DEFAULT_SETTINGS, ...state.settings }, (value) =>
    events.emit('settingsChanged', value),
  );
  const network = createObservableValue({ ...createWifiStatus(device), ...state.network }, (value) =>
    events.emit('networkChanged', value),
  );
  const account = createObservableValue({ ...SIGNED_OUT_ACCOUNT, ...state.account }, (value) =>
    events.emit('accountChanged', applyLocalPlatform(value, device)),
  );
  const peers = createObservableValue(state.peers ?? [], (value) => events.emit('peersChanged', value));
  const transfers = createFakeTransfers(state, events, peers.get, environment.getSampleMediaUri);
  const inbox = createFakeInbox(state, events, environment.getSampleMediaUri);

  return {
    ...transfers.controls,
    ...inbox.controls,
    transfers: transfers.service,
    inbox: inbox.service,
    peers: createFakePeerService(peers),
    account: createFakeAccountService(account, device),
    settings: {
      getSettings: settings.get,
      async updateSettings(changes) {
        const name = deviceNameSchema.safeParse(changes.deviceName ?? settings.get().deviceName);
        if (!name.success) throw new EngineError('invalid_input', 'deviceName is invalid', { cause: name.error });
        settings.set({ ...settings.get(), ...changes, deviceName: name.data });
      },
    },
    getLocalDevice() {
      const { fingerprint, ...summary } = device;
      return { ...summary, name: settings.get().deviceName, certFingerprint: fingerprint, keyPairRef: 'sample-key' };
    },
    getNetworkStatus: network.get,
    start: () => Promise.resolve(),
    refreshNetwork: () => Promise.resolve(),
    stop: () => Promise.resolve(),
    subscribe(eventName, listener) {
      const typedListener = listener as EventEmitter.EventListener<EngineEvents, typeof eventName>;
      events.on(eventName, typedListener);
      return () => void events.off(eventName, typedListener);
    },
    setPeers: peers.set,
    updateNetwork: (changes) => network.set({ ...network.get(), ...changes }),
    updateAccount: (changes) => account.set({ ...account.get(), ...changes }),
  };
}

function createWifiStatus(device: DeviceSummary): NetworkStatus {
  const lanAddresses = ['192.168.1.24'];
  const pairingUrl = formatPairingUrl({ ...device, addresses: lanAddresses, port: DEFAULT_PORT });
  return { lanAddresses, isCellular: false, port: DEFAULT_PORT, isLocalNetworkDenied: false, pairingUrl };
}
