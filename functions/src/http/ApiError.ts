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

/** The one answer for an id that is unknown and for an id that belongs to someone else. */
export function createNotFoundError(entityName: string, id: string): ApiError {
  return new ApiError('notFound', `${entityName} ${id} was not found`);
}
