import { z } from 'zod';
import { accountSchema } from './accounts';
import { positiveAmountSchema } from './amounts';
import { circuitStepSchema } from './circuits';
import { signatureSchema } from './decisions';
import { attachmentSchema, commentSchema } from './evidence';
import { ibanSchema } from './iban';
import { pageQuerySchema } from './pagination';
import { calendarDateSchema, currencySchema, idSchema, instantSchema } from './primitives';
import { createLineSchema } from './text';
import { beneficiaryVerificationSchema, warningSchema } from './warnings';

export const orderStatusSchema = z.enum([
  'draft',
  'pending',
  'approved',
  'rejected',
  'sent',
  'expired',
]);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

export const orderInputSchema = z.object({
  preparerId: idSchema,
  debitAccountId: idSchema,
  beneficiaryName: createLineSchema(140),
  beneficiaryIban: ibanSchema,
  amount: positiveAmountSchema,
  currency: currencySchema,
  executionDate: calendarDateSchema,
  reference: createLineSchema(140),
  status: orderStatusSchema.extract(['draft', 'pending']),
  beneficiaryVerification: beneficiaryVerificationSchema.nullish(),
});
export type OrderInput = z.infer<typeof orderInputSchema>;

/** An order as the back office lists it. */
export const adminOrderSchema = orderInputSchema.extend({
  id: idSchema,
  orgId: idSchema,
  circuitId: idSchema.nullable().describe('Null for a draft.'),
  preparerName: z.string(),
  debitAccountLabel: z.string(),
  debitAccountMaskedNumber: z.string(),
  status: orderStatusSchema,
  revision: z.int(),
  currentStep: z.int(),
  createdAt: instantSchema,
  expiresAt: instantSchema.nullable().describe('Null for a draft.'),
  beneficiaryVerification: beneficiaryVerificationSchema.nullable(),
  warnings: z.array(warningSchema),
  signatureProgress: z.object({ signedCount: z.int(), requiredCount: z.int() }),
});
export type AdminOrder = z.infer<typeof adminOrderSchema>;

const orderStepSchema = circuitStepSchema.extend({
  signedCount: z.int(),
  status: z
    .enum(['completed', 'current', 'rejected', 'waiting'])
    .describe('Only a pending order has a current step.'),
  awaitedApprovers: z
    .array(z.object({ id: idSchema, name: z.string() }))
    .describe('Who can still sign at this step. Empty unless the order is pending.'),
});
export type OrderStep = z.infer<typeof orderStepSchema>;

export const adminOrderDetailSchema = adminOrderSchema.extend({
  debitAccount: accountSchema,
  steps: z.array(orderStepSchema),
  signatures: z.array(signatureSchema).describe('Oldest first.'),
  comments: z.array(commentSchema).describe('Oldest first.'),
  attachments: z.array(attachmentSchema).describe('Oldest first.'),
});
export type AdminOrderDetail = z.infer<typeof adminOrderDetailSchema>;

const cannotSignReasonSchema = z.enum([
  'notPending',
  'ownOrder',
  'alreadySigned',
  'laterStep',
  'notListed',
]);
export type CannotSignReason = z.infer<typeof cannotSignReasonSchema>;

const eligibilityFields = {
  canSign: z.boolean(),
  cannotSignReason: cannotSignReasonSchema.nullable(),
};

export const orderSummarySchema = adminOrderSchema.extend(eligibilityFields);
export type OrderSummary = z.infer<typeof orderSummarySchema>;

export const orderDetailSchema = adminOrderDetailSchema.extend(eligibilityFields);
export type OrderDetail = z.infer<typeof orderDetailSchema>;

const listFilterSchema = z.enum(['toSign', 'signed', 'rejected']);
export type ListFilter = z.infer<typeof listFilterSchema>;

export const orderQuerySchema = pageQuerySchema.extend({
  listFilter: listFilterSchema.default('toSign'),
});
export const adminOrderQuerySchema = pageQuerySchema.extend({
  status: orderStatusSchema.optional(),
});
