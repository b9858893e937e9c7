import type { NetworkState } from '../adapters/network.ts';
import type { DevicePlatform, FormFactor, LocalDevice } from '../identity/device.ts';
import type { InboxService } from '../inbox/types.ts';
import type { Peer, PeerService } from '../peers/types.ts';
import type { AccountService, AccountState } from '../remote/types.ts';
import type { Settings, SettingsService } from '../settings/types.ts';
import type { IncomingPrompt, Transfer, TransferItem, TransferService } from '../transfer/types.ts';
import type { Timing } from './timing.ts';

export interface NetworkStatus extends NetworkState {
  /** The listener's port, or null while not listening. */
  port: number | null;
  isLocalNetworkDenied: boolean;
  /** The content of this device's QR code, or null without a listener or a LAN address. */
  pairingUrl: string | null;
}

export interface EngineEvents {
  settingsChanged: (settings: Settings) => void;
  networkChanged: (status: NetworkStatus) => void;
  peersChanged: (peers: Peer[]) => void;
  accountChanged: (state: AccountState) => void;
  promptsChanged: (prompts: IncomingPrompt[]) => void;
  /** The sender canceled or disconnected before the user answered. */
  promptWithdrawn: (prompt: IncomingPrompt) => void;
  /** Fires at once for a new transfer or state, and at most 10 times a second for progress. */
  transferChanged: (transfer: Transfer, changedItems: TransferItem[]) => void;
  transferRemoved: (transferId: string) => void;
  /** Entries of the group were added, updated or deleted. The group may no longer exist. */
  inboxChanged: (groupId: string) => void;
}

export interface EngineOptions {
  /** The device name until the user sets one. */
  defaultName: string;
  platform: DevicePlatform;
  formFactor: FormFactor;
  /** The backend's address until the user sets one. */
  defaultServerUrl?: string;
  /** Preferred listener port; default 47810. An ephemeral port is bound when it is 0 or in use. */
  port?: number;
  /**
   * Default true. False neither listens nor touches incoming transfers, so that the engine can share its data
   * directory with a receiving process.
   */
  isReceivingEnabled?: boolean;
  /** Default true. False leaves the outgoing transfers of earlier runs untouched. */
  isOutgoingResumeEnabled?: boolean;
  timing?: Partial<Timing>;
  /** Receives unexpected errors of background work. Network failures and faulty peers are expected. */
  onError: (error: unknown) => void;
}

export interface Engine {
  readonly settings: SettingsService;
  readonly peers: PeerService;
  readonly transfers: TransferService;
  readonly inbox: InboxService;
  readonly account: AccountService;
  getLocalDevice(): LocalDevice;
  getNetworkStatus(): NetworkStatus;
  /** Starts the listener, discovery, signaling and unfinished transfers. No network call precedes it. */
  start(): Promise<void>;
  /** Rebinds the listener, restarts discovery and retries interrupted transfers. Call it on foregrounding. */
  refreshNetwork(): Promise<void>;
  /** Closes every connection, saves progress and closes the database. The engine cannot be started again. */
  stop(): Promise<void>;
  /** Returns the function that unsubscribes. */
  subscribe<Name extends keyof EngineEvents>(eventName: Name, listener: EngineEvents[Name]): () => void;
}
