import type { WebSocketAdapter } from '@crosslane/core';

const ABNORMAL_CLOSURE_CODE = 1006;

/** React Native's constructor takes a third argument, which the DOM declaration lacks. */
type NativeWebSocketConstructor = new (
  url: string,
  protocols: string[],
  options: { headers: Record<string, string> },
) => WebSocket;

export function createWebSocketAdapter(): WebSocketAdapter {
  return {
    openWebSocket(url, headers, { onOpen, onMessage, onClose }) {
      const NativeWebSocket: NativeWebSocketConstructor = WebSocket;
      const socket = new NativeWebSocket(url, [], { headers });
      socket.binaryType = 'arraybuffer';
      socket.onopen = () => onOpen();
      socket.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) => {
        onMessage(typeof data === 'string' ? data : new Uint8Array(data));
      };
      socket.onclose = ({ code }) => reportClose(code);

      function reportClose(code: number): void {
        // The native module can report a failure and a close for one socket.
        socket.onclose = null;
        socket.onmessage = null;
        onClose(code);
      }

      return {
        send(data) {
          if (socket.readyState === WebSocket.OPEN) socket.send(data as string | Uint8Array<ArrayBuffer>);
        },
        close() {
          if (socket.readyState !== WebSocket.CONNECTING) {
            socket.close();
          } else if (socket.onclose !== null) {
            // Android ignores a close that precedes the handshake, and then opens the socket.
            socket.onopen = () => socket.close();
            reportClose(ABNORMAL_CLOSURE_CODE);
          }
        },
      };
    },
  };
}
