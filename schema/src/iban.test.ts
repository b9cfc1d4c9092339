import { formatIban, ibanSchema, maskAccountNumber, maskIban } from './iban';

test.each([
  [
    'spaces and lower case',
    'fr76 3000 6000\u00A00112 3456 7890 189',
    'FR7630006000011234567890189',
  ],
  ['wrong national check digits', 'BE41539007547035', 'BE41539007547035'],
  ['a Swiss QR-IBAN', 'CH4431999123000889012', 'CH4431999123000889012'],
])('ibanSchema accepts %s', (_description, input, expected) => {
  expect(ibanSchema.parse(input)).toBe(expected);
});

test.each([
  ['a wrong mod-97 checksum', 'FR7730006000011234567890189'],
  ['a wrong length', 'DE5137040044053201300'],
  ['an unknown country', 'XX46370400440532013000'],
  ['an empty string', ''],
])('ibanSchema rejects %s', (_description, input) => {
  expect(ibanSchema.safeParse(input).success).toBe(false);
});

test('formatIban groups by four with no trailing space', () => {
  expect(formatIban('BE68539007547034')).toBe('BE68 5390 0754 7034');
});

test('masks show four trailing characters and at most half of a short number', () => {
  expect(maskIban('BE68539007547034')).toBe('BE68 •••• 7034');
  expect(maskAccountNumber('0123456789')).toBe('•••• 6789');
  expect(maskAccountNumber('1234')).toBe('•••• 34');
});
