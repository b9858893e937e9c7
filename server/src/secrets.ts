import { hash, randomBytes } from 'node:crypto';

const TOKEN_BYTES = 32;

export function createToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

/** Returns lowercase hex. */
export function getSha256(text: string): string {
  return hash('sha256', text);
}
