import { randomUUID } from 'node:crypto';
import { adminOrderDetailSchema } from '@paraphe/schema';
import { getOutcome } from '../testing/responses';
import { setUpTestServer } from '../testing/setUpTestServer';
import { createOrderIfAbsent } from './saveOrder';
import { createOrderFixture } from './testing/createOrderFixture';
import { sendApproval } from './testing/decisionRequests';
import { GERMAN_IBAN } from './testing/ruleFixtures';
import { validateOrders } from './validateOrders';

const server = setUpTestServer();
let fixture, alice, bruno;

beforeAll(async () => {
  fixture = await createOrderFixture(server);
  [alice, bruno] = await Promise.all(['Alice', 'Bruno'].map(fixture.createApprover));
  await fixture.putCircuit([[2, alice.id, bruno.id]], { amountMin: '10' });
});

async function expectRefusal(values, expectedError) {
  const id = randomUUID();
  expect((await fixture.putOrder(values, id)).body).toMatchObject(expectedError);
  expect(await getOutcome(server.admin.get(`${fixture.path}/orders/${id}`))).toBe('404 notFound');
  expect(await fixture.listAuditEvents(id)).toEqual([]);
}

describe('PUT ORG/orders/:id', () => {
  test('normalises the input, copies the steps and returns no internal field', async () => {
    const order = await fixture.createOrder({
      beneficiaryIban: 'de89 3704 0044 0532 0130 00',
      amount: '9999999999999999.9',
      currency: 'eur',
    });

    expect(adminOrderDetailSchema.parse(order)).toEqual(order);
    expect(order).toMatchObject({
      beneficiaryIban: GERMAN_IBAN,
      amount: '9999999999999999.90',
      currency: 'EUR',
      preparerName: 'Léa Perrin',
      debitAccount: fixture.account,
      revision: 1,
      expiresAt: '2030-03-20T23:00:00.000Z',
      steps: [{ status: 'current', awaitedApprovers: [{ name: 'Alice' }, { name: 'Bruno' }] }],
    });
  });

  test.each([
    ['amount', '12.345'],
    ['amount', '0'],
    ['amount', 12.5],
    ['beneficiaryIban', 'DE89370400440532013001'],
    ['beneficiaryName', ' '],
    ['executionDate', '2030-02-30'],
    ['status', 'approved'],
  ])('returns 400 and writes nothing for %s %j', (field, value) =>
    expectRefusal({ [field]: value }, { code: 'invalidRequest', field }),
  );

  test('returns 422 and writes nothing for the inputs that validateOrders reports', async () => {
    const refusals = [
      [{ amount: '9.99' }, 'noMatchingCircuit'],
      [{ executionDate: '2030-03-11' }, 'executionDatePassed'],
      [{ preparerId: alice.id }, 'unsatisfiableCircuit'],
    ];
    const inputs = [
      fixture.buildInput(),
      ...refusals.map(([values]) => fixture.buildInput(values)),
    ];

    const errors = await validateOrders(server.context, fixture.orgId, inputs);

    expect(errors.map(error => error?.code)).toEqual([
      undefined,
      ...refusals.map(([, code]) => code),
    ]);
    for (const [values, code] of refusals) await expectRefusal(values, { code });
  });

  test("returns 404 for another organisation's preparerId or debitAccountId", async () => {
    const { preparer, account } = await createOrderFixture(server);

    await expectRefusal({ preparerId: preparer.id }, { code: 'notFound' });
    await expectRefusal({ debitAccountId: account.id }, { code: 'notFound' });
  });

  test('supersedes the signatures on an edit and alerts the signer again', async () => {
    const order = await fixture.createOrder();
    await sendApproval(alice, order);

    const { body: edited } = await fixture.editOrder(order, { executionDate: '2030-04-02' });

    expect(edited).toMatchObject({
      revision: 2,
      expiresAt: '2030-04-02T22:00:00.000Z',
      signatureProgress: { signedCount: 0 },
    });
    expect(await fixture.listAlertKinds(alice.id, order.id)).toEqual(['to_sign', 'to_sign']);
    expect(await fixture.listAlertKinds(bruno.id, order.id)).toEqual(['to_sign']);
    expect((await sendApproval(alice, edited)).body.signatures).toMatchObject([
      { revision: 1, isSuperseded: true },
      { revision: 2, isSuperseded: false },
    ]);
  });

  test('returns 409 orderLocked for a new amount after a signature, also through a draft', async () => {
    const order = await fixture.createOrder();
    await sendApproval(alice, order);

    expect(await getOutcome(fixture.editOrder(order, { amount: '99' }))).toBe('409 orderLocked');
    expect(await getOutcome(fixture.editOrder(order, { status: 'draft' }))).toBe('200');
    expect(await getOutcome(fixture.editOrder(order, { amount: '99' }))).toBe('409 orderLocked');
  });

  test('writes nothing for an identical body while pending, approved and sent', async () => {
    const order = await fixture.createOrder({ beneficiaryVerification: { result: 'match' } });
    const transitions = [
      () => sendApproval(alice, order),
      () => sendApproval(bruno, order),
      () => fixture.markSent(order.id),
    ];

    for (const runTransition of transitions) {
      await runTransition();
      const storedOrder = await fixture.getOrder(order.id);
      expect((await fixture.editOrder(order, {})).body).toEqual(storedOrder);
      expect((await fixture.putOrder(order, order.id)).body).toEqual(storedOrder);
    }
    expect(await fixture.listAuditEvents(order.id)).toHaveLength(4);
  });
});

test('createOrderIfAbsent leaves an edited order unchanged', async () => {
  const key = { orgId: fixture.orgId, orderId: randomUUID() };
  const input = fixture.buildInput();
  expect(await createOrderIfAbsent(server.context, key, input)).toMatchObject({ isCreated: true });
  const { body: edited } = await fixture.putOrder({ reference: 'Corrected' }, key.orderId);

  expect(await createOrderIfAbsent(server.context, key, input)).toMatchObject({ isCreated: false });
  expect(await fixture.getOrder(key.orderId)).toEqual(edited);
});

test('POST mark-sent returns 409 while pending, then moves approved to sent once', async () => {
  const order = await fixture.createOrder();
  await sendApproval(alice, order);
  expect(await getOutcome(fixture.markSent(order.id))).toBe('409 conflict');
  await sendApproval(bruno, order);

  expect((await fixture.markSent(order.id)).body.status).toBe('sent');
  expect((await fixture.markSent(order.id)).body.status).toBe('sent');

  const events = await fixture.listAuditEvents(order.id);
  expect(events.filter(event => event.action === 'order.sent')).toHaveLength(1);
});
