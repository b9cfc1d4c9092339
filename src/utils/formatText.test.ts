import { formatAccountName, formatFileSize } from './formatText';

test.each([
  [12, '1 kB', '1 ko'],
  [184_000, '184 kB', '184 ko'],
  [999_999, '1 MB', '1 Mo'],
  [10_485_760, '10.5 MB', '10,5 Mo'],
])('formats %d bytes as %s and %s', (sizeBytes, english, french) => {
  expect(formatFileSize(sizeBytes, 'en')).toBe(english.replace(' ', '\u00A0'));
  expect(formatFileSize(sizeBytes, 'fr')).toBe(french.replace(' ', '\u00A0'));
});

test.each(['FR76 •••• 7789', '•••• 7789'])('keeps the last characters of %s', maskedNumber => {
  expect(formatAccountName('Payroll', maskedNumber)).toBe('Payroll ••••\u00A07789');
});
