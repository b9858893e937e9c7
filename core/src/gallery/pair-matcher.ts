import type { InboxEntry } from '../inbox/types.ts';
import { getMediaType } from '../motion-photo/index.ts';
import { joinPath, splitExtension } from '../storage/file-names.ts';

/** Holds the stills and videos of one Inbox group that have a content identifier, until the other half arrives. */
export class PairMatcher {
  private readonly entriesByIdentifier = new Map<string, InboxEntry[]>();
  private readonly waitingEntryIds = new Set<string>();
  private readonly changedIdentifiers = new Set<string>();

  isWaiting(entryId: string): boolean {
    return this.waitingEntryIds.has(entryId);
  }

  addEntry(entry: InboxEntry, identifier: string): void {
    if (this.isWaiting(entry.id)) return;
    const entries = this.entriesByIdentifier.get(identifier) ?? [];
    entries.push(entry);
    this.entriesByIdentifier.set(identifier, entries);
    this.waitingEntryIds.add(entry.id);
    this.changedIdentifiers.add(identifier);
  }

  /** Removes and returns the complete pairs. An edited copy shares its original's identifier, so equal names match first. */
  takePairs(): [still: InboxEntry, video: InboxEntry][] {
    const identifiers = [...this.changedIdentifiers];
    this.changedIdentifiers.clear();
    return identifiers.flatMap((identifier) => [
      ...this.takePairsByKey(identifier, (entry) => joinPath(entry.directoryPath, splitExtension(entry.name).stem)),
      ...this.takePairsByKey(identifier, () => identifier),
    ]);
  }

  private takePairsByKey(identifier: string, getKey: (entry: InboxEntry) => string): [InboxEntry, InboxEntry][] {
    const entries = this.entriesByIdentifier.get(identifier) ?? [];
    const videos = new Map(
      entries.filter((entry) => getMediaType(entry) === 'video').map((video) => [getKey(video), video]),
    );
    const pairs: [InboxEntry, InboxEntry][] = [];
    for (const still of entries.filter((entry) => getMediaType(entry) === 'photo')) {
      const video = videos.get(getKey(still));
      if (video === undefined) continue;
      videos.delete(getKey(still));
      this.waitingEntryIds.delete(still.id);
      this.waitingEntryIds.delete(video.id);
      pairs.push([still, video]);
    }
    const remainingEntries = entries.filter(({ id }) => this.isWaiting(id));
    if (remainingEntries.length === 0) this.entriesByIdentifier.delete(identifier);
    else this.entriesByIdentifier.set(identifier, remainingEntries);
    return pairs;
  }
}
