import { loadCustomServerUrl, loadSession, type Session } from './account-storage.ts';
import { serverUrlSchema } from './server-url.ts';
import type { AccountState, RemoteClientOptions, RemoteDeviceRecord } from './types.ts';

export interface AccountData {
  customServerUrl: string | null;
  session: Session | null;
  isSessionExpired: boolean;
  devices: RemoteDeviceRecord[] | null;
  /** Null while signaling is disconnected. */
  onlineDeviceIds: string[] | null;
}

/** The account data in memory, from which the public `AccountState` is derived. */
export interface AccountStore {
  readonly defaultServerUrl: string | null;
  getSession(): Session | null;
  isCurrentSession(session: Session): boolean;
  getDevices(): RemoteDeviceRecord[] | null;
  getState(): AccountState;
  update(changes: Partial<AccountData>): void;
}

function toAccountState(data: AccountData, defaultServerUrl: string | null): AccountState {
  const onlineDeviceIds = new Set(data.onlineDeviceIds);
  return {
    serverUrl: data.customServerUrl ?? defaultServerUrl,
    isCustomServer: data.customServerUrl !== null,
    account: data.session && { userId: data.session.userId, email: data.session.email },
    isSessionExpired: data.isSessionExpired,
    isSignalingConnected: data.onlineDeviceIds !== null,
    devices: data.devices?.map((device) => ({ ...device, isOnline: onlineDeviceIds.has(device.deviceId) })) ?? null,
  };
}

/** An invalid address is reported and ignored, so that local transfers still work. */
function parseDefaultServerUrl({ defaultServerUrl, onError }: RemoteClientOptions): string | null {
  if (!defaultServerUrl) return null;
  const result = serverUrlSchema.safeParse(defaultServerUrl);
  if (!result.success) onError(new Error(`defaultServerUrl "${defaultServerUrl}" is invalid`, { cause: result.error }));
  return result.data ?? null;
}

export async function loadAccountStore(options: RemoteClientOptions): Promise<AccountStore> {
  const defaultServerUrl = parseDefaultServerUrl(options);
  const [customServerUrl, storedSession] = await Promise.all([
    loadCustomServerUrl(options.adapters.keyValueStore),
    loadSession(options.adapters.secureStore),
  ]);
  const session = storedSession?.serverUrl === (customServerUrl ?? defaultServerUrl) ? storedSession : null;
  let data: AccountData = { customServerUrl, session, isSessionExpired: false, devices: null, onlineDeviceIds: null };
  let state = toAccountState(data, defaultServerUrl);

  return {
    defaultServerUrl,
    getSession: () => data.session,
    isCurrentSession: ({ sessionToken }) => data.session?.sessionToken === sessionToken,
    getDevices: () => data.devices,
    getState: () => state,
    update(changes) {
      data = { ...data, ...changes };
      state = toAccountState(data, defaultServerUrl);
      options.onChange(state);
    },
  };
}
