import { setTimeout } from 'node:timers';
import type { WebSocketAdapter } from '@crosslane/core';
import { WebSocket } from 'ws';

/** Above every signaling and tunnel message. */
const MAX_PAYLOAD_BYTES = 1024 * 1024;
/** How long `close` waits for the server's close frame, which an unreachable server never sends. */
const CLOSE_TIMEOUT_MS = 1_000;

export function createWebSocketAdapter(): WebSocketAdapter {
  return {
    openWebSocket(url, headers, handlers) {
      const socket = new WebSocket(url, { headers, perMessageDeflate: false, maxPayload: MAX_PAYLOAD_BYTES });
      socket.on('open', handlers.onOpen);
      socket.on('message', (data: Buffer, isBinary) => handlers.onMessage(isBinary ? data : data.toString()));
      socket.on('close', (code) => handlers.onClose(code));
      socket.on('error', () => socket.terminate());

      return {
        send(data) {
          if (socket.readyState === WebSocket.OPEN) socket.send(data);
        },
        close() {
          socket.close();
          setTimeout(() => socket.terminate(), CLOSE_TIMEOUT_MS).unref();
        },
      };
    },
  };
}
