import type { WebSocketAdapter, WebSocketConnection } from '../adapters/index.ts';
import { getRetryDelayMs } from '../transfer/retry-policy.ts';
import { getBearerHeaders, getWebSocketUrl } from './server-url.ts';
import {
  parseJson,
  serverMessageSchema,
  SIGNALING_PING_INTERVAL_MS,
  type ClientMessage,
  type ServerMessage,
} from './signaling-schemas.ts';

/** Applies to the first message of a connection and to the answer to `ping`. */
export const RESPONSE_TIMEOUT_MS = 10_000;

export interface SignalingOptions {
  webSockets: WebSocketAdapter;
  session: { serverUrl: string; sessionToken: string };
  isReceivingEnabled: boolean;
  initialRetryDelayMs?: number;
  onMessage: (message: ServerMessage) => void;
  /** Called when a connection or an attempt ends, except through `close`. A reconnection is scheduled by then. */
  onDisconnect: () => void;
}

export interface SignalingClient {
  /** Drops the message while disconnected. */
  send(message: ClientMessage): void;
  /** Reconnects without the backoff delay, or pings a connection that appears to be up. */
  checkConnection(): void;
  close(): void;
}

/** Keeps a WebSocket to `/signal` open until `close`. */
export function connectSignaling(options: SignalingOptions): SignalingClient {
  const url = getWebSocketUrl(options.session.serverUrl, `/signal?receiving=${options.isReceivingEnabled}`);
  let socket: WebSocketConnection | null = null;
  let isConnected = false;
  let attemptIndex = 0;
  /** One timer serves every state: the reconnection delay, the ping interval or the response timeout. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function send(message: ClientMessage): void {
    socket?.send(JSON.stringify(message));
  }

  function sendPing(): void {
    send({ type: 'ping' });
    setTimer(handleDisconnect, RESPONSE_TIMEOUT_MS);
  }

  function close(): void {
    const closingSocket = socket;
    socket = null;
    isConnected = false;
    clearTimeout(timer);
    closingSocket?.close();
  }

  function handleDisconnect(): void {
    close();
    setTimer(connect, getRetryDelayMs(attemptIndex++, options.initialRetryDelayMs));
    options.onDisconnect();
  }

  function handleData(data: string | Uint8Array): void {
    // A newer server may send message types that this version does not know.
    const message = typeof data === 'string' ? parseJson(serverMessageSchema, data) : null;
    if (!message) return;
    isConnected = true;
    if (message.type === 'devices') attemptIndex = 0;
    // Other messages do not postpone the ping, because the server closes a socket that sends nothing.
    if (message.type === 'welcome' || message.type === 'pong') setTimer(sendPing, SIGNALING_PING_INTERVAL_MS);
    options.onMessage(message);
  }

  function connect(): void {
    close();
    const newSocket = options.webSockets.openWebSocket(url, getBearerHeaders(options.session.sessionToken), {
      onOpen: () => undefined,
      onMessage(data) {
        if (socket === newSocket) handleData(data);
      },
      onClose() {
        if (socket === newSocket) handleDisconnect();
      },
    });
    socket = newSocket;
    setTimer(handleDisconnect, RESPONSE_TIMEOUT_MS);
  }

  connect();
  return { send, close, checkConnection: () => (isConnected ? sendPing() : connect()) };
}
