import pLimit from 'p-limit';
import { EngineError } from '../engine/engine-error.ts';
import { deviceNameSchema } from '../identity/device.ts';
import * as api from './account-api.ts';
import { codeSchema, emailSchema } from './account-schemas.ts';
import { replaceSession, saveCustomServerUrl, saveSession, type Session } from './account-storage.ts';
import type { AccountStore } from './account-store.ts';
import { createNameSync, toRegistration } from './name-sync.ts';
import { serverUrlSchema } from './server-url.ts';
import type { AccountService, RemoteClient, RemoteClientOptions } from './types.ts';

export interface AccountClient extends AccountService, Pick<RemoteClient, 'publishLocalDevice'> {
  /** Clears the session if the server answers 401. Never rejects. */
  checkSession(): Promise<void>;
  /** Gives this device the name that the latest device list has for it. Never rejects. */
  adoptRegistryName(): Promise<void>;
}

/** `onSessionChange` is called after each sign-in and sign-out. */
export function createAccountClient(
  options: RemoteClientOptions,
  store: AccountStore,
  onSessionChange: () => void,
): AccountClient {
  const { keyValueStore, secureStore } = options.adapters;
  const nameSync = createNameSync(options, store);
  const runSerially = pLimit(1);

  function getServerUrl(): string {
    const { serverUrl } = store.getState();
    if (serverUrl === null) throw new EngineError('server_not_configured', 'serverUrl is not set');
    return serverUrl;
  }

  function reportUnexpectedError(error: unknown): void {
    if (!(error instanceof EngineError)) options.onError(error);
  }

  function setSession(session: Session | null, isSessionExpired = false): void {
    store.update({ session, isSessionExpired, devices: null, onlineDeviceIds: null });
    onSessionChange();
  }

  async function clearSession(session: Session, reason: 'signed_out' | 'expired'): Promise<void> {
    if (store.isCurrentSession(session)) setSession(null, reason === 'expired');
    await replaceSession(secureStore, session, null);
  }

  async function runWithSession(operation: (session: Session) => Promise<unknown>): Promise<void> {
    const session = store.getSession();
    if (!session) throw new EngineError('unauthorized', 'no session is stored');
    try {
      await operation(session);
    } catch (error) {
      if (error instanceof EngineError && error.code === 'unauthorized') await clearSession(session, 'expired');
      throw error;
    }
  }

  /** True while this device revokes its own session. The signaling drop that follows is not an expiry. */
  let isRevoking = false;

  async function revokeSession(sendRequest: (session: Session) => Promise<void>): Promise<void> {
    isRevoking = true;
    try {
      await runWithSession(async (session) => {
        await sendRequest(session);
        await clearSession(session, 'signed_out');
      });
    } finally {
      isRevoking = false;
    }
  }

  function refreshDevices(): Promise<void> {
    return runWithSession(async (session) => {
      const previousDevices = store.getDevices();
      const devices = await api.listDevices(session);
      // A list that signaling delivered during the request may be newer than the response.
      const isSuperseded = store.getState().isSignalingConnected && store.getDevices() !== previousDevices;
      if (store.isCurrentSession(session) && !isSuperseded) store.update({ devices });
    });
  }

  /** Deletes the token first, so that signing out also works offline. */
  async function signOut(): Promise<void> {
    const session = store.getSession();
    if (!session) return;
    await clearSession(session, 'signed_out');
    await api.signOut(session).catch(reportUnexpectedError);
  }

  function runNameOperation(operation: (session: Session) => Promise<void>): Promise<void> {
    return runSerially(runWithSession, operation).catch(reportUnexpectedError);
  }

  return {
    getAccountState: () => store.getState(),
    signOut,
    refreshDevices,
    deleteAccount: () => revokeSession(api.deleteAccount),
    publishLocalDevice: () => runNameOperation(nameSync.publishName),
    adoptRegistryName: () => runNameOperation(nameSync.adoptName),

    async checkSession() {
      if (!isRevoking) await runWithSession(api.listDevices).catch(reportUnexpectedError);
    },

    async setServerUrl(address) {
      const serverUrl =
        address === null ? store.defaultServerUrl : api.parseOrThrow(serverUrlSchema, address, 'invalid_server_url');
      if (serverUrl !== store.getState().serverUrl) await signOut();
      const customServerUrl = serverUrl === store.defaultServerUrl ? null : serverUrl;
      await saveCustomServerUrl(keyValueStore, customServerUrl);
      store.update({ customServerUrl, isSessionExpired: false });
    },

    async requestCode(email) {
      await api.requestCode(getServerUrl(), api.parseOrThrow(emailSchema, email, 'invalid_email'));
    },

    async verifyCode(typedEmail, typedCode) {
      const serverUrl = getServerUrl();
      const email = api.parseOrThrow(emailSchema, typedEmail, 'invalid_email');
      const code = api.parseOrThrow(codeSchema, typedCode, 'invalid_code');
      const device = toRegistration(options.getLocalDevice());
      const credentials = await api.verifyCode(serverUrl, { email, code, device });
      const session = { ...credentials, email, serverUrl, publishedName: device.name };
      await saveSession(secureStore, session);
      setSession(session);
    },

    async renameDevice(deviceId, typedName) {
      const name = api.parseOrThrow(deviceNameSchema, typedName, 'invalid_input');
      await runWithSession((session) => api.renameDevice(session, deviceId, name));
      await refreshDevices().catch(reportUnexpectedError);
    },

    async unlinkDevice(deviceId) {
      if (deviceId === options.getLocalDevice().id) return revokeSession(api.signOut);
      await runWithSession((session) => api.unlinkDevice(session, deviceId));
      await refreshDevices().catch(reportUnexpectedError);
    },
  };
}
