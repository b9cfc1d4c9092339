import { randomUUID } from 'node:crypto';
import { orderDetailSchema } from '@paraphe/schema';
import { PERSONAL_CODE, WRONG_CODE } from '../testing/factories';
import { getOutcome } from '../testing/responses';
import { setUpTestServer } from '../testing/setUpTestServer';
import { createOrderFixture } from './testing/createOrderFixture';
import { sendApproval, sendRejection } from './testing/decisionRequests';
import { buildSnapshot, GERMAN_IBAN } from './testing/ruleFixtures';

const server = setUpTestServer();
let fixture, alice, bruno, chloe;

beforeAll(async () => {
  fixture = await createOrderFixture(server);
  [alice, bruno, chloe] = await Promise.all(
    ['Alice', 'Bruno', 'Chloé'].map(fixture.createApprover),
  );
});
beforeEach(() => fixture.putCircuit([[2, alice.id, bruno.id, chloe.id]]));

describe('POST /orders/:id/approve', () => {
  test('keeps a two-signature order pending at 1/2 and approves it at 2/2', async () => {
    const order = await fixture.createOrder();

    const first = await sendApproval(alice, order, {
      authenticationProof: { personalCode: PERSONAL_CODE },
    });
    // The same snapshot: a co-signature that leaves the step open is no conflict.
    const second = await sendApproval(bruno, order);

    expect(first.body).toMatchObject({
      status: 'pending',
      signatureProgress: { signedCount: 1, requiredCount: 2 },
      canSign: false,
      cannotSignReason: 'alreadySigned',
    });
    expect(second.body).toMatchObject({
      status: 'approved',
      steps: [{ status: 'completed', signedCount: 2, awaitedApprovers: [] }],
      signatures: [
        { userName: 'Alice', deviceId: alice.device.id, authenticationMethod: 'personalCode' },
        { userName: 'Bruno', deviceId: bruno.device.id, authenticationMethod: 'biometric' },
      ],
    });
    expect(orderDetailSchema.parse(second.body)).toEqual(second.body);
    expect((await bruno.api.get(`/orders/${order.id}`)).body).toEqual(second.body);
  });

  test('alerts each step when it opens, then the preparer and the earlier signers', async () => {
    await fixture.putCircuit([
      [1, alice.id, chloe.id],
      [1, bruno.id],
    ]);
    const order = await fixture.createOrder();
    expect(await fixture.listAlertKinds(bruno.id, order.id)).toEqual([]);

    await sendApproval(bruno, (await sendApproval(alice, order)).body);

    expect(await fixture.listAlertKinds(alice.id, order.id)).toEqual(['to_sign', 'approved']);
    expect(await fixture.listAlertKinds(bruno.id, order.id)).toEqual(['to_sign']);
    expect(await fixture.listAlertKinds(chloe.id, order.id)).toEqual(['to_sign']);
    expect(await fixture.listAlertKinds(fixture.preparer.id, order.id)).toEqual(['approved']);
  });

  test('returns 401 badCredentials for a wrong personalCode, before looking for the order', async () => {
    const order = await fixture.createOrder();
    const overrides = { authenticationProof: { personalCode: WRONG_CODE } };

    const known = await sendApproval(chloe, order, overrides);
    const unknown = await sendApproval(chloe, { ...order, id: randomUUID() }, overrides);

    expect(known.body).toMatchObject({ code: 'badCredentials', remainingAttempts: 2 });
    expect(unknown.body).toMatchObject({ code: 'badCredentials', remainingAttempts: 1 });
    expect(await fixture.getOrder(order.id)).toEqual(order);
  });

  test('returns 400 when order.id differs from the id in the path', async () => {
    const [order, other] = await Promise.all([fixture.createOrder(), fixture.createOrder()]);

    const { body } = await sendApproval(alice, order, { order: buildSnapshot(other) });

    expect(body).toMatchObject({ code: 'invalidRequest', field: 'order.id' });
  });
});

describe('POST /orders/:id/reject', () => {
  test('rejects at once and alerts the preparer and the earlier signers', async () => {
    const order = await fixture.createOrder();
    await sendApproval(alice, order);

    const { body } = await sendRejection(bruno, order, { reason: ' Wrong supplier ' });

    expect(body).toMatchObject({
      status: 'rejected',
      steps: [{ status: 'rejected', signedCount: 1 }],
      signatures: [{ decision: 'approve' }, { decision: 'reject', reason: 'Wrong supplier' }],
    });
    expect(await fixture.listAlertKinds(fixture.preparer.id, order.id)).toEqual(['rejected']);
    expect(await fixture.listAlertKinds(alice.id, order.id)).toEqual(['to_sign', 'rejected']);
    expect(await fixture.listAlertKinds(bruno.id, order.id)).toEqual(['to_sign']);
  });

  test.each([
    ['missing', undefined],
    ['blank', ' \n '],
    ['1,001 characters long', 'x'.repeat(1001)],
  ])('returns 400 and writes nothing when reason is %s', async (_description, reason) => {
    const order = await fixture.createOrder();

    const { body } = await sendRejection(alice, order, { reason });

    expect(body).toMatchObject({ code: 'invalidRequest', field: 'reason' });
    expect(await fixture.getOrder(order.id)).toEqual(order);
  });
});

describe.each([
  ['order.approved', sendApproval],
  ['order.rejected', sendRejection],
])('guards of %s', (action, sendDecision) => {
  test('returns 200 and writes nothing for a repeated requestId', async () => {
    const order = await fixture.createOrder();
    const requestId = randomUUID();
    const first = await sendDecision(alice, order, { requestId });

    const retry = await sendDecision(alice, order, { requestId });

    expect(retry.body).toEqual(first.body);
    expect(retry.body.signatures).toHaveLength(1);
    const events = await fixture.listAuditEvents(order.id);
    expect(events.filter(event => event.action !== 'order.created')).toMatchObject([
      { action, userId: alice.id, details: { requestId, deviceId: alice.device.id } },
    ]);
  });

  test('returns 403 selfApproval to a preparer who is listed as an approver', async () => {
    const order = await fixture.createOrder({ preparerId: alice.id });

    const { body } = await alice.api.get(`/orders/${order.id}`);

    expect(body).toMatchObject({ canSign: false, cannotSignReason: 'ownOrder' });
    expect(await getOutcome(sendDecision(alice, order))).toBe('403 selfApproval');
    expect(await fixture.listAlertKinds(alice.id, order.id)).toEqual([]);
  });

  test('returns 403 notEligible to a user who has signed this revision', async () => {
    const order = await fixture.createOrder();
    await sendApproval(alice, order);

    expect(await getOutcome(sendDecision(alice, order))).toBe('403 notEligible');
  });

  test('returns 403 notEligible at step 1 to a user who is indispensable at step 2', async () => {
    await fixture.putCircuit([
      [1, alice.id, bruno.id],
      [1, alice.id],
    ]);
    const order = await fixture.createOrder();

    expect(await getOutcome(sendDecision(alice, order))).toBe('403 notEligible');
    const { body: atSecondStep } = await sendApproval(bruno, order);
    expect(await getOutcome(sendDecision(alice, atSecondStep))).toBe('200');
  });

  test.each([{ reference: 'Corrected' }, { amount: '9000' }, { beneficiaryIban: GERMAN_IBAN }])(
    'returns 409 for a snapshot taken before the edit %j',
    async changes => {
      const displayedOrder = await fixture.createOrder();
      const { body: editedOrder } = await fixture.editOrder(displayedOrder, changes);

      expect(await getOutcome(sendDecision(alice, displayedOrder))).toBe('409 conflict');
      expect(await fixture.getOrder(displayedOrder.id)).toEqual(editedOrder);
    },
  );

  test('returns 404 for a draft and for an order that does not list the user', async () => {
    await fixture.putCircuit([[1, bruno.id]]);
    const draft = await fixture.createOrder({ status: 'draft', preparerId: alice.id });
    const unlisted = await fixture.createOrder();

    for (const order of [draft, unlisted]) {
      expect(await getOutcome(sendDecision(alice, order))).toBe('404 notFound');
      expect(await getOutcome(alice.api.get(`/orders/${order.id}`))).toBe('404 notFound');
    }
  });
});
