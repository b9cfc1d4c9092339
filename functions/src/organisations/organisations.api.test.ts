import { randomUUID } from 'node:crypto';
import { createTestSession, enrolTestDevice, sendSignIn } from '../testing/createTestSession';
import {
  buildUserInput,
  createIsolatedUser,
  createTestOrganisation,
  createTestUser,
  ORGANISATION_INPUT,
  PERSONAL_CODE,
  updateTestOrganisation,
  updateTestUser,
  WRONG_CODE,
} from '../testing/factories';
import { dumpDatabase, readAuditEvents } from '../testing/inspectServer';
import { countParallelOutcomes, getOutcome } from '../testing/responses';
import { setUpTestServer } from '../testing/setUpTestServer';

const server = setUpTestServer();
const putUser = (orgId, userId, input) =>
  server.admin.put(`/organisations/${orgId}/users/${userId}`, input);

describe('PUT organisation', () => {
  test('defaults timeZone to Europe/Paris and keeps an omitted one', async () => {
    const organisation = await createTestOrganisation(server);
    expect(organisation).toEqual({
      ...ORGANISATION_INPUT,
      id: organisation.id,
      timeZone: 'Europe/Paris',
    });

    await updateTestOrganisation(server, organisation.id, { timeZone: 'Pacific/Kiritimati' });

    expect((await updateTestOrganisation(server, organisation.id, {})).timeZone).toBe(
      'Pacific/Kiritimati',
    );
  });

  test('audits a change of contract option with its value, and an identical PUT not at all', async () => {
    const { id } = await createTestOrganisation(server);

    await updateTestOrganisation(server, id, {});
    await updateTestOrganisation(server, id, { mobileOption: false });

    expect(await readAuditEvents(server, id)).toMatchObject([
      { action: 'organisation.created', userId: null, targetId: id },
      {
        action: 'organisation.updated',
        details: { changedFields: ['mobileOption'], mobileOption: false },
      },
    ]);
  });
});

describe('PUT user', () => {
  test('writes nothing for the current code, an omitted code or server-owned fields', async () => {
    const user = await createIsolatedUser(server);
    await sendSignIn(server, user, { personalCode: WRONG_CODE });
    const documents = await dumpDatabase(server);

    await updateTestUser(server, user, { personalCode: PERSONAL_CODE });
    await updateTestUser(server, user, { failedAttempts: 0, codeHash: 'x', orgId: randomUUID() });

    expect(await dumpDatabase(server)).toEqual(documents);
  });

  test('keeps an omitted isActive', async () => {
    const user = await createIsolatedUser(server, { isActive: false });

    expect(
      await updateTestUser(server, user, { isActive: undefined, name: 'Claire Roy' }),
    ).toMatchObject({ isActive: false, name: 'Claire Roy' });
  });

  test('a new code replaces the old one and clears the key of every device', async () => {
    const user = await createIsolatedUser(server);
    await createTestSession(server, user);
    const { device } = await createTestSession(server, user);

    await updateTestUser(server, user, { personalCode: '000111' });

    expect((await readAuditEvents(server, user.orgId)).at(-1).details.changedFields).toContain(
      'code',
    );
    const { body } = await server.admin.get(
      `/organisations/${user.orgId}/users/${user.id}/devices`,
    );
    expect(body.items.map(item => item.biometricEnabled)).toEqual([false, false]);
    expect(await getOutcome(sendSignIn(server, user))).toBe('401 badCredentials');
    expect(
      (await sendSignIn(server, user, { personalCode: '000111', device })).body.enrolmentRequired,
    ).toBe(false);
  });

  test('gives an identifier to one of 3 organisations that claim it in parallel', async () => {
    const organisations = await Promise.all([1, 2, 3].map(() => createTestOrganisation(server)));
    const input = buildUserInput({ personalCode: undefined });

    const outcomes = await countParallelOutcomes(3, index =>
      putUser(organisations[index].id, randomUUID(), input),
    );

    expect(outcomes).toEqual({ 200: 1, '409 conflict': 2 });
  });

  test('releases the previous identifier, without the lock that it gained while unassigned', async () => {
    const user = await createIsolatedUser(server);
    const { identifier } = await updateTestUser(server, user, {
      identifier: buildUserInput().identifier,
    });

    expect(await getOutcome(sendSignIn(server, user, { identifier }))).toBe('200');
    expect(await countParallelOutcomes(3, () => sendSignIn(server, user))).toEqual({
      '401 badCredentials': 2,
      '423 locked': 1,
    });
    const nextOwner = await createIsolatedUser(server, { identifier: user.identifier });
    expect(await getOutcome(sendSignIn(server, nextOwner))).toBe('200');
  });

  test("refuses a colleague's identifier and an unknown organisation, and writes nothing", async () => {
    const user = await createIsolatedUser(server);
    const { identifier } = await createTestUser(server, user.orgId);
    const documents = await dumpDatabase(server);

    expect(await getOutcome(putUser(user.orgId, user.id, { ...user, identifier }))).toBe(
      '409 conflict',
    );
    expect(await getOutcome(putUser(randomUUID(), randomUUID(), buildUserInput()))).toBe(
      '404 notFound',
    );
    expect(await dumpDatabase(server)).toEqual(documents);
  });
});

describe('/me', () => {
  test('PATCH changes the locale and ignores role, orgId and email', async () => {
    const {
      user: { personalCode, ...user },
      api,
    } = await enrolTestDevice(server, await createIsolatedUser(server, { role: 'viewer' }));

    const { body } = await api.patch('/me', {
      locale: 'fr',
      role: 'approver',
      orgId: randomUUID(),
      email: 'other@example.com',
    });

    expect(body).toMatchObject({
      ...user,
      locale: 'fr',
      organisationName: ORGANISATION_INPUT.name,
      toSignCount: 0,
      unreadAlertCount: 0,
    });
    expect((await api.get('/me')).body).toEqual(body);
    expect((await readAuditEvents(server, user.orgId)).at(-1)).toMatchObject({
      action: 'user.updated',
      userId: user.id,
      details: { changedFields: ['locale'] },
    });
  });
});
