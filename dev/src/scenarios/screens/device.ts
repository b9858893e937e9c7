import { LONG_NAME_PEER, MACBOOK, OFFICE_PC, PIXEL, WORKSHOP_LAPTOP } from '../sample-data/devices.ts';
import { REINSTALLED_PIXEL } from '../sample-data/pairing.ts';
import type { Peer } from '@crosslane/core';
import type { Scenario, ScenarioStep } from '../scenario.ts';

const screen = 'device';

function openPeer(peer: Peer, ...nextSteps: ScenarioStep[]): Pick<Scenario, 'engine' | 'steps'> {
  return { engine: () => ({ peers: [peer] }), steps: [{ press: peer.name }, ...nextSteps] };
}

export const deviceScenarios: Scenario[] = [
  { screen, state: 'local', ...openPeer({ ...LONG_NAME_PEER, isPinned: false }), expectedText: 'Local network' },
  { screen, state: 'remote', ...openPeer(OFFICE_PC), expectedText: 'Windows · Online' },
  {
    screen,
    state: 'trusted',
    isMain: true,
    ...openPeer({ ...MACBOOK, trusted: true }),
    expectedText: 'Trusted devices are accepted automatically.',
  },
  { screen, state: 'offline', ...openPeer(WORKSHOP_LAPTOP), expectedText: 'This device is offline' },
  {
    screen,
    state: 'went-offline',
    ...openPeer(PIXEL, { waitFor: 'Encrypted' }, { run: ({ engine }) => engine.setPeers([]) }),
    expectedText: 'This device went offline',
  },
  {
    screen,
    state: 'identity-changed',
    ...openPeer(PIXEL, { waitFor: 'Encrypted' }, { run: ({ engine }) => engine.setPeers([REINSTALLED_PIXEL]) }),
    expectedText: 'may have been reinstalled',
  },
  {
    screen,
    state: 'forget-confirmation',
    ...openPeer(MACBOOK, { press: 'Forget this device' }),
    expectedText: 'Forget Studio MacBook?',
  },
  {
    screen: 'repair',
    state: 'comparison',
    isMain: true,
    ...openPeer(REINSTALLED_PIXEL),
    expectedText: 'may have been reinstalled',
  },
  {
    screen: 'repair',
    state: 'confirmation',
    ...openPeer(REINSTALLED_PIXEL, { press: 'Words match' }),
    expectedText: 'Re-pair with Pixel 9?',
  },
  {
    screen: 'repair',
    state: 'nothing-to-confirm',
    ...openPeer(REINSTALLED_PIXEL, { waitFor: 'New fingerprint' }, { run: ({ engine }) => engine.setPeers([PIXEL]) }),
    expectedText: 'Re-pair from the other device',
  },
];
