import * as contracts from '@crosslane/node-adapters/testing';
import { createTemporaryDirectory } from '@crosslane/node-adapters/testing/temporary-directory.ts';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { createLoopbackNetwork, type DevNetwork } from '../host/dev-network.ts';
import { startTestDevice } from '../host/testing/test-device.ts';
import { portableCrypto } from './portable-crypto.ts';

const testApi = { test, expect };

async function loadAdapters(network?: DevNetwork) {
  const device = await startTestDevice(network);
  return device.loadAdapters();
}

describe('crypto', () => contracts.testCryptoContract(testApi, () => portableCrypto));

describe('database', () => contracts.testDatabaseContract(testApi, async () => (await loadAdapters()).database));

describe('fileSystem', () => contracts.testFileSystemContract(testApi, async () => (await loadAdapters()).fileSystem));

describe('identity', () => contracts.testIdentityContract(testApi, async () => (await loadAdapters()).identity));

describe('network', () => contracts.testNetworkContract(testApi, async () => (await loadAdapters()).network));

describe.each(['keyValueStore', 'secureStore'] as const)('%s', (storeName) => {
  contracts.testKeyValueStoreContract(testApi, async () => (await loadAdapters())[storeName]);
});

describe('discovery', () => {
  contracts.testDiscoveryContract(testApi, async () => {
    const network = createLoopbackNetwork();
    return [(await loadAdapters(network)).discovery, (await loadAdapters(network)).discovery];
  });
});

describe('sockets', () => {
  contracts.testSocketContract(testApi, async () => {
    const { sockets, identity } = await loadAdapters();
    return { sockets, identity: await identity.loadIdentity() };
  });
});

describe('sources', () => {
  contracts.testSourceContract(testApi, async () => {
    const directory = createTemporaryDirectory();
    const writeOriginal = (name: string, text: string) => {
      writeFileSync(path.join(directory, name), text);
      return path.join(directory, name);
    };
    return { sources: (await loadAdapters()).sources, writeOriginal };
  });
});
