import {
  DEFAULT_CHUNK_SIZE,
  isFinishedState,
  type IncomingPrompt,
  type Transfer,
  type TransferItem,
} from '@crosslane/core';
import { getItemFiles, groupLivePhotoPairs } from '@crosslane/core/motion-photo';
import { PIXEL } from './devices.ts';
import { createSourceFile, DEFAULT_FILE_SIZE, getMimeType } from './files.ts';
import { createSequentialId } from './ids.ts';
import { MB, MINUTE_MS, SECOND_MS } from './units.ts';

type TransferTotals = Pick<Transfer, 'totalBytes' | 'doneBytes' | 'fileCount' | 'doneFileCount' | 'failedFileCount'>;

/** The fields of a transfer that has not been accepted. */
export const UNSTARTED = { doneBytes: 0, doneFileCount: 0, acceptedAt: null };

/** Returns a completed incoming transfer. The defaults of the other fields follow `state` and `peer`. */
export function createTransfer(overrides: Partial<Transfer> = {}): Transfer {
  const { peer = PIXEL, state = 'completed', totalBytes = 486 * MB, fileCount = 5 } = overrides;
  const { createdAt = Date.now() - 3 * MINUTE_MS } = overrides;
  return {
    id: createSequentialId(),
    direction: 'in',
    peerId: peer.id,
    peer,
    state,
    route: 'lan',
    totalBytes,
    doneBytes: state === 'completed' ? totalBytes : 0,
    createdAt,
    acceptedAt: createdAt,
    finishedAt: isFinishedState(state) ? createdAt + 11 * SECOND_MS : null,
    error: null,
    batchId: null,
    fileCount,
    doneFileCount: state === 'completed' ? fileCount : 0,
    failedFileCount: 0,
    text: null,
    localPauseReason: null,
    peerPauseReason: null,
    bytesPerSecond: 0,
    etaSeconds: null,
    nextRetryAt: null,
    ...overrides,
  };
}

export function createItem(overrides: Pick<TransferItem, 'transferId' | 'name'> & Partial<TransferItem>): TransferItem {
  const { name, size = DEFAULT_FILE_SIZE, state = 'done' } = overrides;
  return {
    id: createSequentialId(),
    directoryPath: '',
    mime: getMimeType(name),
    size,
    modifiedAt: null,
    sha256: null,
    chunkSize: DEFAULT_CHUNK_SIZE,
    chunksDone: '',
    doneBytes: state === 'done' ? size : 0,
    kind: 'file',
    pairKey: null,
    localUri: createSourceFile({ name }).uri,
    state,
    error: null,
    ...overrides,
  };
}

export function summarizeItems(items: readonly TransferItem[]): TransferTotals {
  const files = groupLivePhotoPairs(items).map(getItemFiles);
  return {
    totalBytes: items.reduce((sum, { size }) => sum + size, 0),
    doneBytes: items.reduce((sum, { doneBytes }) => sum + doneBytes, 0),
    fileCount: files.length,
    doneFileCount: files.filter((halves) => halves.every(({ state }) => state === 'done')).length,
    failedFileCount: files.filter((halves) => halves.some(({ state }) => state === 'failed')).length,
  };
}

export function createPrompt(overrides: Partial<IncomingPrompt> = {}): IncomingPrompt {
  return {
    transferId: createSequentialId(),
    sender: PIXEL,
    isFirstContact: true,
    fileCount: 5,
    photoCount: 2,
    videoCount: 1,
    totalBytes: 486 * MB,
    isText: false,
    expiresAt: Date.now() + 48 * SECOND_MS,
    ...overrides,
  };
}
