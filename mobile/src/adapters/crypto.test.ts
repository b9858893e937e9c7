import './testing/native-mocks.ts';
import { testCryptoContract } from '@crosslane/node-adapters/testing';
import { createCryptoAdapter } from './crypto.ts';

testCryptoContract({ test, expect }, createCryptoAdapter);
