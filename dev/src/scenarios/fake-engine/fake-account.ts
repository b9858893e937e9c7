import { EngineError, type AccountService, type AccountState, type LinkedDevice } from '@crosslane/core';
import { z } from 'zod';
import { SAMPLE_SIGN_IN_CODE, SAMPLE_USER_ID, SIGNED_IN_ACCOUNT, SIGNED_OUT_ACCOUNT } from '../sample-data/account.ts';
import type { ObservableValue } from './observable-value.ts';

export function createFakeAccountService(state: ObservableValue<AccountState>): AccountService {
  function setSession(session: AccountState): void {
    const { serverUrl, isCustomServer } = state.get();
    state.set({ ...session, serverUrl, isCustomServer });
  }

  function updateDevices(update: (devices: LinkedDevice[]) => LinkedDevice[]): void {
    state.set({ ...state.get(), devices: update(state.get().devices ?? SIGNED_IN_ACCOUNT.devices ?? []) });
  }

  return {
    getAccountState: state.get,
    async setServerUrl(serverUrl) {
      if (serverUrl === null) return state.set(SIGNED_OUT_ACCOUNT);
      if (!z.httpUrl().safeParse(serverUrl.trim()).success) {
        throw new EngineError('invalid_server_url', `serverUrl ${serverUrl} is not an HTTP URL`);
      }
      state.set({ ...SIGNED_OUT_ACCOUNT, serverUrl: serverUrl.trim(), isCustomServer: true });
    },
    async requestCode(email) {
      if (!z.email().safeParse(email.trim()).success) throw new EngineError('invalid_email', 'email is malformed');
    },
    async verifyCode(email, code) {
      if (code.replaceAll(' ', '') !== SAMPLE_SIGN_IN_CODE) {
        throw new EngineError('invalid_code', 'code differs from SAMPLE_SIGN_IN_CODE');
      }
      setSession({ ...SIGNED_IN_ACCOUNT, account: { userId: SAMPLE_USER_ID, email: email.trim().toLowerCase() } });
    },
    signOut: async () => setSession(SIGNED_OUT_ACCOUNT),
    deleteAccount: async () => setSession(SIGNED_OUT_ACCOUNT),
    refreshDevices: async () => updateDevices((devices) => devices),
    renameDevice: async (deviceId, name) =>
      updateDevices((devices) =>
        devices.map((device) => (device.deviceId === deviceId ? { ...device, name } : device)),
      ),
    unlinkDevice: async (deviceId) =>
      updateDevices((devices) => devices.filter((device) => device.deviceId !== deviceId)),
  };
}
