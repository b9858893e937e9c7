import { join } from 'node:path';
import { createRandomFile, hashFile, MIB } from '@crosslane/cli/testing/test-files.ts';
import type { EngineAdapters, Route } from '@crosslane/core';
import type { DevBackend } from '@crosslane/dev/backend/dev-backend.ts';
import { createMemoryDiscoveryNetwork } from '@crosslane/dev/memory-discovery.ts';
import { createEmail } from './remote-clients.ts';
import { FILE_BYTES, HELD_BYTES } from './stalled-transfer.ts';
import { createTestDevice, waitUntil, type TestDevice } from './test-device.ts';
import { TestLink } from './test-link.ts';

export interface RemotePair {
  sender: TestDevice;
  receiver: TestDevice;
  /** The LAN connections of both devices, without their tunnels. Disconnected at first. */
  lanLink: TestLink;
}

export interface ResumeResult {
  route: Route;
  hasMatchingHash: boolean;
  /** False when the chunks that the receiver held were sent again. */
  hasResumed: boolean;
}

/** Starts two devices of one new account that reach each other only on the remote route. */
export async function createRemotePair(
  backend: DevBackend,
  { serverUrl = backend.serverUrl, adapters = {} }: { serverUrl?: string; adapters?: Partial<EngineAdapters> } = {},
): Promise<RemotePair> {
  const email = createEmail();
  const discoveryNetwork = createMemoryDiscoveryNetwork();
  const lanLink = new TestLink();
  lanLink.disconnect();

  function overrideAdapters({ sockets }: EngineAdapters): Partial<EngineAdapters> {
    const lanSockets = lanLink.wrapSockets(sockets);
    return {
      ...adapters,
      sockets: {
        ...sockets,
        listenTls: (options) => (options.isLoopbackOnly ? sockets : lanSockets).listenTls(options),
      },
    };
  }

  async function startDevice(name: string): Promise<TestDevice> {
    const engineOptions = { defaultServerUrl: serverUrl };
    const device = await createTestDevice({ name, discoveryNetwork, engineOptions, overrideAdapters });
    await backend.signIn(device.engine.account, email);
    return device;
  }

  const sender = await startDevice('Sender');
  const receiver = await startDevice('Receiver');
  await waitUntil(() => sender.findPeer(receiver)?.route === 'remote' && receiver.findPeer(sender)?.route === 'remote');
  return { sender, receiver, lanLink };
}

/** Starts a transfer and holds it at 40%. The returned function releases it and waits for its completion. */
export async function startHeldTransfer({ sender, receiver }: RemotePair): Promise<() => Promise<ResumeResult>> {
  const { path, sha256 } = await createRandomFile('video.mp4', FILE_BYTES);
  sender.link.stallWrites(HELD_BYTES + MIB);
  await sender.sendPaths(receiver, [path]);
  await sender.waitForTransfer(({ doneBytes }) => doneBytes === HELD_BYTES);

  return async () => {
    sender.link.endStall();
    const { route } = await sender.waitForState('completed');
    return {
      route,
      hasMatchingHash: (await hashFile(join(receiver.inboxDirectory, 'video.mp4'))) === sha256,
      hasResumed: sender.link.writtenBytes < FILE_BYTES + HELD_BYTES,
    };
  };
}
