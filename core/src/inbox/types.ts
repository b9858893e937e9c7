import type { FileLocation } from '../adapters/file-system.ts';
import type { DeviceSummary } from '../identity/device.ts';
import type { ItemKind } from '../transfer/types.ts';

/** What one transfer delivered, or what one extraction produced. `fileCount` treats a Live Photo pair as one. */
export interface InboxGroup {
  /** Equals the transfer's ID, except for an extraction. */
  id: string;
  sender: DeviceSummary;
  /** The archive that the files were extracted from. */
  archiveName: string | null;
  /** The content of a text transfer, which has no entries. */
  text: string | null;
  receivedAt: number;
  fileCount: number;
  totalBytes: number;
}

export interface InboxEntry {
  id: string;
  groupId: string;
  /** Null for an extracted file. */
  itemId: string | null;
  /** The name on disk. Show it through `toDisplayText`. */
  name: string;
  /** Directories between the group and the file, joined by `/`. */
  directoryPath: string;
  location: FileLocation;
  uri: string;
  mime: string;
  size: number;
  /** Null for an extracted file. */
  sha256: string | null;
  kind: ItemKind;
  /** Shared, within the group, by the still and the video of a Live Photo. */
  pairKey: string | null;
  durationMs: number | null;
  savedToGallery: boolean;
  receivedAt: number;
}

export interface InboxDirectory {
  name: string;
  /** The value to pass as `directoryPath` to list this directory. */
  path: string;
  fileCount: number;
  totalBytes: number;
}

export interface InboxListing {
  directories: InboxDirectory[];
  /** Both halves of a Live Photo pair are included. */
  entries: InboxEntry[];
}

/** What the content of a photo or video showed, whatever its offer said. */
export type MediaInspection = Pick<InboxEntry, 'id' | 'kind' | 'pairKey' | 'durationMs'>;

export interface ExtractedFile {
  /** The staged file, which the import moves. */
  source: FileLocation;
  /** Name and directories as in the archive. The import applies the file name rules. */
  name: string;
  directoryPath: string;
  size: number;
  modifiedAt: number | null;
}

export interface Extraction {
  archiveEntryId: string;
  files: ExtractedFile[];
  emptyDirectories: string[];
}

export interface InboxService {
  /** Returns the groups, newest first. */
  listGroups(): Promise<InboxGroup[]>;
  /** Returns the direct children of `directoryPath` (empty for the top level), with at most `entryLimit` entries. */
  listDirectory(groupId: string, directoryPath: string, entryLimit?: number): Promise<InboxListing>;
  /** Returns every entry in or below `directoryPath` (default: the whole group), in offer order. */
  listEntries(groupId: string, directoryPath?: string): Promise<InboxEntry[]>;
  /** Returns the paths of the directories that arrived without content. */
  listEmptyDirectories(groupId: string): Promise<string[]>;
  getEntry(entryId: string): Promise<InboxEntry | null>;
  /** Returns the newest entries whose path contains every word of `query`, ignoring letter case and accents. */
  searchEntries(query: string, limit: number): Promise<InboxEntry[]>;
  /** Deletes the entries and their files. A group disappears with its last entry. */
  deleteEntries(entryIds: readonly string[]): Promise<void>;
  deleteGroup(groupId: string): Promise<void>;
  /** Returns the total size of the received files. */
  getUsedBytes(): Promise<number>;
  /** Moves staged files into a new directory and group. Overwrites nothing, and leaves nothing behind on failure. */
  importExtraction(extraction: Extraction): Promise<InboxGroup>;
  /** Returns the oldest image and video entries that `recordInspections` has not covered. */
  listUninspectedEntries(limit: number): Promise<InboxEntry[]>;
  recordInspections(inspections: readonly MediaInspection[]): Promise<void>;
  /** Sets `savedToGallery`, and stores `assetId` under each entry's SHA-256. That record outlives the entries. */
  recordGalleryAsset(entryIds: readonly string[], assetId: string): Promise<void>;
  findGalleryAssetId(sha256: string): Promise<string | null>;
}
