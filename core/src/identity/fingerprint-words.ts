import { wordlist } from '@scure/bip39/wordlists/english.js';

const WORD_COUNT = 6;
const BITS_PER_WORD = 11;
const FINGERPRINT_BITS = 256;

/** Returns the first 66 bits of a hex SHA-256 fingerprint as six words of the BIP-39 English list. */
export function getFingerprintWords(fingerprint: string): string[] {
  const bits = BigInt(`0x${fingerprint}`).toString(2).padStart(FINGERPRINT_BITS, '0');
  return Array.from({ length: WORD_COUNT }, (_, index) => {
    const wordIndex = parseInt(bits.slice(index * BITS_PER_WORD, (index + 1) * BITS_PER_WORD), 2);
    return wordlist[wordIndex] as string;
  });
}
