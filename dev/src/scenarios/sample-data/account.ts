import type { AccountState, DeviceSummary, LinkedDevice } from '@crosslane/core';
import { IPAD, LOCAL_DEVICE, OFFICE_PC, PIXEL, WORKSHOP_LAPTOP } from './devices.ts';
import { createSampleId } from './ids.ts';
import { DAY_MS, HOUR_MS } from './units.ts';

export const SAMPLE_USER_ID = createSampleId(2);
export const SAMPLE_EMAIL = 'studio@example.com';
export const SAMPLE_SIGN_IN_CODE = '482719';

function createLinkedDevice(
  { id, name, platform, formFactor, fingerprint }: DeviceSummary,
  offlineMs: number,
): LinkedDevice {
  const lastSeenAt = new Date(Date.now() - offlineMs).toISOString();
  return {
    deviceId: id,
    userId: SAMPLE_USER_ID,
    name,
    platform,
    formFactor,
    fingerprint,
    lastSeenAt,
    isOnline: offlineMs === 0,
  };
}

/** The first element is this device. */
export const SAMPLE_LINKED_DEVICES = [
  createLinkedDevice(LOCAL_DEVICE, 0),
  createLinkedDevice(PIXEL, 0),
  createLinkedDevice(OFFICE_PC, 0),
  createLinkedDevice(IPAD, 2 * HOUR_MS),
  createLinkedDevice(WORKSHOP_LAPTOP, 6 * DAY_MS),
];

export const SIGNED_OUT_ACCOUNT: AccountState = {
  serverUrl: 'https://crosslane.example.com',
  isCustomServer: false,
  account: null,
  isSessionExpired: false,
  isSignalingConnected: false,
  devices: null,
};

export const SIGNED_IN_ACCOUNT: AccountState = {
  ...SIGNED_OUT_ACCOUNT,
  account: { userId: SAMPLE_USER_ID, email: SAMPLE_EMAIL },
  isSignalingConnected: true,
  devices: SAMPLE_LINKED_DEVICES,
};
