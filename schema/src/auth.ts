import { z } from 'zod';
import { calendarDateSchema, idSchema, instantSchema, localeSchema } from './primitives';
import { createLineSchema } from './text';

export const CODE_LENGTH = 6;
export const ONE_TIME_CODE_RESEND_DELAY_MS = 30_000;
export const SESSION_IDLE_TIMEOUT_MS = 5 * 60_000;
export const SESSION_TOTAL_TIMEOUT_MS = 30 * 60_000;

const digitsSchema = z.string().overwrite(digits => digits.replace(/\s/g, ''));

export const identifierSchema = digitsSchema.regex(/^\d{8,12}$/, 'expected 8 to 12 digits');
/** A personal code or a one-time code. */
export const codeSchema = digitsSchema.regex(/^\d{6}$/, 'expected 6 digits');
export const deviceLabelSchema = createLineSchema(60);
export const base64Schema = z.base64().min(1).max(2048);

export const roleSchema = z.enum(['approver', 'viewer', 'preparer', 'admin']);
export type Role = z.infer<typeof roleSchema>;

export const deviceCredentialsSchema = z.object({
  id: idSchema,
  token: z.string().min(1).max(200),
});
export type DeviceCredentials = z.infer<typeof deviceCredentialsSchema>;

export const signInRequestSchema = z.object({
  identifier: identifierSchema,
  personalCode: codeSchema,
  device: deviceCredentialsSchema.optional(),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const customTokenResponseSchema = z.object({ customToken: z.string() });
export type CustomTokenResponse = z.infer<typeof customTokenResponseSchema>;

export const signInResponseSchema = customTokenResponseSchema.extend({
  enrolmentRequired: z.boolean(),
});
export type SignInResponse = z.infer<typeof signInResponseSchema>;

export const challengeRequestSchema = z.object({
  identifier: identifierSchema,
  device: deviceCredentialsSchema,
});
export type ChallengeRequest = z.infer<typeof challengeRequestSchema>;

export const challengeResponseSchema = z.object({ challenge: z.string() });
export type ChallengeResponse = z.infer<typeof challengeResponseSchema>;

export const biometricSignInRequestSchema = challengeRequestSchema.extend({
  challenge: z.string().min(1).max(200),
  signature: base64Schema,
});
export type BiometricSignInRequest = z.infer<typeof biometricSignInRequestSchema>;

/** The text that the biometric key signs to open a session. */
export function buildSignInPayload(challenge: string): string {
  return `signIn:${challenge}`;
}

export const sendCodeResponseSchema = z.object({ maskedEmail: z.string() });
export type SendCodeResponse = z.infer<typeof sendCodeResponseSchema>;

export const enrolmentRequestSchema = z.object({
  label: deviceLabelSchema,
  oneTimeCode: codeSchema,
});
export type EnrolmentRequest = z.infer<typeof enrolmentRequestSchema>;

export const enrolmentResponseSchema = customTokenResponseSchema.extend({
  device: deviceCredentialsSchema,
});
export type EnrolmentResponse = z.infer<typeof enrolmentResponseSchema>;

/** Custom claims of a session's ID token. An enrolment token has no `deviceId`. */
export const sessionClaimsSchema = z.object({
  orgId: idSchema,
  role: roleSchema,
  deviceId: idSchema,
  sessionId: idSchema,
});

export const sessionLimitsSchema = z.object({
  idleRemainingMs: z.int(),
  totalRemainingMs: z.int(),
});
export type SessionLimits = z.infer<typeof sessionLimitsSchema>;

export const userSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  identifier: identifierSchema,
  name: z.string(),
  email: z.string(),
  role: roleSchema,
  locale: localeSchema,
  isActive: z.boolean(),
  failedAttempts: z.int(),
  lockedUntil: instantSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const profileSchema = userSchema.extend({
  organisationName: z.string(),
  currentDate: calendarDateSchema.describe("Today in the organisation's time zone."),
  toSignCount: z.int(),
  expiringTodayCount: z.int().describe('Orders to sign whose executionDate is currentDate.'),
  unreadAlertCount: z.int(),
  latestAlertAt: instantSchema.nullable().describe("createdAt of the user's newest alert."),
  session: sessionLimitsSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const profileUpdateSchema = z.object({ locale: localeSchema });
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
