import {
  EngineError,
  type AccountService,
  type AccountState,
  type DeviceSummary,
  type LinkedDevice,
} from '@crosslane/core';
import { z } from 'zod';
import { SAMPLE_SIGN_IN_CODE, SAMPLE_USER_ID, SIGNED_IN_ACCOUNT, SIGNED_OUT_ACCOUNT } from '../sample-data/account.ts';
import type { ObservableValue } from './observable-value.ts';

/** Sample data is the same for both platforms, so its record of the local device needs the actual one. */
export function applyLocalPlatform(state: AccountState, { id, platform }: DeviceSummary): AccountState {
  const devices = state.devices?.map((device) => (device.deviceId === id ? { ...device, platform } : device));
  return { ...state, devices: devices ?? null };
}

export function createFakeAccountService(
  state: ObservableValue<AccountState>,
  localDevice: DeviceSummary,
): AccountService {
  function setSession(session: AccountState): void {
    const { serverUrl, isCustomServer } = state.get();
    state.set({ ...session, serverUrl, isCustomServer });
  }

  function updateDevices(update: (devices: LinkedDevice[]) => LinkedDevice[]): void {
    state.set({ ...state.get(), devices: update(state.get().devices ?? SIGNED_IN_ACCOUNT.devices ?? []) });
  }

  return {
    getAccountState: () => applyLocalPlatform(state.get(), localDevice),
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
