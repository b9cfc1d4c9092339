import { randomUUID } from 'node:crypto';
import { logFailure } from '../http/logFailure';
import { PERSONAL_CODE } from '../testing/factories';
import { setUpTestServer } from '../testing/setUpTestServer';
import { getSignatures } from './orderCollections';
import { getSignatureId } from './rules/applyDecision';
import { createOrderFixture } from './testing/createOrderFixture';
import { buildBatchRequest, sendBatchApproval } from './testing/decisionRequests';
import { buildDecision } from './testing/ruleFixtures';

jest.mock('../http/logFailure');

const server = setUpTestServer();
let fixture, alice;

beforeAll(async () => {
  server.clock.setTime('2030-03-12T22:59:00Z');
  fixture = await createOrderFixture(server);
  alice = await fixture.createApprover();
  await fixture.putCircuit([[1, alice.id]]);
});

const createOrders = orderCount =>
  Promise.all(Array.from({ length: orderCount }, () => fixture.createOrder()));

test('approves 100 orders with one personalCode in one request', async () => {
  const orders = await createOrders(100);

  const { body } = await alice.api.post('/orders/approve', {
    ...buildBatchRequest(alice, orders),
    authenticationProof: { personalCode: PERSONAL_CODE },
  });

  expect(body).toEqual({ approvedIds: orders.map(order => order.id), failures: [] });
  const approved = await server.admin.get(`${fixture.path}/orders?status=approved&limit=100`);
  expect(approved.body.items).toHaveLength(100);
});

test('lists a stale, an expired, a foreign and an unacknowledged order and signs the rest', async () => {
  const otherFixture = await createOrderFixture(server);
  const foreign = await otherFixture.createOrder({ status: 'draft' });
  const [first, stale, last] = await createOrders(3);
  const expired = await fixture.createOrder({ executionDate: '2030-03-12' });
  const unacknowledged = await fixture.createOrder({
    beneficiaryVerification: { result: 'noMatch' },
  });
  await fixture.editOrder(stale, { amount: '2.00' });
  server.clock.advance(60_000);

  const { body } = await sendBatchApproval(alice, [
    first,
    stale,
    expired,
    foreign,
    unacknowledged,
    last,
  ]);

  expect(body).toEqual({
    approvedIds: [first.id, last.id],
    failures: [
      { id: stale.id, code: 'conflict' },
      { id: expired.id, code: 'conflict' },
      { id: foreign.id, code: 'notFound' },
      { id: unacknowledged.id, code: 'warningNotAcknowledged' },
    ],
  });
  for (const { id } of [stale, expired, unacknowledged]) {
    expect((await fixture.getOrder(id)).signatures).toEqual([]);
  }
});

test('reports a failed commit as internal for that order, which keeps no partial write', async () => {
  const [failing, healthy] = await createOrders(2);
  // An existing document under the signature's id makes Firestore refuse the whole commit.
  await getSignatures(server.firestore, { orgId: fixture.orgId, orderId: failing.id })
    .doc(getSignatureId(buildDecision(failing, alice.id)))
    .set({});

  const { body } = await sendBatchApproval(alice, [failing, healthy]);

  expect(body).toEqual({
    approvedIds: [healthy.id],
    failures: [{ id: failing.id, code: 'internal' }],
  });
  expect(logFailure).toHaveBeenCalledTimes(1);
  expect(await fixture.getOrder(failing.id)).toEqual(failing);
  expect(await fixture.listAlertKinds(fixture.preparer.id, failing.id)).toEqual([]);
  expect(await fixture.listAuditEvents(failing.id)).toMatchObject([{ action: 'order.created' }]);
});

test('returns the same approvedIds and adds no signature for a repeated requestId', async () => {
  const orders = await createOrders(2);
  const requestId = randomUUID();
  await sendBatchApproval(alice, orders, requestId);

  const { body } = await sendBatchApproval(alice, orders, requestId);

  expect(body).toEqual({ approvedIds: orders.map(order => order.id), failures: [] });
  expect((await fixture.getOrder(orders[0].id)).signatures).toHaveLength(1);
});

test('returns 400 for 0 orders, 101 orders and a repeated order id', async () => {
  const order = await fixture.createOrder();
  const otherOrders = Array.from({ length: 100 }, () => ({ ...order, id: randomUUID() }));

  for (const orders of [[], [order, ...otherOrders], [order, order]]) {
    const { body } = await sendBatchApproval(alice, orders);
    expect(body).toMatchObject({ code: 'invalidRequest', field: 'orders' });
  }
  expect(await fixture.getOrder(order.id)).toEqual(order);
});
