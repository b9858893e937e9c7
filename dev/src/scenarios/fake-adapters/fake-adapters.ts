import type { GalleryWriter, KeyValueStore } from '@crosslane/core';
import type { ServiceAdapters } from '@crosslane/mobile/src/platform/service-adapters.ts';
import type { IncomingShare } from '@crosslane/mobile/src/platform/system.ts';
import { createElement, useEffect, type ComponentType, type ReactElement } from 'react';
import { portableCrypto } from '../../forwarding/portable-crypto.ts';
import { SAMPLE_VIDEOS } from '../../sample-media/manifest.ts';
import type { FakeEnvironment } from '../create-fakes.ts';
import { createSourceFile, getPreviewFileName } from '../sample-data/files.ts';
import { createSequentialId } from '../sample-data/ids.ts';
import { createFakeFileSystem } from './fake-file-system.ts';
import { createFakeMediaLibrary } from './fake-media-library.ts';
import { createDefaultAdapterState, type FakeAdapterState } from './state.ts';

export interface FakeScannerProps {
  onScan: (text: string) => void;
}

/** Assignable to the app's `AppAdapters`. */
export interface FakeAdapters<NativeUi> extends ServiceAdapters {
  nativeUi: NativeUi;
  qrScanner: { requestCameraAccess(): Promise<boolean>; ScannerView: ComponentType<FakeScannerProps> };
  videoThumbnails: { createThumbnail(uri: string): Promise<{ uri: string }> };
  state: FakeAdapterState;
  emitShare: (share: IncomingShare) => void;
  emitUrl: (url: string) => void;
  emitScan: (text: string) => void;
}

interface Channel<Value> {
  emit: (value: Value) => void;
  subscribe: (listener: (value: Value) => void) => () => void;
}

/** Lists every archive as empty. A scenario that opens one replaces it in `prepare`. */
const EMPTY_ARCHIVES: ServiceAdapters['archives'] = {
  reader: {
    listEntries: async () => [],
    extractEntries: () => Promise.reject(new Error('an empty archive has no entry to extract')),
  },
  PageHostView: () => null,
};

export function createFakeAdapters<NativeUi>(
  initialState: Partial<FakeAdapterState>,
  environment: FakeEnvironment<NativeUi>,
): FakeAdapters<NativeUi> {
  const { platform, nativeUi, getSampleMediaUri } = environment;
  const state = { ...createDefaultAdapterState(), ...initialState };
  const shares = createChannel<IncomingShare>();
  const urls = createChannel<string>();
  const scans = createChannel<string>();

  function ScannerView(props: FakeScannerProps): ReactElement {
    useEffect(() => scans.subscribe(props.onScan), [props.onScan]);
    return createElement(environment.ScannerView, props);
  }

  return {
    state,
    emitShare: shares.emit,
    emitUrl: urls.emit,
    emitScan: scans.emit,
    nativeUi,
    archives: EMPTY_ARCHIVES,
    backgroundExecution: { setStatus: () => Promise.resolve() },
    clipboard: {
      getText: async () => state.clipboardText,
      async setText(text) {
        state.clipboardText = text;
      },
    },
    crypto: { ...portableCrypto, createUuid: createSequentialId },
    fileSystem: createFakeFileSystem(state, getSampleMediaUri),
    gallery: createFakeGallery(state, platform),
    haptics: { playFeedback: () => undefined },
    keepAwake: { setKeepAwake: () => Promise.resolve() },
    keyValueStore: createFakeKeyValueStore(),
    links: {
      openSettings: () => Promise.resolve(),
      openWebUrl: () => Promise.resolve(),
      subscribeToUrls: urls.subscribe,
    },
    logError: (error) => console.error(error),
    mediaLibrary: createFakeMediaLibrary(state, getSampleMediaUri),
    pickers: {
      pickMedia: async () => state.pickedMedia,
      pickFiles: async () => state.pickedFiles,
      pickDirectory: async () => state.pickedDirectory,
      pickOutputDirectory:
        platform === 'android' ? async () => ({ uri: 'content://downloads', name: 'Download' }) : null,
    },
    qrScanner: { requestCameraAccess: async () => state.hasCameraAccess, ScannerView },
    sharing: { shareFile: () => Promise.resolve(), openFile: async () => true, subscribeToShares: shares.subscribe },
    sourceResolver: {
      getPreviewUri: (sourceUri) => getSampleMediaUri(getPreviewFileName(sourceUri)),
      getSourceUri: ({ path }) => createSourceFile({ name: path }).uri,
      isSourceAvailable: async (sourceUri) => !state.unavailableSourceUris.includes(sourceUri),
    },
    videoThumbnails: {
      async createThumbnail(uri) {
        const video = SAMPLE_VIDEOS.find(({ fileName }) => getSampleMediaUri(fileName) === uri) ?? SAMPLE_VIDEOS[0];
        return { uri: getSampleMediaUri(video.posterFileName) };
      },
    },
  };
}

function createChannel<Value>(): Channel<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function createFakeKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function createFakeGallery(state: FakeAdapterState, platform: FakeEnvironment['platform']): GalleryWriter {
  const assetIds = new Set<string>();

  async function createAsset(): Promise<string> {
    const assetId = createSequentialId();
    assetIds.add(assetId);
    return assetId;
  }

  return {
    motionFormat: platform === 'ios' ? 'live_photo' : 'motion_photo',
    requestWriteAccess: async () => state.hasGalleryAccess,
    saveFile: createAsset,
    saveLivePhoto: createAsset,
    hasAsset: async (assetId) => assetIds.has(assetId),
  };
}
