import { SIGNED_IN_ACCOUNT } from '../sample-data/account.ts';
import {
  createPeer,
  IPAD,
  LONG_NAME_PEER,
  MACBOOK,
  OFFICE_PC,
  SAMPLE_PEERS,
  WORKSHOP_LAPTOP,
} from '../sample-data/devices.ts';
import { CELLULAR_NETWORK, NO_NETWORK, REINSTALLED_PIXEL } from '../sample-data/pairing.ts';
import { createTransfer } from '../sample-data/transfers.ts';
import { MB } from '../sample-data/units.ts';
import type { Scenario } from '../scenario.ts';

const screen = 'nearby';
const FOUR_DEVICES = { peers: [...SAMPLE_PEERS, OFFICE_PC], account: SIGNED_IN_ACCOUNT };

export const nearbyScenarios: Scenario[] = [
  {
    screen,
    state: 'searching',
    isMain: true,
    steps: [],
    expectedText: 'No devices found. Join the same Wi-Fi or hotspot, or sign in for remote transfer.',
  },
  { screen, state: 'empty', steps: [], expectedText: 'Device not showing up?' },
  { screen, state: 'devices', isMain: true, engine: () => FOUR_DEVICES, steps: [], expectedText: '4 online' },
  {
    screen,
    state: 'selection',
    engine: () => FOUR_DEVICES,
    steps: [{ press: 'Select Pixel 9' }, { press: 'Select Studio MacBook' }],
    expectedText: 'Send to 2 devices',
  },
  {
    screen,
    state: 'transfer-in-progress',
    engine: () => ({
      ...FOUR_DEVICES,
      transfers: [
        createTransfer({ peer: IPAD, direction: 'out', state: 'active', totalBytes: 1000 * MB, doneBytes: 620 * MB }),
      ],
    }),
    steps: [],
    expectedText: 'Sending 62%',
  },
  {
    screen,
    state: 'known-devices',
    engine: () => ({ peers: [LONG_NAME_PEER, REINSTALLED_PIXEL, WORKSHOP_LAPTOP] }),
    steps: [],
    expectedText: 'Sends when they’re back',
  },
  {
    screen,
    state: 'only-offline-devices',
    engine: () => ({ peers: [WORKSHOP_LAPTOP] }),
    steps: [],
    expectedText: 'Workshop laptop',
  },
  {
    screen,
    state: 'fifty-devices',
    isMain: true,
    engine: () => ({ peers: Array.from({ length: 50 }, (_, index) => createPeer(index)) }),
    steps: [],
    expectedText: '50 online',
  },
  {
    screen,
    state: 'permission-denied',
    engine: () => ({
      network: { isLocalNetworkDenied: true },
      account: SIGNED_IN_ACCOUNT,
      peers: [{ ...MACBOOK, isPairedByQr: true }, OFFICE_PC],
    }),
    steps: [],
    expectedText: 'Local network access is off',
  },
  {
    screen,
    state: 'permission-denied-empty',
    engine: () => ({ network: { isLocalNetworkDenied: true } }),
    steps: [],
    expectedText: 'Search is paused',
  },
  {
    screen,
    state: 'offline',
    isMain: true,
    engine: () => ({ network: NO_NETWORK }),
    steps: [],
    expectedText: 'No Wi-Fi? Use a hotspot',
  },
  {
    screen,
    state: 'cellular',
    engine: () => ({ network: CELLULAR_NETWORK }),
    steps: [],
    expectedText: 'You’re on mobile data',
  },
  {
    screen,
    state: 'cellular-signed-in',
    engine: () => ({ network: CELLULAR_NETWORK, account: SIGNED_IN_ACCOUNT, peers: [OFFICE_PC, WORKSHOP_LAPTOP] }),
    steps: [],
    expectedText: 'Only your linked devices can be reached',
  },
  {
    screen,
    state: 'help',
    engine: () => FOUR_DEVICES,
    steps: [{ press: 'Device not showing up?' }],
    expectedText: 'Other ways to connect',
  },
  {
    screen,
    state: 'hotspot-help',
    engine: () => FOUR_DEVICES,
    steps: [{ press: 'Device not showing up?' }, { press: 'Use a hotspot' }],
    expectedText: 'Turn on a hotspot',
  },
];
