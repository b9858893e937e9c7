import { joinPath, type EngineAdapters, type FileSystemAdapter } from '@crosslane/core';
import { forwardSubscription } from '@crosslane/dev/forwarding/forwarding-adapters.ts';
import type { DeviceSession } from '@crosslane/dev/forwarding/host-api.ts';
import type { AppAdapters } from '@crosslane/mobile/src/platform/app-adapters.ts';
import type { SourceResolver } from '@crosslane/mobile/src/platform/pickers.ts';
import type { SharedFile, Sharing } from '@crosslane/mobile/src/platform/system.ts';
import { createPreviewArchiveAdapters } from '../archives/index.ts';
import { nativeUi } from '../native-ui/index.ts';
import type { PreviewPlatform } from '../preview-options.ts';
import { createMediaLibrary } from './media-library.ts';
import { createPickers } from './pickers.ts';
import { ScannerView } from './scanner-view.tsx';
import { captureVideoFrame } from './video-frame.ts';

/** A source URI is an absolute path on the dev host, which the file system takes as a root. */
function createSourceResolver(fileSystem: FileSystemAdapter, { rootDirectories }: DeviceSession): SourceResolver {
  return {
    getPreviewUri: (sourceUri) => fileSystem.getUri({ root: sourceUri, path: '' }),
    getSourceUri: ({ root, path }) => joinPath(rootDirectories[root] ?? root, path),
    isSourceAvailable: async (sourceUri) => (await fileSystem.getInfo({ root: sourceUri, path: '' })) !== null,
  };
}

/** Sharing and opening a file both download it. */
function createSharing(fileSystem: FileSystemAdapter, session: DeviceSession): Sharing {
  async function downloadFile({ location }: SharedFile): Promise<void> {
    window.open(fileSystem.getUri(location));
  }

  return {
    shareFile: downloadFile,
    openFile: (file) => downloadFile(file).then(() => true),
    subscribeToShares: (listener) => forwardSubscription(session.subscribeToShares, listener),
  };
}

export function createAppAdapters(
  engineAdapters: EngineAdapters,
  session: DeviceSession,
  platform: PreviewPlatform,
): AppAdapters {
  const { crypto, fileSystem, keyValueStore, sockets } = engineAdapters;
  const sourceResolver = createSourceResolver(fileSystem, session);

  return {
    crypto,
    fileSystem,
    keyValueStore,
    nativeUi,
    sourceResolver,
    archives: createPreviewArchiveAdapters({ crypto, fileSystem, sockets }),
    backgroundExecution: { setStatus: () => Promise.resolve() },
    clipboard: {
      getText: () => navigator.clipboard.readText(),
      setText: (text) => navigator.clipboard.writeText(text),
    },
    gallery: {
      ...session.gallery,
      motionFormat: platform === 'ios' ? 'live_photo' : 'motion_photo',
      requestWriteAccess: async () => true,
    },
    haptics: { playFeedback: () => undefined },
    keepAwake: { setKeepAwake: () => Promise.resolve() },
    links: {
      openSettings: async (page) => alert(`On a phone, this opens the ${page} page of the system settings.`),
      openWebUrl: async (url) => void window.open(url, '_blank', 'noreferrer'),
      subscribeToUrls: () => () => undefined,
    },
    logError: (error) => console.error(error),
    mediaLibrary: createMediaLibrary(session.gallery, (sourceUri) => sourceResolver.getPreviewUri(sourceUri)),
    pickers: createPickers(fileSystem, session.storageDirectory, platform),
    qrScanner: { requestCameraAccess: async () => true, ScannerView },
    sharing: createSharing(fileSystem, session),
    videoThumbnails: { createThumbnail: async (uri, maxSize) => ({ uri: await captureVideoFrame(uri, maxSize) }) },
  };
}
