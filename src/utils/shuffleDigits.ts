import { randomBytes } from '@noble/ciphers/utils.js';

const DIGITS = Array.from('0123456789');

/** Returns the ten digits in a random order, by sorting on 32-bit keys from a secure source. */
export function shuffleDigits(): string[] {
  const sortKeys = new DataView(randomBytes(DIGITS.length * 4).buffer);
  return DIGITS.map((digit, index) => ({ digit, sortKey: sortKeys.getUint32(index * 4) }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ digit }) => digit);
}
