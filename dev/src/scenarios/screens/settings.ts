import { SIGNED_IN_ACCOUNT } from '../sample-data/account.ts';
import { IPAD, MACBOOK } from '../sample-data/devices.ts';
import { MB } from '../sample-data/units.ts';
import type { Scenario, ScenarioStep } from '../scenario.ts';

const screen = 'settings';
const TRUSTED_PEERS = [MACBOOK, IPAD].map((peer) => ({ ...peer, trusted: true }));

function pressInSettings(...labels: string[]): ScenarioStep[] {
  return ['Settings', ...labels].map((label) => ({ press: label }));
}

export const settingsScenarios: Scenario[] = [
  {
    screen,
    state: 'signed-out',
    isMain: true,
    engine: () => ({ peers: TRUSTED_PEERS }),
    steps: pressInSettings(),
    expectedText: 'Only needed for remote transfer',
  },
  {
    screen,
    state: 'signed-in',
    engine: () => ({ account: SIGNED_IN_ACCOUNT, peers: TRUSTED_PEERS.slice(0, 1) }),
    steps: pressInSettings(),
    expectedText: 'studio@example.com',
  },
  { screen, state: 'no-trusted-devices', steps: pressInSettings(), expectedText: 'No trusted devices' },
  {
    screen,
    state: 'auto-save',
    steps: pressInSettings('Auto-save media to gallery'),
    expectedText: 'Remove Inbox copy',
  },
  {
    screen,
    state: 'gallery-denied',
    adapters: () => ({ hasGalleryAccess: false }),
    steps: pressInSettings('Auto-save media to gallery'),
    expectedText: 'Grant access',
  },
  { screen, state: 'rename', isMain: true, steps: pressInSettings('Device name'), expectedText: 'Rename device' },
  {
    screen,
    state: 'invalid-server',
    steps: [...pressInSettings('Server'), { type: 'not an address', into: 'Server address' }, { press: 'Save' }],
    expectedText: 'Enter an address like',
  },
  {
    screen,
    state: 'storage',
    engine: () => ({ account: SIGNED_IN_ACCOUNT, partialBytes: 860 * MB }),
    steps: pressInSettings('Clear partial data', 'Cancel'),
    expectedText: '860 MB',
  },
  { screen, state: 'download-options', steps: pressInSettings('Download folder'), expectedText: 'One per sender' },
  { screen, state: 'visibility', steps: pressInSettings('Visible to'), expectedText: 'Trusted devices only' },
  { screen, state: 'full-fingerprint', steps: pressInSettings('Fingerprint'), expectedText: 'Full fingerprint' },
  { screen, state: 'about', steps: pressInSettings('About Crosslane'), expectedText: 'Open-source licenses' },
  {
    screen,
    state: 'privacy',
    steps: pressInSettings('About Crosslane', 'Privacy'),
    expectedText: 'What the server stores',
  },
  {
    screen,
    state: 'licenses',
    steps: pressInSettings('About Crosslane', 'Open-source licenses'),
    expectedText: '7-Zip',
  },
  {
    screen,
    state: 'license',
    steps: pressInSettings('About Crosslane', 'Open-source licenses', '7-Zip'),
    expectedText: 'Igor Pavlov',
  },
];
