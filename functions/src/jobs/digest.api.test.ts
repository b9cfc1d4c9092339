import { createOrderFixture } from '../orders/testing/createOrderFixture';
import { enrolTestDevice } from '../testing/createTestSession';
import { createTestUser, ORGANISATION_INPUT, updateTestUser } from '../testing/factories';
import { dumpDatabase } from '../testing/inspectServer';
import { setUpTestServer } from '../testing/setUpTestServer';
import { runHourlyJob } from './runHourlyJob';

jest.mock('../http/logFailure');

const server = setUpTestServer();
let fixture, alice;

beforeEach(async () => {
  fixture = await createOrderFixture(server);
  alice = await enrolTestDevice(server, await createTestUser(server, fixture.orgId));
  await fixture.putCircuit([[1, alice.user.id]]);
  await fixture.createOrder();
});

const updateDevice = values => alice.api.patch(`/devices/${alice.device.id}`, values);

async function collectEmails(parallelRunCount = 1) {
  server.mailer.emails = [];
  await Promise.all(Array.from({ length: parallelRunCount }, () => runHourlyJob(server.context)));
  return server.mailer.emails;
}

async function runJobWithSmtpFailure() {
  server.mailer.failure = new Error('connection refused');
  await runHourlyJob(server.context);
  server.mailer.failure = null;
}

test('sends the approver one e-mail without amount, beneficiary or IBAN, and none to the preparer', async () => {
  await fixture.createOrder({ executionDate: '2030-03-12' });

  const emails = await collectEmails();

  expect(emails).toMatchObject([{ recipient: alice.user.email, subject: 'Paraphe: 3 new alerts' }]);
  expect(emails[0].text).not.toMatch(/250|Silices|FR14|2606/);
});

test('a second run writes and sends nothing, and a later digest holds only new alerts', async () => {
  await fixture.createOrder({ executionDate: '2030-03-12' });
  await collectEmails();
  const expectedDump = await dumpDatabase(server);

  expect(await collectEmails()).toEqual([]);
  expect(await dumpDatabase(server)).toEqual(expectedDump);
  await fixture.createOrder();
  expect(await collectEmails()).toMatchObject([{ subject: 'Paraphe: 1 new alert' }]);
});

test('two parallel runs send one e-mail', async () => {
  expect(await collectEmails(2)).toHaveLength(1);
});

test.each([
  ['has read the alerts', () => alice.api.post('/alerts/read', { markAll: true })],
  ['has a push token', () => updateDevice({ pushToken: 'token' })],
  ['turned notifications off', () => updateDevice({ notificationsEnabled: false })],
  ['is inactive', () => updateTestUser(server, alice.user, { isActive: false })],
  [
    'has no mobile option',
    () => server.admin.put(fixture.path, { ...ORGANISATION_INPUT, mobileOption: false }),
  ],
])('sends no e-mail to an approver who %s', async (_description, applyCondition) => {
  await applyCondition();

  expect(await collectEmails()).toEqual([]);
});

test('ignores the settings of a revoked device', async () => {
  await updateDevice({ pushToken: 'token', notificationsEnabled: false });
  await alice.api.post(`/devices/${alice.device.id}/revoke`);

  expect(await collectEmails()).toHaveLength(1);
});

test('sends the digest at the next run after an SMTP failure', async () => {
  await runJobWithSmtpFailure();

  expect(await collectEmails()).toHaveLength(1);
});

test('stops retrying a digest whose alerts are 3 days old', async () => {
  server.clock.advance(3 * 86_400_000);
  await runJobWithSmtpFailure();

  expect(await collectEmails()).toEqual([]);
});
