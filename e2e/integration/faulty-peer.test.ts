import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { createTextFile } from '@crosslane/cli/testing/test-files.ts';
import {
  MAX_ITEM_CHUNKS,
  MAX_OFFER_ITEMS,
  MAX_PENDING_PROMPTS,
  MAX_TEXT_BYTES,
  MAX_UNACCEPTED_CONNECTIONS_PER_ORIGIN,
  MIN_CHUNK_SIZE,
} from '@crosslane/core';
import { expect, test } from 'vitest';
import { createOffer, createOfferItem, createScriptedPeer } from '../support/scripted-peer.ts';
import { createStalledTransfer } from '../support/stalled-transfer.ts';
import { createDevicePair, createTestDevice, waitUntil, type TestDeviceOptions } from '../support/test-device.ts';

async function connectToNewDevice(options?: TestDeviceOptions) {
  const device = await createTestDevice(options);
  const peer = await createScriptedPeer();
  return { device, peer, connection: await peer.connectTo(device) };
}

async function createAcceptedOffer(item = createOfferItem()) {
  const { device, peer, connection } = await connectToNewDevice();
  const offer = createOffer([item]);
  await connection.sendFrame(offer);
  await connection.waitForMessage('accept');
  return { device, peer, connection, offer, itemId: item.id };
}

const repeatedItem = createOfferItem();

test.each([
  ['a ".." name', createOffer([createOfferItem({ name: '..' })]), 'invalid_offer'],
  ['a ".." segment in a name', createOffer([createOfferItem({ name: '../notes.txt' })]), 'invalid_offer'],
  ['a ".." directory', createOffer([createOfferItem({ directoryPath: 'a/../..' })]), 'invalid_offer'],
  ['an absolute path', createOffer([createOfferItem({ directoryPath: '/absolute' })]), 'invalid_offer'],
  ['a NUL', createOffer([createOfferItem({ name: 'a\0.txt' })]), 'invalid_offer'],
  ['a ".." empty directory', createOffer([], { emptyDirectories: ['../a'] }), 'invalid_offer'],
  ['duplicate item IDs', createOffer([repeatedItem, repeatedItem]), 'invalid_offer'],
  ['no content', createOffer([]), 'invalid_offer'],
  ['a negative size', createOffer([createOfferItem({ size: -1 })]), 'invalid_frame'],
  ['a chunk size below the minimum', createOffer([createOfferItem()], { chunkSize: 1 }), 'invalid_frame'],
  ['too many chunks', createOffer([createOfferItem({ size: MAX_ITEM_CHUNKS * MIN_CHUNK_SIZE + 1 })]), 'limit_exceeded'],
  [
    'too many segments',
    createOffer([createOfferItem({ directoryPath: Array(64).fill('a').join('/') })]),
    'limit_exceeded',
  ],
  ['too long a path', createOffer([createOfferItem({ name: 'a'.repeat(4_097) })]), 'limit_exceeded'],
  ['too long a text', createOffer([], { text: 'a'.repeat(MAX_TEXT_BYTES + 1) }), 'limit_exceeded'],
  ['too long a header', createOffer([], { text: 'a'.repeat(2 ** 20) }), 'limit_exceeded'],
])('an offer with %s is refused and nothing is stored', async (_description, offer, expectedCode) => {
  const { device, connection } = await connectToNewDevice();

  await connection.sendFrame(offer);

  expect(await connection.waitForErrorCode()).toBe(expectedCode);
  expect([
    ...device.engine.transfers.listTransfers(),
    ...device.listPartialPaths(),
    ...device.listReceivedPaths(),
  ]).toEqual([]);
});

test('an offer is refused as soon as it passes the item limit', async () => {
  const { connection } = await connectToNewDevice();

  await connection.sendFrame(
    createOffer([], { emptyDirectories: Array(MAX_OFFER_ITEMS + 1).fill('a'), hasMore: true }),
  );

  expect(await connection.waitForErrorCode()).toBe('limit_exceeded');
});

test('a chunk before accept is refused and not written', async () => {
  const { device, connection } = await connectToNewDevice({ acceptsPrompts: false });
  const item = createOfferItem();

  await connection.sendFrame(createOffer([item]));
  await connection.sendFrame({ type: 'chunk', itemId: item.id, index: 0 }, randomBytes(item.size));

  expect(await connection.waitForErrorCode()).toBe('invalid_frame');
  expect(device.listPartialPaths()).toEqual([]);
});

test.each([
  { fault: 'an index out of range', index: 1, length: 4 },
  { fault: 'a payload that is too long', index: 0, length: 5 },
  { fault: 'a payload that is too short', index: 0, length: 3 },
])('a chunk with $fault is refused and not written', async ({ index, length }) => {
  const { device, connection, itemId } = await createAcceptedOffer();

  await connection.sendFrame({ type: 'chunk', itemId, index }, randomBytes(length));

  expect(await connection.waitForErrorCode()).toBe('invalid_chunk');
  expect(await device.waitUntilFinished()).toMatchObject({ error: 'protocol_error', doneBytes: 0 });
});

test('a chunk of an unknown item is refused', async () => {
  const { connection } = await createAcceptedOffer();

  await connection.sendFrame({ type: 'chunk', itemId: randomUUID(), index: 0 }, randomBytes(4));

  expect(await connection.waitForErrorCode()).toBe('invalid_frame');
});

test('a repeated chunk is refused', async () => {
  const { connection, itemId } = await createAcceptedOffer();

  await connection.sendFrame({ type: 'chunk', itemId, index: 0 }, randomBytes(4));
  await connection.sendFrame({ type: 'chunk', itemId, index: 0 }, randomBytes(4));

  expect(await connection.waitForErrorCode()).toBe('invalid_chunk');
});

test('an exact size cannot be changed after acceptance', async () => {
  const { connection, itemId } = await createAcceptedOffer();

  await connection.sendFrame({ type: 'item_size', itemId, size: 1_000_000 });

  expect(await connection.waitForErrorCode()).toBe('unexpected_message');
});

test('chunks in reverse order are verified', async () => {
  const content = randomBytes(3 * MIN_CHUNK_SIZE);
  const { connection, itemId } = await createAcceptedOffer(createOfferItem({ size: content.length }));

  for (const index of [2, 1, 0]) {
    await connection.sendFrame(
      { type: 'chunk', itemId, index },
      content.subarray(index * MIN_CHUNK_SIZE, (index + 1) * MIN_CHUNK_SIZE),
    );
  }
  await connection.sendFrame({
    type: 'item_digest',
    itemId,
    sha256: createHash('sha256').update(content).digest('hex'),
  });

  expect(await connection.waitForMessage('item_result')).toMatchObject({ status: 'verified' });
});

test('a changed re-offer is refused', async () => {
  const { device, peer, offer, itemId } = await createAcceptedOffer();
  const connection = await peer.connectTo(device);

  await connection.sendFrame({ ...offer, items: [createOfferItem({ id: itemId, name: 'other.exe' })] });

  expect(await connection.waitForErrorCode()).toBe('offer_changed');
});

test('another peer cannot continue an accepted transfer by its ID', async () => {
  const { device, offer } = await createAcceptedOffer();
  device.options.acceptsPrompts = false;
  const connection = await (await createScriptedPeer()).connectTo(device);

  await connection.sendFrame(offer);

  expect(await device.waitForPrompt()).toMatchObject({ isFirstContact: true });
});

test('another protocol version is refused', async () => {
  const connection = await (await createScriptedPeer()).connectTo(await createTestDevice(), { protocolVersion: 2 });

  expect(await connection.waitForErrorCode()).toBe('unsupported_version');
});

test('a dialer that sends no request is disconnected', async () => {
  const { connection } = await connectToNewDevice({ engineOptions: { timing: { handshakeTimeoutMs: 500 } } });

  await expect(connection.waitForMessage('accept')).rejects.toThrow('connection is closed');
});

test('too many connections from one address get busy', async () => {
  const { device, peer } = await connectToNewDevice();
  for (let count = 1; count < MAX_UNACCEPTED_CONNECTIONS_PER_ORIGIN; count++) await peer.connectTo(device);

  expect(await (await peer.connectTo(device)).waitForErrorCode()).toBe('busy');
});

test('an offer beyond the prompt limit gets busy', async () => {
  const { device, connection } = await connectToNewDevice({ acceptsPrompts: false });
  for (let count = 0; count < MAX_PENDING_PROMPTS; count++) {
    await (await (await createScriptedPeer()).connectTo(device)).sendFrame(createOffer([createOfferItem()]));
  }
  await waitUntil(() => device.engine.transfers.listPrompts().length === MAX_PENDING_PROMPTS);

  await connection.sendFrame(createOffer([createOfferItem()]));

  expect(await connection.waitForErrorCode()).toBe('busy');
});

test('a second offer from one sender waits until the first prompt is answered', async () => {
  const { sender, receiver } = await createDevicePair({ receiver: { acceptsPrompts: false } });
  await sender.sendPaths(receiver, [createTextFile('first.txt', '1')]);
  const firstPrompt = await receiver.waitForPrompt();
  await sender.sendPaths(receiver, [createTextFile('second.txt', '22')]);
  await sender.waitForTransfer(({ error }) => error === 'peer_busy');

  receiver.engine.transfers.declinePrompt(firstPrompt.transferId);

  expect(await receiver.waitForPrompt()).toMatchObject({ totalBytes: 2 });
});

test('garbage from one peer does not disturb a running transfer', async () => {
  const { sender, receiver, source, getReceivedHash } = await createStalledTransfer();
  const connection = await (await createScriptedPeer()).connectTo(receiver);

  await connection.socket.write(Buffer.from('GET / HTTP/1.1\r\n\r\n'));
  await connection.waitForErrorCode();
  sender.link.endStall();

  expect(await getReceivedHash()).toBe(source.sha256);
});
