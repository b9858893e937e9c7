import type { CryptoAdapter } from './crypto.ts';
import type { DataChannelAdapter } from './data-channel.ts';
import type { DatabaseAdapter } from './database.ts';
import type { DiscoveryAdapter } from './discovery.ts';
import type { FileSystemAdapter } from './file-system.ts';
import type { IdentityAdapter } from './identity.ts';
import type { KeyValueStore } from './key-value-store.ts';
import type { NetworkAdapter } from './network.ts';
import type { Notifier } from './notifier.ts';
import type { SocketAdapter } from './sockets.ts';
import type { SourceAdapter } from './sources.ts';
import type { WebSocketAdapter } from './web-socket.ts';

export type * from './crypto.ts';
export type * from './data-channel.ts';
export type * from './database.ts';
export * from './discovery.ts';
export * from './file-system.ts';
export type * from './gallery.ts';
export type * from './identity.ts';
export type * from './key-value-store.ts';
export type * from './network.ts';
export type * from './notifier.ts';
export type * from './sockets.ts';
export type * from './sources.ts';
export type * from './web-socket.ts';

export interface EngineAdapters {
  crypto: CryptoAdapter;
  dataChannels: DataChannelAdapter;
  database: DatabaseAdapter;
  discovery: DiscoveryAdapter;
  fileSystem: FileSystemAdapter;
  /** Receives file data that the engine has finished with, so that it need not wait for the garbage collector. */
  freeBytes?: (bytes: Uint8Array) => void;
  identity: IdentityAdapter;
  keyValueStore: KeyValueStore;
  network: NetworkAdapter;
  notifier?: Notifier;
  secureStore: KeyValueStore;
  sockets: SocketAdapter;
  sources: SourceAdapter;
  webSockets: WebSocketAdapter;
}
