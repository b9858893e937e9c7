import type { Socket } from 'node:net';
import type { ByteStream } from '@crosslane/core';
import { freeBytes } from '../free-bytes.ts';

/** The socket is paused while this many bytes are unread, which closes the TCP window. */
const MAX_BUFFERED_BYTES = 256 * 1024;
/** How long a closed socket waits for the peer to close. */
const LINGER_TIMEOUT_MS = 5_000;

export function createSocketStream(socket: Socket): ByteStream {
  let bufferedSlices: Buffer[] = [];
  let bufferedLength = 0;
  let hasInputEnded = false;
  let isClosed = false;
  let resolveRead: ((bytes: Uint8Array | null) => void) | null = null;
  let rejectWrite: ((error: Error) => void) | null = null;

  function bufferSlice(slice: Buffer): void {
    // TLS emits one 16 KiB record at a time. Deferring to the end of the poll phase returns them in one read.
    if (bufferedLength === 0) setImmediate(settleRead);
    bufferedSlices.push(slice);
    bufferedLength += slice.length;
    if (bufferedLength >= MAX_BUFFERED_BYTES) socket.pause();
  }

  function clearBuffer(): void {
    bufferedSlices = [];
    bufferedLength = 0;
    socket.resume();
  }

  function settleRead(): void {
    if (!resolveRead || (bufferedLength === 0 && !hasInputEnded)) return;
    resolveRead(bufferedLength === 0 ? null : joinSlices(bufferedSlices));
    resolveRead = null;
    clearBuffer();
  }

  function endInput(): void {
    hasInputEnded = true;
    settleRead();
  }

  function settlePendingCalls(): void {
    endInput();
    rejectWrite?.(new Error('stream closed during write'));
  }

  socket.setNoDelay(true);
  socket.on('data', bufferSlice).on('end', endInput).on('error', settlePendingCalls).on('close', settlePendingCalls);

  return {
    read: () =>
      new Promise((resolve) => {
        resolveRead = resolve;
        settleRead();
      }),
    write: (bytes) =>
      new Promise((resolve, reject) => {
        if (!socket.writable) throw new Error('stream is closed');
        rejectWrite = reject;
        socket.write(bytes, (error) => (error ? reject(error) : resolve()));
      }),
    close() {
      if (isClosed) return;
      isClosed = true;
      socket.off('data', bufferSlice);
      clearBuffer();
      settlePendingCalls();
      endSocket(socket);
    },
  };
}

/** Returns a plain `Uint8Array`, because `Buffer` overrides `slice` with one that does not copy. */
function joinSlices(slices: readonly Buffer[]): Uint8Array {
  const { buffer, byteOffset, length } = Buffer.concat(slices);
  slices.forEach(freeBytes);
  return new Uint8Array(buffer, byteOffset, length);
}

/** Destroying a socket with unread input would send RST, which discards output that the peer has not received. */
function endSocket(socket: Socket): void {
  if (socket.destroyed) return;
  const lingerTimer = setTimeout(() => socket.destroy(), LINGER_TIMEOUT_MS).unref();
  socket.once('close', () => clearTimeout(lingerTimer));
  socket.end().unref();
}
