import type { Engine } from '@crosslane/core';
import type { NativeUi, QrScanner } from './native-ui.ts';
import type { ServiceAdapters } from './service-adapters.ts';
import type { VideoThumbnails } from './video-thumbnails.ts';

/** Everything platform-specific that screens use. The entry point creates it. */
export interface AppAdapters extends ServiceAdapters {
  nativeUi: NativeUi;
  qrScanner: QrScanner;
  videoThumbnails: VideoThumbnails;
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
