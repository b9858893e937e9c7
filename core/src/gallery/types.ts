import type { CryptoAdapter } from '../adapters/crypto.ts';
import type { FileSystemAdapter } from '../adapters/file-system.ts';
import type { GalleryWriter } from '../adapters/gallery.ts';
import type { KeyValueStore } from '../adapters/key-value-store.ts';
import type { InboxEntry } from '../inbox/types.ts';
import type { DisplayItem } from '../motion-photo/index.ts';

export interface GalleryAdapters {
  crypto: CryptoAdapter;
  fileSystem: FileSystemAdapter;
  gallery: GalleryWriter;
  keyValueStore: KeyValueStore;
  /** Receives unexpected errors of background work. */
  logError: (error: unknown) => void;
}

/** A received photo, video or Live Photo pair. */
export type MediaItem = DisplayItem<InboxEntry>;

export type SaveOutcome =
  | 'saved'
  // The gallery could not take a moving photo, so it holds the still and the video.
  | 'saved_as_two_files'
  // The gallery holds one half of a moving photo: the other was not received, or was refused.
  | 'saved_without_pair'
  | 'already_saved'
  // The gallery refused the file, usually for its type.
  | 'rejected'
  | 'missing'
  | 'not_enough_space';

/** The number of items for each outcome that occurred. */
export type SaveSummary = Partial<Record<SaveOutcome, number>>;

export interface SaveProgress {
  doneCount: number;
  totalCount: number;
}

export interface GalleryEvents {
  accessChanged: () => void;
  /** Auto-save has finished with a transfer. */
  autoSaveFinished: (summary: SaveSummary) => void;
}

/** A playable copy of a motion photo's video. */
export interface ExtractedVideo {
  uri: string;
  /** Deletes the copy. */
  release: () => Promise<void>;
}
