import type { ErrorCode } from '@paraphe/schema';

const REQUEST_TIMEOUT_MS = 60_000;

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH';

class HttpError extends Error {
  constructor(
    message: string,
    readonly status: number,
    readonly code: ErrorCode | undefined,
  ) {
    super(message);
  }
}

/** Sends a Blob as is and any other `body` as JSON. Rejects with `status` and `code` unless 2xx. */
export async function sendRequest<Result>(
  method: HttpMethod,
  url: string,
  body?: object,
  idToken?: string,
): Promise<Result> {
  const response = await fetch(url, {
    method,
    headers: {
      ...(body && { 'Content-Type': body instanceof Blob ? body.type : 'application/json' }),
      ...(idToken && { Authorization: `Bearer ${idToken}` }),
    },
    body: body instanceof Blob ? body : JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const text = await response.text();
  const isJson = response.headers.get('Content-Type')?.includes('json');
  const result = isJson ? JSON.parse(text) : undefined;
  if (response.ok) return result;
  const message = `${method} ${url} returned ${response.status}: ${text}`;
  throw new HttpError(message, response.status, result?.code);
}
