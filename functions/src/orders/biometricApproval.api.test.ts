import { randomUUID } from 'node:crypto';
import { createTestKey } from '../testing/createTestKey';
import { renewTestSession } from '../testing/createTestSession';
import { getOutcome } from '../testing/responses';
import { setUpTestServer } from '../testing/setUpTestServer';
import { createOrderFixture } from './testing/createOrderFixture';
import { buildBatchRequest, sendApproval } from './testing/decisionRequests';
import { buildSnapshot, GERMAN_IBAN } from './testing/ruleFixtures';

const server = setUpTestServer();
let fixture, alice, orders;

beforeAll(async () => {
  fixture = await createOrderFixture(server);
  alice = await fixture.createApprover();
  await fixture.putCircuit([[1, alice.id]]);
  orders = await Promise.all([1, 2, 3].map(() => fixture.createOrder()));
});

async function expectInvalidProof(response) {
  expect(await getOutcome(response)).toBe('401 invalidProof');
  expect(await Promise.all(orders.map(order => fixture.getOrder(order.id)))).toEqual(orders);
}

test('returns 401 invalidProof for a signature made by another key', async () => {
  await expectInvalidProof(sendApproval({ ...alice, ...(await createTestKey()) }, orders[0]));
});

test('returns 401 invalidProof for a signature made in another session', async () => {
  const { sessionId } = alice;
  alice = await renewTestSession(server, alice);

  await expectInvalidProof(sendApproval({ ...alice, sessionId }, orders[0]));
});

test.each([
  { amount: '1.00' },
  { currency: 'USD' },
  { beneficiaryIban: GERMAN_IBAN },
  { revision: 2 },
  { currentStep: 2 },
  { acknowledgedWarnings: ['ibanChanged'] },
])('returns 401 invalidProof for a signature made over %j', async signedValues => {
  const [order] = orders;

  await expectInvalidProof(
    sendApproval(alice, { ...order, ...signedValues }, { order: buildSnapshot(order) }),
  );
});

test.each([
  ['a superset', [0, 1, 2]],
  ['a subset', [0]],
  ['another set', [0, 2]],
])(
  'returns 401 invalidProof when the batch is %s of the signed orders',
  async (_description, indexes) => {
    const request = buildBatchRequest(alice, orders.slice(0, 2));
    const sentOrders = indexes.map(index => buildSnapshot(orders[index]));

    await expectInvalidProof(alice.api.post('/orders/approve', { ...request, orders: sentOrders }));
  },
);

test('returns 401 invalidProof for a signature made for another requestId', async () => {
  const request = buildBatchRequest(alice, orders);

  await expectInvalidProof(
    alice.api.post('/orders/approve', { ...request, requestId: randomUUID() }),
  );
});

test('accepts the signed orders in any sequence', async () => {
  const request = buildBatchRequest(alice, [
    await fixture.createOrder(),
    await fixture.createOrder(),
  ]);

  const { body } = await alice.api.post('/orders/approve', {
    ...request,
    orders: request.orders.toReversed(),
  });

  expect(body.approvedIds).toHaveLength(2);
});
