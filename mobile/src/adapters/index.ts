import AsyncStorage from '@react-native-async-storage/async-storage';
import { nativeApplicationVersion } from 'expo-application';
import { isLiquidGlassAvailable } from 'expo-glass-effect';
import { Platform } from 'react-native';
import type { AppAdapters, AppProps, ThemeVariant } from '../platform/app-adapters.ts';
import { createArchiveAdapters } from './archive/index.ts';
import { createCryptoAdapter } from './crypto.ts';
import { createEngineLoader } from './engine-loader.ts';
import { getAppDirectories } from './files/directories.ts';
import { createFileSystemAdapter } from './files/file-system.ts';
import { createGalleryWriter } from './media/gallery.ts';
import { createMediaLibrary } from './media/media-library.ts';
import { createVideoThumbnails } from './media/video-thumbnails.ts';
import { createSocketAdapter } from './network/sockets.ts';
import { createPickers } from './sources/pickers.ts';
import { createSourceResolver } from './sources/source-resolver.ts';
import { SourceStore } from './sources/source-store.ts';
import { createBackgroundExecution } from './system/background-execution.ts';
import { createClipboard, createHaptics, createKeepAwake } from './system/device-services.ts';
import { createLinks } from './system/links.ts';
import { createNativeUi } from './system/native-ui.tsx';
import { createQrScanner } from './system/qr-scanner.tsx';
import { createSharing } from './system/sharing.ts';

/** Creates the phone's adapters. Everything that can fail waits for `loadEngine`, whose failure the app shows. */
export function createAppProps(): AppProps {
  const directories = getAppDirectories();
  const crypto = createCryptoAdapter();
  const fileSystem = createFileSystemAdapter(directories);
  const sourceStore = new SourceStore(directories, AsyncStorage);
  const adapters: AppAdapters = {
    archives: createArchiveAdapters({ crypto, fileSystem, sockets: createSocketAdapter(logError) }),
    backgroundExecution: createBackgroundExecution(logError),
    clipboard: createClipboard(),
    crypto,
    fileSystem,
    gallery: createGalleryWriter(directories),
    haptics: createHaptics(logError),
    keepAwake: createKeepAwake(),
    keyValueStore: AsyncStorage,
    links: createLinks(logError),
    mediaLibrary: createMediaLibrary(),
    nativeUi: createNativeUi(),
    pickers: createPickers(sourceStore),
    qrScanner: createQrScanner(),
    sharing: createSharing(directories, sourceStore),
    sourceResolver: createSourceResolver(directories),
    videoThumbnails: createVideoThumbnails(),
    logError,
  };
  return {
    adapters,
    loadEngine: createEngineLoader(adapters, directories, sourceStore),
    themeVariant: getThemeVariant(),
    appVersion: nativeApplicationVersion ?? '',
  };
}

function getThemeVariant(): ThemeVariant {
  if (Platform.OS === 'android') return 'android';
  return isLiquidGlassAvailable() ? 'ios-glass' : 'ios';
}

function logError(error: unknown): void {
  console.error(error);
}
