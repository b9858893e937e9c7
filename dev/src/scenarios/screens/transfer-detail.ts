import type { Transfer } from '@crosslane/core';
import { IPAD, LONG_NAME_PEER, MACBOOK, OFFICE_PC, PIXEL, WORKSHOP_LAPTOP } from '../sample-data/devices.ts';
import {
  CAMERA_FILES,
  createPhotoFiles,
  createTransferState,
  SAMPLE_TEXT,
  SAMPLE_TRANSFER_ID,
  TRIP_FILES,
  type SampleFile,
} from '../sample-data/transfer-content.ts';
import { createTransfer } from '../sample-data/transfers.ts';
import { MB, MINUTE_MS, SECOND_MS } from '../sample-data/units.ts';
import type { Fakes, Scenario, ScenarioStep } from '../scenario.ts';

const SPEEDS_MB_PER_SECOND = [9, 27, 33, 31, 40, 38, 28, 37, 45, 41, 49, 46, 48.2];
const ACTIVE_PROGRESS = 0.62;

interface DetailCase extends Pick<Scenario, 'isMain'> {
  /** Default: the sample files of the transfer's direction. */
  createFiles?: () => SampleFile[];
  progress?: number;
  steps?: ScenarioStep[];
}

/** Replays the progress so far, so that the speed graph has a history. */
function replayProgress({ engine }: Fakes): void {
  const transfer = engine.transfers.listTransfers().find(({ id }) => id === SAMPLE_TRANSFER_ID);
  const { doneBytes = 0, totalBytes = 0 } = transfer ?? {};
  SPEEDS_MB_PER_SECOND.forEach((speed, index) =>
    engine.updateTransfer(SAMPLE_TRANSFER_ID, {
      doneBytes: (doneBytes * (index + 1)) / SPEEDS_MB_PER_SECOND.length,
      bytesPerSecond: speed * MB,
      etaSeconds: (totalBytes - doneBytes) / (speed * MB),
    }),
  );
}

function defineCase(
  state: string,
  transfer: Partial<Transfer>,
  expectedText: string,
  options: DetailCase = {},
): Scenario {
  const isOutgoing = transfer.direction === 'out';
  const { isMain, progress = 0, steps = [], createFiles = () => (isOutgoing ? CAMERA_FILES : TRIP_FILES) } = options;
  return {
    screen: 'transfer-detail',
    state,
    isMain,
    engine: () => createTransferState({ peer: isOutgoing ? MACBOOK : PIXEL, ...transfer }, createFiles(), progress),
    steps: [{ press: 'Transfers' }, { press: isOutgoing ? 'To ' : 'From ' }, ...steps],
    expectedText,
  };
}

/** A transfer that was active until `getChanges` stopped its data. */
function defineSuspendedCase(
  state: string,
  direction: Transfer['direction'],
  getChanges: () => Partial<Transfer>,
  expectedText: string,
): Scenario {
  const suspendTransfer = ({ engine }: Fakes): void =>
    engine.updateTransfer(SAMPLE_TRANSFER_ID, {
      state: 'paused',
      bytesPerSecond: 0,
      etaSeconds: null,
      ...getChanges(),
    });
  const steps = [{ run: replayProgress }, { run: suspendTransfer }];
  return defineCase(state, { direction, state: 'active' }, expectedText, { progress: ACTIVE_PROGRESS, steps });
}

function createPartlyFailedFiles(): SampleFile[] {
  return [
    ...createPhotoFiles(98),
    { name: 'IMG_2207.HEIC', error: 'source_unreadable' },
    { name: 'Travel notes.pages', error: 'source_changed' },
  ];
}

function defineDirectionCases(direction: Transfer['direction']): Scenario[] {
  const isOutgoing = direction === 'out';
  const prefix = isOutgoing ? 'outgoing' : 'incoming';
  return [
    defineCase(
      `${prefix}-pending`,
      { direction, state: 'pending' },
      isOutgoing ? 'Opening an encrypted' : 'Receiving starts',
    ),
    defineCase(
      `${prefix}-awaiting-accept`,
      { direction, state: 'awaiting_accept' },
      isOutgoing ? 'shows these words' : 'is ready to send',
    ),
    defineCase(`${prefix}-active`, { direction, state: 'active' }, '48.2 MB/s', {
      isMain: isOutgoing,
      progress: ACTIVE_PROGRESS,
      steps: [{ run: replayProgress }],
    }),
    defineSuspendedCase(`${prefix}-paused`, direction, () => ({ localPauseReason: 'user' }), 'Resume to continue'),
    defineSuspendedCase(
      `${prefix}-paused-by-peer`,
      direction,
      () => ({ peerPauseReason: 'user' }),
      'resumed on that device',
    ),
    defineSuspendedCase(
      `${prefix}-storage-full`,
      direction,
      () => ({ [isOutgoing ? 'peerPauseReason' : 'localPauseReason']: 'not_enough_space' }),
      'is full',
    ),
    defineSuspendedCase(
      `${prefix}-interrupted`,
      direction,
      () => ({
        state: 'interrupted',
        error: 'connection_lost',
        nextRetryAt: isOutgoing ? Date.now() + 8 * SECOND_MS : null,
      }),
      'is reachable again',
    ),
    defineCase(`${prefix}-completed`, { direction }, 'All 5 files verified', { isMain: !isOutgoing, progress: 1 }),
    defineCase(`${prefix}-failed`, { direction, state: 'failed', error: 'expired' }, 'within 7 days', {
      progress: 0.4,
    }),
    defineCase(
      `${prefix}-partly-failed`,
      { direction, state: 'failed', error: 'items_failed' },
      '2 files are missing',
      { createFiles: createPartlyFailedFiles, progress: 1 },
    ),
    defineCase(`${prefix}-declined`, { direction, state: 'declined' }, 'declined this transfer'),
    defineCase(`${prefix}-timed-out`, { direction, state: 'declined', error: 'prompt_timeout' }, 'within a minute'),
    defineCase(
      `${prefix}-not-enough-space`,
      { direction, state: 'declined', error: 'not_enough_space' },
      'Free up space',
    ),
    defineCase(
      `${prefix}-canceled`,
      { direction, state: 'canceled', error: isOutgoing ? null : 'canceled_by_peer' },
      'canceled this transfer',
      { progress: 0.4 },
    ),
    defineCase(`${prefix}-text`, { direction, text: SAMPLE_TEXT }, 'The ferry leaves', { createFiles: () => [] }),
  ];
}

export const transferDetailScenarios: Scenario[] = [
  ...defineDirectionCases('out'),
  ...defineDirectionCases('in'),
  defineCase(
    'peer-offline',
    { direction: 'out', state: 'pending', peer: WORKSHOP_LAPTOP },
    'Workshop laptop is offline',
  ),
  defineCase(
    'identity-changed',
    { direction: 'out', state: 'failed', error: 'identity_changed', peer: LONG_NAME_PEER },
    'may have been reinstalled',
  ),
  defineCase(
    'cancel-confirmation',
    { direction: 'out', state: 'active', peer: OFFICE_PC, route: 'remote' },
    'Cancel this transfer?',
    { progress: ACTIVE_PROGRESS, steps: [{ press: 'Cancel' }] },
  ),
  defineCase('choose-file-to-share', {}, 'Choose the file to share', { progress: 1, steps: [{ press: 'Share' }] }),
  defineCase('camera-roll', { acceptedAt: Date.now() - 14 * MINUTE_MS }, 'All 10,000 files verified', {
    createFiles: () => createPhotoFiles(10_000),
    progress: 1,
  }),
  {
    screen: 'transfer-detail',
    state: 'batch',
    engine() {
      const batch = { direction: 'out', batchId: 'batch', state: 'active' } as const;
      const state = createTransferState({ ...batch, peer: MACBOOK }, CAMERA_FILES, ACTIVE_PROGRESS);
      const otherTransfers = [
        createTransfer({ ...batch, peer: IPAD, state: 'declined' }),
        createTransfer({ ...batch, peer: PIXEL, state: 'completed' }),
      ];
      return { ...state, transfers: [...otherTransfers, ...state.transfers] };
    },
    steps: [{ press: 'Transfers' }, { press: 'Studio MacBook, 62%' }, { run: replayProgress }],
    expectedText: '2 of 5 sent',
  },
];
