import type { Transfer } from '@crosslane/core';
import {
  IPAD,
  LONG_NAME_PEER,
  MACBOOK,
  OFFICE_PC,
  PIXEL,
  SAMPLE_PEERS,
  WORKSHOP_LAPTOP,
} from '../sample-data/devices.ts';
import { SAMPLE_TEXT } from '../sample-data/transfer-content.ts';
import { createTransfer } from '../sample-data/transfers.ts';
import { DAY_MS, GB, MB, MINUTE_MS } from '../sample-data/units.ts';
import type { Scenario, ScenarioStep } from '../scenario.ts';

const screen = 'transfers';

function createSampleHistory(): Transfer[] {
  const now = Date.now();
  const batch = { direction: 'out', state: 'active', batchId: 'batch', totalBytes: 1.24 * GB } as const;
  return [
    createTransfer({ ...batch, peer: MACBOOK, doneBytes: 769 * MB, bytesPerSecond: 48.2 * MB, etaSeconds: 10 }),
    createTransfer({ ...batch, peer: PIXEL, doneBytes: 471 * MB, bytesPerSecond: 31.5 * MB, etaSeconds: 24 }),
    createTransfer({ peer: OFFICE_PC, state: 'interrupted', fileCount: 1, totalBytes: 2.1 * GB, doneBytes: 861 * MB }),
    createTransfer({ peer: PIXEL }),
    createTransfer({
      peer: IPAD,
      direction: 'out',
      state: 'declined',
      fileCount: 2,
      totalBytes: 18 * MB,
      createdAt: now - 29 * MINUTE_MS,
    }),
    createTransfer({
      peer: OFFICE_PC,
      direction: 'out',
      state: 'declined',
      error: 'not_enough_space',
      fileCount: 3,
      totalBytes: 8.4 * GB,
      createdAt: now - 54 * MINUTE_MS,
    }),
    createTransfer({ peer: MACBOOK, fileCount: 6, totalBytes: 212 * MB, createdAt: now - DAY_MS }),
    createTransfer({
      peer: IPAD,
      state: 'failed',
      error: 'items_failed',
      fileCount: 100,
      totalBytes: 380 * MB,
      createdAt: now - 4 * DAY_MS,
    }),
  ];
}

function createMixedHistory(): Transfer[] {
  const batch = { direction: 'out', batchId: 'batch', fileCount: 8_000, totalBytes: 30.4 * GB } as const;
  return [
    createTransfer({ peer: WORKSHOP_LAPTOP, direction: 'out', state: 'pending' }),
    createTransfer({ peer: LONG_NAME_PEER, state: 'paused', peerPauseReason: 'user', doneBytes: 120 * MB }),
    createTransfer({ peer: PIXEL, text: SAMPLE_TEXT, fileCount: 0, totalBytes: 0 }),
    createTransfer({ ...batch, peer: IPAD, state: 'canceled' }),
    createTransfer({ ...batch, peer: MACBOOK }),
    createTransfer({ peer: LONG_NAME_PEER, direction: 'out', state: 'failed', error: 'identity_changed' }),
  ];
}

function openTransfers(
  createTransfers: () => Transfer[],
  ...steps: ScenarioStep[]
): Pick<Scenario, 'engine' | 'steps'> {
  return {
    engine: () => ({ peers: SAMPLE_PEERS, transfers: createTransfers() }),
    steps: [{ press: 'Transfers' }, ...steps],
  };
}

export const transfersScenarios: Scenario[] = [
  { screen, state: 'empty', ...openTransfers(() => []), expectedText: 'No transfers yet' },
  { screen, state: 'all', isMain: true, ...openTransfers(createSampleHistory), expectedText: '5 files · 1.24 GB each' },
  {
    screen,
    state: 'sending',
    ...openTransfers(createSampleHistory, { press: 'Sending' }),
    expectedText: 'To Office PC',
  },
  {
    screen,
    state: 'receiving',
    ...openTransfers(createSampleHistory, { press: 'Receiving' }),
    expectedText: 'From Studio MacBook',
  },
  { screen, state: 'failed', ...openTransfers(createSampleHistory, { press: 'Failed' }), expectedText: 'Incomplete' },
  {
    screen,
    state: 'empty-filter',
    ...openTransfers(() => [createTransfer()], { press: 'Failed' }),
    expectedText: 'No failed transfers',
  },
  { screen, state: 'finished-batch', ...openTransfers(createMixedHistory), expectedText: 'To 2 devices' },
  {
    screen,
    state: 'swipe-to-remove',
    ...openTransfers(createSampleHistory, { swipeLeft: 'To Living room iPad' }),
    expectedText: 'Declined',
  },
  {
    screen,
    state: 'remove-confirmation',
    ...openTransfers(createSampleHistory, { longPress: 'From Pixel 9' }),
    expectedText: 'Remove from history?',
  },
];
