import { createWebSocketAdapter } from './web-sockets.ts';

const READY_STATES = { CONNECTING: 0, OPEN: 1 };

function openWebSocket() {
  const socket = { readyState: READY_STATES.CONNECTING, send: jest.fn(), close: jest.fn() };
  globalThis.WebSocket = Object.assign(jest.fn().mockReturnValue(socket), READY_STATES);
  const handlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  const connection = createWebSocketAdapter().openWebSocket('wss://server.test', { Authorization: 'token' }, handlers);
  return { socket, connection, ...handlers };
}

test('sends the headers with the handshake', () => {
  openWebSocket();

  expect(WebSocket).toHaveBeenCalledWith('wss://server.test', [], { headers: { Authorization: 'token' } });
});

test('delivers a binary message as bytes', () => {
  const { socket, onMessage } = openWebSocket();

  socket.onmessage({ data: Uint8Array.of(1, 2).buffer });

  expect(onMessage).toHaveBeenCalledWith(Uint8Array.of(1, 2));
});

test('drops a message that is sent before the socket is open', () => {
  const { socket, connection } = openWebSocket();

  connection.send('text');

  expect(socket.send).not.toHaveBeenCalled();
});

test('reports duplicate close events once', () => {
  const { socket, onClose } = openWebSocket();

  socket.onclose?.({ code: 1006 });
  socket.onclose?.({ code: 1000 });

  expect(onClose.mock.calls).toEqual([[1006]]);
});

test('closes a socket that opens after the app has closed it', () => {
  const { socket, connection, onOpen } = openWebSocket();

  connection.close();
  socket.onopen();

  expect(socket.close).toHaveBeenCalledTimes(1);
  expect(onOpen).not.toHaveBeenCalled();
});
