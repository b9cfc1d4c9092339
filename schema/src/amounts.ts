import Big from 'big.js';
import { z } from 'zod';
import { currencySchema } from './primitives';

/** A leading zero, or the sign of zero. */
const REDUNDANT_PREFIX = /^(-?0\d|-0\.00)/;

/** `amount` has only zeros after its second decimal, so nothing is rounded. */
function normaliseAmount(amount: string): string {
  const pointIndex = amount.indexOf('.');
  const padded =
    pointIndex < 0 ? `${amount}.00` : amount.padEnd(pointIndex + 3, '0').slice(0, pointIndex + 3);
  return REDUNDANT_PREFIX.test(padded) ? sumAmounts([padded]) : padded;
}

/** Accepts a decimal(18,2) string and normalises it to two decimals. */
export const amountSchema = z
  .string('expected a decimal string such as "1250.00"')
  .trim()
  .regex(/^-?\d{1,16}(\.\d{1,2}0{0,16})?$/, 'expected at most 16 digits, a point and 2 decimals')
  .pipe(z.string().overwrite(normaliseAmount));

export const positiveAmountSchema = amountSchema.pipe(
  z.string().refine(amount => compareAmounts(amount, '0') > 0, 'must be greater than 0'),
);

/** A total may have more than the 16 digits of a single amount. */
export const moneySchema = z.object({
  currency: currencySchema,
  amount: z.string().regex(/^-?\d+\.\d{2}$/),
});
export type Money = z.infer<typeof moneySchema>;

export function sumAmounts(amounts: readonly string[]): string {
  return amounts.reduce((total, amount) => total.plus(amount), new Big(0)).toFixed(2);
}

export function multiplyAmount(amount: string, integerFactor: number): string {
  return new Big(amount).times(integerFactor).toFixed(2);
}

export function compareAmounts(left: string, right: string): -1 | 0 | 1 {
  return new Big(left).cmp(right);
}

/** Returns one total per currency, in order of first appearance. Nothing is converted. */
export function sumByCurrency(items: readonly Money[]): Money[] {
  const totals = new Map<string, string>();
  for (const { currency, amount } of items) {
    totals.set(currency, sumAmounts([totals.get(currency) ?? '0', amount]));
  }
  return Array.from(totals, ([currency, amount]) => ({ currency, amount }));
}
