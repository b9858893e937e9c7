import { randomUUID } from 'node:crypto';
import type { DataChannelAdapter, EngineAdapters, LocalDevice, TlsConnection } from '@crosslane/core';
import { createRemoteClient, type RemoteClient, type RemoteClientOptions } from '@crosslane/core/remote';
import { createNodeAdapters } from '@crosslane/node-adapters';
import { createTemporaryDirectory } from '@crosslane/node-adapters/testing/temporary-directory.ts';
import { expect, onTestFinished, vi } from 'vitest';

export const WAIT_OPTIONS = { timeout: 30_000 };

export interface TestClient {
  client: RemoteClient;
  adapters: EngineAdapters;
  localDevice: LocalDevice;
  acceptedConnections: { connection: TlsConnection; deviceId: string }[];
  /** Creates another client on the same stores, as a restart or a second process does. */
  reopen(overrides?: Partial<RemoteClientOptions>): Promise<RemoteClient>;
}

/** Data channels whose ICE fails at once, which leaves the relay. */
export const FAILING_DATA_CHANNELS: DataChannelAdapter = {
  openDataChannel({ onClose }) {
    queueMicrotask(onClose);
    return { applySignal: vi.fn(), send: vi.fn(), close: vi.fn() };
  },
};

export function createEmail(): string {
  return `${randomUUID()}@example.test`;
}

/** Creates a remote client without an engine. It is not started. */
export async function createTestClient(
  defaultServerUrl: string | null,
  adapterOverrides: Partial<EngineAdapters> = {},
): Promise<TestClient> {
  const dataDirectory = createTemporaryDirectory();
  const nodeAdapters = await createNodeAdapters({ dataDirectory, inboxDirectory: dataDirectory, isLoopbackOnly: true });
  const adapters = { ...nodeAdapters, ...adapterOverrides };
  const { deviceId, ...keys } = await adapters.identity.loadIdentity();
  const localDevice: LocalDevice = { id: deviceId, name: 'Laptop', platform: 'linux', formFactor: 'laptop', ...keys };
  const acceptedConnections: TestClient['acceptedConnections'] = [];

  async function openClient(overrides?: Partial<RemoteClientOptions>): Promise<RemoteClient> {
    const errors: unknown[] = [];
    const client = await createRemoteClient({
      adapters,
      defaultServerUrl,
      isReceivingEnabled: true,
      initialRetryDelayMs: 50,
      getLocalDevice: () => localDevice,
      async renameLocalDevice(name) {
        localDevice.name = name;
      },
      onConnection: (connection, peerId) => acceptedConnections.push({ connection, deviceId: peerId }),
      onChange: vi.fn(),
      onError: (error) => errors.push(error),
      ...overrides,
    });
    onTestFinished(async () => {
      await client.stop();
      expect(errors).toEqual([]);
    });
    return client;
  }

  return { client: await openClient(), adapters, localDevice, acceptedConnections, reopen: openClient };
}
