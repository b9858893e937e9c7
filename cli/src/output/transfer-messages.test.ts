import type { Transfer } from '@crosslane/core';
import { expect, test } from 'vitest';
import { describeState, formatProgress } from './transfer-messages.ts';

const transfer = { direction: 'out', peer: { name: 'Phone' }, text: null, fileCount: 100, totalBytes: 1e9 } as Transfer;

test('progress has the size, the speed and the ETA', () => {
  const progress = formatProgress({ ...transfer, doneBytes: 4e8, bytesPerSecond: 8e6, etaSeconds: 75 });

  expect(progress).toBe('400 MB of 1 GB  8 MB/s  ETA 1m 15s');
});

test('the ETA is a dash at speed 0', () => {
  expect(formatProgress({ ...transfer, doneBytes: 0, bytesPerSecond: 0, etaSeconds: null })).toMatch(/ETA —$/);
});

test.each<[Partial<Transfer>, string]>([
  [{ state: 'declined', error: 'not_enough_space' }, 'Not enough space'],
  [{ state: 'paused', peerPauseReason: 'not_enough_space' }, 'Not enough space'],
  [{ state: 'failed', error: 'items_failed', doneFileCount: 99 }, '99 of 100 files verified'],
])('describes %j with "%s"', (changes, expectedText) => {
  expect(describeState({ ...transfer, ...changes })).toContain(expectedText);
});
