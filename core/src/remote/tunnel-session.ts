import type { ByteStream } from '../adapters/index.ts';
import { Signal } from '../concurrency/signal.ts';
import type { TunnelMessage } from './signaling-schemas.ts';
import type { SignaledTransport, TransportHandlers } from './transports.ts';
import { createTunnel } from './tunnel.ts';

/** One tunnel and its transport, from the first signal until both are closed. */
export interface TunnelSession {
  /** Resolves with null when the transport fails or does not open in time. */
  readonly opened: Promise<ByteStream | null>;
  readonly closed: Promise<void>;
  handleSignaling(message: TunnelMessage): void;
  /** Closes the transport and discards the bytes in flight. */
  abort(): void;
  /** Aborts unless the other side acknowledges the end of the stream within `timeoutMs`. */
  abortAfter(timeoutMs: number): void;
}

export function startTunnelSession(
  createTransport: (handlers: TransportHandlers) => SignaledTransport,
  openTimeoutMs: number,
): TunnelSession {
  let resolveOpened: (stream: ByteStream | null) => void;
  const opened = new Promise<ByteStream | null>((resolve) => (resolveOpened = resolve));
  const closeSignal = new Signal();
  let abortTimer: ReturnType<typeof setTimeout> | undefined;

  const tunnel = createTunnel({ send: (message) => transport.send(message), close: abort });
  const transport = createTransport({
    onOpen() {
      clearTimeout(abortTimer);
      resolveOpened(tunnel);
    },
    onMessage: (message) => tunnel.handleMessage(message),
    onClose: abort,
  });

  function abort(): void {
    if (closeSignal.isTriggered) return;
    closeSignal.trigger();
    clearTimeout(abortTimer);
    transport.close();
    tunnel.handleTransportClose();
    resolveOpened(null);
  }

  function abortAfter(timeoutMs: number): void {
    clearTimeout(abortTimer);
    if (!closeSignal.isTriggered) abortTimer = setTimeout(abort, timeoutMs);
  }

  function handleSignaling(message: TunnelMessage): void {
    if (message.type === 'tunnel_refused') abort();
    else if (!closeSignal.isTriggered) transport.handleSignaling(message);
  }

  abortAfter(openTimeoutMs);
  return { opened, closed: closeSignal.promise, handleSignaling, abort, abortAfter };
}
