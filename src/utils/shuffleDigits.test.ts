import { shuffleDigits } from './shuffleDigits';

afterEach(() => jest.restoreAllMocks());

test('returns each digit once, and every digit reaches every position', () => {
  const placements = new Set<string>();
  for (let runIndex = 0; runIndex < 1000; runIndex += 1) {
    const digits = shuffleDigits();
    expect([...digits].sort().join('')).toBe('0123456789');
    digits.forEach((digit, position) => placements.add(`${digit}@${position}`));
  }
  expect(placements.size).toBe(100);
});

test('takes its order from crypto.getRandomValues alone', () => {
  jest.spyOn(globalThis.crypto, 'getRandomValues').mockImplementation(bytes => {
    bytes.forEach((_byte, index) => (bytes[index] = 255 - index));
    return bytes;
  });
  expect(shuffleDigits().join('')).toBe('9876543210');
});
