import { randomUUID } from 'node:crypto';
import {
  createTestSession,
  decodeClaims,
  enrolTestDevice,
  renewTestSession,
} from '../testing/createTestSession';
import { exchangeCustomToken } from '../testing/emulators';
import {
  createIsolatedUser,
  createTestOrganisation,
  PERSONAL_CODE,
  updateTestOrganisation,
  updateTestUser,
} from '../testing/factories';
import { countParallelOutcomes, getOutcome } from '../testing/responses';
import { setUpTestServer } from '../testing/setUpTestServer';

const MINUTE_MS = 60_000;
const server = setUpTestServer();

describe('session limits', () => {
  let firstSession;
  let api;
  beforeAll(async () => {
    firstSession = await createTestSession(server, await createIsolatedUser(server));
  });
  beforeEach(async () => {
    ({ api } = await renewTestSession(server, firstSession));
  });

  test('expires after 5 minutes of GET requests alone, and cannot then be extended', async () => {
    server.clock.advance(5 * MINUTE_MS - 1);
    expect((await api.get('/me')).body.session).toEqual({
      idleRemainingMs: 1,
      totalRemainingMs: 25 * MINUTE_MS + 1,
    });

    server.clock.advance(1);
    expect(await getOutcome(api.post('/session/extend'))).toBe('401 sessionExpired');
    expect(await getOutcome(api.get('/me'))).toBe('401 sessionExpired');
  });

  test('expires after 30 minutes however often it is extended', async () => {
    for (let elapsedMinutes = 3; elapsedMinutes < 30; elapsedMinutes += 3) {
      server.clock.advance(3 * MINUTE_MS);
      expect((await api.post('/session/extend')).body).toEqual({
        idleRemainingMs: 5 * MINUTE_MS,
        totalRemainingMs: (30 - elapsedMinutes) * MINUTE_MS,
      });
    }

    server.clock.advance(3 * MINUTE_MS);
    expect(await getOutcome(api.post('/session/extend'))).toBe('401 sessionExpired');
  });

  test.each([
    ['200', 'fr'],
    ['400 invalidRequest', 'de'],
  ])('is extended by a PATCH that returns %s', async (expectedOutcome, locale) => {
    server.clock.advance(4 * MINUTE_MS);

    expect(await getOutcome(api.patch('/me', { locale }))).toBe(expectedOutcome);

    expect((await api.get('/me')).body.session.idleRemainingMs).toBe(5 * MINUTE_MS);
  });

  test('accepts 30 parallel extensions', async () => {
    server.clock.advance(MINUTE_MS);

    expect(await countParallelOutcomes(30, () => api.post('/session/extend'))).toEqual({ 200: 30 });
  });

  test('stays ended when extensions race with /session/end, and leaves other sessions open', async () => {
    const otherSession = await renewTestSession(server, firstSession);
    server.clock.advance(MINUTE_MS);

    await countParallelOutcomes(10, index =>
      api.post(index === 0 ? '/session/end' : '/session/extend'),
    );

    expect(await getOutcome(api.get('/me'))).toBe('401 sessionExpired');
    expect(await getOutcome(otherSession.api.get('/me'))).toBe('200');
  });
});

describe('a back-office change during a session', () => {
  const changeUser =
    (...changes) =>
    async user => {
      for (const change of changes) await updateTestUser(server, user, change);
    };
  const changeContract = change => user => updateTestOrganisation(server, user.orgId, change);

  test.each([
    ['mobileOption false', '403 contract', changeContract({ mobileOption: false })],
    [
      'protocolContractActive false',
      '403 contract',
      changeContract({ protocolContractActive: false }),
    ],
    ['role viewer', '403 role', changeUser({ role: 'viewer' })],
    ['a deactivation', '401 unauthenticated', changeUser({ isActive: false })],
    [
      'a deactivation and reactivation',
      '401 sessionExpired',
      changeUser({ isActive: false }, { isActive: true }),
    ],
    ['a new personal code', '401 sessionExpired', changeUser({ personalCode: '111222' })],
    [
      'the current personal code and a new name',
      '200',
      changeUser({ personalCode: PERSONAL_CODE, name: 'Claire Roy' }),
    ],
  ])(
    'with %s makes the next GET /orders return %s',
    async (_title, expectedOutcome, applyChange) => {
      const { user, api } = await enrolTestDevice(server, await createIsolatedUser(server));

      await applyChange(user);

      expect(await getOutcome(api.get('/orders'))).toBe(expectedOutcome);
    },
  );
});

test('returns unauthenticated when a claim differs from the stored session', async () => {
  const { user, idToken } = await enrolTestDevice(server, await createIsolatedUser(server));
  const { device: otherDevice } = await enrolTestDevice(server, user);
  const { orgId, role, deviceId, sessionId } = decodeClaims(idToken);
  const getProfileOutcome = async overrides => {
    const customToken = await server.auth.createCustomToken(user.id, {
      orgId,
      role,
      deviceId,
      sessionId,
      ...overrides,
    });
    return getOutcome(
      server.createClient('api', await exchangeCustomToken(customToken)).get('/me'),
    );
  };

  expect(await getProfileOutcome({})).toBe('200');
  for (const overrides of [
    { orgId: (await createTestOrganisation(server)).id },
    { deviceId: otherDevice.id },
    { sessionId: randomUUID() },
    { sessionId: '../devices' },
  ]) {
    expect(await getProfileOutcome(overrides)).toBe('401 unauthenticated');
  }
});
