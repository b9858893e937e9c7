import type { WebSocket } from 'ws';

/** Replaces the `autoPong` of ws, which queues pongs without bound for a client that does not read. */
export function answerPings(socket: WebSocket): void {
  socket.on('ping', (data) => {
    if (socket.bufferedAmount === 0) socket.pong(data);
  });
}
