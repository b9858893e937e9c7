import { createTextFile } from '@crosslane/cli/testing/test-files.ts';
import { collectSourceFiles } from '@crosslane/node-adapters';
import { expect, test, vi } from 'vitest';
import { createDevicePair, createTestDevice } from '../support/test-device.ts';

test('settings survive a restart', async () => {
  const device = await createTestDevice();
  const changes = {
    deviceName: 'Büro 💻',
    downloadLayout: 'per_sender',
    autoSaveToGallery: true,
    visibility: 'trusted',
  } as const;

  await device.engine.settings.updateSettings(changes);
  await device.restart();

  expect(device.engine.settings.getSettings()).toMatchObject(changes);
});

test.each(['', '   ', 'a'.repeat(41)])('the device name %j is refused', async (deviceName) => {
  const { engine } = await createTestDevice();

  await expect(engine.settings.updateSettings({ deviceName })).rejects.toMatchObject({ code: 'invalid_input' });
});

test('the history survives a restart', async () => {
  const { sender, receiver } = await createDevicePair();
  const transfer = await sender.transferPaths(receiver, [createTextFile('a.txt', 'text')]);

  await sender.restart();

  expect(sender.engine.transfers.listTransfers()).toEqual([transfer]);
  expect(await sender.engine.transfers.listItems(transfer.id)).toMatchObject([{ name: 'a.txt', state: 'done' }]);
});

test('a removed transfer leaves no row once it has expired', async () => {
  const { sender, receiver } = await createDevicePair();
  const transfer = await sender.transferPaths(receiver, [createTextFile('a.txt', 'text')]);
  await sender.engine.transfers.removeTransfer(transfer.id);

  sender.options.engineOptions = { timing: { transferExpiryMs: 1 } };
  await sender.restart();

  const tables = ['transfers', 'offerPages', 'transferItems', 'sourceHashes'];
  const sql = tables.map((table) => `SELECT '${table}' FROM ${table}`).join(' UNION ');
  expect(await sender.adapters.database.queryRows({ sql })).toEqual([]);
});

test('a database from a newer release is refused', async () => {
  const device = await createTestDevice();

  await device.adapters.database.runTransaction([{ sql: 'PRAGMA user_version = 99' }]);

  await expect(device.restart()).rejects.toThrow('schema version 99 is newer');
});

async function createSenderWithSourceSpies() {
  const spies = { releaseSources: vi.fn(async () => undefined), releaseOrphanedSources: vi.fn(async () => undefined) };
  const pair = await createDevicePair({
    sender: { overrideAdapters: ({ sources }) => ({ sources: { ...sources, ...spies } }) },
  });
  return { ...pair, ...spies, path: createTextFile('copy.txt', 'text') };
}

test('sources are released when their transfer completes', async () => {
  const { sender, receiver, releaseSources, path } = await createSenderWithSourceSpies();

  await sender.transferPaths(receiver, [path]);

  await expect.poll(() => releaseSources.mock.calls).toEqual([[[path]]]);
});

test('a source is kept while another transfer of the batch needs it', async () => {
  const { sender, receiver, discoveryNetwork, releaseSources, path } = await createSenderWithSourceSpies();
  const undecidedReceiver = await createTestDevice({ discoveryNetwork, acceptsPrompts: false });
  await sender.waitForPeer(undecidedReceiver);

  await sender.engine.transfers.sendFiles([receiver.id, undecidedReceiver.id], await collectSourceFiles([path]));

  await expect.poll(() => releaseSources.mock.calls).toEqual([[[]]]);
});

async function createDeclinedTransfer() {
  const setup = await createSenderWithSourceSpies();
  setup.receiver.options.acceptsPrompts = false;
  await setup.sender.sendPaths(setup.receiver, [setup.path]);
  setup.receiver.engine.transfers.declinePrompt((await setup.receiver.waitForPrompt()).transferId);
  return { ...setup, transfer: await setup.sender.waitUntilFinished() };
}

test('the sources of a transfer that can be retried are not orphans at launch', async () => {
  const { sender, releaseOrphanedSources, path } = await createDeclinedTransfer();

  await sender.restart();

  expect(releaseOrphanedSources).toHaveBeenLastCalledWith([path]);
});

test('removing a declined transfer releases its sources', async () => {
  const { sender, releaseSources, path, transfer } = await createDeclinedTransfer();

  await sender.engine.transfers.removeTransfer(transfer.id);

  expect(releaseSources.mock.calls).toEqual([[[path]]]);
});
