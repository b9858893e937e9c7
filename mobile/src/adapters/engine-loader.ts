import { createEngine, MAX_DEVICE_NAME_LENGTH, type Engine, type EngineOptions } from '@crosslane/core';
import Constants from 'expo-constants';
import * as Device from 'expo-device';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { AppAdapters } from '../platform/app-adapters.ts';
import { createDatabaseAdapter } from './database.ts';
import { prepareAppDirectories, type AppDirectories } from './files/directories.ts';
import { createIdentityAdapter } from './identity/identity.ts';
import { clearEarlierInstallation } from './identity/installation.ts';
import { createInstallationSecureStore } from './identity/secure-store.ts';
import { createDataChannelAdapter } from './network/data-channels.ts';
import { createDiscoveryAdapter } from './network/discovery.ts';
import { createNetworkAdapter } from './network/network.ts';
import { createSocketAdapter } from './network/sockets.ts';
import { createWebSocketAdapter } from './network/web-sockets.ts';
import type { SourceStore } from './sources/source-store.ts';
import { createSourceAdapter } from './sources/sources.ts';

const buildConfigurationSchema = z.object({ serverUrl: z.string().optional() });

/**
 * Android mounts the app again in the same process when it recreates the activity. The returned function lets the
 * previous engine finish stopping first, because both engines use the same database and files.
 */
export function createEngineLoader(
  adapters: AppAdapters,
  directories: AppDirectories,
  sourceStore: SourceStore,
): () => Promise<Engine> {
  const runSerially = pLimit(1);
  let engine: Engine | undefined;
  return () =>
    runSerially(async () => {
      await engine?.stop().catch(adapters.logError);
      engine = await loadEngine(adapters, directories, sourceStore);
      return engine;
    });
}

async function loadEngine(
  { crypto, fileSystem, keyValueStore, logError }: AppAdapters,
  directories: AppDirectories,
  sourceStore: SourceStore,
): Promise<Engine> {
  await prepareAppDirectories(directories);
  await clearEarlierInstallation(directories.data);
  const adapters = {
    crypto,
    dataChannels: createDataChannelAdapter(),
    database: await createDatabaseAdapter(directories.data),
    discovery: createDiscoveryAdapter(),
    fileSystem,
    identity: createIdentityAdapter(),
    keyValueStore,
    network: createNetworkAdapter(logError),
    secureStore: createInstallationSecureStore(),
    sockets: createSocketAdapter(logError),
    sources: createSourceAdapter(directories, sourceStore),
    webSockets: createWebSocketAdapter(),
  };
  const options: EngineOptions = {
    defaultName: getDefaultDeviceName(),
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    formFactor: Device.deviceType === Device.DeviceType.TABLET ? 'tablet' : 'phone',
    defaultServerUrl: buildConfigurationSchema.parse(Constants.expoConfig?.extra ?? {}).serverUrl,
    onError: logError,
  };
  return createEngine(adapters, options);
}

/** iOS reports every device's name as "iPhone" or "iPad", so its model tells devices apart better. */
function getDefaultDeviceName(): string {
  const userAssignedName = Platform.OS === 'android' ? Device.deviceName?.trim() : null;
  const name = userAssignedName || Device.modelName || 'Crosslane';
  return Array.from(name).slice(0, MAX_DEVICE_NAME_LENGTH).join('');
}
