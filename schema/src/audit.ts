import { z } from 'zod';
import { pageQuerySchema } from './pagination';
import { calendarDateSchema, idSchema, instantSchema } from './primitives';

export const auditEventSchema = z.object({
  id: idSchema,
  orgId: idSchema.nullable().describe('Null for a bank and for an unknown identifier.'),
  userId: idSchema.nullable().describe('Null for the back office and the hourly job.'),
  action: z.string().describe('<entity>.<event>, such as order.approved.'),
  targetId: idSchema.nullable(),
  at: instantSchema,
  ip: z.string().nullable().describe('Null for the hourly job.'),
  details: z.record(z.string(), z.unknown()),
});
export type AuditEvent = z.infer<typeof auditEventSchema>;

export const auditQuerySchema = pageQuerySchema.extend({
  userId: idSchema.optional(),
  targetId: idSchema.optional(),
  fromDate: calendarDateSchema.optional(),
  toDate: calendarDateSchema.optional(),
});
export type AuditQuery = z.infer<typeof auditQuerySchema>;
