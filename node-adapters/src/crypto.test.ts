import { expect, test } from 'vitest';
import { createCryptoAdapter } from './crypto.ts';
import { testCryptoContract } from './testing/index.ts';

testCryptoContract({ test, expect }, createCryptoAdapter);
