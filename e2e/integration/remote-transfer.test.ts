import { createTextFile } from '@crosslane/cli/testing/test-files.ts';
import { queryDatabase } from '@crosslane/dev/backend/databases.ts';
import { startTestBackend } from '@crosslane/dev/backend/test-backend.ts';
import { createRecordingNotifier } from '@crosslane/dev/recording-notifier.ts';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { createRemotePair } from '../support/remote-devices.ts';
import { waitUntil } from '../support/test-device.ts';

const OTHER_FINGERPRINT = 'f'.repeat(64);
const backend = await startTestBackend();
afterAll(() => backend.stop());

function transferNotes({ sender, receiver }) {
  return sender.transferPaths(receiver, [createTextFile('notes.txt', 'text')]);
}

function waitForRegistry({ sender, receiver }, fingerprint) {
  const isMatch = (device) => device.deviceId === receiver.id && device.fingerprint === fingerprint && device.isOnline;
  return waitUntil(() => sender.engine.account.getAccountState().devices.some(isMatch));
}

async function substituteFingerprint(pair) {
  const parameters = [OTHER_FINGERPRINT, pair.receiver.id];
  await queryDatabase(backend.databaseUrl, 'UPDATE devices SET fingerprint = $1 WHERE device_id = $2', parameters);
  await waitForRegistry(pair, OTHER_FINGERPRINT);
}

test('both sides record the remote route', async () => {
  const pair = await createRemotePair(backend);

  const transfers = [await transferNotes(pair), await pair.receiver.waitUntilFinished()];

  expect(transfers).toMatchObject(Array(2).fill({ state: 'completed', route: 'remote' }));
});

test('a linked device is not trusted, so its offer is prompted', async () => {
  const { sender, receiver } = await createRemotePair(backend);
  receiver.options.acceptsPrompts = false;

  await sender.sendPaths(receiver, [createTextFile('notes.txt', 'text')]);
  await receiver.waitForPrompt();

  expect(receiver.findPeer(sender)).toMatchObject({ remoteLinked: true, trusted: false });
});

test('signing out hides the remote peers', async () => {
  const { sender } = await createRemotePair(backend);

  await sender.engine.account.signOut();

  expect(sender.engine.peers.listPeers()).toEqual([]);
});

test('a local transfer works while the server is down', async () => {
  const pair = await createRemotePair(backend);
  await backend.stopServer();
  onTestFinished(() => backend.startServer());
  pair.lanLink.reconnect();
  await pair.sender.restart();
  await pair.sender.waitForPeer(pair.receiver);

  expect(await transferNotes(pair)).toMatchObject({ state: 'completed', route: 'lan' });
});

test('a fingerprint that the server substitutes fails with identity_changed before any byte is sent', async () => {
  const pair = await createRemotePair(backend);

  await substituteFingerprint(pair);

  expect(await transferNotes(pair)).toMatchObject({ state: 'failed', error: 'identity_changed' });
  expect(pair.sender.link.writtenBytes).toBe(0);
});

test('another key that the server lists and routes to under a pinned ID receives no byte', async () => {
  const pair = await createRemotePair(backend);
  const { sender, receiver } = pair;
  await sender.engine.peers.setTrusted(receiver.id, true);

  await receiver.reinstall();
  await backend.signIn(receiver.engine.account, sender.engine.account.getAccountState().account.email);
  await waitForRegistry(pair, receiver.engine.getLocalDevice().certFingerprint);

  expect(await transferNotes(pair)).toMatchObject({ state: 'failed', error: 'identity_changed' });
  expect(sender.link.writtenBytes).toBe(0);
});

test('the registry does not replace a pin', async () => {
  const pair = await createRemotePair(backend);
  await pair.sender.engine.peers.setTrusted(pair.receiver.id, true);

  await substituteFingerprint(pair);

  expect(await transferNotes(pair)).toMatchObject({ state: 'completed' });
});

test('stopping the engine abandons a pending tunnel without trying the relay', async () => {
  const openDataChannel = vi.fn(() => ({ close: vi.fn() }));
  const { sender, receiver } = await createRemotePair(backend, { adapters: { dataChannels: { openDataChannel } } });
  const openWebSocket = vi.spyOn(sender.adapters.webSockets, 'openWebSocket');
  await sender.sendPaths(receiver, [createTextFile('notes.txt', 'text')]);
  await waitUntil(() => openDataChannel.mock.lastCall);

  await sender.engine.stop();

  expect(openWebSocket).not.toHaveBeenCalled();
});

test('a remote transfer notifies its target', async () => {
  const notifier = createRecordingNotifier();
  const pair = await createRemotePair(backend, { adapters: { notifier } });

  await transferNotes(pair);

  const summary = { senderName: 'Sender', fileCount: 1, totalBytes: 4 };
  expect(notifier.calls).toEqual([{ deviceId: pair.receiver.id, summary }]);
});

test.each(['fail', 'time_out'])('a transfer completes when the notifier is set to %s', async (behavior) => {
  const notifier = createRecordingNotifier(behavior);
  const pair = await createRemotePair(backend, { adapters: { notifier } });

  expect(await transferNotes(pair)).toMatchObject({ state: 'completed' });
  expect(notifier.calls).toHaveLength(1);
});

test("a rename by another device changes the device's own name", async () => {
  const { sender, receiver } = await createRemotePair(backend);

  await sender.engine.account.renameDevice(receiver.id, 'Office');

  await expect.poll(() => receiver.engine.getLocalDevice().name, { timeout: 10_000 }).toBe('Office');
});
