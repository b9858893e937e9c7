/**
 * Frees the memory of `bytes` now, if they are a whole buffer. V8 otherwise runs a full garbage collection for about
 * every 25 MiB of short-lived buffers, which doubles the CPU time of a transfer.
 */
export function freeBytes(bytes: Uint8Array): void {
  const { buffer } = bytes;
  if (buffer instanceof ArrayBuffer && bytes.length > 0 && bytes.length === buffer.byteLength) buffer.transfer(0);
}
