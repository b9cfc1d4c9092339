import { z } from 'zod';
import { amountSchema } from './amounts';
import { base64Schema, codeSchema } from './auth';
import { errorCodeSchema } from './errors';
import { ibanSchema } from './iban';
import { currencySchema, idSchema, instantSchema } from './primitives';
import { createTextSchema } from './text';
import { warningKindSchema } from './warnings';

export const MAX_BATCH_SIZE = 100;
export const MAX_REASON_LENGTH = 1000;

/** The values that the signatory saw when the confirmation opened. */
const orderSnapshotSchema = z.object({
  id: idSchema,
  revision: z.int().min(0),
  currentStep: z.int().min(0),
  amount: amountSchema,
  currency: currencySchema,
  beneficiaryIban: ibanSchema,
  acknowledgedWarnings: z.array(warningKindSchema).max(warningKindSchema.options.length).optional(),
});
export type OrderSnapshot = z.infer<typeof orderSnapshotSchema>;

const authenticationProofSchema = z.union(
  [z.strictObject({ personalCode: codeSchema }), z.strictObject({ signature: base64Schema })],
  'expected either a 6-digit personalCode or a base64 signature',
);
export type AuthenticationProof = z.infer<typeof authenticationProofSchema>;

export const approvalRequestSchema = z.object({
  requestId: idSchema,
  order: orderSnapshotSchema,
  authenticationProof: authenticationProofSchema,
});
export type ApprovalRequest = z.infer<typeof approvalRequestSchema>;

export const batchApprovalRequestSchema = z.object({
  requestId: idSchema,
  orders: z
    .array(orderSnapshotSchema)
    .min(1)
    .max(MAX_BATCH_SIZE)
    .refine(
      orders => new Set(orders.map(order => order.id)).size === orders.length,
      'must not list an order id twice',
    ),
  authenticationProof: authenticationProofSchema,
});
export type BatchApprovalRequest = z.infer<typeof batchApprovalRequestSchema>;

export const batchApprovalResultSchema = z.object({
  approvedIds: z.array(idSchema),
  failures: z.array(z.object({ id: idSchema, code: errorCodeSchema })),
});
export type BatchApprovalResult = z.infer<typeof batchApprovalResultSchema>;

export const rejectionRequestSchema = z.object({
  requestId: idSchema,
  order: orderSnapshotSchema,
  reason: createTextSchema(MAX_REASON_LENGTH),
});
export type RejectionRequest = z.infer<typeof rejectionRequestSchema>;

export const signatureSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  userId: idSchema,
  userName: z.string(),
  deviceId: idSchema,
  requestId: idSchema,
  revision: z.int(),
  step: z.int(),
  decision: z.enum(['approve', 'reject']),
  reason: z.string().nullable(),
  authenticationMethod: z
    .enum(['personalCode', 'biometric', 'session'])
    .describe('A rejection needs no proof and is recorded as session.'),
  acknowledgedWarnings: z.array(warningKindSchema),
  signedAt: instantSchema,
  isSuperseded: z.boolean().describe('The order was edited after this signature.'),
});
export type Signature = z.infer<typeof signatureSchema>;
