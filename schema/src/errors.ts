import { z } from 'zod';
import { instantSchema } from './primitives';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalidRequest: 400,
  badCredentials: 401,
  invalidProof: 401,
  unauthenticated: 401,
  sessionExpired: 401,
  deviceRevoked: 401,
  contract: 403,
  role: 403,
  selfApproval: 403,
  notEligible: 403,
  notFound: 404,
  conflict: 409,
  orderLocked: 409,
  payloadTooLarge: 413,
  circuitOverlap: 422,
  noMatchingCircuit: 422,
  unsatisfiableCircuit: 422,
  executionDatePassed: 422,
  warningNotAcknowledged: 422,
  invalidFile: 422,
  locked: 423,
  rateLimited: 429,
  internal: 500,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;
export const errorCodeSchema = z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]);

const fileErrorSchema = z.object({
  message: z.string(),
  line: z.int(),
  column: z.int(),
  path: z.string().optional(),
});
export type FileError = z.infer<typeof fileErrorSchema>;

export const errorResponseSchema = z.object({
  code: errorCodeSchema,
  message: z.string(),
  field: z.string().optional().describe('With invalidRequest: the first invalid field.'),
  remainingAttempts: z.int().optional().describe('With badCredentials.'),
  lockedUntil: instantSchema.optional().describe('With locked.'),
  retryAfterMs: z.int().optional().describe('With rateLimited.'),
  errors: z.array(fileErrorSchema).optional().describe('With invalidFile.'),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
