import { createFakeArchiveReader, type FakeArchive } from '../../archives/fake-archive-reader.ts';
import { createEntry, createGroup, summarizeEntries } from '../sample-data/inbox.ts';
import { MB } from '../sample-data/units.ts';
import type { Scenario, ScenarioStep } from '../scenario.ts';

const ZIP_NAME = 'Coast trip maps and bookings, summer 2026.zip';
const RAR_NAME = 'Coast trip.part1.rar';
const RAR_SIGNATURE = new TextEncoder().encode('Rar!\x1a\x07\x01\x00');

export const TRIP_ENTRIES = [
  { path: 'Bookings/Ferry tickets.pdf', size: 1.1 * MB },
  { path: 'Bookings/Harbor guesthouse confirmation 20260614.pdf', size: 2.1 * MB },
  ...['Cliff walk', 'Dune loop', 'Lighthouse', 'River mouth'].map((name) => ({
    path: `Maps/Trails/${name}.gpx`,
    size: 2.25 * MB,
  })),
  { path: 'Maps/North coast.png', size: 21 * MB },
  { path: 'Maps/South coast.png', size: 16 * MB },
  ...Array.from({ length: 9 }, (_, index) => ({ path: `Photos/IMG_${2041 + index}.jpg`, size: 8.8 * MB })),
  { path: 'Packing list.txt', size: 4_000 },
];

const UNSAFE_ENTRIES: FakeArchive['entries'] = [
  ...TRIP_ENTRIES,
  { path: '../../Library/settings.plist' },
  { path: 'Maps/latest', type: 'link' },
];

/** Returns a scenario that opens `archive` from the Inbox and then runs `steps`. */
export function createArchiveScenario(
  state: string,
  expectedText: string,
  {
    name = ZIP_NAME,
    steps = [],
    freeBytes,
    ...archive
  }: FakeArchive & { name?: string; steps?: ScenarioStep[]; freeBytes?: number },
): Scenario {
  return {
    screen: 'archive-viewer',
    state,
    engine() {
      const entries = [createEntry({ name, size: 121 * MB })];
      return { groups: [createGroup(summarizeEntries(entries))], entries };
    },
    adapters: () => ({
      files: { [name]: name.endsWith('.rar') ? RAR_SIGNATURE : new Uint8Array() },
      ...(freeBytes && { freeBytes }),
    }),
    prepare({ adapters }) {
      adapters.archives.reader = createFakeArchiveReader({ entries: TRIP_ENTRIES, ...archive });
    },
    steps: [{ press: 'Inbox' }, { press: name }, ...steps],
    expectedText,
  };
}

const EXTRACT_ALL = { press: 'Extract all' };
const password = 'lighthouse';

export const archiveViewerScenarios: Scenario[] = [
  createArchiveScenario('loading', 'Reading the archive', { listingResult: 'pending' }),
  createArchiveScenario('tree', 'North coast.png', {}),
  {
    ...createArchiveScenario('selection', '3 selected', {
      steps: [{ press: 'Select Bookings' }, { press: 'North coast.png' }, { press: 'Photos' }],
    }),
    isMain: true,
  },
  createArchiveScenario('many-files', '10,000 files', {
    entries: Array.from({ length: 10_000 }, (_, index) => ({
      path: `Time-lapse/Frame ${index + 1}.jpg`,
      size: 240_000,
    })),
  }),
  createArchiveScenario('empty', 'Nothing to extract', { entries: [] }),
  createArchiveScenario('locked', 'Enter its password', {
    name: RAR_NAME,
    password,
    hasEncryptedHeaders: true,
    steps: [{ press: 'Cancel' }],
  }),
  createArchiveScenario('password', 'Password required', { password, steps: [EXTRACT_ALL] }),
  createArchiveScenario('wrong-password', 'Wrong password', {
    password,
    steps: [EXTRACT_ALL, { type: 'harbor', into: 'Archive password' }, { press: 'Unlock' }],
  }),
  {
    ...createArchiveScenario('extracting', '62%', { extractionResult: 'pending', steps: [EXTRACT_ALL] }),
    isMain: true,
  },
  createArchiveScenario('extracted', '18 files extracted', { steps: [EXTRACT_ALL] }),
  createArchiveScenario('leave-confirmation', 'Stop extracting?', {
    extractionResult: 'pending',
    steps: [EXTRACT_ALL, { press: 'Back' }],
  }),
  createArchiveScenario('rejected-entries', '2 items were blocked', { entries: UNSAFE_ENTRIES }),
  createArchiveScenario('not-enough-space', 'Not enough space', { freeBytes: 100 * MB, steps: [EXTRACT_ALL] }),
  createArchiveScenario('too-many-entries', 'Too many files', { listingResult: 'too_many_entries' }),
  createArchiveScenario('corrupt', 'This archive is damaged', { listingResult: 'corrupt' }),
  createArchiveScenario('unsupported', 'Unsupported archive', { name: 'Old projects.sitx' }),
  createArchiveScenario('missing-volume', 'A part is missing', { name: RAR_NAME, listingResult: 'missing_volume' }),
];
