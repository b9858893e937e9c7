import type { CryptoAdapter, Engine, FileSystemAdapter, GalleryWriter, KeyValueStore } from '@crosslane/core';
import type { ArchiveAdapters } from './archives.ts';
import type { MediaLibrary } from './media-library.ts';
import type { NativeUi, QrScanner } from './native-ui.ts';
import type { Pickers, SourceResolver } from './pickers.ts';
import type { BackgroundExecution, Clipboard, Haptics, KeepAwake, Links, Sharing } from './system.ts';
import type { VideoThumbnails } from './video-thumbnails.ts';

/** Everything platform-specific that screens use. The entry point creates it. */
export interface AppAdapters {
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
  nativeUi: NativeUi;
  pickers: Pickers;
  qrScanner: QrScanner;
  sharing: Sharing;
  sourceResolver: SourceResolver;
  videoThumbnails: VideoThumbnails;
  /** Writes an unexpected error to the device log. Nothing leaves the device. */
  logError: (error: unknown) => void;
}

/** `ios-glass` is iOS 26 and later, `ios` is older iOS, and `android` is Material 3. */
export type ThemeVariant = 'ios-glass' | 'ios' | 'android';

export interface AppProps {
  adapters: AppAdapters;
  /** Creates an engine that is not started. Called again when the user retries after a startup failure. */
  loadEngine: () => Promise<Engine>;
  themeVariant: ThemeVariant;
  appVersion: string;
}
