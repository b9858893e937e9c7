import type { ByteStream } from '@crosslane/core';

export function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

export function decodeText(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes);
}

/** Reads ASCII text until it has `minLength` characters or the stream ends. */
export async function readText(stream: ByteStream, minLength = Infinity): Promise<string> {
  let text = '';
  while (text.length < minLength) {
    const bytes = await stream.read();
    if (bytes === null) break;
    text += decodeText(bytes);
  }
  return text;
}
