import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { MAX_TUNNEL_MESSAGE_BYTES } from '@crosslane/core/remote';
import { expect, onTestFinished, test, vi } from 'vitest';
import { MAX_RELAYS_PER_CONNECTION } from '../signaling/tunnel-router.ts';
import { sendRequest, signInDevice } from '../testing/api-client.ts';
import { startSecondInstance, startSharedBackend } from '../testing/backends.ts';
import { connectDevice, connectDevicePair, createSocket } from '../testing/socket-client.ts';
import { createRelay, TICKET_LIFETIME_MS } from './relay.ts';

const MIB = 1024 * 1024;
const backend = await startSharedBackend();

function requestRelay(initiator, { deviceId }) {
  initiator.send({ type: 'relay_request', tunnelId: randomUUID(), deviceId });
}

async function joinRelay(device) {
  const { instanceUrl, ticket } = await device.waitForMessage('relay_ticket');
  const socket = createSocket(instanceUrl, '/relay', ticket);
  const messages = [];
  socket.on('message', (data) => messages.push(data));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  return { socket, messages, closed };
}

async function openRelayPair() {
  const [initiator, target] = await connectDevicePair(backend);
  requestRelay(initiator, target);
  return { initiator, target, initiatorEnd: await joinRelay(initiator), targetEnd: await joinRelay(target) };
}

test("both tickets name the initiator's instance", async () => {
  const [initiator, target] = await connectDevicePair(backend, await startSecondInstance(backend));

  requestRelay(initiator, target);

  for (const device of [initiator, target]) {
    expect((await device.waitForMessage('relay_ticket')).instanceUrl).toBe(backend.serverUrl);
  }
});

test('bytes sent before the other device joins are delivered', async () => {
  const [initiator, target] = await connectDevicePair(backend);
  requestRelay(initiator, target);
  (await joinRelay(initiator)).socket.send(Buffer.of(1, 2, 3));

  const { messages } = await joinRelay(target);

  await expect.poll(() => messages, { timeout: 10_000 }).toEqual([Buffer.of(1, 2, 3)]);
});

test('a ticket works once', async () => {
  const { initiator } = await openRelayPair();

  await expect(joinRelay(initiator)).rejects.toThrow('401');
});

test('an unused ticket expires', () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const relay = createRelay();
  const { targetTicket } = relay.createPair(vi.fn());

  vi.advanceTimersByTime(TICKET_LIFETIME_MS);

  expect(() => relay.redeemTicket(targetTicket)).toThrow('expired');
});

test("another user's device cannot be relayed to", async () => {
  const target = await connectDevice(backend, await signInDevice(backend));
  const otherUser = await connectDevice(backend, await signInDevice(backend));

  requestRelay(otherUser, target);
  await otherUser.waitForMessage('tunnel_refused');

  expect([...otherUser.getMessages('relay_ticket'), ...target.getMessages('relay_ticket')]).toEqual([]);
});

test('a relay past the limit of its connection is refused', async () => {
  const [initiator, target] = await connectDevicePair(backend);

  for (let count = 0; count <= MAX_RELAYS_PER_CONNECTION; count++) requestRelay(initiator, target);
  await initiator.waitForMessage('tunnel_refused');

  expect(initiator.getMessages('relay_ticket')).toHaveLength(MAX_RELAYS_PER_CONNECTION);
});

test.each(['initiator', 'target'])('unlinking the %s drops both relay sockets', async (role) => {
  const pair = await openRelayPair();

  await sendRequest(backend, `DELETE /devices/${pair[role].deviceId}`, pair.initiator);

  expect([await pair.initiatorEnd.closed, await pair.targetEnd.closed]).toEqual([1006, 1006]);
});

test('a message over 64 KiB ends the pair without being forwarded', async () => {
  const { initiatorEnd, targetEnd } = await openRelayPair();

  initiatorEnd.socket.send(Buffer.alloc(MAX_TUNNEL_MESSAGE_BYTES + 1));
  await targetEnd.closed;

  expect(targetEnd.messages).toEqual([]);
});

test("a stalled receiver leaves the backlog in the sender's queue until it reads again", async () => {
  const { initiatorEnd, targetEnd } = await openRelayPair();
  const messageCount = (128 * MIB) / MAX_TUNNEL_MESSAGE_BYTES;
  const queueSizes = [];
  targetEnd.socket.pause();

  for (let count = 0; count < messageCount; count++) initiatorEnd.socket.send(Buffer.alloc(MAX_TUNNEL_MESSAGE_BYTES));
  await vi.waitUntil(
    () => queueSizes.push(initiatorEnd.socket.bufferedAmount) > 5 && queueSizes.at(-1) === queueSizes.at(-6),
    { interval: 200, timeout: 30_000 },
  );
  targetEnd.socket.resume();

  expect(queueSizes.at(-1)).toBeGreaterThan(32 * MIB);
  await expect.poll(() => targetEnd.messages.length, { timeout: 30_000 }).toBe(messageCount);
});
