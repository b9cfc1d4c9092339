import bcrypt from 'bcryptjs';
import {
  createTestSession,
  renewTestSession,
  sendSignIn,
  signChallenge,
  startTestEnrolment,
} from '../testing/createTestSession';
import {
  buildUserInput,
  createIsolatedUser,
  PERSONAL_CODE,
  updateTestUser,
  WRONG_CODE,
} from '../testing/factories';
import { readAuditEvents } from '../testing/inspectServer';
import { countParallelOutcomes, getOutcome } from '../testing/responses';
import { setUpTestServer } from '../testing/setUpTestServer';

const LOCK_DURATION_MS = 30 * 60_000;
const server = setUpTestServer();
afterEach(() => jest.restoreAllMocks());

const sendWrongCode = user => sendSignIn(server, user, { personalCode: WRONG_CODE });
const lockUser = user => countParallelOutcomes(3, () => sendWrongCode(user));
const createSession = async () => createTestSession(server, await createIsolatedUser(server));
const sendSessionCode = ({ api, device, publicKey }, personalCode) =>
  api.put(`/devices/${device.id}/biometric-key`, { publicKey, personalCode });

describe.each([
  [
    'a wrong code',
    async () => ({ ...(await createIsolatedUser(server)), personalCode: WRONG_CODE }),
  ],
  ['an unknown identifier', async () => buildUserInput()],
  ["an inactive user's correct code", () => createIsolatedUser(server, { isActive: false })],
  [
    'a user without a code',
    async () => ({
      ...(await createIsolatedUser(server, { personalCode: undefined })),
      personalCode: PERSONAL_CODE,
    }),
  ],
])('with %s', (_title, createCredentials) => {
  test('counts down 2, 1 and locks, with one cost-10 comparison per attempt', async () => {
    const credentials = await createCredentials();
    const compare = jest.spyOn(bcrypt, 'compare');
    const lockedUntil = new Date(+server.clock.getCurrentTime() + LOCK_DURATION_MS).toISOString();
    const refusal = { code: 'badCredentials', message: 'identifier or personalCode is incorrect' };

    expect((await sendSignIn(server, credentials)).body).toEqual({
      ...refusal,
      remainingAttempts: 2,
    });
    expect((await sendSignIn(server, credentials)).body).toEqual({
      ...refusal,
      remainingAttempts: 1,
    });
    expect(await sendSignIn(server, credentials)).toMatchObject({
      status: 423,
      body: { code: 'locked', lockedUntil },
    });
    expect(compare.mock.calls.map(([, hash]) => hash)).toEqual(
      Array(3).fill(expect.stringMatching(/^\$2b\$10\$.{53}$/)),
    );
  });

  test('makes 3 comparisons for 50 parallel attempts', async () => {
    const credentials = await createCredentials();
    const compare = jest.spyOn(bcrypt, 'compare');

    const outcomes = await countParallelOutcomes(50, () => sendSignIn(server, credentials));

    expect(outcomes).toEqual({ '401 badCredentials': 2, '423 locked': 48 });
    expect(compare).toHaveBeenCalledTimes(3);
  });
});

test('refuses a correct code for 30 minutes, then restores all 3 attempts', async () => {
  const user = await createIsolatedUser(server);
  await lockUser(user);

  server.clock.advance(LOCK_DURATION_MS - 1);
  expect(await getOutcome(sendSignIn(server, user))).toBe('423 locked');
  expect(await updateTestUser(server, user, {})).toMatchObject({
    failedAttempts: 3,
    lockedUntil: expect.any(String),
  });

  server.clock.advance(1);
  expect(await updateTestUser(server, user, {})).toMatchObject({
    failedAttempts: 0,
    lockedUntil: null,
  });
  expect((await sendWrongCode(user)).body.remainingAttempts).toBe(2);
  expect(await getOutcome(sendSignIn(server, user))).toBe('200');
});

test.each([0, 2])(
  'accepts 10 parallel correct codes after %i wrong ones and clears the counter',
  async wrongCount => {
    const user = await createIsolatedUser(server);
    await countParallelOutcomes(wrongCount, () => sendWrongCode(user));

    expect(await countParallelOutcomes(10, () => sendSignIn(server, user))).toEqual({ 200: 10 });
    expect((await sendWrongCode(user)).body.remainingAttempts).toBe(2);
  },
);

test('shares one counter, and ends only the session that sent the third wrong code', async () => {
  const session = await createSession();
  const otherSession = await renewTestSession(server, session);

  expect((await sendWrongCode(session.user)).body.remainingAttempts).toBe(2);
  expect((await sendSessionCode(otherSession, WRONG_CODE)).body.remainingAttempts).toBe(1);
  expect(await getOutcome(sendSessionCode(session, WRONG_CODE))).toBe('423 locked');

  expect(await getOutcome(session.api.get('/me'))).toBe('401 sessionExpired');
  expect(await getOutcome(otherSession.api.get('/me'))).toBe('200');
  const events = await readAuditEvents(server, session.user.orgId);
  expect(events.slice(-3).map(event => [event.action, event.details.reason])).toEqual([
    ['proof.refused', 'badCredentials'],
    ['session.ended', 'locked'],
    ['proof.refused', 'locked'],
  ]);
});

test('blocks every sign-in and use of the code, but ends no session, when signIn set the lock', async () => {
  const session = await createSession();
  const { enrolDevice } = await startTestEnrolment(server, session.user);
  const biometricRequest = await signChallenge(server, session);
  const signIn = server.createClient('signIn');
  await lockUser(session.user);

  const responses = [
    sendSignIn(server, session.user, { device: session.device }),
    signIn.post('/challenge', biometricRequest),
    signIn.post('/biometric', biometricRequest),
    enrolDevice.post('/send-code'),
    enrolDevice.post('/confirm', { label: 'Phone', oneTimeCode: WRONG_CODE }),
    sendSessionCode(session, PERSONAL_CODE),
  ];

  expect(await Promise.all(responses.map(getOutcome))).toEqual(Array(6).fill('423 locked'));
  expect(await getOutcome(session.api.get('/me'))).toBe('200');
});
