import { EventEmitter } from 'node:events';
import { expect, test, vi } from 'vitest';
import { answerPings } from './answer-pings.ts';

test('no pong is queued behind unsent bytes', () => {
  const socket = Object.assign(new EventEmitter(), { bufferedAmount: 1, pong: vi.fn() });
  answerPings(socket);

  socket.emit('ping', Buffer.of(1));

  expect(socket.pong).not.toHaveBeenCalled();
});
