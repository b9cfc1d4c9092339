import { randomUUID } from 'node:crypto';
import { decodeClaims, enrolTestDevice, sendSignIn } from '../testing/createTestSession';
import { exchangeCustomToken } from '../testing/emulators';
import { createIsolatedUser, updateTestOrganisation, WRONG_CODE } from '../testing/factories';
import { readAuditEvents } from '../testing/inspectServer';
import { getOutcome } from '../testing/responses';
import { setUpTestServer } from '../testing/setUpTestServer';

const server = setUpTestServer();

test('returns a token with the four claims for a correct code on an enrolled device', async () => {
  const { user, device } = await enrolTestDevice(server, await createIsolatedUser(server));

  const { body } = await sendSignIn(server, user, { device });

  expect(body.enrolmentRequired).toBe(false);
  expect(decodeClaims(await exchangeCustomToken(body.customToken))).toMatchObject({
    sub: user.id,
    orgId: user.orgId,
    role: 'approver',
    deviceId: device.id,
    sessionId: expect.any(String),
  });
});

test('returns a token without deviceId for a missing, unknown, forged, foreign or revoked device', async () => {
  const { user, device, api } = await enrolTestDevice(server, await createIsolatedUser(server));
  const revoked = await enrolTestDevice(server, user);
  await api.post(`/devices/${revoked.device.id}/revoke`);
  const foreign = await enrolTestDevice(server, await createIsolatedUser(server));

  for (const credentials of [
    undefined,
    { ...device, id: randomUUID() },
    { ...device, token: revoked.device.token },
    foreign.device,
    revoked.device,
  ]) {
    const { body } = await sendSignIn(server, user, { device: credentials });
    expect(body.enrolmentRequired).toBe(true);
    expect(decodeClaims(await exchangeCustomToken(body.customToken)).deviceId).toBeUndefined();
  }
});

test('ignores spaces in the identifier and keeps its leading zeros', async () => {
  const user = await createIsolatedUser(server, { identifier: '0012 3456 78' });

  expect(await getOutcome(sendSignIn(server, user, { identifier: ' 00 1234\u00A05678' }))).toBe(
    '200',
  );
  expect(await getOutcome(sendSignIn(server, user, { identifier: '12345678' }))).toBe(
    '401 badCredentials',
  );
});

test.each([
  ['403 contract', 'approver', { mobileOption: false }],
  ['403 contract', 'approver', { protocolContractActive: false }],
  ['403 role', 'preparer', {}],
  ['403 role', 'admin', {}],
  ['200', 'viewer', {}],
])(
  'returns %s for role %s and contract %j, only after a correct code',
  async (expectedOutcome, role, contract) => {
    const user = await createIsolatedUser(server, { role });
    await updateTestOrganisation(server, user.orgId, contract);
    const sendWrongCode = async () =>
      (await sendSignIn(server, user, { personalCode: WRONG_CODE })).body;

    expect(await sendWrongCode()).toMatchObject({ code: 'badCredentials', remainingAttempts: 2 });
    expect(await getOutcome(sendSignIn(server, user))).toBe(expectedOutcome);
    expect(await sendWrongCode()).toMatchObject({ code: 'badCredentials', remainingAttempts: 2 });
  },
);

test('audits every attempt with its outcome and the last X-Forwarded-For address', async () => {
  const user = await createIsolatedUser(server);
  const client = server.createClient('signIn', undefined, {
    'X-Forwarded-For': '192.0.2.66, 203.0.113.7',
  });

  for (const personalCode of [
    user.personalCode,
    WRONG_CODE,
    WRONG_CODE,
    WRONG_CODE,
    user.personalCode,
  ]) {
    await client.post('', { identifier: user.identifier, personalCode });
  }

  const events = await readAuditEvents(server, user.orgId, { userId: user.id });
  expect(events.map(event => [event.action, event.details.reason, event.ip])).toEqual([
    ['signIn.succeeded', undefined, '203.0.113.7'],
    ['signIn.refused', 'badCredentials', '203.0.113.7'],
    ['signIn.refused', 'badCredentials', '203.0.113.7'],
    ['signIn.refused', 'locked', '203.0.113.7'],
    ['signIn.refused', 'locked', '203.0.113.7'],
  ]);
});

test('audits an attempt with an unknown identifier under no organisation', async () => {
  await sendSignIn(server, { identifier: '99990000', personalCode: WRONG_CODE });

  const events = await server.firestore
    .collection('auditEvents')
    .orderBy('id', 'desc')
    .limit(1)
    .get();
  expect(events.docs[0].data()).toMatchObject({
    action: 'signIn.refused',
    orgId: null,
    userId: null,
  });
});
