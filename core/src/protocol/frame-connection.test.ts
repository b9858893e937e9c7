import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { DEFAULT_TIMING } from '../engine/timing.ts';
import { FrameConnection } from './frame-connection.ts';

const chunk = { type: 'chunk', itemId: 'item', index: 0 } as const;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function connectToSilentPeer() {
  let output = '';
  const stream = {
    read: () => new Promise<null>(() => undefined),
    write: async (bytes: Uint8Array) => void (output += new TextDecoder().decode(bytes)),
    close: () => undefined,
  };
  const getSentTypes = () => Array.from(output.matchAll(/"type":"(\w+)"/g), ([, type]) => type);
  return { connection: new FrameConnection(stream, DEFAULT_TIMING), getSentTypes };
}

test('a ping follows 2 s without output', async () => {
  const { connection, getSentTypes } = connectToSilentPeer();

  connection.sendMessage({ type: 'resume' });
  await vi.advanceTimersByTimeAsync(2_000);

  expect(getSentTypes()).toEqual(['resume', 'ping']);
});

test('no ping precedes the first message', async () => {
  const { getSentTypes } = connectToSilentPeer();

  await vi.advanceTimersByTimeAsync(7_000);

  expect(getSentTypes()).toEqual([]);
});

test.each([
  [7_500, false],
  [8_000, true],
])('after a read of %d ms without a byte, isClosed is %s', async (elapsedMs, expected) => {
  const { connection } = connectToSilentPeer();

  connection.readFrame().catch(() => undefined);
  await vi.advanceTimersByTimeAsync(elapsedMs);

  expect(connection.isClosed).toBe(expected);
});

test('a side that is not reading, such as one with a slow disk, does not time out', async () => {
  const { connection } = connectToSilentPeer();

  await vi.advanceTimersByTimeAsync(60_000);

  expect(connection.isClosed).toBe(false);
});

test('a control frame overtakes paused chunks', async () => {
  const { connection, getSentTypes } = connectToSilentPeer();

  connection.setChunksPaused(true);
  connection.sendChunk(chunk, new Uint8Array(1));
  connection.sendMessage({ type: 'resume' });
  connection.setChunksPaused(false);
  await vi.advanceTimersByTimeAsync(0);

  expect(getSentTypes()).toEqual(['resume', 'chunk']);
});
