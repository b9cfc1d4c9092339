import { orderSummarySchema } from '@paraphe/schema';
import { runHourlyJob } from '../jobs/runHourlyJob';
import { countDocumentReads } from '../testing/countDocumentReads';
import { readAllPages } from '../testing/responses';
import { setUpTestServer } from '../testing/setUpTestServer';
import { createOrderFixture } from './testing/createOrderFixture';
import { sendApproval, sendRejection } from './testing/decisionRequests';

const server = setUpTestServer();
let fixture, alice, bruno, unlisted;

const listReferences = async (client, path) =>
  (await readAllPages(client, `${path}&limit=2`)).flat().map(order => order.reference);
const listTab = (approver, listFilter) =>
  listReferences(approver.api, `/orders?listFilter=${listFilter}`);
const listStatus = status =>
  listReferences(server.admin, `${fixture.path}/orders?status=${status}`);

function createOrder(reference, executionDate = '2030-03-20') {
  server.clock.advance(1000);
  return fixture.createOrder({ reference, executionDate });
}

beforeAll(async () => {
  server.clock.setTime('2030-03-12T22:58:00Z');
  fixture = await createOrderFixture(server);
  [alice, bruno, unlisted] = await Promise.all(
    ['Alice', 'Bruno', 'Chloé'].map(fixture.createApprover),
  );
  await fixture.putCircuit([[2, alice.id, bruno.id]]);

  const rejectedLast = await createOrder('rejected last');
  await createOrder('due in April', '2030-04-15');
  await createOrder('due on 12 March', '2030-03-12');
  await createOrder('due on 13 March', '2030-03-13');
  const followUps = {
    approved: order => sendApproval(bruno, order),
    rejected: order => sendRejection(bruno, order),
    edited: order => fixture.editOrder(order, { executionDate: '2030-03-21' }),
    withdrawn: order => fixture.editOrder(order, { status: 'draft' }),
    'half signed': () => {},
  };
  for (const [reference, runFollowUp] of Object.entries(followUps)) {
    const order = await createOrder(reference);
    await sendApproval(alice, order);
    await runFollowUp(order);
  }
  await sendRejection(alice, rejectedLast);
});
beforeEach(() => server.clock.setTime('2030-03-12T22:59:59.999Z'));

test('toSign holds the orders that the user can sign, by execution date', async () => {
  expect(await listTab(alice, 'toSign')).toEqual([
    'due on 12 March',
    'due on 13 March',
    'edited',
    'due in April',
  ]);
  expect(await listTab(bruno, 'toSign')).toContain('half signed');
});

test('signed holds what the user approved whatever followed, except drafts, newest first', async () => {
  expect(await listTab(alice, 'signed')).toEqual(['half signed', 'edited', 'rejected', 'approved']);
  expect(await listTab(bruno, 'signed')).toEqual(['approved']);
});

test('rejected holds the visible rejected orders, latest rejection first', async () => {
  expect(await listTab(bruno, 'rejected')).toEqual(['rejected last', 'rejected']);
});

test.each(['toSign', 'signed', 'rejected'])(
  '%s is empty for an unlisted approver',
  async listFilter => {
    expect(await listTab(unlisted, listFilter)).toEqual([]);
  },
);

test('a row has exactly the summary fields, and the detail masks the debit account', async () => {
  const [row] = (await alice.api.get('/orders')).body.items;
  const { body: detail } = await alice.api.get(`/orders/${row.id}`);

  expect(orderSummarySchema.parse(row)).toEqual(row);
  expect(row).toMatchObject({ canSign: true, debitAccountLabel: fixture.account.label });
  expect(detail.debitAccount).toMatchObject({ iban: 'FR14 •••• 2606', bookedBalance: '250000.00' });
});

test('/me counts the orders to sign and those that expire today', async () => {
  expect((await alice.api.get('/me')).body).toMatchObject({
    currentDate: '2030-03-12',
    toSignCount: 4,
    expiringTodayCount: 1,
  });
});

test.each([
  ['/orders?limit=2', 2],
  ['/alerts?limit=2', 2],
  ['/me', 0],
])('GET %s reads at most its %i rows plus 10 documents', async (path, rowCount) => {
  expect(await countDocumentReads(() => alice.api.get(path))).toBeLessThanOrEqual(rowCount + 10);
});

test('the back office lists every order newest first, or one status', async () => {
  const references = await listReferences(server.admin, `${fixture.path}/orders?`);

  expect([references.length, references[0]]).toEqual([9, 'half signed']);
  expect(await listStatus('draft')).toEqual(['withdrawn']);
  expect(await listStatus('approved')).toEqual(['approved']);
  expect(await listStatus('pending')).toHaveLength(5);
  expect(await listStatus('expired')).toEqual([]);
});

test.each([
  ['before', () => {}],
  ['after', () => runHourlyJob(server.context)],
])(
  'lists and counts show an order as expired at expiresAt, %s the job',
  async (_description, runJob) => {
    server.clock.advance(1);
    await runJob();

    expect(await listTab(alice, 'toSign')).toEqual(['due on 13 March', 'edited', 'due in April']);
    expect(await listStatus('pending')).toHaveLength(4);
    expect(
      (await server.admin.get(`${fixture.path}/orders?status=expired`)).body.items,
    ).toMatchObject([{ reference: 'due on 12 March', status: 'expired' }]);
    expect((await alice.api.get('/me')).body).toMatchObject({
      currentDate: '2030-03-13',
      toSignCount: 3,
      expiringTodayCount: 1,
    });
  },
);
