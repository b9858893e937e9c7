import type { Peer } from '@crosslane/core';
import type { IncomingShare } from '@crosslane/mobile/src/platform/system.ts';
import { SAMPLE_PEERS, WORKSHOP_LAPTOP } from '../sample-data/devices.ts';
import { createSourceFile } from '../sample-data/files.ts';
import { SAMPLE_TEXT, TRIP_FILES } from '../sample-data/transfer-content.ts';
import type { Scenario, ScenarioStep } from '../scenario.ts';

const screen = 'choose-devices';

const SHARED_FILES = { files: TRIP_FILES.map(({ name, size = 0 }) => createSourceFile({ name, size })), text: null };

function receiveShare(
  share: IncomingShare,
  peers: Peer[],
  ...steps: ScenarioStep[]
): Pick<Scenario, 'engine' | 'steps'> {
  return {
    engine: () => ({ peers }),
    steps: [{ waitFor: 'Show my QR' }, { run: ({ adapters }) => adapters.emitShare(share) }, ...steps],
  };
}

export const shareScenarios: Scenario[] = [
  {
    screen,
    state: 'files',
    isMain: true,
    ...receiveShare(
      SHARED_FILES,
      [...SAMPLE_PEERS, WORKSHOP_LAPTOP],
      { waitFor: 'Choose devices' },
      { press: 'Select Pixel 9' },
    ),
    expectedText: 'Send to 1 device',
  },
  {
    screen,
    state: 'text',
    ...receiveShare({ files: [], text: SAMPLE_TEXT }, SAMPLE_PEERS),
    expectedText: 'The ferry leaves',
  },
  {
    screen,
    state: 'no-devices',
    ...receiveShare(SHARED_FILES, []),
    expectedText: 'Open Crosslane on the other device, and',
  },
];
