import type {
  DataChannelAdapter,
  EngineAdapters,
  EngineOptions,
  FileNameRules,
  FileSystemAdapter,
  GalleryWriter,
  NetworkAdapter,
  SourceFile,
  WebSocketAdapter,
} from '@crosslane/core';
import type { MediaAsset } from '@crosslane/mobile/src/platform/media-library.ts';
import type { IncomingShare } from '@crosslane/mobile/src/platform/system.ts';

/** `Adapter` with every method returning a promise, as it does across RPC. */
type Asynchronous<Adapter> = {
  [Name in keyof Adapter]: Adapter[Name] extends (...parameters: infer Parameters) => infer Result
    ? (...parameters: Parameters) => Promise<Awaited<Result>>
    : never;
};

type AsynchronousAdapterName =
  'database' | 'discovery' | 'identity' | 'keyValueStore' | 'secureStore' | 'sockets' | 'sources';

export interface HostAdapters extends Pick<EngineAdapters, AsynchronousAdapterName> {
  dataChannels: Asynchronous<DataChannelAdapter>;
  fileSystem: Omit<FileSystemAdapter, 'getNameRules' | 'getUri'>;
  fileNameRules: FileNameRules;
  network: Asynchronous<NetworkAdapter>;
  webSockets: Asynchronous<WebSocketAdapter>;
}

export interface GalleryAsset extends Omit<MediaAsset, 'thumbnailUri'> {
  albumTitle: string;
  /** Null for a video without a poster image. */
  stillPath: string | null;
  files: [SourceFile, ...SourceFile[]];
}

export interface HostGallery extends Pick<GalleryWriter, 'saveFile' | 'saveLivePhoto' | 'hasAsset'> {
  /** Returns every asset, newest first. */
  listAssets: () => Promise<GalleryAsset[]>;
}

interface HttpRequest {
  method: string;
  headers: Record<string, string>;
  body?: string;
}

/** One launch of the previewed app. */
export interface DeviceSession {
  adapters: HostAdapters;
  engineOptions: Pick<EngineOptions, 'defaultServerUrl' | 'port' | 'timing'>;
  gallery: HostGallery;
  /** Absolute paths of `PRIVATE_ROOT` and `INBOX_ROOT`. */
  rootDirectories: Record<string, string>;
  /** Absolute path of the stand-in for a phone's shared storage. */
  storageDirectory: string;
  sendHttpRequest: (url: string, request: HttpRequest) => Promise<{ status: number; body: string }>;
  subscribeToShares: (listener: (share: IncomingShare) => void) => Promise<() => void>;
}

export type NetworkMode = 'fast' | 'slow' | 'offline';
export type SampleKind = 'photos' | 'live_photo' | 'motion_photo' | 'archives' | 'large_file' | 'text';

export interface ControlStatus {
  networkMode: NetworkMode;
  peers: { name: string; isOnline: boolean; isRemote: boolean }[];
  /** Null without a backend. */
  account: { email: string; latestCode: string | null } | null;
}

export interface DevControls {
  getStatus: () => Promise<ControlStatus>;
  setNetworkMode: (mode: NetworkMode) => Promise<void>;
  sharePhotos: () => Promise<void>;
  sendSample: (peerName: string, kind: SampleKind) => Promise<void>;
  /** `readSlice` returns the next bytes of the file, or null at its end. */
  sendFile: (peerName: string, fileName: string, readSlice: () => Promise<Uint8Array | null>) => Promise<void>;
  setPeerOnline: (peerName: string, isOnline: boolean) => Promise<void>;
  reinstallPeer: (peerName: string) => Promise<void>;
  /** Returns the peer's pairing QR code as PNG. */
  getPairingImage: (peerName: string) => Promise<Uint8Array<ArrayBuffer>>;
}

export interface HostApi {
  /** Ends the previous session, as a relaunch ends the previous process. */
  openSession: () => Promise<DeviceSession>;
  controls: DevControls;
}
