import { expect, test } from 'vitest';
import { getFingerprintWords } from './fingerprint-words.ts';

test.each([
  ['00', 'abandon abandon abandon abandon abandon abandon'],
  ['7f', 'legal winner thank year wave sausage'],
  ['ff', 'zoo zoo zoo zoo zoo zoo'],
])('a fingerprint of the byte %s starts like its BIP-39 mnemonic', (byte, expected) => {
  expect(getFingerprintWords(byte.repeat(32)).join(' ')).toBe(expected);
});
