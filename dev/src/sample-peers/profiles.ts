import type { DeviceSummary } from '@crosslane/core';

export interface PeerProfile extends Pick<DeviceSummary, 'name' | 'platform' | 'formFactor'> {
  /** True puts the peer on a network of its own, so that only an account or its QR code reaches it. */
  isRemote: boolean;
}

export const PHONE_PEER: PeerProfile = { name: 'Pixel 9', platform: 'android', formFactor: 'phone', isRemote: false };
export const LAPTOP_PEER: PeerProfile = {
  name: 'Studio MacBook',
  platform: 'macos',
  formFactor: 'laptop',
  isRemote: false,
};
export const REMOTE_PEER: PeerProfile = {
  name: 'Office PC',
  platform: 'windows',
  formFactor: 'desktop',
  isRemote: true,
};
