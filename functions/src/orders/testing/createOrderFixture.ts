import { randomUUID } from 'node:crypto';
import type {
  AdminOrderDetail,
  Alert,
  CircuitInput,
  OrderInput,
  OrganisationInput,
} from '@paraphe/schema';
import { requireDocument } from '../../firestore/requireDocument';
import { requireSuccess } from '../../testing/createTestClient';
import { createTestSession } from '../../testing/createTestSession';
import { createTestAccount, createTestOrganisation, createTestUser } from '../../testing/factories';
import { readAuditEvents } from '../../testing/inspectServer';
import { readAllPages } from '../../testing/responses';
import type { TestServer } from '../../testing/startTestServer';
import { getOrders } from '../orderCollections';
import { buildCircuit, buildOrderInput, type StepSpec } from './ruleFixtures';

export type OrderFixture = Awaited<ReturnType<typeof createOrderFixture>>;

/** A new organisation with an account and a preparer, and its back office's calls. */
export async function createOrderFixture(
  server: TestServer,
  overrides: Partial<OrganisationInput> = {},
) {
  const { admin } = server;
  const { id: orgId } = await createTestOrganisation(server, overrides);
  const [account, preparer] = await Promise.all([
    createTestAccount(server, orgId),
    createTestUser(server, orgId, {
      name: 'Léa Perrin',
      role: 'preparer',
      personalCode: undefined,
    }),
  ]);
  const path = `/organisations/${orgId}`;
  const defaultCircuitId = randomUUID();

  const buildInput = (values: Partial<OrderInput> = {}) =>
    buildOrderInput({
      preparerId: preparer.id,
      debitAccountId: account.id,
      reference: randomUUID(),
      ...values,
    });
  const putOrder = (values: Partial<OrderInput> = {}, id: string = randomUUID()) =>
    admin.put(`${path}/orders/${id}`, buildInput(values));
  const listAlerts = async (userId: string): Promise<Alert[]> =>
    (await readAllPages(admin, `${path}/users/${userId}/alerts?limit=100`)).flat();

  return {
    orgId,
    path,
    account,
    preparer,
    buildInput,
    putOrder,
    listAlerts,
    /** An approver with an enrolled device. `id` is the user's. */
    async createApprover(name = 'Claire Dumont') {
      const user = await createTestUser(server, orgId, { name });
      return { id: user.id, ...(await createTestSession(server, user)) };
    },
    putCircuit: (steps: StepSpec[], values: Partial<CircuitInput> = {}, id = defaultCircuitId) =>
      admin.put(`${path}/circuits/${id}`, {
        ...buildCircuit(steps),
        currency: undefined,
        ...values,
      }),
    createOrder: (values: Partial<OrderInput> = {}): Promise<AdminOrderDetail> =>
      requireSuccess(putOrder(values)),
    editOrder: (
      { beneficiaryVerification, ...order }: AdminOrderDetail,
      changes: Partial<OrderInput>,
    ) => putOrder({ ...order, status: 'pending', ...changes }, order.id),
    getOrder: (id: string): Promise<AdminOrderDetail> =>
      requireSuccess(admin.get(`${path}/orders/${id}`)),
    markSent: (id: string) => admin.post(`${path}/orders/${id}/mark-sent`),
    /** Oldest first. */
    listAlertKinds: async (userId: string, orderId: string) =>
      (await listAlerts(userId))
        .filter(alert => alert.orderId === orderId)
        .map(({ kind }) => kind)
        .reverse(),
    listAuditEvents: (targetId: string) => readAuditEvents(server, orgId, { targetId }),
    /** Stores copies of an order directly, for backlogs that would take minutes through HTTP. */
    async copyOrder(orderId: string, copyCount: number) {
      const orders = getOrders(server.firestore, orgId);
      const order = requireDocument(await orders.doc(orderId).get(), 'order');
      const batch = server.firestore.batch();
      for (const id of Array.from({ length: copyCount }, () => randomUUID())) {
        batch.create(orders.doc(id), { ...order, id });
      }
      await batch.commit();
    },
  };
}
