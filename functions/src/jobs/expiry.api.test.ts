import { getAuditEvents } from '../firestore/collections';
import { getOrders } from '../orders/orderCollections';
import { createOrderFixture } from '../orders/testing/createOrderFixture';
import { sendApproval, sendRejection } from '../orders/testing/decisionRequests';
import { getOutcome } from '../testing/responses';
import { setUpTestServer } from '../testing/setUpTestServer';
import { runHourlyJob } from './runHourlyJob';

const server = setUpTestServer();
let fixture, alice, bruno;

beforeAll(async () => {
  fixture = await createOrderFixture(server);
  [alice, bruno] = await Promise.all(['Alice', 'Bruno'].map(fixture.createApprover));
  await fixture.putCircuit([
    [1, alice.id],
    [1, bruno.id],
  ]);
});

/** The job gets its own clock, so the sessions and the routes stay before every expiry. */
const runJobAt = instant =>
  runHourlyJob({ ...server.context, clock: { getCurrentTime: () => new Date(instant) } });
const getStatus = async order => (await fixture.getOrder(order.id)).status;

/** In the sequence preparer, Alice, Bruno. */
const countExpiringAlerts = order =>
  Promise.all(
    [fixture.preparer, alice, bruno].map(async ({ id }) => {
      const kinds = await fixture.listAlertKinds(id, order.id);
      return kinds.filter(kind => kind === 'expiring').length;
    }),
  );

test.each([
  ['2030-03-31', '2030-03-30T22:00:00Z', '2030-03-31T22:00:00Z'],
  ['2030-10-27', '2030-10-26T23:00:00Z', '2030-10-27T23:00:00Z'],
])(
  'on the daylight-saving day %s in Paris, alerts at %s and expires at %s',
  async (executionDate, alertTime, expiryTime) => {
    const order = await fixture.createOrder({ executionDate });

    await runJobAt(Date.parse(alertTime) - 1);
    expect(await countExpiringAlerts(order)).toEqual([0, 0, 0]);
    await runJobAt(alertTime);
    expect(await countExpiringAlerts(order)).toEqual([1, 1, 0]);
    await runJobAt(Date.parse(expiryTime) - 1);
    expect(await getStatus(order)).toBe('pending');
    await runJobAt(expiryTime);
    expect(await getStatus(order)).toBe('expired');
    expect(await countExpiringAlerts(order)).toEqual([1, 1, 0]);
  },
);

test("expires each organisation's orders in its own time zone", async () => {
  const honolulu = await createOrderFixture(server, { timeZone: 'Pacific/Honolulu' });
  await honolulu.putCircuit([[1, (await honolulu.createApprover()).id]]);
  const [parisOrder, honoluluOrder] = await Promise.all([
    fixture.createOrder(),
    honolulu.createOrder(),
  ]);

  await runJobAt('2030-03-21T09:00:00Z');
  expect(await getStatus(parisOrder)).toBe('expired');
  expect((await honolulu.getOrder(honoluluOrder.id)).status).toBe('pending');
  await runJobAt('2030-03-21T10:00:00Z');
  expect((await honolulu.getOrder(honoluluOrder.id)).status).toBe('expired');
});

test('sends expiring once per revision to the preparer and to each signer once eligible', async () => {
  const order = await fixture.createOrder();
  await runJobAt('2030-03-20T08:00:00Z');

  await sendApproval(alice, order);
  await runJobAt('2030-03-20T09:00:00Z');
  expect(await countExpiringAlerts(order)).toEqual([1, 1, 1]);

  await fixture.editOrder(order, { reference: 'Corrected' });
  await runJobAt('2030-03-20T10:00:00Z');
  expect(await countExpiringAlerts(order)).toEqual([2, 2, 1]);
});

test('keeps a decision that commits between the query of the job and its transaction', async () => {
  const order = await fixture.createOrder({ executionDate: '2030-03-14' });
  const runTransaction = jest.spyOn(server.firestore, 'runTransaction');
  runTransaction.mockImplementationOnce(async (...parameters) => {
    runTransaction.mockRestore();
    await sendRejection(alice, order);
    return server.firestore.runTransaction(...parameters);
  });

  await runJobAt(order.expiresAt);

  expect(await getStatus(order)).toBe('rejected');
});

test('a final approval in parallel with the job leaves one outcome', async () => {
  const { body: order } = await sendApproval(
    alice,
    await fixture.createOrder({ executionDate: '2030-03-14' }),
  );

  const [outcome] = await Promise.all([
    getOutcome(sendApproval(bruno, order)),
    runJobAt(order.expiresAt),
  ]);

  const { status, signatures } = await fixture.getOrder(order.id);
  expect([
    ['200', 'approved', 2],
    ['409 conflict', 'expired', 1],
  ]).toContainEqual([outcome, status, signatures.length]);
  expect(await fixture.listAuditEvents(order.id)).toHaveLength(3);
});

test('expires a backlog of 1,200 orders, and a second run changes nothing', async () => {
  const order = await fixture.createOrder({ executionDate: '2030-03-13' });
  await fixture.copyOrder(order.id, 1199);
  const expiredOrders = getOrders(server.firestore, fixture.orgId).where('status', '==', 'expired');
  const readCounts = () =>
    Promise.all(
      [expiredOrders, getAuditEvents(server.firestore)].map(
        async query => (await query.count().get()).data().count,
      ),
    );
  const expectedCounts = (await readCounts()).map(count => count + 1200);

  await runJobAt(order.expiresAt);
  expect(await readCounts()).toEqual(expectedCounts);
  await runJobAt(order.expiresAt);
  expect(await readCounts()).toEqual(expectedCounts);
}, 120_000);
