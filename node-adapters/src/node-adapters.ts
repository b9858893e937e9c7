import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { EngineAdapters } from '@crosslane/core';
import { createCryptoAdapter } from './crypto.ts';
import { createDataChannelAdapter } from './data-channels.ts';
import { createDatabaseAdapter } from './database.ts';
import { createDiscoveryAdapter } from './discovery/mdns-discovery.ts';
import { createFileStore, OWNER_ONLY_DIRECTORY_MODE } from './file-store.ts';
import { createFileSystemAdapter } from './files/file-system.ts';
import { createSourceAdapter } from './files/sources.ts';
import { freeBytes } from './free-bytes.ts';
import { createIdentityAdapter } from './identity.ts';
import { createLoopbackNetworkAdapter, createNetworkAdapter, LOOPBACK_ADDRESS } from './network.ts';
import { createSocketAdapter } from './sockets/sockets.ts';
import { createWebSocketAdapter } from './web-sockets.ts';

export interface NodeAdapterOptions {
  /** Holds the identity, settings, database and partial files. Created when missing. */
  dataDirectory: string;
  /** Holds the received files. Created when missing. */
  inboxDirectory: string;
  /** True binds every listener to 127.0.0.1 and reports that as the only address. Discovery is unaffected. */
  isLoopbackOnly?: boolean;
}

export async function createNodeAdapters(options: NodeAdapterOptions): Promise<EngineAdapters> {
  const { dataDirectory, inboxDirectory, isLoopbackOnly = false } = options;
  const privateDirectory = join(dataDirectory, 'private');
  const databaseDirectory = join(dataDirectory, 'database');
  for (const directory of [privateDirectory, databaseDirectory]) {
    await mkdir(directory, { recursive: true, mode: OWNER_ONLY_DIRECTORY_MODE });
  }
  await mkdir(inboxDirectory, { recursive: true });
  const secureStore = createFileStore(join(dataDirectory, 'secrets'));
  return {
    crypto: createCryptoAdapter(),
    dataChannels: createDataChannelAdapter({ bindAddress: isLoopbackOnly ? LOOPBACK_ADDRESS : undefined }),
    database: createDatabaseAdapter(join(databaseDirectory, 'crosslane.sqlite')),
    discovery: createDiscoveryAdapter(),
    fileSystem: createFileSystemAdapter({ privateDirectory, inboxDirectory }),
    freeBytes,
    identity: createIdentityAdapter(secureStore),
    keyValueStore: createFileStore(join(dataDirectory, 'settings')),
    network: isLoopbackOnly ? createLoopbackNetworkAdapter() : createNetworkAdapter(),
    secureStore,
    sockets: createSocketAdapter({ secureStore, isLoopbackOnly }),
    sources: createSourceAdapter(),
    webSockets: createWebSocketAdapter(),
  };
}
