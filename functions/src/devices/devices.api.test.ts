import { createTestSession, enrolTestDevice } from '../testing/createTestSession';
import { createIsolatedUser } from '../testing/factories';
import { dumpDatabase, readAuditEvents } from '../testing/inspectServer';
import { getOutcome } from '../testing/responses';
import { setUpTestServer } from '../testing/setUpTestServer';

const server = setUpTestServer();

test('PATCH changes only the given fields, and a repeat adds no audit event', async () => {
  const { user, device, api } = await enrolTestDevice(server, await createIsolatedUser(server));
  const path = `/devices/${device.id}`;

  await api.patch(path, {
    label: 'Tablet 📱',
    pushToken: 'push-1',
    revoked: true,
    biometricEnabled: true,
  });
  await api.patch(path, { notificationsEnabled: false });
  const { body } = await api.patch(path, { notificationsEnabled: false });

  expect(body).toEqual({
    id: device.id,
    userId: user.id,
    label: 'Tablet 📱',
    pushToken: 'push-1',
    notificationsEnabled: false,
    biometricEnabled: false,
    revoked: false,
    enrolledAt: server.clock.getCurrentTime().toISOString(),
  });
  const events = await readAuditEvents(server, user.orgId, { targetId: device.id });
  expect(events.map(event => event.action)).toEqual([
    'device.enrolled',
    'device.updated',
    'device.updated',
  ]);
  expect((await api.patch(path, { pushToken: null })).body.pushToken).toBeNull();
});

test.each(['api', 'admin'])(
  'a revocation through %s refuses the valid ID token and clears the push token and key',
  async functionName => {
    const user = await createIsolatedUser(server);
    const lostPhone = await createTestSession(server, user);
    const devicePath = `/devices/${lostPhone.device.id}`;
    await lostPhone.api.patch(devicePath, { pushToken: 'push-1' });
    server.clock.advance(1000);
    const { api, device } = await enrolTestDevice(server, user);
    const revokeLostPhone = () =>
      functionName === 'api'
        ? api.post(`${devicePath}/revoke`)
        : server.admin.post(`/organisations/${user.orgId}/users/${user.id}${devicePath}/revoke`);

    const { body } = await revokeLostPhone();

    expect(body.items).toMatchObject([
      { id: device.id, revoked: false },
      { id: lostPhone.device.id, revoked: true, pushToken: null, biometricEnabled: false },
    ]);
    expect(await getOutcome(lostPhone.api.get('/accounts'))).toBe('401 deviceRevoked');
    expect((await readAuditEvents(server, user.orgId)).at(-1)).toMatchObject({
      action: 'device.revoked',
      targetId: lostPhone.device.id,
      userId: functionName === 'api' ? user.id : null,
    });

    const documents = await dumpDatabase(server);
    expect((await revokeLostPhone()).body).toEqual(body);
    expect(await getOutcome(api.patch(devicePath, { pushToken: 'push-2' }))).toBe('409 conflict');
    expect(await dumpDatabase(server)).toEqual(documents);
  },
);

test('returns deviceRevoked, not sessionExpired, to a device that revoked itself an hour ago', async () => {
  const { device, api } = await enrolTestDevice(server, await createIsolatedUser(server));
  expect(await getOutcome(api.post(`/devices/${device.id}/revoke`))).toBe('200');

  server.clock.advance(3_600_000);

  expect(await getOutcome(api.get('/me'))).toBe('401 deviceRevoked');
});
