const encoder = new TextEncoder();

export function getUtf8Length(text: string): number {
  return encoder.encode(text).length;
}

/** A UTF-16 code unit takes at most 3 bytes, so short text is not encoded. */
export function fitsInUtf8Bytes(text: string, maxBytes: number): boolean {
  return text.length * 3 <= maxBytes || getUtf8Length(text) <= maxBytes;
}

/** Returns the longest prefix of whole code points that takes at most `maxBytes`. */
export function truncateUtf8(text: string, maxBytes: number): string {
  if (fitsInUtf8Bytes(text, maxBytes)) return text;
  return text.slice(0, encoder.encodeInto(text, new Uint8Array(maxBytes)).read);
}
