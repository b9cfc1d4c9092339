import { randomUUID } from 'node:crypto';
import { buildSignInPayload } from '@paraphe/schema';
import bcrypt from 'bcryptjs';
import { getDevices } from '../firestore/collections';
import { createTestKey } from '../testing/createTestKey';
import {
  createTestSession,
  enrolTestDevice,
  renewTestSession,
  sendSignIn,
  signChallenge,
} from '../testing/createTestSession';
import {
  createIsolatedUser,
  insertDocuments,
  PERSONAL_CODE,
  updateTestOrganisation,
  updateTestUser,
  WRONG_CODE,
} from '../testing/factories';
import { readAuditEvents } from '../testing/inspectServer';
import { countParallelOutcomes, getOutcome } from '../testing/responses';
import { setUpTestServer } from '../testing/setUpTestServer';

const server = setUpTestServer();

const createSession = async () => createTestSession(server, await createIsolatedUser(server));
const sendBiometricSignIn = request => server.createClient('signIn').post('/biometric', request);
const putKey = ({ api, device }, body) => api.put(`/devices/${device.id}/biometric-key`, body);

describe('signing in', () => {
  let session;
  beforeAll(async () => {
    session = await createSession();
  });

  test('opens one session for 10 parallel uses of a challenge, and none for a later replay', async () => {
    const request = await signChallenge(server, session);

    expect(await countParallelOutcomes(10, () => sendBiometricSignIn(request))).toEqual({
      200: 1,
      '401 invalidProof': 9,
    });
    expect(await getOutcome(sendBiometricSignIn(request))).toBe('401 invalidProof');
    expect((await readAuditEvents(server, session.user.orgId)).at(-1)).toMatchObject({
      action: 'signIn.refused',
      details: { method: 'biometric', reason: 'invalidProof' },
    });
  });

  test("returns invalidProof for another key, another payload, or another device's challenge", async () => {
    const otherSession = await createTestSession(server, session.user);
    const { challenge } = await signChallenge(server, otherSession);
    const request = await signChallenge(server, session);

    for (const overrides of [
      { signature: otherSession.signPayload(buildSignInPayload(request.challenge)) },
      { signature: session.signPayload(request.challenge) },
      { challenge, signature: session.signPayload(buildSignInPayload(challenge)) },
    ]) {
      expect(await getOutcome(sendBiometricSignIn({ ...request, ...overrides }))).toBe(
        '401 invalidProof',
      );
    }
  });

  test('returns invalidProof for a challenge that is 2 minutes old', async () => {
    const request = await signChallenge(server, session);
    server.clock.advance(2 * 60_000);

    expect(await getOutcome(sendBiometricSignIn(request))).toBe('401 invalidProof');
  });

  test.each(['/challenge', '/biometric'])(
    '%s returns deviceRevoked for an unknown identifier, device or token',
    async path => {
      const request = await signChallenge(server, session);

      for (const overrides of [
        { identifier: '00000000' },
        { device: { ...session.device, id: randomUUID() } },
        { device: { ...session.device, token: 'forged' } },
      ]) {
        const response = server.createClient('signIn').post(path, { ...request, ...overrides });
        expect(await getOutcome(response)).toBe('401 deviceRevoked');
      }
    },
  );

  test('keeps the count of wrong personal codes', async () => {
    await sendSignIn(server, session.user, { personalCode: WRONG_CODE });

    const { api } = await renewTestSession(server, session);

    expect((await api.get('/me')).body.failedAttempts).toBe(1);
  });

  test.each([
    ['401 invalidProof', 'the key is removed', session => putKey(session, { publicKey: null })],
    [
      '401 invalidProof',
      'the code is replaced',
      ({ user }) => updateTestUser(server, user, { personalCode: '111222' }),
    ],
    [
      '401 deviceRevoked',
      'the device is revoked',
      ({ api, device }) => api.post(`/devices/${device.id}/revoke`),
    ],
    [
      '401 deviceRevoked',
      'the user is deactivated',
      ({ user }) => updateTestUser(server, user, { isActive: false }),
    ],
    [
      '403 role',
      'the user becomes a preparer',
      ({ user }) => updateTestUser(server, user, { role: 'preparer' }),
    ],
    [
      '403 contract',
      'the mobile option ends',
      ({ user }) => updateTestOrganisation(server, user.orgId, { mobileOption: false }),
    ],
  ])(
    'returns %s when %s after the challenge was signed',
    async (expectedOutcome, _title, applyChange) => {
      const changedSession = await createSession();
      const request = await signChallenge(server, changedSession);

      await applyChange(changedSession);

      expect(await getOutcome(sendBiometricSignIn(request))).toBe(expectedOutcome);
    },
  );
});

describe('registering a key', () => {
  test('needs the correct personal code, an RSA key and the session of that device', async () => {
    const session = await enrolTestDevice(server, await createIsolatedUser(server));
    const { device: otherDevice } = await enrolTestDevice(server, session.user);
    const { publicKey } = await createTestKey();
    const request = { publicKey, personalCode: PERSONAL_CODE };

    expect(await getOutcome(putKey(session, { publicKey }))).toBe('400 invalidRequest');
    expect((await putKey(session, { ...request, publicKey: 'AAAA' })).body.field).toBe('publicKey');
    expect(await getOutcome(putKey(session, { publicKey, personalCode: WRONG_CODE }))).toBe(
      '401 badCredentials',
    );
    expect(await getOutcome(putKey({ ...session, device: otherDevice }, request))).toBe(
      '409 conflict',
    );
    expect((await session.api.get('/devices')).body.items).toMatchObject([
      { biometricEnabled: false },
      { biometricEnabled: false },
    ]);

    expect((await putKey(session, request)).body.biometricEnabled).toBe(true);
  });

  test('returns sessionExpired when the code is replaced during its comparison', async () => {
    const session = await createSession();
    const compare = jest.spyOn(bcrypt, 'compare').mockImplementation(async () => {
      compare.mockRestore();
      await updateTestUser(server, session.user, { personalCode: '111222' });
      return true;
    });

    const response = putKey(session, { publicKey: session.publicKey, personalCode: PERSONAL_CODE });

    expect(await getOutcome(response)).toBe('401 sessionExpired');
    await expect(signChallenge(server, session)).rejects.toThrow('has no biometric key');
  });

  test('returns conflict when 100 other devices have a key', async () => {
    const session = await enrolTestDevice(server, await createIsolatedUser(server));
    await insertDocuments(getDevices(server.firestore, session.user.id), 100, {
      biometricEnabled: true,
    });
    const { publicKey } = await createTestKey();

    expect(await getOutcome(putKey(session, { publicKey, personalCode: PERSONAL_CODE }))).toBe(
      '409 conflict',
    );
  });

  test('replaces the previous key', async () => {
    const session = await createSession();
    const newKey = await createTestKey();

    await putKey(session, { publicKey: newKey.publicKey, personalCode: PERSONAL_CODE });

    expect(await getOutcome(sendBiometricSignIn(await signChallenge(server, session)))).toBe(
      '401 invalidProof',
    );
    expect(
      await getOutcome(sendBiometricSignIn(await signChallenge(server, { ...session, ...newKey }))),
    ).toBe('200');
  });
});
