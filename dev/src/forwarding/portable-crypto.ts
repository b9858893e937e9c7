import type { CryptoAdapter } from '@crosslane/core';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

/** Hashes in JavaScript, because the adapter is synchronous and incremental and Web Crypto is neither. */
export const portableCrypto: CryptoAdapter = {
  createUuid: () => crypto.randomUUID(),
  createSha256() {
    const hash = sha256.create();
    return { update: (bytes) => void hash.update(bytes), digest: () => bytesToHex(hash.digest()) };
  },
};
