import fc from 'fast-check';
import {
  amountSchema,
  multiplyAmount,
  positiveAmountSchema,
  sumAmounts,
  sumByCurrency,
} from './amounts';

test.each([
  ['12', '12.00'],
  ['12.5', '12.50'],
  [' 0012.34000 ', '12.34'],
  ['10.000', '10.00'],
  ['-0.5', '-0.50'],
  ['-00.5', '-0.50'],
  ['-0', '0.00'],
  ['-0.00', '0.00'],
  ['-9999999999999999.99', '-9999999999999999.99'],
])('amountSchema normalises %j to %j', (input, expected) => {
  expect(amountSchema.parse(input)).toBe(expected);
});

test('amountSchema normalises any accepted input as big.js does', () => {
  const amounts = fc.stringMatching(/^-?0{0,2}[019]{1,14}(\.[019]{1,2}0{0,3})?$/);
  fc.assert(
    fc.property(amounts, amount => {
      expect(amountSchema.parse(amount)).toBe(sumAmounts([amount]));
    }),
    { seed: 1, numRuns: 5000 },
  );
});

test.each(['12.345', '1,250.00', '12,50', '1e3', '', '10000000000000000', 12.5, null])(
  'amountSchema rejects %j',
  input => {
    expect(amountSchema.safeParse(input).success).toBe(false);
  },
);

test.each(['0', '-0.01', 'abc'])('positiveAmountSchema rejects %j', input => {
  expect(positiveAmountSchema.safeParse(input).success).toBe(false);
});

test('multiplyAmount returns an unsigned zero for 0.00 times -1', () => {
  expect(multiplyAmount('0.00', -1)).toBe('0.00');
});

test('sumByCurrency adds 9999999999999999.98 and 0.01 exactly and keeps currencies apart', () => {
  expect(
    sumByCurrency([
      { currency: 'EUR', amount: '9999999999999999.98' },
      { currency: 'USD', amount: '-5.00' },
      { currency: 'EUR', amount: '0.01' },
    ]),
  ).toEqual([
    { currency: 'EUR', amount: '9999999999999999.99' },
    { currency: 'USD', amount: '-5.00' },
  ]);
});
