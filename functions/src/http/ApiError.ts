import type { ErrorCode, ErrorResponse } from '@paraphe/schema';

/** A refusal that is sent to the client as `{code, message, ...details}`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Omit<ErrorResponse, 'code' | 'message'> = {},
  ) {
    super(message);
  }
}
