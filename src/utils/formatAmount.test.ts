import { sumAmounts } from '@paraphe/schema';
import { formatAmount } from './formatAmount';

test.each([
  ['1234.50', 'EUR', '€1,234.50', '1 234,50 €'],
  ['0.00', 'EUR', '€0.00', '0,00 €'],
  ['999.99', 'GBP', '£999.99', '999,99 £'],
  ['-12250.00', 'USD', '−$12,250.00', '−12 250,00 $'],
  ['1500000.00', 'JPY', '¥1,500,000', '1 500 000 ¥'],
  ['1500.50', 'JPY', '¥1,500.50', '1 500,50 ¥'],
  ['1000.00', 'CAD', 'CAD 1,000.00', '1 000,00 CAD'],
  ['-1000.00', 'CNY', '−CNY 1,000.00', '−1 000,00 CNY'],
  [
    sumAmounts(['9999999999999999.98', '0.01']),
    'EUR',
    '€9,999,999,999,999,999.99',
    '9 999 999 999 999 999,99 €',
  ],
])('formats %s %s as %s and %s, with U+00A0 as the space', (amount, currency, english, french) => {
  expect(formatAmount({ amount, currency }, 'en')).toBe(english.replaceAll(' ', '\u00A0'));
  expect(formatAmount({ amount, currency }, 'fr')).toBe(french.replaceAll(' ', '\u00A0'));
});
