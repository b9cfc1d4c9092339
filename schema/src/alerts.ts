import { z } from 'zod';
import { moneySchema } from './amounts';
import { MAX_PAGE_SIZE } from './pagination';
import { idSchema, instantSchema } from './primitives';

const alertKindSchema = z.enum(['to_sign', 'rejected', 'approved', 'expiring']);
export type AlertKind = z.infer<typeof alertKindSchema>;

export const alertSchema = z.object({
  id: idSchema,
  userId: idSchema,
  orderId: idSchema,
  kind: alertKindSchema,
  parameters: moneySchema.extend({ beneficiaryName: z.string() }),
  message: z.string().describe("One sentence in the reader's language, without the amount."),
  read: z.boolean(),
  createdAt: instantSchema,
});
export type Alert = z.infer<typeof alertSchema>;

export const markAlertsReadRequestSchema = z.union(
  [
    z.object({ ids: z.array(idSchema).min(1).max(MAX_PAGE_SIZE) }),
    z.object({ markAll: z.literal(true) }),
  ],
  `expected ids with 1 to ${MAX_PAGE_SIZE} UUIDs, or markAll: true`,
);
export type MarkAlertsReadRequest = z.infer<typeof markAlertsReadRequestSchema>;

/** The data of a push message or a local notification. It holds no amount, beneficiary or IBAN. */
export const pushMessageSchema = z.object({
  alertId: idSchema,
  orderId: idSchema,
  kind: alertKindSchema,
});
export type PushMessage = z.infer<typeof pushMessageSchema>;
