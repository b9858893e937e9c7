import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { expect, test } from 'vitest';
import { MAX_SIGNALING_MESSAGE_BYTES } from '../http/upgrade-handler.ts';
import { signInDevice } from '../testing/api-client.ts';
import { startSecondInstance, startSharedBackend } from '../testing/backends.ts';
import { connectDevice, connectDevicePair, createOffer, createSocket } from '../testing/socket-client.ts';
import { MAX_CONNECTIONS_PER_DEVICE, MESSAGE_RATE_LIMIT } from './signaling-hub.ts';

const backend = await startSharedBackend({ STUN_URLS: 'stun:stun.example.test' });

function createCandidate(deviceId, candidate = 'candidate') {
  return { type: 'signal', tunnelId: randomUUID(), deviceId, signal: { type: 'candidate', candidate, sdpMid: '0' } };
}

async function connectNewDevice() {
  return connectDevice(backend, await signInDevice(backend));
}

test('a device is told the configured STUN servers', async () => {
  const device = await connectNewDevice();

  expect((await device.waitForMessage('welcome')).stunUrls).toEqual(['stun:stun.example.test']);
});

test('a ping is answered', async () => {
  const device = await connectNewDevice();

  device.send({ type: 'ping' });

  expect(await device.waitForMessage('pong')).toEqual({ type: 'pong' });
});

test('signals cross instances in order and name their sender', async () => {
  const [sender, target] = await connectDevicePair(backend, await startSecondInstance(backend));
  const candidates = Array.from({ length: 20 }, (_, index) => createCandidate(target.deviceId, String(index)));
  const messages = [createOffer(target.deviceId), ...candidates];

  messages.forEach(sender.send);

  await expect
    .poll(() => target.getMessages('signal'), { timeout: 10_000 })
    .toEqual(messages.map((message) => ({ ...message, deviceId: sender.deviceId })));
});

test("another user's device cannot be signaled", async () => {
  const [owner, target] = await connectDevicePair(backend);
  const otherUser = await connectNewDevice();

  otherUser.send(createCandidate(target.deviceId));
  otherUser.send(createOffer(target.deviceId));
  await otherUser.waitForMessage('tunnel_refused');
  owner.send(createOffer(target.deviceId));

  expect((await target.waitForMessage('signal')).deviceId).toBe(owner.deviceId);
});

test('an offer reaches only the receiving connection of its device', async () => {
  const [sender, receiving] = await connectDevicePair(backend);
  const sending = await connectDevice(backend, receiving, { isReceiving: false });

  sender.send(createOffer(receiving.deviceId));
  sender.send(createCandidate(receiving.deviceId));

  expect((await receiving.waitForMessage('signal')).signal.type).toBe('offer');
  expect((await sending.waitForMessage('signal')).signal.type).toBe('candidate');
});

test('a message of the maximum size is delivered', async () => {
  const [sender, target] = await connectDevicePair(backend);
  const sdp = 'x'.repeat(MAX_SIGNALING_MESSAGE_BYTES - JSON.stringify(createOffer(target.deviceId, '')).length);

  sender.send(createOffer(target.deviceId, sdp));

  expect((await target.waitForMessage('signal')).signal).toEqual({ type: 'offer', sdp });
});

test.each([
  ['an oversized message', 'x'.repeat(MAX_SIGNALING_MESSAGE_BYTES + 1), 1009],
  ['malformed JSON', '{', 1007],
  ['a binary message', Buffer.from('{"type":"ping"}'), 1007],
  ['an unknown message type', '{"type":"unknown"}', 1007],
])('%s closes the socket', async (_description, data, expectedCode) => {
  const device = await connectNewDevice();

  device.socket.send(data);

  expect(await device.closed).toBe(expectedCode);
});

test('exceeding the message rate closes the socket', async () => {
  const device = await connectNewDevice();

  for (let count = 0; count <= MESSAGE_RATE_LIMIT.points; count++) device.send({ type: 'ping' });

  expect(await device.closed).toBe(1008);
});

test('a connection past the limit of its device is closed', async () => {
  const device = await signInDevice(backend);
  await Promise.all(Array.from({ length: MAX_CONNECTIONS_PER_DEVICE }, () => connectDevice(backend, device)));

  const [code] = await once(createSocket(backend.serverUrl, '/signal', device.sessionToken), 'close');

  expect(code).toBe(1008);
});

test('a WebSocket ping frame is answered', async () => {
  const { socket } = await connectNewDevice();

  socket.ping('data');

  expect(await once(socket, 'pong')).toEqual([Buffer.from('data')]);
});

test('a device that does not read its socket is disconnected', async () => {
  const [observer, target] = await connectDevicePair(backend);
  await expect.poll(() => observer.isDeviceOnline(target.deviceId), { timeout: 10_000 }).toBe(true);
  const message = createCandidate(target.deviceId, 'x'.repeat(5_900));
  target.socket.pause();

  // Each sender's rate limit allows 3 MB, and the total must exceed the kernel's socket buffers.
  for (let senderIndex = 0; senderIndex < 4; senderIndex++) {
    const sender = await connectDevice(backend, await signInDevice(backend, target.email));
    for (let count = 0; count < MESSAGE_RATE_LIMIT.points; count++) sender.send(message);
  }

  await expect.poll(() => observer.isDeviceOnline(target.deviceId), { timeout: 20_000 }).toBe(false);
});
