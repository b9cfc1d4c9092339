import type { Request } from 'express';
import { ApiError } from './ApiError';
import type { FileContent } from './defineRoute';
import { createFieldError } from './parseInput';

const MAX_JSON_BYTES = 5 * 1024 * 1024;

/** The Functions platform has consumed the stream: it sets `body`, and `rawBody` unless empty. */
type PlatformRequest = Request & { rawBody?: Buffer };

export function readFileBody(request: PlatformRequest): FileContent {
  return {
    bytes: request.rawBody ?? Buffer.alloc(0),
    contentType: request.get('Content-Type') ?? '',
  };
}

export function readJsonBody(request: PlatformRequest): unknown {
  const { bytes, contentType } = readFileBody(request);
  if (bytes.length === 0) return {};
  if (bytes.length > MAX_JSON_BYTES) {
    throw new ApiError(
      'payloadTooLarge',
      `body of ${bytes.length} bytes exceeds ${MAX_JSON_BYTES}`,
    );
  }
  if (!request.is('application/json')) {
    throw createFieldError('Content-Type', 'expected application/json', contentType);
  }
  return request.body;
}
