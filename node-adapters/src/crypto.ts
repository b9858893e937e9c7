import { createHash, randomUUID } from 'node:crypto';
import type { CryptoAdapter } from '@crosslane/core';

export function createCryptoAdapter(): CryptoAdapter {
  return {
    createSha256() {
      const hash = createHash('sha256');
      return { update: (bytes) => void hash.update(bytes), digest: () => hash.digest('hex') };
    },
    createUuid: () => randomUUID(),
  };
}
