import type { CryptoAdapter } from '@crosslane/core';
import { createHash, randomUUID } from 'react-native-quick-crypto';

export function createCryptoAdapter(): CryptoAdapter {
  return {
    createSha256() {
      const hash = createHash('sha256');
      return {
        update: (bytes) => void hash.update(bytes),
        digest: () => hash.digest('hex'),
      };
    },
    createUuid: () => randomUUID(),
  };
}
