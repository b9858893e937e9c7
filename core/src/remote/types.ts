import type { EngineAdapters, TlsConnection } from '../adapters/index.ts';
import type { DevicePlatform, FormFactor, LocalDevice } from '../identity/device.ts';

export interface RemoteDeviceRecord {
  deviceId: string;
  userId: string;
  name: string;
  platform: DevicePlatform;
  formFactor: FormFactor;
  fingerprint: string;
  /** ISO 8601. */
  lastSeenAt: string;
}

export interface LinkedDevice extends RemoteDeviceRecord {
  isOnline: boolean;
}

export interface AccountState {
  /** Null when the build has no server address and the user has set none. */
  serverUrl: string | null;
  isCustomServer: boolean;
  account: { userId: string; email: string } | null;
  /** True from a 401 that cleared the session until the next sign-in. */
  isSessionExpired: boolean;
  isSignalingConnected: boolean;
  /** The account's devices, including this one. Null when signed out and until the first load. */
  devices: LinkedDevice[] | null;
}

/** Methods reject with `EngineError`. */
export interface AccountService {
  getAccountState(): AccountState;
  /** Signs out first when the address changes. Null restores the build's address. */
  setServerUrl(serverUrl: string | null): Promise<void>;
  requestCode(email: string): Promise<void>;
  /** Signs in and registers this device. */
  verifyCode(email: string, code: string): Promise<void>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  refreshDevices(): Promise<void>;
  renameDevice(deviceId: string, name: string): Promise<void>;
  unlinkDevice(deviceId: string): Promise<void>;
}

export interface RemoteClientOptions {
  adapters: EngineAdapters;
  defaultServerUrl: string | null;
  /** False opens tunnels but accepts none, and does not make this device appear online. */
  isReceivingEnabled: boolean;
  /** The delay before the first signaling reconnection; default 2 s. */
  initialRetryDelayMs?: number;
  getLocalDevice: () => LocalDevice;
  /** Stores the name that another device gave this one. `getLocalDevice` returns it afterwards. */
  renameLocalDevice: (name: string) => Promise<void>;
  /** Receives the TLS connection that the linked device `deviceId` opened through a tunnel. */
  onConnection: (connection: TlsConnection, deviceId: string) => void;
  onChange: (state: AccountState) => void;
  onError: (error: unknown) => void;
}

/** The engine's view of the remote route. */
export interface RemoteClient extends AccountService {
  /** Connects signaling while signed in, or reconnects at once if it is down. Does not wait for the server. */
  start(): void;
  stop(): Promise<void>;
  /** Opens a tunnel to the device and completes TLS inside it. Closing the connection closes the tunnel. */
  connectToDevice(deviceId: string): Promise<TlsConnection>;
  /** Sends this device's current name to the registry, now or once the server is reachable. Never rejects. */
  publishLocalDevice(): Promise<void>;
}
