import { INBOX_ROOT, PRIVATE_ROOT, type FileLocation } from '@crosslane/core';
import type { IncomingShare } from '@crosslane/mobile/src/platform/system.ts';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { DeviceSession, HostGallery } from '../forwarding/host-api.ts';
import type { DevNetwork } from './dev-network.ts';
import { createHostGallery } from './gallery.ts';
import { createHostAdapters } from './host-adapters.ts';
import { createNetworkConditions, type NetworkConditions } from './network-conditions.ts';
import type { ResourceScope } from './resource-scope.ts';

export interface PreviewDeviceOptions {
  directory: string;
  network: DevNetwork;
  engineOptions: DeviceSession['engineOptions'];
}

/** The storage and network of the phone that the preview runs on. It outlives page loads. */
export interface PreviewDevice {
  id: string;
  inboxDirectory: string;
  storageDirectory: string;
  gallery: HostGallery;
  networkConditions: NetworkConditions;
  getFilePath: (location: FileLocation) => string;
  /** Closes the scope of the previous session, and opens a session whose resources belong to `scope`. */
  openSession: (scope: ResourceScope) => Promise<DeviceSession>;
  /** Acts as another app that shares to Crosslane. */
  emitShare: (share: IncomingShare) => void;
}

export async function createPreviewDevice({
  directory,
  network,
  engineOptions,
}: PreviewDeviceOptions): Promise<PreviewDevice> {
  const { database, fileSystem, identity } = await network.createAdapters(directory);
  await database.close();
  const { deviceId } = await identity.loadIdentity();
  const getFilePath = (location: FileLocation): string => fileSystem.getUri(location);
  const inboxDirectory = getFilePath({ root: INBOX_ROOT, path: '' });
  const privateDirectory = getFilePath({ root: PRIVATE_ROOT, path: '' });
  const galleryDirectory = path.join(directory, 'gallery');
  const storageDirectory = path.join(directory, 'storage');
  await mkdir(galleryDirectory, { recursive: true });

  const gallery = createHostGallery(galleryDirectory, getFilePath);
  const networkConditions = createNetworkConditions();
  const shareListeners = new Set<(share: IncomingShare) => void>();
  let currentScope: ResourceScope | null = null;

  async function openSession(scope: ResourceScope): Promise<DeviceSession> {
    const previousScope = currentScope;
    currentScope = scope;
    await previousScope?.close();
    shareListeners.clear();
    const adapters = networkConditions.wrapAdapters(await network.createAdapters(directory));
    return {
      adapters: createHostAdapters(adapters, scope),
      engineOptions,
      gallery,
      rootDirectories: { [INBOX_ROOT]: inboxDirectory, [PRIVATE_ROOT]: privateDirectory },
      storageDirectory,
      async sendHttpRequest(url, request) {
        const response = await fetch(url, request);
        return { status: response.status, body: await response.text() };
      },
      async subscribeToShares(listener) {
        shareListeners.add(listener);
        return () => void shareListeners.delete(listener);
      },
    };
  }

  return {
    id: deviceId,
    inboxDirectory,
    storageDirectory,
    gallery,
    networkConditions,
    getFilePath,
    openSession,
    emitShare: (share) => shareListeners.forEach((listener) => listener(share)),
  };
}
