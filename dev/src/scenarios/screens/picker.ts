import type { Peer } from '@crosslane/core';
import type { FakeAdapterState } from '../fake-adapters/state.ts';
import { neverSettle } from '../never-settle.ts';
import { SIGNED_IN_ACCOUNT } from '../sample-data/account.ts';
import { LONG_NAME_PEER, MACBOOK, OFFICE_PC, SAMPLE_PEERS } from '../sample-data/devices.ts';
import { createSourceFile } from '../sample-data/files.ts';
import { createAssets } from '../sample-data/library.ts';
import { CAMERA_FILES, createTransferState, PROJECT_FILES, TRIP_FILES } from '../sample-data/transfer-content.ts';
import type { Scenario, ScenarioStep } from '../scenario.ts';

const screen = 'picker';

/** Returns the steps from Nearby to the Picker for `peers`. */
export function getPickerSteps(...peers: Peer[]): ScenarioStep[] {
  return [...peers.map(({ name }) => ({ press: `Select ${name}` })), { press: 'Send to ' }];
}

function openPicker(labels: string[] = [], peers = [MACBOOK]): Pick<Scenario, 'engine' | 'steps'> {
  return { engine: () => ({ peers }), steps: [...getPickerSteps(...peers), ...labels.map((press) => ({ press }))] };
}

export function createPickedSources(): Partial<FakeAdapterState> {
  return {
    pickedFiles: TRIP_FILES.slice(2).map(({ name, size = 0 }) => createSourceFile({ name, size })),
    pickedDirectory: {
      name: 'Cabin plans',
      files: PROJECT_FILES.map(({ name, directoryPath }) => createSourceFile({ name, directoryPath })),
      emptyDirectories: ['Cabin plans/Invoices'],
      skippedPaths: ['Cabin plans/Latest drawings'],
    },
  };
}

export const pickerScenarios: Scenario[] = [
  {
    screen,
    state: 'photos',
    isMain: true,
    ...openPicker(['IMG_4016', 'IMG_4017', 'IMG_4019', 'IMG_4020'], SAMPLE_PEERS.slice(0, 2)),
    expectedText: '4 selected',
  },
  {
    screen,
    state: 'all-selected',
    ...openPicker(['Select all']),
    adapters: () => ({ assets: createAssets(20_000) }),
    expectedText: '20,000 selected',
  },
  {
    screen,
    state: 'first-contact',
    ...openPicker([], [{ ...LONG_NAME_PEER, isPinned: false }]),
    expectedText: 'First time sending to',
  },
  {
    screen,
    state: 'photos-empty',
    ...openPicker(),
    adapters: () => ({ assets: [] }),
    expectedText: 'No photos or videos',
  },
  { screen, state: 'albums', ...openPicker(['All photos']), expectedText: 'Coast trip' },
  {
    screen,
    state: 'albums-empty',
    ...openPicker(['All photos']),
    adapters: () => ({ albums: [] }),
    expectedText: 'No albums',
  },
  {
    screen,
    state: 'files',
    ...openPicker(['Files', 'Choose a folder', 'Add files']),
    adapters: createPickedSources,
    expectedText: 'Itinerary.pdf',
  },
  { screen, state: 'files-empty', ...openPicker(['Files']), expectedText: 'Send any file or folder' },
  {
    screen,
    state: 'recent',
    ...openPicker(['Recent', 'IMG_4020.HEIC, Sent']),
    engine: () => createTransferState({ direction: 'out' }, [...CAMERA_FILES, ...TRIP_FILES], 1),
    expectedText: '1 selected',
  },
  { screen, state: 'recent-empty', ...openPicker(['Recent']), expectedText: 'No recent items' },
  {
    screen,
    state: 'loading',
    ...openPicker(),
    prepare({ adapters }) {
      adapters.mediaLibrary.listAssets = neverSettle;
    },
    expectedText: 'Loading your photos',
  },
  {
    screen,
    state: 'access-request',
    ...openPicker(),
    adapters: () => ({ libraryAccess: 'undetermined' }),
    expectedText: 'Send photos as they are',
  },
  {
    screen,
    state: 'access-limited',
    ...openPicker(),
    adapters: () => ({ libraryAccess: 'limited', assets: createAssets(8) }),
    expectedText: 'only the photos you allowed',
  },
  {
    screen,
    state: 'access-denied',
    ...openPicker(),
    adapters: () => ({ libraryAccess: 'denied' }),
    expectedText: 'Photo access is off',
  },
  {
    screen,
    state: 'preparing-originals',
    ...openPicker(['Select all']),
    prepare({ adapters }) {
      adapters.mediaLibrary.getSourceFiles = neverSettle;
    },
    expectedText: 'Preparing originals',
  },
  {
    screen,
    state: 'mobile-data-confirmation',
    ...openPicker(['IMG_4019', 'Send'], [OFFICE_PC]),
    engine: () => ({ peers: [OFFICE_PC], account: SIGNED_IN_ACCOUNT, network: { lanAddresses: [], isCellular: true } }),
    expectedText: 'Send 1.22 GB on mobile data?',
  },
];
