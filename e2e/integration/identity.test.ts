import { createTextFile } from '@crosslane/cli/testing/test-files.ts';
import { parsePairingUrl } from '@crosslane/core';
import { createMemoryDiscoveryNetwork } from '@crosslane/dev/memory-discovery.ts';
import { expect, test } from 'vitest';
import { createScriptedPeer } from '../support/scripted-peer.ts';
import { createDevicePair, createTestDevice, waitUntil, type TestDevice } from '../support/test-device.ts';

const SECRET = 'content that must not leave the device';

async function createTrustedPair() {
  const { sender, receiver } = await createDevicePair();
  await sender.engine.peers.setTrusted(receiver.id, true);
  await receiver.engine.peers.setTrusted(sender.id, true);
  return { sender, receiver };
}

async function sendSecret(sender: TestDevice, receiver: TestDevice) {
  let writtenText = '';
  sender.link.onWrite = (bytes) => (writtenText += Buffer.from(bytes).toString());
  const transfer = await sender.transferPaths(receiver, [createTextFile('secret.txt', SECRET)]);
  return { ...transfer, hasSentContent: writtenText.includes(SECRET) };
}

function getPairingInfo(device: TestDevice) {
  return parsePairingUrl(device.engine.getNetworkStatus().pairingUrl!)!;
}

test('Acceptance check 8, Fingerprint pinning: a reinstalled receiver gets no file byte', async () => {
  const { sender, receiver } = await createTrustedPair();

  await receiver.reinstall();
  await waitUntil(() => sender.findPeer(receiver)?.changedFingerprint);

  expect(await sendSecret(sender, receiver)).toMatchObject({
    state: 'failed',
    error: 'identity_changed',
    hasSentContent: false,
  });
});

test('Acceptance check 8, Fingerprint pinning: a reinstalled sender sends no file byte', async () => {
  const { sender, receiver } = await createTrustedPair();

  await sender.reinstall();
  await sender.waitForPeer(receiver);

  expect(await sendSecret(sender, receiver)).toMatchObject({
    state: 'failed',
    error: 'identity_changed',
    hasSentContent: false,
  });
});

test('a peer with the pinned key gets the content', async () => {
  const { sender, receiver } = await createTrustedPair();

  expect(await sendSecret(sender, receiver)).toMatchObject({ state: 'completed', hasSentContent: true });
});

test('on first contact, nothing is written to a certificate that differs from the discovered fingerprint', async () => {
  const discoveryNetwork = createMemoryDiscoveryNetwork();
  const device = await createTestDevice({ discoveryNetwork });
  const other = await createTestDevice();
  let helloCount = 0;
  other.link.onWrite = () => helloCount++;

  await discoveryNetwork.createAdapter().startDiscovery({
    announcement: {
      instanceName: 'other',
      port: getPairingInfo(other).port,
      txt: { id: other.id, fingerprint: 'a'.repeat(64) },
    },
    onRecord: () => undefined,
    onPermissionChange: () => undefined,
  });
  await waitUntil(() => helloCount >= 2);

  expect({ peers: device.engine.peers.listPeers(), writtenBytes: device.link.writtenBytes }).toEqual({
    peers: [],
    writtenBytes: 0,
  });
});

test('a dialer that claims a pinned ID changes no state', async () => {
  const { sender, receiver } = await createTrustedPair();
  const connection = await (await createScriptedPeer()).connectTo(receiver, { deviceId: sender.id, name: 'Renamed' });

  expect(await connection.waitForErrorCode()).toBe('identity_changed');
  expect(receiver.findPeer(sender)).toMatchObject({ name: 'Sender', trusted: true, changedFingerprint: null });
});

test('re-pairing replaces the pin and clears trust', async () => {
  const { sender, receiver } = await createTrustedPair();
  await receiver.reinstall();

  const peer = await sender.engine.peers.pairPeer(getPairingInfo(receiver));

  expect(peer).toMatchObject({
    fingerprint: getPairingInfo(receiver).fingerprint,
    trusted: false,
    changedFingerprint: null,
  });
});

test('a retry succeeds after the new fingerprint is confirmed', async () => {
  const { sender, receiver } = await createTrustedPair();
  await receiver.reinstall();
  const fingerprint = await waitUntil(() => sender.findPeer(receiver)?.changedFingerprint);
  const transfer = await sendSecret(sender, receiver);

  await sender.engine.peers.replacePin(receiver.id, fingerprint);
  await sender.engine.transfers.retryTransfer(transfer.id);

  expect(await sender.waitUntilFinished()).toMatchObject({ state: 'completed' });
});

test('one scan makes two devices see each other without discovery', async () => {
  const [scanner, scanned] = [await createTestDevice(), await createTestDevice()];

  const peer = await scanner.engine.peers.pairPeer(getPairingInfo(scanned));

  expect([peer, await scanned.waitForPeer(scanner)]).toMatchObject([
    { route: 'lan', isPinned: true, isPairedByQr: true, trusted: false },
    { route: 'lan', isPinned: false },
  ]);
});

test('scanning an unreachable device pins it as offline', async () => {
  const [scanner, scanned] = [await createTestDevice(), await createTestDevice()];
  scanned.link.disconnect();

  expect(await scanner.engine.peers.pairPeer(getPairingInfo(scanned))).toMatchObject({ route: null, isPinned: true });
});

test('a device cannot pair with itself', async () => {
  const device = await createTestDevice();

  await expect(device.engine.peers.pairPeer(getPairingInfo(device))).rejects.toMatchObject({ code: 'invalid_input' });
});

test('pins and trust survive a restart', async () => {
  const { sender, receiver } = await createTrustedPair();

  await sender.restart();

  expect(sender.findPeer(receiver)).toMatchObject({ isPinned: true, trusted: true });
});
