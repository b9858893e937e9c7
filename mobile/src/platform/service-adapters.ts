import type { CryptoAdapter, FileSystemAdapter, GalleryWriter, KeyValueStore } from '@crosslane/core';
import type { ArchiveAdapters } from './archives.ts';
import type { MediaLibrary } from './media-library.ts';
import type { Pickers, SourceResolver } from './pickers.ts';
import type { BackgroundExecution, Clipboard, Haptics, KeepAwake, Links, Sharing } from './system.ts';

/** The adapters whose types do not load React Native's globals, so that code compiled for Node can import them. */
export interface ServiceAdapters {
  archives: ArchiveAdapters;
  backgroundExecution: BackgroundExecution;
  clipboard: Clipboard;
  crypto: CryptoAdapter;
  fileSystem: FileSystemAdapter;
  gallery: GalleryWriter;
  haptics: Haptics;
  keepAwake: KeepAwake;
  keyValueStore: KeyValueStore;
  links: Links;
  mediaLibrary: MediaLibrary;
  pickers: Pickers;
  sharing: Sharing;
  sourceResolver: SourceResolver;
  /** Writes an unexpected error to the device log. Nothing leaves the device. */
  logError: (error: unknown) => void;
}
