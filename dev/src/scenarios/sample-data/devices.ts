import { DEFAULT_PORT, type DeviceSummary, type Peer } from '@crosslane/core';
import { getCyclicElement } from './cycle.ts';
import { createSampleId, hashText } from './ids.ts';
import { DAY_MS } from './units.ts';

const WALLPAPER_COUNT = 8;

const MODELS: Pick<DeviceSummary, 'name' | 'platform' | 'formFactor'>[] = [
  { name: 'iPhone', platform: 'ios', formFactor: 'phone' },
  { name: 'Galaxy', platform: 'android', formFactor: 'phone' },
  { name: 'MacBook', platform: 'macos', formFactor: 'laptop' },
  { name: 'iPad', platform: 'ios', formFactor: 'tablet' },
  { name: 'Desktop', platform: 'windows', formFactor: 'desktop' },
  { name: 'ThinkPad', platform: 'linux', formFactor: 'laptop' },
];

/** A numeric `seed` also selects the wallpaper, which derives from the first byte. */
export function createFingerprint(seed: number | string): string {
  const hash = hashText(`fingerprint ${seed}`);
  return typeof seed === 'number' ? `${hash.charAt(0)}${seed % WALLPAPER_COUNT}${hash.slice(2)}` : hash;
}

/** Returns a pinned, untrusted peer on the local network. */
export function createPeer(index: number, overrides: Partial<Peer> = {}): Peer {
  const model = getCyclicElement(MODELS, index);
  return {
    ...model,
    id: createSampleId(100 + index),
    name: `${model.name} ${index + 1}`,
    fingerprint: createFingerprint(index),
    trusted: false,
    lastIp: `192.168.1.${30 + index}`,
    lastPort: DEFAULT_PORT,
    remoteLinked: false,
    lastSeenAt: Date.now(),
    isPinned: true,
    isPairedByQr: false,
    route: 'lan',
    changedFingerprint: null,
    ...overrides,
  };
}

/** The fake engine replaces `platform` with that of its environment. */
export const LOCAL_DEVICE: DeviceSummary = {
  id: createSampleId(1),
  name: 'Maya’s phone',
  platform: 'ios',
  formFactor: 'phone',
  fingerprint: createFingerprint(800),
};

export const PIXEL = createPeer(1, { name: 'Pixel 9' });
export const MACBOOK = createPeer(2, { name: 'Studio MacBook' });
export const IPAD = createPeer(3, { name: 'Living room iPad' });
export const OFFICE_PC = createPeer(4, { name: 'Office PC', route: 'remote', remoteLinked: true });
export const WORKSHOP_LAPTOP = createPeer(5, {
  name: 'Workshop laptop',
  fingerprint: createFingerprint(6),
  route: null,
  lastSeenAt: Date.now() - 6 * DAY_MS,
});
export const LONG_NAME_PEER = createPeer(7, { name: 'Alexandria Featherstonehaugh’s Galaxy S9' });

export const SAMPLE_PEERS = [PIXEL, MACBOOK, IPAD];
