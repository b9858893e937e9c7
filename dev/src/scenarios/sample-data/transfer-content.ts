import type { InboxEntry, InboxGroup, Transfer, TransferItem } from '@crosslane/core';
import { SAMPLE_PEERS } from './devices.ts';
import { DEFAULT_FILE_SIZE } from './files.ts';
import { createSampleId, createSequentialId } from './ids.ts';
import { createEntry, createGroup } from './inbox.ts';
import { createItem, createTransfer, summarizeItems } from './transfers.ts';
import { GB, KB, MB } from './units.ts';
import type { FakeEngineState } from '../fake-engine/fake-engine.ts';

export type SampleFile = Pick<InboxEntry, 'name'> &
  Partial<Pick<InboxEntry, 'size' | 'kind' | 'pairKey' | 'directoryPath' | 'durationMs'>> &
  Partial<Pick<TransferItem, 'error'>>;

export const SAMPLE_TRANSFER_ID = createSampleId(4);
export const SAMPLE_TEXT = 'The ferry leaves at 8:15 from pier 4. Tickets: https://ferries.example.com/b/48213';

function createLivePhoto(stem: string, size: number): SampleFile[] {
  return ['HEIC', 'MOV'].map((extension) => ({
    name: `${stem}.${extension}`,
    size: size / 2,
    kind: 'live_photo',
    pairKey: stem,
  }));
}

export const CAMERA_FILES: SampleFile[] = [
  ...createLivePhoto('IMG_4016', 6.8 * MB),
  { name: 'IMG_4020.HEIC', size: 3.1 * MB },
  { name: 'Sunset from the north pier, take 1, slow pan 4K.mov', size: 1.22 * GB },
  ...createLivePhoto('IMG_4022', 7.2 * MB),
  { name: 'IMG_4025.HEIC', size: 2.9 * MB },
];

export const TRIP_FILES: SampleFile[] = [
  { name: 'Lake at dusk.jpg', size: 7.4 * MB, kind: 'motion_photo' },
  { name: 'Pine ridge.jpg', size: 4.2 * MB },
  { name: 'Low tide.mp4', size: 344 * MB, durationMs: 58_000 },
  { name: 'Coast trip maps and bookings, summer 2026.zip', size: 128 * MB },
  { name: 'Itinerary.pdf', size: 2.4 * MB },
];

export const PROJECT_FILES: SampleFile[] = [
  { name: 'Budget.xlsx', directoryPath: 'Cabin plans', size: 84 * KB },
  { name: 'Building permit.pdf', directoryPath: 'Cabin plans', size: 1.1 * MB },
  { name: 'Site visit.m4a', directoryPath: 'Cabin plans', size: 12.6 * MB },
  ...['Morning mist.jpg', 'Autumn valley.jpg', 'Snow peaks.jpg'].map((name) => ({
    name,
    directoryPath: 'Cabin plans',
  })),
  { name: 'Ground floor.pdf', directoryPath: 'Cabin plans/Drawings', size: 8.2 * MB },
  { name: 'Roof.dwg', directoryPath: 'Cabin plans/Drawings', size: 21 * MB },
  { name: 'Timber.pdf', directoryPath: 'Cabin plans/Quotes', size: 312 * KB },
];

export function createPhotoFiles(fileCount: number, firstNumber = 1_000): SampleFile[] {
  return Array.from({ length: fileCount }, (_, index) => ({ name: `IMG_${firstNumber + index}.HEIC`, size: 3.8 * MB }));
}

/** Returns a group and its entries. */
export function createReceivedGroup(
  overrides: Partial<InboxGroup>,
  files: readonly SampleFile[],
): Pick<FakeEngineState, 'groups' | 'entries'> {
  const group = createGroup({ id: createSequentialId(), ...overrides });
  const entries = files.map((file) => createEntry({ ...file, groupId: group.id, receivedAt: group.receivedAt }));
  return { groups: [group], entries };
}

/**
 * Returns the engine state with one transfer of `files`, of which the fraction `progress` has arrived in offer order.
 * A file with an `error` has failed. Files that this device has received are in the Inbox.
 */
export function createTransferState(
  overrides: Partial<Transfer>,
  files: readonly SampleFile[],
  progress: number,
): Pick<FakeEngineState, 'peers' | 'transfers' | 'items' | 'groups' | 'entries'> {
  const { id = SAMPLE_TRANSFER_ID } = overrides;
  let remainingBytes = Math.round(progress * files.reduce((sum, { size = DEFAULT_FILE_SIZE }) => sum + size, 0));
  const items = files.map(({ size = DEFAULT_FILE_SIZE, ...file }) => {
    const doneBytes = Math.min(size, remainingBytes);
    remainingBytes -= doneBytes;
    if (file.error) return createItem({ ...file, transferId: id, size, state: 'failed' });
    const unfinishedState = doneBytes > 0 ? 'active' : 'pending';
    return createItem({
      ...file,
      transferId: id,
      size,
      doneBytes,
      state: doneBytes === size ? 'done' : unfinishedState,
    });
  });
  const transfer = createTransfer({ ...summarizeItems(items), id, ...overrides });
  const state = { peers: SAMPLE_PEERS, transfers: [transfer], items, groups: [], entries: [] };
  if (transfer.direction === 'out') return state;

  const entries = items.flatMap(({ id: itemId, name, state }, index) =>
    state === 'done' ? [createEntry({ ...files[index], name, groupId: id, itemId })] : [],
  );
  return { ...state, groups: [createGroup({ id, sender: transfer.peer, text: transfer.text })], entries };
}
