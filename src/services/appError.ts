import { errorCodeSchema, errorResponseSchema } from '@paraphe/schema';
import { z } from 'zod';

const appErrorSchema = errorResponseSchema
  .pick({ remainingAttempts: true, lockedUntil: true, retryAfterMs: true })
  .extend({
    code: z.enum([
      ...errorCodeSchema.options,
      'timeout',
      'network',
      'biometricFailed',
      'interrupted',
      'unexpected',
    ]),
  });

/** A refusal by the server, or a failure on the way or on the device. */
export type AppError = z.infer<typeof appErrorSchema>;

export function toAppError(error: unknown): AppError {
  return appErrorSchema.safeParse(error).data ?? { code: 'unexpected' };
}

export function isConnectionError({ code }: AppError): boolean {
  return code === 'timeout' || code === 'network';
}

/** Whether the server may have applied the write although it did not confirm it. */
export function isOutcomeUnknown(error: AppError): boolean {
  return isConnectionError(error) || error.code === 'internal' || error.code === 'unexpected';
}

/** Whether the code or biometric proof was refused, in which case no order was read. */
export function isProofError({ code }: AppError): boolean {
  return ['badCredentials', 'invalidProof', 'biometricFailed', 'rateLimited'].includes(code);
}

/** Whether the error takes the app back to Sign-in. */
export function isSessionError({ code }: AppError): boolean {
  return ['unauthenticated', 'sessionExpired', 'deviceRevoked', 'contract', 'locked'].includes(
    code,
  );
}
