import { z } from 'zod';
import { amountSchema, moneySchema } from './amounts';
import { ibanSchema, normaliseAccountNumber } from './iban';
import { pageQuerySchema } from './pagination';
import { calendarDateSchema, countDaysBetween, currencySchema, idSchema } from './primitives';
import { createLineSchema } from './text';

export const MAX_DATE_RANGE_DAYS = 90;

export const bankInputSchema = z.object({
  name: createLineSchema(140),
  bic: z
    .string()
    .overwrite(normaliseAccountNumber)
    .regex(/^[A-Z\d]{4}[A-Z]{2}[A-Z\d]{2}([A-Z\d]{3})?$/, 'expected a BIC of 8 or 11 characters'),
});
export type BankInput = z.infer<typeof bankInputSchema>;

export const bankSchema = bankInputSchema.extend({ id: idSchema });
export type Bank = z.infer<typeof bankSchema>;

const accountFields = {
  bankId: idSchema,
  label: createLineSchema(140),
  currency: currencySchema,
  bookedBalance: amountSchema,
  balanceDate: calendarDateSchema,
};

export const accountInputSchema = z
  .object({
    ...accountFields,
    iban: ibanSchema.nullish(),
    accountNumber: createLineSchema(50).overwrite(normaliseAccountNumber).nullish(),
  })
  .refine(account => account.iban ?? account.accountNumber, {
    path: ['iban'],
    error: 'iban or accountNumber is required',
  });
export type AccountInput = z.infer<typeof accountInputSchema>;

export const accountSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  ...accountFields,
  iban: z.string().nullable().describe('Masked, except in admin responses.'),
  accountNumber: z.string().nullable().describe('Masked, except in admin responses.'),
  maskedNumber: z.string().describe('The masked iban, else the masked accountNumber.'),
});
export type Account = z.infer<typeof accountSchema>;

export const accountOverviewSchema = z.object({
  banks: z.array(z.object({ id: idSchema, name: z.string(), accounts: z.array(accountSchema) })),
  totals: z.array(moneySchema).describe('The currency with the most accounts comes first.'),
});
export type AccountOverview = z.infer<typeof accountOverviewSchema>;

const transactionInputSchema = z.object({
  id: idSchema,
  bookingDate: calendarDateSchema,
  valueDate: calendarDateSchema,
  label: createLineSchema(500),
  amount: amountSchema,
  counterparty: createLineSchema(140).nullish(),
});
export type TransactionInput = z.infer<typeof transactionInputSchema>;

export const transactionBatchSchema = z.object({
  items: z.array(transactionInputSchema).max(1000),
});

export const transactionSchema = transactionInputSchema.extend({
  accountId: idSchema,
  counterparty: z.string().nullable(),
});
export type AccountTransaction = z.infer<typeof transactionSchema>;

export interface DateRange {
  fromDate: string;
  toDate: string;
}

export function findDateRangeError({ fromDate, toDate }: DateRange): 'reversed' | 'tooLong' | null {
  const dayCount = countDaysBetween(fromDate, toDate);
  if (dayCount < 0) return 'reversed';
  return dayCount > MAX_DATE_RANGE_DAYS ? 'tooLong' : null;
}

export const transactionQuerySchema = pageQuerySchema
  .extend({
    direction: z.enum(['credit', 'debit']).optional(),
    fromDate: calendarDateSchema.optional(),
    toDate: calendarDateSchema.optional(),
  })
  .check(({ value: { fromDate, toDate }, issues }) => {
    if (fromDate && toDate && findDateRangeError({ fromDate, toDate })) {
      issues.push({
        code: 'custom',
        path: ['toDate'],
        input: toDate,
        message: `must be 0 to ${MAX_DATE_RANGE_DAYS} days after fromDate ${fromDate}`,
      });
    }
  });
export type TransactionQuery = z.infer<typeof transactionQuerySchema>;
