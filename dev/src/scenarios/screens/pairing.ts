import { PIXEL } from '../sample-data/devices.ts';
import { createPairingUrl, NEW_PIXEL_FINGERPRINT, NO_NETWORK } from '../sample-data/pairing.ts';
import type { Scenario, ScenarioStep } from '../scenario.ts';

const PIXEL_URL = createPairingUrl(PIXEL);

function scanCode(text: string): ScenarioStep[] {
  return [
    { press: 'Scan' },
    { waitFor: 'hold its code in the frame' },
    { run: ({ adapters }) => adapters.emitScan(text) },
  ];
}

function openUrl(url: string): ScenarioStep[] {
  return [{ waitFor: 'Show my QR' }, { run: ({ adapters }) => adapters.emitUrl(url) }];
}

export const pairingScenarios: Scenario[] = [
  { screen: 'my-qr', state: 'code', isMain: true, steps: [{ press: 'Show my QR' }], expectedText: '192.168.1.24' },
  {
    screen: 'my-qr',
    state: 'trusted-only',
    engine: () => ({ settings: { visibility: 'trusted' } }),
    steps: [{ press: 'Show my QR' }],
    expectedText: 'Only trusted devices can connect',
  },
  {
    screen: 'my-qr',
    state: 'no-network',
    steps: [{ press: 'Show my QR' }, { run: ({ engine }) => engine.updateNetwork(NO_NETWORK) }],
    expectedText: 'Join a network first',
  },
  { screen: 'scan', state: 'scanning', steps: [{ press: 'Scan' }], expectedText: 'hold its code in the frame' },
  {
    screen: 'scan',
    state: 'camera-denied',
    adapters: () => ({ hasCameraAccess: false }),
    steps: [{ press: 'Scan' }],
    expectedText: 'Camera access is off',
  },
  {
    screen: 'scan',
    state: 'invalid-code',
    steps: scanCode('https://example.com/menu'),
    expectedText: 'That isn’t a Crosslane code',
  },
  {
    screen: 'scan',
    state: 'connecting',
    prepare({ engine }) {
      engine.peers.pairPeer = () => new Promise(() => undefined);
    },
    steps: scanCode(PIXEL_URL),
    expectedText: 'Connecting to Pixel 9',
  },
  {
    screen: 'scan',
    state: 'unreachable',
    prepare({ engine }) {
      engine.peers.pairPeer = async () => ({ ...PIXEL, route: null });
    },
    steps: scanCode(PIXEL_URL),
    expectedText: 'Can’t reach Pixel 9',
  },
  {
    screen: 'scan',
    state: 'failed',
    prepare({ engine, adapters }) {
      engine.peers.pairPeer = () => Promise.reject(new Error('storage is full'));
      adapters.logError = () => undefined;
    },
    steps: scanCode(PIXEL_URL),
    expectedText: 'Couldn’t pair with Pixel 9',
  },
  { screen: 'scan', state: 'paired', steps: scanCode(PIXEL_URL), expectedText: 'Paired with Pixel 9' },
  { screen: 'pairing-link', state: 'confirmation', steps: openUrl(PIXEL_URL), expectedText: 'Pair with Pixel 9?' },
  {
    screen: 'pairing-link',
    state: 'replaces-pin',
    engine: () => ({ peers: [PIXEL] }),
    steps: openUrl(createPairingUrl({ ...PIXEL, fingerprint: NEW_PIXEL_FINGERPRINT })),
    expectedText: 'replaces the saved fingerprint',
  },
];
