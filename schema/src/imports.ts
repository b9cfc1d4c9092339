import { z } from 'zod';
import { amountSchema, moneySchema } from './amounts';
import { orderInputSchema, orderStatusSchema } from './orders';
import { calendarDateSchema, currencySchema, idSchema } from './primitives';

const statementReportSchema = z.object({
  statementId: z.string(),
  accountId: idSchema,
  accountNumber: z.string().describe('The IBAN or other number that the statement gives.'),
  currency: currencySchema,
  bookedEntryCount: z.int(),
  bookedEntrySum: moneySchema.shape.amount,
  createdCount: z.int().describe('Booked entries that became a transaction.'),
  existingCount: z.int().describe('Booked entries that an earlier import stored.'),
  skippedCount: z.int().describe('Entries whose status is not BOOK.'),
  closingBalance: amountSchema.nullable(),
  closingBalanceDate: calendarDateSchema.nullable(),
  isBalanceUpdated: z.boolean().describe('False for a known or an older statement.'),
  isReconciled: z
    .boolean()
    .nullable()
    .describe('Whether opening plus booked entries equals closing. Null without both balances.'),
});
export type StatementReport = z.infer<typeof statementReportSchema>;

export const statementImportSchema = z.object({ statements: z.array(statementReportSchema) });
export type StatementImport = z.infer<typeof statementImportSchema>;

export const paymentImportQuerySchema = z.object({
  preparerId: idSchema,
  status: orderInputSchema.shape.status.default('pending'),
});
export type PaymentImportQuery = z.infer<typeof paymentImportQuerySchema>;

export const paymentImportSchema = z.object({
  messageId: z.string(),
  createdCount: z.int(),
  existingCount: z.int().describe('Transfers that an earlier import turned into an order.'),
  orders: z
    .array(z.object({ id: idSchema, endToEndId: z.string(), status: orderStatusSchema }))
    .describe('One per transfer, in file order.'),
});
export type PaymentImport = z.infer<typeof paymentImportSchema>;
