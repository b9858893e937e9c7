import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocketServer } from 'ws';
import { createWebSocketAdapter } from './web-sockets.ts';

const POLL_OPTIONS = { timeout: 10_000 };

async function connectToEchoServer({ isAccepted = true } = {}) {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0, verifyClient: () => isAccepted });
  server.on('connection', (peer) => peer.on('message', (data, binary) => peer.send(data, { binary })));
  await once(server, 'listening');
  const { promise: opened, resolve: onOpen } = Promise.withResolvers();
  const handlers = { onOpen, onMessage: vi.fn(), onClose: vi.fn() };
  const url = `ws://127.0.0.1:${server.address().port}`;
  const socket = createWebSocketAdapter().openWebSocket(url, { Authorization: 'Bearer token' }, handlers);
  onTestFinished(() => {
    socket.close();
    server.close();
  });
  return { server, socket, opened, ...handlers };
}

test('sends the headers with the handshake', async () => {
  const { server } = await connectToEchoServer();

  const [, request] = await once(server, 'connection');

  expect(request.headers.authorization).toBe('Bearer token');
});

test('keeps text and binary messages distinct', async () => {
  const { socket, opened, onMessage } = await connectToEchoServer();
  await opened;

  socket.send('text');
  socket.send(Uint8Array.of(1, 2));

  await expect.poll(() => onMessage.mock.calls, POLL_OPTIONS).toEqual([['text'], [Buffer.of(1, 2)]]);
});

test('drops a message that is sent before the socket opens', async () => {
  const { socket, opened, onMessage } = await connectToEchoServer();

  socket.send('before');
  await opened;
  socket.send('after');

  await expect.poll(() => onMessage.mock.calls, POLL_OPTIONS).toEqual([['after']]);
});

test('reports a refused handshake as one close with code 1006', async () => {
  const { onClose } = await connectToEchoServer({ isAccepted: false });

  await expect.poll(() => onClose.mock.calls, POLL_OPTIONS).toEqual([[1006]]);
});
