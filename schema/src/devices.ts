import { z } from 'zod';
import { base64Schema, codeSchema, deviceLabelSchema } from './auth';
import { idSchema, instantSchema } from './primitives';

export const deviceSchema = z.object({
  id: idSchema,
  userId: idSchema,
  label: z.string(),
  pushToken: z.string().nullable(),
  biometricEnabled: z.boolean(),
  notificationsEnabled: z.boolean(),
  enrolledAt: instantSchema,
  revoked: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;

export const deviceUpdateSchema = z.object({
  label: deviceLabelSchema.optional(),
  notificationsEnabled: z.boolean().optional(),
  pushToken: z
    .string()
    .regex(/^[ -~]{1,4096}$/, 'expected 1 to 4096 printable ASCII characters')
    .nullable()
    .optional(),
});
export type DeviceUpdate = z.infer<typeof deviceUpdateSchema>;

export const biometricKeyRequestSchema = z.union(
  [
    z.object({ publicKey: base64Schema, personalCode: codeSchema }),
    z.object({ publicKey: z.null() }),
  ],
  'expected a base64 publicKey with a 6-digit personalCode, or a null publicKey',
);
export type BiometricKeyRequest = z.infer<typeof biometricKeyRequestSchema>;
