import pLimit from 'p-limit';
import type { FileSystemAdapter } from '../adapters/file-system.ts';
import type { InboxEntry, InboxService, MediaInspection } from '../inbox/types.ts';
import { getItemFiles, getMediaType, groupLivePhotoPairs } from '../motion-photo/index.ts';
import { inspectEntry } from './inspect-entry.ts';
import { PairMatcher } from './pair-matcher.ts';
import type { MediaItem } from './types.ts';

const BATCH_SIZE = 100;

/** Records what received photos and videos really are, whatever their offer said. */
export class MediaInspector {
  private readonly inbox: InboxService;
  private readonly fileSystem: FileSystemAdapter;
  private readonly runExclusively = pLimit(1);
  private readonly matchersByGroupId = new Map<string, PairMatcher>();

  constructor(inbox: InboxService, fileSystem: FileSystemAdapter) {
    this.inbox = inbox;
    this.fileSystem = fileSystem;
  }

  /** Inspects the oldest uninspected entries. Resolves with true when more may remain. */
  inspectNextBatch(): Promise<boolean> {
    return this.runExclusively(async () => {
      const entries = await this.inbox.listUninspectedEntries(BATCH_SIZE);
      for (const groupId of new Set(entries.map((entry) => entry.groupId))) {
        await this.inspectEntries(
          groupId,
          entries.filter((entry) => entry.groupId === groupId),
        );
      }
      return entries.length === BATCH_SIZE;
    });
  }

  /** Returns the current, inspected items that hold the photos and videos among `entries`. */
  async resolveItems(entries: readonly InboxEntry[]): Promise<MediaItem[]> {
    const mediaEntries = entries.filter((entry) => getMediaType(entry) !== null);
    const entryIds = new Set(mediaEntries.map(({ id }) => id));
    let hasMore = mediaEntries.length > 0;
    while (hasMore) hasMore = await this.inspectNextBatch();
    const groups: InboxEntry[][] = [];
    for (const groupId of new Set(mediaEntries.map((entry) => entry.groupId))) {
      groups.push(await this.inbox.listEntries(groupId));
    }
    return groupLivePhotoPairs(groups.flat()).filter((item) => getItemFiles(item).some(({ id }) => entryIds.has(id)));
  }

  /** Resolves with true when the offer or the content marks the item as one half of a pair whose other half is absent. */
  async isIncompletePair({ file, pairedVideo }: MediaItem): Promise<boolean> {
    if (file.pairKey !== null) return pairedVideo === null;
    return this.runExclusively(async () => {
      const matcher = await this.inspectEntries(file.groupId, []);
      // The other half may have arrived since the item was resolved.
      return matcher.isWaiting(file.id) || (await this.inbox.getEntry(file.id))?.pairKey !== null;
    });
  }

  private async inspectEntries(groupId: string, newEntries: readonly InboxEntry[]): Promise<PairMatcher> {
    const existingMatcher = this.matchersByGroupId.get(groupId);
    const matcher = existingMatcher ?? new PairMatcher();
    // Identifiers are not stored. After a restart or a failure below, the unpaired files are read again.
    const earlierEntries = existingMatcher ? [] : await this.listUnpairedMedia(groupId);
    this.matchersByGroupId.delete(groupId);

    const inspections = new Map<string, MediaInspection>();
    for (const offeredEntry of [...earlierEntries, ...newEntries]) {
      if (inspections.has(offeredEntry.id)) continue;
      const { entry, contentIdentifier } = await inspectEntry(this.fileSystem, offeredEntry);
      inspections.set(entry.id, toInspection(entry));
      if (entry.pairKey === null && contentIdentifier !== null) matcher.addEntry(entry, contentIdentifier);
    }
    for (const pair of matcher.takePairs()) {
      const currentHalves = await Promise.all(pair.map(({ id }) => this.inbox.getEntry(id)));
      if (currentHalves.includes(null)) continue;
      for (const half of pair)
        inspections.set(half.id, { ...toInspection(half), kind: 'live_photo', pairKey: pair[0].id });
    }
    if (inspections.size > 0) await this.inbox.recordInspections([...inspections.values()]);
    this.matchersByGroupId.set(groupId, matcher);
    return matcher;
  }

  private async listUnpairedMedia(groupId: string): Promise<InboxEntry[]> {
    const entries = await this.inbox.listEntries(groupId);
    return entries.filter((entry) => entry.pairKey === null && getMediaType(entry) !== null);
  }
}

function toInspection({ id, kind, pairKey, durationMs }: InboxEntry): MediaInspection {
  return { id, kind, pairKey, durationMs };
}
