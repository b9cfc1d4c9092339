import { listCriticalKinds } from '@paraphe/schema';
import { getOrders } from '../orders/orderCollections';
import { createOrderFixture } from '../orders/testing/createOrderFixture';
import { sendApproval, sendRejection } from '../orders/testing/decisionRequests';
import { GERMAN_IBAN, LITHUANIAN_IBAN, NOW } from '../orders/testing/ruleFixtures';
import { countDocumentReads } from '../testing/countDocumentReads';
import { requireSuccess } from '../testing/createTestClient';
import { getOutcome } from '../testing/responses';
import { setUpTestServer } from '../testing/setUpTestServer';

const server = setUpTestServer();
let fixture, alice;

beforeAll(async () => {
  fixture = await createOrderFixture(server);
  alice = await fixture.createApprover();
  await fixture.putCircuit([[1, alice.id]]);
});
beforeEach(async () => {
  server.clock.setTime(NOW.toISOString());
  const { docs } = await getOrders(server.firestore, fixture.orgId).get();
  await docs.reduce((batch, { ref }) => batch.delete(ref), server.firestore.batch()).commit();
});

const listKinds = order => order.warnings.map(({ kind }) => kind);
const submitForKinds = async (values?) => listKinds(await fixture.createOrder(values));

async function createPaidOrder(values?) {
  const order = await fixture.createOrder(values);
  return requireSuccess(
    sendApproval(alice, { ...order, acknowledgedWarnings: listCriticalKinds(order.warnings) }),
  );
}

const GERMAN = { beneficiaryIban: GERMAN_IBAN };
const OTHER_NAME = { beneficiaryName: 'Transports Morvan' };
const RENT = { reference: 'Rent, March' };
const SMALL_PAYMENTS = [{ amount: '90' }, { amount: '100' }, { amount: '9' }];

test.each([
  ['no history', ['newBeneficiary'], [], {}],
  ['a known name and IBAN', [], [{}], {}],
  [
    'a known name in another spelling with a new IBAN',
    ['ibanChanged'],
    [{}],
    { ...GERMAN, beneficiaryName: 'SILICES DE LOIRE S.A.S.' },
  ],
  ['the older of two known IBANs', [], [{}, { ...GERMAN, executionDate: '2030-03-25' }], {}],
  [
    "a known name with another supplier's IBAN",
    ['ibanChanged'],
    [{}, { ...OTHER_NAME, ...GERMAN }],
    GERMAN,
  ],
  ['a new name with a known IBAN', [], [{}], OTHER_NAME],
  ['monthly rent with a new reference', [], [RENT], { reference: 'Rent, April' }],
  ['3 times the largest of 3 payments', [], SMALL_PAYMENTS, { amount: '300' }],
  ['one cent more than that', ['unusualAmount'], SMALL_PAYMENTS, { amount: '300.01' }],
  ['a large amount in another currency', [], SMALL_PAYMENTS, { amount: '900', currency: 'USD' }],
])('%s gives warnings %j', async (_description, expectedKinds, payments, values) => {
  for (const payment of payments) await createPaidOrder(payment);

  expect(await submitForKinds(values)).toEqual(expectedKinds);
});

test.each([
  ['draft', ['newBeneficiary'], order => fixture.editOrder(order, { status: 'draft' })],
  ['pending', ['possibleDuplicate', 'newBeneficiary'], () => {}],
  ['rejected', ['newBeneficiary'], order => sendRejection(alice, order)],
  ['expired', ['newBeneficiary'], order => server.clock.setTime(order.expiresAt)],
  ['approved', ['possibleDuplicate'], order => sendApproval(alice, order)],
  [
    'sent',
    ['possibleDuplicate'],
    order => sendApproval(alice, order).then(() => fixture.markSent(order.id)),
  ],
])('an identical %s order gives warnings %j', async (_status, expectedKinds, runTransition) => {
  await runTransition(await fixture.createOrder(RENT));

  expect(await submitForKinds({ ...RENT, executionDate: '2030-04-01' })).toEqual(expectedKinds);
});

test('a rejected order leaves its IBAN unknown, and ibanChanged names the last payment', async () => {
  await createPaidOrder({ executionDate: '2030-03-15' });
  await createPaidOrder({ executionDate: '2030-03-14', ...GERMAN });
  await sendRejection(alice, await fixture.createOrder({ beneficiaryIban: LITHUANIAN_IBAN }));

  const { warnings } = await fixture.createOrder({ beneficiaryIban: LITHUANIAN_IBAN });

  expect(warnings).toEqual([
    {
      kind: 'ibanChanged',
      level: 'critical',
      previousMaskedIban: 'FR14 •••• 2606',
      previousPaymentDate: '2030-03-15',
      previousCountry: 'FR',
      currentCountry: 'LT',
    },
  ]);
});

test.each([
  [90, '2030-06-18', [{ kind: 'possibleDuplicate', otherExecutionDate: '2030-03-20' }]],
  [91, '2030-06-19', []],
])(
  '%i days after an identical payment, on %s, gives %j',
  async (_dayCount, date, expectedWarnings) => {
    await createPaidOrder(RENT);
    server.clock.setTime(`${date}T12:00:00Z`);

    const { warnings } = await fixture.createOrder({ ...RENT, executionDate: date });

    expect(warnings).toMatchObject(expectedWarnings);
  },
);

test("another organisation's history is ignored", async () => {
  await createPaidOrder(RENT);
  const otherFixture = await createOrderFixture(server);

  expect(listKinds(await otherFixture.createOrder({ ...RENT, status: 'draft' }))).toEqual([
    'newBeneficiary',
  ]);
});

test('an edit recomputes the warnings and does not compare the order with itself', async () => {
  await createPaidOrder();
  const order = await fixture.createOrder();

  expect(listKinds((await fixture.editOrder(order, { executionDate: '2030-03-21' })).body)).toEqual(
    [],
  );
  expect(listKinds((await fixture.editOrder(order, GERMAN)).body)).toEqual(['ibanChanged']);
});

test('one of two identical orders submitted in parallel gets possibleDuplicate', async () => {
  const kinds = await Promise.all([submitForKinds(RENT), submitForKinds(RENT)]);

  expect(kinds.flat().filter(kind => kind === 'possibleDuplicate')).toHaveLength(1);
});

test('an IBAN last paid 200 orders ago is known, and the documents read do not grow', async () => {
  await createPaidOrder({ executionDate: '2030-03-13' });
  const repeatedPayment = { ...GERMAN, ...RENT };
  const { id } = await createPaidOrder(repeatedPayment);
  const countSubmissionReads = () => countDocumentReads(() => fixture.createOrder(repeatedPayment));
  await fixture.copyOrder(id, 2);
  const expectedReadCount = await countSubmissionReads();

  await fixture.copyOrder(id, 200);

  expect(await countSubmissionReads()).toBe(expectedReadCount);
  expect(await submitForKinds()).toEqual([]);
});

test('an approval must list each critical kind, which the signature and audit event record', async () => {
  await createPaidOrder();
  const order = await fixture.createOrder({
    ...GERMAN,
    beneficiaryVerification: { result: 'noMatch' },
  });
  const acknowledgedWarnings = ['ibanChanged', 'beneficiaryMismatch'];

  const partial = await sendApproval(alice, { ...order, acknowledgedWarnings: ['ibanChanged'] });
  const complete = await sendApproval(alice, { ...order, acknowledgedWarnings });

  expect(await getOutcome(partial)).toBe('422 warningNotAcknowledged');
  expect(complete.body.signatures).toMatchObject([{ acknowledgedWarnings }]);
  expect((await fixture.listAuditEvents(order.id)).at(-1)).toMatchObject({
    action: 'order.approved',
    details: { acknowledgedWarnings },
  });
});

test('a rejection needs no acknowledgement', async () => {
  const order = await fixture.createOrder({ beneficiaryVerification: { result: 'noMatch' } });

  expect((await sendRejection(alice, order)).body.signatures).toMatchObject([
    { acknowledgedWarnings: [] },
  ]);
});
