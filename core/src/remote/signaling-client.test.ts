import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { connectSignaling, RESPONSE_TIMEOUT_MS } from './signaling-client.ts';
import { SIGNALING_PING_INTERVAL_MS } from './signaling-schemas.ts';

const WELCOME_MESSAGE = '{"type":"welcome","stunUrls":[]}';
const DEVICES_MESSAGE = '{"type":"devices","devices":[]}';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

function startClient() {
  const sockets = [];
  const onDisconnect = vi.fn();
  const client = connectSignaling({
    webSockets: {
      openWebSocket(_url, _headers, handlers) {
        sockets.push({ ...handlers, send: vi.fn(), close: () => handlers.onClose(1000) });
        return sockets.at(-1);
      },
    },
    session: { serverUrl: 'https://example.test', sessionToken: 'token' },
    isReceivingEnabled: true,
    onMessage: vi.fn(),
    onDisconnect,
  });

  function measureReconnectSeconds() {
    const closedAt = Date.now();
    sockets.at(-1).onClose(1006);
    vi.advanceTimersToNextTimer();
    return (Date.now() - closedAt) / 1_000;
  }

  return { client, sockets, onDisconnect, measureReconnectSeconds };
}

test('backs off from 2 s to 60 s', () => {
  const { measureReconnectSeconds } = startClient();

  expect(Array.from({ length: 7 }, measureReconnectSeconds)).toEqual([2, 4, 8, 16, 32, 60, 60]);
});

test('resets the backoff after a successful connection', () => {
  const { sockets, measureReconnectSeconds } = startClient();
  measureReconnectSeconds();

  sockets.at(-1).onMessage(DEVICES_MESSAGE);

  expect(measureReconnectSeconds()).toBe(2);
});

test('checkConnection skips the backoff delay', () => {
  const { client, sockets } = startClient();
  sockets[0].onClose(1006);

  client.checkConnection();

  expect(sockets).toHaveLength(2);
});

test('an attempt that gets no message times out', () => {
  const { onDisconnect } = startClient();

  vi.advanceTimersByTime(RESPONSE_TIMEOUT_MS);

  expect(onDisconnect).toHaveBeenCalledOnce();
});

test('an unanswered ping ends the connection', () => {
  const { sockets, onDisconnect } = startClient();
  sockets[0].onMessage(WELCOME_MESSAGE);

  vi.advanceTimersByTime(SIGNALING_PING_INTERVAL_MS + RESPONSE_TIMEOUT_MS);

  expect(sockets[0].send).toHaveBeenCalledExactlyOnceWith('{"type":"ping"}');
  expect(onDisconnect).toHaveBeenCalledOnce();
});

test('an answered ping keeps the connection', () => {
  const { sockets, onDisconnect } = startClient();
  sockets[0].onMessage(WELCOME_MESSAGE);

  vi.advanceTimersByTime(SIGNALING_PING_INTERVAL_MS);
  sockets[0].onMessage('{"type":"pong"}');
  vi.advanceTimersByTime(RESPONSE_TIMEOUT_MS);

  expect(onDisconnect).not.toHaveBeenCalled();
});

test('other messages do not postpone the ping', () => {
  const { sockets } = startClient();
  sockets[0].onMessage(WELCOME_MESSAGE);

  vi.advanceTimersByTime(SIGNALING_PING_INTERVAL_MS - 1);
  sockets[0].onMessage(DEVICES_MESSAGE);
  vi.advanceTimersByTime(1);

  expect(sockets[0].send).toHaveBeenCalledOnce();
});

test('close schedules no reconnection', () => {
  startClient().client.close();

  expect(vi.getTimerCount()).toBe(0);
});
