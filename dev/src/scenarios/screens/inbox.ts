import type { FakeEngineState } from '../fake-engine/fake-engine.ts';
import { IPAD, LONG_NAME_PEER, MACBOOK, OFFICE_PC, SAMPLE_PEERS } from '../sample-data/devices.ts';
import {
  CAMERA_FILES,
  createPhotoFiles,
  createReceivedGroup,
  PROJECT_FILES,
  SAMPLE_TEXT,
  TRIP_FILES,
} from '../sample-data/transfer-content.ts';
import { DAY_MS } from '../sample-data/units.ts';
import type { Scenario, ScenarioStep } from '../scenario.ts';

type InboxContent = Pick<FakeEngineState, 'groups' | 'entries'>;

const screen = 'inbox';

function createSampleGroups(): InboxContent[] {
  return [
    createReceivedGroup({}, TRIP_FILES),
    createReceivedGroup({ sender: MACBOOK, receivedAt: Date.now() - DAY_MS }, [
      { name: 'Northern lights.jpg' },
      ...CAMERA_FILES.slice(2),
      { name: 'Moonlit bay.jpg' },
    ]),
    createReceivedGroup({ sender: OFFICE_PC, receivedAt: Date.now() - 3 * DAY_MS }, PROJECT_FILES),
  ];
}

function createMixedGroups(): InboxContent[] {
  return [
    createReceivedGroup({ sender: IPAD, text: SAMPLE_TEXT }, []),
    createReceivedGroup({ archiveName: 'Cabin plans.zip' }, PROJECT_FILES),
    createReceivedGroup({ sender: MACBOOK }, [{ name: 'Red canyon.jpg' }]),
  ];
}

function createCameraRollGroups(): InboxContent[] {
  return [
    createReceivedGroup({ sender: LONG_NAME_PEER }, createPhotoFiles(10_000)),
    createReceivedGroup({}, createPhotoFiles(5, 2_000)),
  ];
}

export function openInbox(
  createGroups: () => InboxContent[],
  ...steps: ScenarioStep[]
): Pick<Scenario, 'engine' | 'steps'> {
  return {
    engine() {
      const contents = createGroups();
      return {
        peers: SAMPLE_PEERS,
        groups: contents.flatMap(({ groups }) => groups),
        entries: contents.flatMap(({ entries }) => entries),
      };
    },
    steps: [{ press: 'Inbox' }, ...steps],
  };
}

const SELECTION_STEPS = [
  { waitFor: 'Itinerary.pdf' },
  { press: 'Select' },
  { press: 'Lake at dusk.jpg' },
  { press: 'Low tide.mp4' },
];

export const inboxScenarios: Scenario[] = [
  { screen, state: 'empty', ...openInbox(() => []), expectedText: 'Your Inbox is empty' },
  { screen, state: 'grouped', isMain: true, ...openInbox(createSampleGroups), expectedText: 'Itinerary.pdf' },
  { screen, state: 'text-and-extraction', ...openInbox(createMixedGroups), expectedText: 'The ferry leaves' },
  { screen, state: 'large-group', ...openInbox(createCameraRollGroups), expectedText: 'Show all 10,000 files' },
  {
    screen,
    state: 'large-directory',
    ...openInbox(
      createCameraRollGroups,
      { press: 'Show all' },
      { waitFor: '10,000 files · 38 GB' },
      { press: 'Select' },
      { press: 'Select all' },
    ),
    expectedText: '10,000 selected',
  },
  {
    screen,
    state: 'directory',
    ...openInbox(createMixedGroups, { press: 'Cabin plans, ' }),
    expectedText: 'Building permit.pdf',
  },
  {
    screen,
    state: 'selection',
    isMain: true,
    ...openInbox(createSampleGroups, ...SELECTION_STEPS),
    expectedText: '2 selected',
  },
  {
    screen,
    state: 'delete-confirmation',
    ...openInbox(createSampleGroups, ...SELECTION_STEPS, { press: 'Delete' }),
    expectedText: 'Delete 2 files?',
  },
  {
    screen,
    state: 'group-menu',
    ...openInbox(createSampleGroups, { waitFor: 'Itinerary.pdf' }, { press: 'Actions for Pixel 9' }),
    expectedText: 'Forward',
  },
  {
    screen,
    state: 'search',
    ...openInbox(createSampleGroups, { type: 'pdf', into: 'Search files' }),
    expectedText: 'Ground floor.pdf',
  },
  {
    screen,
    state: 'search-empty',
    ...openInbox(createSampleGroups, { type: 'passport', into: 'Search files' }),
    expectedText: 'No matching files',
  },
  {
    screen,
    state: 'file-missing',
    ...openInbox(createSampleGroups, { press: 'Itinerary.pdf' }),
    adapters: () => ({ missingPaths: ['Itinerary.pdf'] }),
    expectedText: 'File missing',
  },
  {
    screen,
    state: 'gallery-access-denied',
    ...openInbox(
      createSampleGroups,
      { waitFor: 'Itinerary.pdf' },
      { press: 'Actions for Pixel 9' },
      { press: 'Save to gallery' },
    ),
    adapters: () => ({ hasGalleryAccess: false }),
    expectedText: 'Grant access',
  },
];
