import { startServerProcess } from '@crosslane/dev/backend/server-process.ts';
import { startTestBackend } from '@crosslane/dev/backend/test-backend.ts';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startLoadBalancer } from '../support/load-balancer.ts';
import { FAILING_DATA_CHANNELS } from '../support/remote-clients.ts';
import { createRemotePair, startHeldTransfer } from '../support/remote-devices.ts';
import { waitUntil } from '../support/test-device.ts';

const RESUMED = { hasMatchingHash: true, hasResumed: true };
const backend = await startTestBackend();
afterAll(() => backend.stop());

async function connectLan({ sender, receiver, lanLink }) {
  lanLink.reconnect();
  await sender.engine.refreshNetwork();
  await waitUntil(() => sender.findPeer(receiver).route === 'lan');
}

/** Subscribes at once, because a retry can end the state before a poll sees it. */
function waitForInterruption({ engine }) {
  return new Promise((resolve) =>
    engine.subscribe('transferChanged', ({ state }) => state === 'interrupted' && resolve()),
  );
}

test('a LAN transfer resumes on the remote route', async () => {
  const pair = await createRemotePair(backend);
  await connectLan(pair);
  const finishTransfer = await startHeldTransfer(pair);
  const interruption = waitForInterruption(pair.sender);

  pair.lanLink.disconnect();
  await interruption;

  expect(await finishTransfer()).toEqual({ ...RESUMED, route: 'remote' });
});

test('a remote transfer resumes on the LAN', async () => {
  const pair = await createRemotePair(backend);
  const finishTransfer = await startHeldTransfer(pair);
  const interruption = waitForInterruption(pair.sender);

  await connectLan(pair);
  await backend.stopServer();
  onTestFinished(() => backend.startServer());
  await interruption;

  expect(await finishTransfer()).toEqual({ ...RESUMED, route: 'lan' });
});

test('a signaling drop interrupts a direct transfer, which resumes when the server returns', async () => {
  const pair = await createRemotePair(backend);
  const finishTransfer = await startHeldTransfer(pair);

  await backend.stopServer();
  await Promise.all([pair.sender.waitForState('interrupted'), pair.receiver.waitForState('interrupted')]);
  await backend.startServer();

  expect(await finishTransfer()).toEqual({ ...RESUMED, route: 'remote' });
});

test('a relayed transfer resumes on another instance when its instance is killed', async () => {
  const instance = await startServerProcess(backend.environment);
  onTestFinished(async () => void (await instance.stop()));
  const balancer = await startLoadBalancer(instance.serverUrl);
  const adapters = { dataChannels: FAILING_DATA_CHANNELS };
  const pair = await createRemotePair(backend, { serverUrl: balancer.serverUrl, adapters });
  const finishTransfer = await startHeldTransfer(pair);
  const interruption = waitForInterruption(pair.sender);

  await instance.stop('SIGKILL');
  balancer.targetUrl = backend.serverUrl;
  await interruption;

  expect(await finishTransfer()).toEqual({ ...RESUMED, route: 'remote' });
});
