export type TestClient = ReturnType<typeof createTestClient>;
export type TestResponse = Awaited<ReturnType<TestClient['get']>>;

/** A Buffer body is sent as it is, and any other body as JSON. */
export function createTestClient(baseUrl: string, headers: Record<string, string>) {
  async function sendRequest(
    method: string,
    path: string,
    body?: unknown,
    contentType = 'application/json',
  ) {
    const response = await fetch(baseUrl + path, {
      method,
      headers: { ...(body !== undefined && { 'Content-Type': contentType }), ...headers },
      body: Buffer.isBuffer(body) ? new Uint8Array(body) : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson =
      response.headers.get('Content-Type')?.startsWith('application/json') &&
      !response.headers.has('Content-Disposition');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: isJson ? JSON.parse(bytes.toString()) : undefined,
    };
  }

  const createMethod =
    (method: string) =>
    (path: string, body: unknown = {}, contentType?: string) =>
      sendRequest(method, path, body, contentType);
  return {
    get: (path: string) => sendRequest('GET', path),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
  };
}

/** Returns the body of a 200 response, and throws for any other status. */
export async function requireSuccess(pendingResponse: Promise<TestResponse>) {
  const { status, body } = await pendingResponse;
  if (status !== 200)
    throw new Error(`expected status 200, got ${status}: ${JSON.stringify(body)}`);
  return body;
}
