import {
  enrolTestDevice,
  getLatestOneTimeCode,
  startTestEnrolment,
} from '../testing/createTestSession';
import { createIsolatedUser } from '../testing/factories';
import { dumpDatabase, readAuditEvents } from '../testing/inspectServer';
import { countParallelOutcomes, getOutcome } from '../testing/responses';
import { setUpTestServer } from '../testing/setUpTestServer';

jest.mock('firebase-functions/logger');

const server = setUpTestServer();
afterEach(() => {
  server.mailer.failure = null;
});

async function startEnrolment(user) {
  const { enrolDevice } = await startTestEnrolment(server, user);
  return {
    user,
    sendCode: () => enrolDevice.post('/send-code'),
    confirmCode: (oneTimeCode = getLatestOneTimeCode(server, user)) =>
      enrolDevice.post('/confirm', { label: ' Work  phone ', oneTimeCode }),
  };
}
const startNewUserEnrolment = async overrides =>
  startEnrolment(await createIsolatedUser(server, overrides));
const getWrongCode = user =>
  getLatestOneTimeCode(server, user) === '000000' ? '000001' : '000000';

test.each([
  ['en', 'Your Paraphe one-time code', 'The device “Work phone”'],
  ['fr', 'Votre code à usage unique Paraphe', 'L’appareil « Work phone »'],
])(
  'e-mails the code and then the new device in locale %s',
  async (locale, codeSubject, deviceText) => {
    const { user, sendCode, confirmCode } = await startNewUserEnrolment({ locale });

    expect((await sendCode()).body).toEqual({ maskedEmail: 'c•••@example.com' });
    const { device } = (await confirmCode()).body;

    expect(server.mailer.emails.slice(-2)).toMatchObject([
      { recipient: user.email, subject: codeSubject },
      { recipient: user.email, text: expect.stringContaining(deviceText) },
    ]);
    expect(await readAuditEvents(server, user.orgId, { targetId: device.id })).toMatchObject([
      { action: 'device.enrolled', userId: user.id },
    ]);
  },
);

test('enrols one device for 10 parallel confirmations, and ends the enrolment token', async () => {
  const { user, sendCode, confirmCode } = await startNewUserEnrolment();
  await sendCode();

  const outcomes = await countParallelOutcomes(10, () => confirmCode());

  expect(outcomes[200]).toBe(1);
  expect(
    (await server.admin.get(`/organisations/${user.orgId}/users/${user.id}/devices`)).body.items,
  ).toHaveLength(1);
  expect(await getOutcome(sendCode())).toBe('401 sessionExpired');
});

test('counts 3 of 10 parallel wrong codes, then refuses the correct one until a resend', async () => {
  const { user, sendCode, confirmCode } = await startNewUserEnrolment();
  await sendCode();

  const responses = await Promise.all(
    Array.from({ length: 10 }, () => confirmCode(getWrongCode(user))),
  );

  expect(responses.map(({ body }) => body.remainingAttempts).sort()).toEqual([
    ...Array(8).fill(0),
    1,
    2,
  ]);
  expect((await confirmCode()).body).toMatchObject({
    code: 'badCredentials',
    remainingAttempts: 0,
  });
  server.clock.advance(30_000);
  await sendCode();
  expect(await getOutcome(confirmCode())).toBe('200');
});

test('sends one e-mail for 5 parallel requests, and a new sign-in can neither resend nor use it', async () => {
  const { user, sendCode } = await startNewUserEnrolment();
  const secondEnrolment = await startEnrolment(user);

  expect(await countParallelOutcomes(5, sendCode)).toEqual({ 200: 1, '429 rateLimited': 4 });

  expect(server.mailer.emails.filter(email => email.recipient === user.email)).toHaveLength(1);
  expect((await secondEnrolment.sendCode()).body).toMatchObject({
    code: 'rateLimited',
    retryAfterMs: 30_000,
  });
  expect(await getOutcome(secondEnrolment.confirmCode())).toBe('401 badCredentials');
});

test('accepts an enrolment token for 10 minutes, which no request extends', async () => {
  const { sendCode, confirmCode } = await startNewUserEnrolment();

  server.clock.advance(10 * 60_000 - 1);
  expect(await getOutcome(sendCode())).toBe('200');
  server.clock.advance(1);
  expect(await getOutcome(confirmCode())).toBe('401 sessionExpired');
});

test('returns 500 when the code cannot be e-mailed, and allows an immediate retry', async () => {
  const { sendCode, confirmCode } = await startNewUserEnrolment();
  server.mailer.failure = new Error('connection refused');
  expect(await getOutcome(sendCode())).toBe('500 internal');

  server.mailer.failure = null;
  expect(await getOutcome(sendCode())).toBe('200');
  expect(await getOutcome(confirmCode())).toBe('200');
});

test('enrols the device when the confirmation e-mail fails', async () => {
  const { sendCode, confirmCode } = await startNewUserEnrolment();
  await sendCode();
  server.mailer.failure = new Error('connection refused');

  expect(await getOutcome(confirmCode())).toBe('200');
});

test('stores no personal code, one-time code or device token in clear', async () => {
  const { user, device } = await enrolTestDevice(server, await createIsolatedUser(server));
  await (await startEnrolment(user)).sendCode();

  const dump = JSON.stringify(await dumpDatabase(server));

  expect(dump).toContain(`"${user.identifier}"`);
  for (const secret of [user.personalCode, getLatestOneTimeCode(server, user), device.token]) {
    expect(dump).not.toContain(`"${secret}"`);
  }
});
