import type { EngineAdapters } from '@crosslane/core';
import { expect, test, vi } from 'vitest';
import { startTestDevice } from './testing/test-device.ts';

async function listenOnPort({ identity, sockets }: EngineAdapters, port: number) {
  const { keyPairRef } = await identity.loadIdentity();
  return sockets.listenTls({ keyPairRef, port, isLoopbackOnly: true, onConnection: vi.fn() });
}

test('a new session binds the port that the previous session left open', async () => {
  const device = await startTestDevice();
  const { port } = await listenOnPort(await device.loadAdapters(), 0);

  const listener = await listenOnPort(await device.loadAdapters(), port);

  expect(listener.port).toBe(port);
});

test('a new session reads the data of the previous session', async () => {
  const device = await startTestDevice();
  await (await device.loadAdapters()).keyValueStore.setItem('key', 'value');

  const { keyValueStore } = await device.loadAdapters();

  expect(await keyValueStore.getItem('key')).toBe('value');
});

test('the offline mode removes the LAN addresses', async () => {
  const device = await startTestDevice();
  const { network } = await device.loadAdapters();

  await device.networkConditions.setMode('offline');

  expect((await network.getNetworkState()).lanAddresses).toEqual([]);
});

test('the offline mode closes open TLS connections', async () => {
  const device = await startTestDevice();
  const adapters = await device.loadAdapters();
  const { port } = await listenOnPort(adapters, 0);
  const { keyPairRef } = await adapters.identity.loadIdentity();
  const connection = await adapters.sockets.connectTls({ keyPairRef, host: '127.0.0.1', port, timeoutMs: 10_000 });

  await device.networkConditions.setMode('offline');

  expect(await connection.read()).toBeNull();
});
