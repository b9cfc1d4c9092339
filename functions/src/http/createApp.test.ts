import { write as writeLogEntry } from 'firebase-functions/logger';
import { z } from 'zod';
import { createTestClient } from '../testing/createTestClient';
import { getOutcome } from '../testing/responses';
import { startPlatformHost } from '../testing/startPlatformHost';
import { createApp } from './createApp';

jest.mock('firebase-functions/logger');

const DEV_ORIGIN = 'http://127.0.0.1:5173';
const handle = jest.fn();
const recordActivity = jest.fn();
const routes = [
  { method: 'post', path: '/items', body: z.object({ name: z.string().optional() }), handle },
  { method: 'get', path: '/items/:id', handle },
  { method: 'get', path: '/file', response: 'file', handle },
];

let host;
let client;
beforeAll(async () => {
  const createTestApp = corsOrigin =>
    createApp(
      routes,
      { authenticate: async () => undefined, recordActivity },
      { corsOrigin, createDependencies: async () => ({}) },
    );
  host = await startPlatformHost({
    withoutCors: createTestApp(),
    withCors: createTestApp(/^http:\/\/127\.0\.0\.1:\d+$/),
  });
  client = createTestClient(`${host.url}/withoutCors`, {});
});
afterAll(() => host.stop());
beforeEach(() => {
  jest.resetAllMocks();
  handle.mockResolvedValue({});
  recordActivity.mockResolvedValue();
});

test.each([
  ['/items', '200'],
  ['/unknown', '404 notFound'],
])('POST %s returns %s as JSON with no-store and nosniff', async (path, expectedOutcome) => {
  const response = await client.post(path);

  expect(await getOutcome(response)).toBe(expectedOutcome);
  expect(response.headers.get('Cache-Control')).toBe('no-store');
  expect(response.headers.get('X-Content-Type-Options')).toBe('nosniff');
});

test.each(['1', '..%2Fusers', '__id__', '%E0%A4%A'])(
  'returns 400 for the path id %s without calling the route',
  async id => {
    expect(await getOutcome(client.get(`/items/${id}`))).toBe('400 invalidRequest');
    expect(handle).not.toHaveBeenCalled();
  },
);

test.each([
  ['an empty body', '200', Buffer.alloc(0), 'text/plain'],
  ['JSON with a charset', '200', { name: 'é' }, 'application/json; charset=utf-8'],
  ['an array', '400 invalidRequest', [], 'application/json'],
  ['JSON sent as a form', '400 invalidRequest', { name: 'a' }, 'application/x-www-form-urlencoded'],
  [
    'more than 5 MiB of JSON',
    '413 payloadTooLarge',
    { name: 'a'.repeat(5 * 1024 * 1024) },
    'application/json',
  ],
])('%s returns %s', async (_title, expectedOutcome, body, contentType) => {
  expect(await getOutcome(client.post('/items', body, contentType))).toBe(expectedOutcome);
});

test("returns a bare 500 for an unexpected error, and logs neither the error's message nor the body", async () => {
  const sensitiveText = 'Claire Dumont\n    at FR1420041010050500013M02606 1250.00 482915';
  handle.mockRejectedValue(
    Object.assign(new TypeError(sensitiveText), { code: 'EENVELOPE', response: sensitiveText }),
  );

  const response = await client.post('/items', { name: sensitiveText });

  expect(response.status).toBe(500);
  expect(response.body).toEqual({ code: 'internal', message: 'unexpected server error' });
  expect(writeLogEntry.mock.calls).toEqual([
    [
      {
        severity: 'ERROR',
        message: 'POST /items failed',
        errorName: 'TypeError',
        errorCode: 'EENVELOPE',
        stackFrames: expect.arrayContaining([expect.stringContaining('createApp.test.ts')]),
      },
    ],
  ]);
  expect(JSON.stringify(writeLogEntry.mock.calls)).not.toMatch(/Dumont|FR14|1250\.00|482915/);
});

test('responds only after recordActivity has settled, and with 200 although it failed', async () => {
  recordActivity.mockImplementation(
    () =>
      new Promise((_resolve, reject) => setTimeout(() => reject(new Error('unavailable')), 100)),
  );

  expect(await getOutcome(client.post('/items'))).toBe('200');
  expect(writeLogEntry).toHaveBeenCalledWith(
    expect.objectContaining({ message: 'recordActivity failed' }),
  );
});

test('aborts the connection when a file stream fails after its first chunk', async () => {
  async function* generateChunks() {
    yield Buffer.from('first');
    throw new Error('chunk is missing');
  }
  handle.mockResolvedValue({
    chunks: generateChunks(),
    contentType: 'application/pdf',
    sizeBytes: 10,
  });

  await expect(client.get('/file')).rejects.toThrow(/terminated|fetch failed/);
});

test.each([
  ['withCors', DEV_ORIGIN, DEV_ORIGIN],
  ['withCors', 'https://example.com', null],
  ['withoutCors', DEV_ORIGIN, null],
])('a preflight to %s from %s allows the origin %s', async (appName, origin, expectedOrigin) => {
  const { headers } = await fetch(`${host.url}/${appName}/items`, {
    method: 'OPTIONS',
    headers: { Origin: origin, 'Access-Control-Request-Method': 'POST' },
  });

  expect(headers.get('Access-Control-Allow-Origin')).toBe(expectedOrigin);
  expect(headers.get('Access-Control-Max-Age')).toBe(appName === 'withCors' ? '7200' : null);
});
