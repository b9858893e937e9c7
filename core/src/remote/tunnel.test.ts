import { randomBytes } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { createTunnel, CREDIT_WINDOW_BYTES, MAX_TUNNEL_MESSAGE_BYTES } from './tunnel.ts';

function createTunnelPair() {
  const sentMessages = [];
  const closeTransport = vi.fn();
  const writer = createTunnel({
    send(message) {
      sentMessages.push(message);
      reader.handleMessage(message);
    },
    close: closeTransport,
  });
  const reader = createTunnel({ send: (message) => writer.handleMessage(message), close: closeTransport });
  return { writer, reader, sentMessages, closeTransport };
}

async function readToEnd(stream) {
  const parts = [];
  for (let bytes = await stream.read(); bytes; bytes = await stream.read()) parts.push(bytes);
  return Buffer.concat(parts);
}

test('delivers writes of any size in order before the end', async () => {
  const sizesArbitrary = fc.array(fc.nat(2 * CREDIT_WINDOW_BYTES), { maxLength: 4 });
  const property = fc.asyncProperty(sizesArbitrary, async (sizes) => {
    const { writer, reader } = createTunnelPair();
    const parts = sizes.map((size) => randomBytes(size));
    const received = readToEnd(reader);

    for (const part of parts) await writer.write(part);
    writer.close();

    expect((await received).equals(Buffer.concat(parts))).toBe(true);
  });
  await fc.assert(property, { seed: 1, numRuns: 20 });
});

test('splits a write into messages of at most 64 KiB', async () => {
  const { writer, sentMessages } = createTunnelPair();

  await writer.write(new Uint8Array(MAX_TUNNEL_MESSAGE_BYTES));

  expect(sentMessages.map(({ length }) => length)).toEqual([MAX_TUNNEL_MESSAGE_BYTES, 2]);
});

test('sends only one window to a side that does not read', async () => {
  const { writer, sentMessages } = createTunnelPair();

  void writer.write(new Uint8Array(3 * CREDIT_WINDOW_BYTES));
  await setImmediate();

  expect(sentMessages.reduce((sum, { length }) => sum + length - 1, 0)).toBe(CREDIT_WINDOW_BYTES);
});

test('a closed transport rejects a write that waits for credit', async () => {
  const { writer } = createTunnelPair();
  const write = writer.write(new Uint8Array(CREDIT_WINDOW_BYTES + 1));

  writer.handleTransportClose();

  await expect(write).rejects.toThrow('closed');
});

test('a closed transport ends a pending read', async () => {
  const { reader } = createTunnelPair();
  const read = reader.read();

  reader.handleTransportClose();

  expect(await read).toBeNull();
});

test.each([
  ['an empty message', Uint8Array.of()],
  ['data without a payload', Uint8Array.of(0)],
  ['data past the window', new Uint8Array(CREDIT_WINDOW_BYTES + 2)],
  ['a truncated credit', Uint8Array.of(1, 0)],
  ['an unknown type', Uint8Array.of(9, 1)],
])('%s closes the transport', (_description, message) => {
  const { reader, closeTransport } = createTunnelPair();

  reader.handleMessage(message);

  expect(closeTransport).toHaveBeenCalledOnce();
});
