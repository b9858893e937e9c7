import type { EngineAdapters } from '@crosslane/core';
import { createNodeAdapters } from '@crosslane/node-adapters';
import path from 'node:path';
import { createMemoryDiscoveryNetwork } from '../memory-discovery.ts';

/** Devices of one network discover each other. */
export interface DevNetwork {
  /** Creates the adapters of the device whose files are in `deviceDirectory`. */
  createAdapters: (deviceDirectory: string) => Promise<EngineAdapters>;
}

export function getDeviceDirectories(deviceDirectory: string): { dataDirectory: string; inboxDirectory: string } {
  return { dataDirectory: path.join(deviceDirectory, 'data'), inboxDirectory: path.join(deviceDirectory, 'inbox') };
}

export function createLoopbackNetwork(): DevNetwork {
  const discoveryNetwork = createMemoryDiscoveryNetwork();
  return {
    async createAdapters(deviceDirectory) {
      const adapters = await createNodeAdapters({ ...getDeviceDirectories(deviceDirectory), isLoopbackOnly: true });
      return { ...adapters, discovery: discoveryNetwork.createAdapter() };
    },
  };
}

/** Listens on every interface and uses real mDNS. */
export function createLanNetwork(): DevNetwork {
  return { createAdapters: (deviceDirectory) => createNodeAdapters(getDeviceDirectories(deviceDirectory)) };
}
