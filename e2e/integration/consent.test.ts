import { createTextFile } from '@crosslane/cli/testing/test-files.ts';
import type { SourceFile } from '@crosslane/core';
import { expect, test } from 'vitest';
import { createStalledTransfer, FILE_BYTES } from '../support/stalled-transfer.ts';
import { createDevicePair, waitUntil, type TestDeviceOptions } from '../support/test-device.ts';

const MB = 1_000_000;

function limitFreeSpace(freeBytes: number): TestDeviceOptions {
  return {
    overrideAdapters: ({ fileSystem }) => ({ fileSystem: { ...fileSystem, getFreeBytes: async () => freeBytes } }),
  };
}

function describeFile(name: string, size: number, pairKey?: string): SourceFile {
  return { uri: `/${name}`, name, size, modifiedAt: null, pairKey };
}

async function createPrompt(receiverOptions: TestDeviceOptions = {}) {
  const { sender, receiver } = await createDevicePair({ receiver: { acceptsPrompts: false, ...receiverOptions } });
  const outgoing = await sender.sendPaths(receiver, [createTextFile('notes.txt', 'text')]);
  return { sender, receiver, outgoing, prompt: await receiver.waitForPrompt() };
}

test('Acceptance check 3, Decline: the sender shows declined', async () => {
  const { sender, receiver, prompt } = await createPrompt();

  receiver.engine.transfers.declinePrompt(prompt.transferId);

  expect(await sender.waitUntilFinished()).toMatchObject({ state: 'declined', error: null });
});

test('Acceptance check 12, Low space: an offer above the free space is declined without a prompt', async () => {
  const { sender, receiver } = await createDevicePair({
    receiver: { ...limitFreeSpace(100 * MB), acceptsPrompts: false },
  });

  await sender.engine.transfers.sendFiles([receiver.id], { files: [describeFile('video.mp4', 500 * MB)] });

  expect(await sender.waitUntilFinished()).toMatchObject({ state: 'declined', error: 'not_enough_space' });
});

test('an offer that fits only without the running transfer is declined', async () => {
  const { sender, receiver } = await createStalledTransfer({ receiver: limitFreeSpace(FILE_BYTES) });

  await sender.engine.transfers.sendFiles([receiver.id], { files: [describeFile('second.mp4', FILE_BYTES)] });

  expect(await sender.waitUntilFinished()).toMatchObject({ state: 'declined', error: 'not_enough_space' });
});

test('the prompt counts a Live Photo pair as one photo', async () => {
  const { sender, receiver } = await createDevicePair({ receiver: { acceptsPrompts: false } });
  const files = [
    describeFile('a.HEIC', 1, 'a'),
    describeFile('a.MOV', 2, 'a'),
    describeFile('b.mp4', 3),
    describeFile('c.pdf', 4),
  ];

  await sender.engine.transfers.sendFiles([receiver.id], { files });

  expect(await receiver.waitForPrompt()).toMatchObject({ fileCount: 3, photoCount: 1, videoCount: 1, totalBytes: 10 });
});

test('an offer of 11,000 files raises one prompt', async () => {
  const { sender, receiver } = await createDevicePair({ receiver: { acceptsPrompts: false } });
  const files = Array.from({ length: 11_000 }, (_, index) => describeFile(`${index}.jpg`, 1));

  await sender.engine.transfers.sendFiles([receiver.id], { files });

  expect(await receiver.waitForPrompt()).toMatchObject({ fileCount: 11_000 });
});

test('an unanswered prompt times out as a decline', async () => {
  const { sender } = await createPrompt({ engineOptions: { timing: { promptTimeoutMs: 500 } } });

  expect(await sender.waitUntilFinished()).toMatchObject({ state: 'declined', error: 'prompt_timeout' });
});

test('nothing is stored while the prompt is open', async () => {
  const { sender, receiver } = await createPrompt();

  expect(receiver.engine.transfers.listTransfers()).toEqual([]);
  expect(receiver.listPartialPaths()).toEqual([]);
  expect(receiver.findPeer(sender)).toMatchObject({ isPinned: false });
});

test('canceling withdraws the prompt', async () => {
  const { sender, receiver, outgoing } = await createPrompt();

  await sender.engine.transfers.cancelTransfer(outgoing.id);

  await expect.poll(() => receiver.engine.transfers.listPrompts()).toEqual([]);
});

test('a disconnection withdraws the prompt without declining', async () => {
  const { sender, receiver } = await createPrompt();

  sender.link.disconnect();
  await waitUntil(() => receiver.engine.transfers.listPrompts().length === 0);
  sender.link.reconnect();

  expect(await receiver.waitForPrompt()).toMatchObject({ fileCount: 1 });
});

test('a sender that was trusted in the prompt is accepted automatically', async () => {
  const { sender, receiver, prompt } = await createPrompt();
  receiver.engine.transfers.acceptPrompt(prompt.transferId, { shouldTrust: true });
  await sender.waitUntilFinished();

  const transfer = await sender.transferPaths(receiver, [createTextFile('second.txt', 'text')]);

  expect(transfer.state).toBe('completed');
});

test('removing trust brings the prompt back', async () => {
  const { sender, receiver } = await createDevicePair({ receiver: { acceptsPrompts: false } });
  await receiver.engine.peers.setTrusted(sender.id, true);
  await receiver.engine.peers.setTrusted(sender.id, false);

  await sender.sendPaths(receiver, [createTextFile('notes.txt', 'text')]);

  expect(await receiver.waitForPrompt()).toMatchObject({ isFirstContact: false });
});

test('a retry after a decline prompts again', async () => {
  const { sender, receiver, outgoing, prompt } = await createPrompt();
  receiver.engine.transfers.declinePrompt(prompt.transferId);
  await sender.waitUntilFinished();

  await sender.engine.transfers.retryTransfer(outgoing.id);

  expect(await receiver.waitForPrompt()).toMatchObject({ transferId: prompt.transferId });
});
