import { randomUUID } from 'node:crypto';
import { OTHER_IBAN, OWN_IBAN } from '../../imports/testing/statementXml';
import { requireSuccess } from '../createTestClient';
import { createTestSession, enrolTestDevice } from '../createTestSession';
import { createIsolatedUser, createTestAccount, createTestUser } from '../factories';
import type { TestServer } from '../startTestServer';

export type AccessFixture = Awaited<ReturnType<typeof addPendingOrder>>;

/** An organisation whose one circuit needs the signature of `owner`, who has two devices. */
export async function createAccessFixture(server: TestServer) {
  const user = await createIsolatedUser(server);
  const { orgId } = user;
  const circuit = await requireSuccess(
    server.admin.put(`/organisations/${orgId}/circuits/${randomUUID()}`, {
      name: 'All payments',
      amountMin: '0',
      amountMax: null,
      steps: [{ order: 1, approverIds: [user.id], required: 1 }],
    }),
  );
  return {
    server,
    orgId,
    circuit,
    owner: await createTestSession(server, user),
    spareDevice: (await enrolTestDevice(server, user)).device,
    preparer: await createTestUser(server, orgId, { role: 'preparer', personalCode: undefined }),
    account: await createTestAccount(server, orgId, { iban: OWN_IBAN }),
  };
}

/** Adds an order with an attachment, and the alert that it gives the owner. */
export async function addPendingOrder(fixture: Awaited<ReturnType<typeof createAccessFixture>>) {
  const { server, orgId, owner, preparer, account } = fixture;
  const orderPath = `/organisations/${orgId}/orders/${randomUUID()}`;
  await requireSuccess(
    server.admin.put(orderPath, {
      preparerId: preparer.id,
      debitAccountId: account.id,
      beneficiaryName: 'Verrerie Lenoir',
      beneficiaryIban: OTHER_IBAN,
      amount: '980.00',
      currency: 'EUR',
      executionDate: '2030-03-20',
      reference: randomUUID(),
      status: 'pending',
    }),
  );
  const attachment = await requireSuccess(
    server.admin.put(
      `${orderPath}/attachments/${randomUUID()}?fileName=invoice.txt`,
      Buffer.from('invoice'),
      'text/plain',
    ),
  );
  const order = await requireSuccess(server.admin.get(orderPath));
  const alerts = await requireSuccess(
    server.admin.get(`/organisations/${orgId}/users/${owner.user.id}/alerts?limit=1`),
  );
  return { ...fixture, order, attachment, alert: alerts.items[0] };
}
