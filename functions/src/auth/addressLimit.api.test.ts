import bcrypt from 'bcryptjs';
import { enrolTestDevice } from '../testing/createTestSession';
import { buildUserInput, createIsolatedUser, WRONG_CODE } from '../testing/factories';
import { countParallelOutcomes, getOutcome } from '../testing/responses';
import { setUpTestServer } from '../testing/setUpTestServer';

const ADDRESS = '203.0.113.7';
const server = setUpTestServer();

const signInFrom = (address, { identifier, personalCode }, device) =>
  server
    .createClient('signIn', undefined, { 'X-Forwarded-For': address })
    .post('', { identifier, personalCode, device });

test('returns 429 for 10 minutes after 100 wrong codes, except to an enrolled device', async () => {
  const { user, device, api } = await enrolTestDevice(server, await createIsolatedUser(server));
  // 99 real comparisons would take 12 s.
  const compare = jest.spyOn(bcrypt, 'compare').mockResolvedValue(false);
  // Each request puts another address of its own choosing before the one that the proxy appends.
  const outcomes = await countParallelOutcomes(99, index =>
    signInFrom(`192.0.2.${index}, ${ADDRESS}`, buildUserInput()),
  );
  compare.mockRestore();
  expect(outcomes).toEqual({ '401 badCredentials': 99 });
  expect(await getOutcome(signInFrom(ADDRESS, user))).toBe('200');
  expect(await getOutcome(signInFrom(ADDRESS, buildUserInput()))).toBe('401 badCredentials');

  const refusal = await signInFrom(`198.51.100.1, ${ADDRESS}`, user);
  expect(refusal).toMatchObject({
    status: 429,
    body: { code: 'rateLimited', retryAfterMs: 600_000 },
  });
  expect(refusal.headers.get('Retry-After')).toBe('600');
  expect(await getOutcome(signInFrom(ADDRESS, user, { ...device, token: 'forged' }))).toBe(
    '429 rateLimited',
  );
  expect(await getOutcome(signInFrom(ADDRESS, { ...user, personalCode: WRONG_CODE }))).toBe(
    '429 rateLimited',
  );
  expect((await api.get('/me')).body.failedAttempts).toBe(0);
  expect(await getOutcome(signInFrom(ADDRESS, user, device))).toBe('200');
  expect(await getOutcome(signInFrom(`${ADDRESS}, 198.51.100.1`, user))).toBe('200');

  server.clock.advance(599_999);
  expect(await getOutcome(signInFrom(ADDRESS, user))).toBe('429 rateLimited');
  server.clock.advance(1);
  expect(await getOutcome(signInFrom(ADDRESS, user))).toBe('200');
});
