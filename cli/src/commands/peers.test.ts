import { createNodeAdapters, KEY_PAIR_REF } from '@crosslane/node-adapters';
import { expect, test } from 'vitest';
import { createCliDevice } from '../testing/cli-device.ts';

/** Both devices run `receive` without --accept-all, and Desktop trusts Laptop. */
async function startTrustedPair() {
  const [laptop, desktop] = [createCliDevice('Laptop'), createCliDevice('Desktop')];
  const [laptopListener, desktopListener] = await Promise.all([laptop.startReceiver([]), desktop.startReceiver([])]);
  await desktop.runCommand(['trust', `127.0.0.1:${laptopListener.port}`]);
  const sendToDesktop = () => laptop.runCommand(['send', '--to', desktopListener.pairingUrl, '--text', 'hello']);
  return { laptop, desktop, laptopListener, sendToDesktop };
}

test('trust makes a running receive accept without a prompt', async () => {
  const { sendToDesktop } = await startTrustedPair();

  expect((await sendToDesktop()).status).toBe(0);
});

test('unpair ends automatic acceptance by a running receive', async () => {
  const { desktop, sendToDesktop } = await startTrustedPair();

  await desktop.runCommand(['unpair', 'laptop']);

  expect((await sendToDesktop()).stdout).toBe('The transfer to Desktop was declined.\n');
});

test('unpair fails for a device that is not paired', async () => {
  const { status, stderr } = await createCliDevice('Desktop').runCommand(['unpair', 'Laptop']);

  expect([status, stderr]).toEqual([1, 'error: No paired device matches "Laptop".\n']);
});

test('peers --json lists a paired device that is offline', async () => {
  const { desktop, laptopListener } = await startTrustedPair();
  const { id, fingerprint } = await laptopListener.process.waitForEvent('listening');
  await laptopListener.process.stop();

  const { events } = await desktop.runCommand(['peers', '--json', '--timeout', '0']);

  expect(events).toEqual([
    [{ id, name: 'Laptop', platform: expect.any(String), fingerprint, route: null, trusted: true }],
  ]);
});

async function startPairWithReplacedKey() {
  const { laptop, desktop, laptopListener } = await startTrustedPair();
  await laptopListener.process.stop();
  const { secureStore, database } = await createNodeAdapters({ ...laptop, inboxDirectory: laptop.outputDirectory });
  await Promise.all([secureStore.removeItem(KEY_PAIR_REF), database.close()]);
  return { desktop, ...(await laptop.startReceiver()) };
}

test('a pairing URL replaces the pin of a device that has a new key', async () => {
  const { desktop, pairingUrl } = await startPairWithReplacedKey();

  const { status, stderr } = await desktop.runCommand(['send', '--to', pairingUrl, '--text', 'hello']);

  expect(status).toBe(0);
  expect(stderr).toContain('Paired again with Laptop, whose identity changed.');
});

test('send refuses a paired device that has a new key', async () => {
  const { desktop, port } = await startPairWithReplacedKey();

  const { status, stdout } = await desktop.runCommand(['send', '--to', `127.0.0.1:${port}`, '--text', 'secret']);

  expect(status).toBe(1);
  expect(stdout).toContain('Device identity changed');
});
