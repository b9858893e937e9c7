import { createTextFile } from '@crosslane/cli/testing/test-files.ts';
import { expect, test } from 'vitest';
import { createDevicePair, createTestDevice } from '../support/test-device.ts';

test('a device that stops answering leaves the list', async () => {
  const { sender, receiver } = await createDevicePair({
    sender: { engineOptions: { timing: { peerExpiryMs: 1_000 } } },
  });

  await receiver.engine.stop();

  await expect.poll(() => sender.engine.peers.listPeers()).toEqual([]);
});

test('peers see a new device name', async () => {
  const { sender, receiver } = await createDevicePair();

  await receiver.engine.settings.updateSettings({ deviceName: '  거실 iPad ' });

  await expect.poll(() => sender.findPeer(receiver)?.name).toBe('거실 iPad');
});

test('another port is bound and announced when the preferred one is in use', async () => {
  const { sender, discoveryNetwork } = await createDevicePair();

  const device = await createTestDevice({
    discoveryNetwork,
    engineOptions: { port: sender.engine.getNetworkStatus().port! },
  });

  expect(await sender.waitForPeer(device)).toMatchObject({ lastPort: device.engine.getNetworkStatus().port });
});

test('refreshing the network keeps the port', async () => {
  const { engine } = await createTestDevice();
  const { port } = engine.getNetworkStatus();

  await engine.refreshNetwork();

  expect(engine.getNetworkStatus().port).toBe(port);
});

test('a device that is visible to trusted devices only does not answer others', async () => {
  const { sender, receiver } = await createDevicePair();

  await receiver.engine.settings.updateSettings({ visibility: 'trusted' });

  const lookup = sender.engine.peers.findPeerAtAddress('127.0.0.1', receiver.engine.getNetworkStatus().port!);
  await expect(lookup).rejects.toMatchObject({ code: 'unreachable' });
});

test('a device that is visible to trusted devices only receives from them', async () => {
  const { sender, receiver } = await createDevicePair();
  await receiver.engine.peers.setTrusted(sender.id, true);

  await receiver.engine.settings.updateSettings({ visibility: 'trusted' });

  expect(await sender.transferPaths(receiver, [createTextFile('a.txt', 'text')])).toMatchObject({ state: 'completed' });
});

test('a transfer to a known offline device starts when the device appears', async () => {
  const { sender, receiver } = await createDevicePair({
    sender: { engineOptions: { timing: { initialRetryDelayMs: 60_000 } } },
  });
  await sender.engine.peers.setTrusted(receiver.id, true);
  await receiver.engine.stop();
  await sender.sendPaths(receiver, [createTextFile('a.txt', 'text')]);
  await sender.waitForTransfer(({ state, error }) => state === 'pending' && error === 'connection_lost');

  await receiver.start();

  expect(await sender.waitUntilFinished()).toMatchObject({ state: 'completed' });
});

test('stopping during start leaves no listener', async () => {
  const { engine } = await createTestDevice();

  await Promise.all([engine.start(), engine.stop()]);

  expect(engine.getNetworkStatus().port).toBeNull();
});
