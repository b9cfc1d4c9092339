import { HTTP_STATUS_BY_ERROR_CODE } from '@paraphe/schema';
import type { ErrorRequestHandler, Request } from 'express';
import { ApiError } from './ApiError';
import { logFailure } from './logFailure';
import { createFieldError } from './parseInput';

function convertError(error: unknown, request: Request): ApiError {
  if (error instanceof ApiError) return error;
  // The router throws URIError while it decodes a path parameter.
  if (error instanceof URIError) {
    return createFieldError('path', 'invalid percent-encoding', request.path);
  }
  logFailure(`${request.method} ${request.route?.path}`, error);
  return new ApiError('internal', 'unexpected server error');
}

export const sendError: ErrorRequestHandler = (error, request, response, _next) => {
  const { code, message, details } = convertError(error, request);
  // A file stream that fails has already destroyed the response.
  if (response.headersSent) return;
  if (details.retryAfterMs)
    response.set('Retry-After', `${Math.ceil(details.retryAfterMs / 1000)}`);
  response.status(HTTP_STATUS_BY_ERROR_CODE[code]).json({ code, message, ...details });
};
