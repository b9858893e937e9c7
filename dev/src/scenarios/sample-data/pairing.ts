import { DEFAULT_PORT, formatPairingUrl, type DeviceSummary, type NetworkStatus, type Peer } from '@crosslane/core';
import { createFingerprint, PIXEL } from './devices.ts';

export const NEW_PIXEL_FINGERPRINT = createFingerprint('reinstalled');
export const REINSTALLED_PIXEL: Peer = { ...PIXEL, route: null, changedFingerprint: NEW_PIXEL_FINGERPRINT };

export const NO_NETWORK: Partial<NetworkStatus> = { lanAddresses: [], pairingUrl: null };
export const CELLULAR_NETWORK: Partial<NetworkStatus> = { ...NO_NETWORK, isCellular: true };

export function createPairingUrl(device: DeviceSummary): string {
  return formatPairingUrl({ ...device, addresses: ['192.168.1.31'], port: DEFAULT_PORT });
}
