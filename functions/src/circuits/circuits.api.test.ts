import { randomUUID } from 'node:crypto';
import { createOrderFixture } from '../orders/testing/createOrderFixture';
import { sendApproval } from '../orders/testing/decisionRequests';
import { buildSteps } from '../orders/testing/ruleFixtures';
import { createTestUser, updateTestUser } from '../testing/factories';
import { getOutcome } from '../testing/responses';
import { setUpTestServer } from '../testing/setUpTestServer';

const server = setUpTestServer();
let fixture;

describe('PUT ORG/circuits/:id', () => {
  let userId, steps;
  beforeEach(async () => {
    fixture = await createOrderFixture(server);
    userId = fixture.preparer.id;
    steps = [[1, userId]];
  });

  test('sorts the steps, drops repeated approverIds and keeps an omitted currency', async () => {
    const values = {
      amountMax: '500',
      steps: buildSteps([
        [1, userId, userId],
        [1, userId],
      ]).reverse(),
    };

    const { body: created } = await fixture.putCircuit([], { ...values, currency: 'usd' });
    const { body: repeated } = await fixture.putCircuit([], values);

    expect(created).toMatchObject({
      amountMax: '500.00',
      currency: 'USD',
      steps: buildSteps([
        [1, userId],
        [1, userId],
      ]),
    });
    expect(repeated).toEqual(created);
    expect(await fixture.listAuditEvents(created.id)).toMatchObject([
      { action: 'circuit.created' },
    ]);
  });

  test('returns 422 circuitOverlap for a shared bound, and 200 one cent above it or in a currency', async () => {
    await fixture.putCircuit(steps, { amountMax: '1000' });
    const putBand = values => getOutcome(fixture.putCircuit(steps, values, randomUUID()));

    expect(await putBand({ amountMin: '1000' })).toBe('422 circuitOverlap');
    expect(await putBand({ amountMin: '1000.01' })).toBe('200');
    expect(await putBand({ currency: 'USD' })).toBe('200');
  });

  test('accepts one of two overlapping circuits sent in parallel', async () => {
    const outcomes = await Promise.all(
      [1, 2].map(() => getOutcome(fixture.putCircuit(steps, {}, randomUUID()))),
    );

    expect(outcomes.sort()).toEqual(['200', '422 circuitOverlap']);
  });

  test('returns 400 naming the invalid field', async () => {
    const [step] = buildSteps(steps);
    const createIds = () => Array.from({ length: 200 }, () => randomUUID());
    const cases = [
      ['amountMin', { amountMin: '-1' }],
      ['amountMin', { amountMin: 'ten' }],
      ['amountMax', { amountMin: '1000', amountMax: '500' }],
      ['steps', { steps: [] }],
      ['steps', { steps: buildSteps([1, 2, 3].map(() => [1, ...createIds()])) }],
      ['steps[0].required', { steps: buildSteps([[2, userId, userId]]) }],
      ['steps[0].order', { steps: [{ ...step, order: 2 }] }],
      ['steps[1].order', { steps: [step, step] }],
    ];

    for (const [field, values] of cases) {
      expect((await fixture.putCircuit(steps, values)).body).toMatchObject({
        code: 'invalidRequest',
        field,
      });
    }
  });

  test("returns 404 when approverIds holds another organisation's user", async () => {
    const otherFixture = await createOrderFixture(server);

    expect(await getOutcome(otherFixture.putCircuit(steps))).toBe('404 notFound');
  });
});

describe('pending orders', () => {
  let alice, bruno, chloe;
  beforeAll(async () => {
    fixture = await createOrderFixture(server);
    [alice, bruno, chloe] = await Promise.all(
      ['Alice', 'Bruno', 'Chloé'].map(fixture.createApprover),
    );
  });
  const canSign = async (approver, order) =>
    (await approver.api.get(`/orders/${order.id}`)).body.canSign;

  test('lose an approver who is removed from the circuit, and keep the signatures given', async () => {
    await fixture.putCircuit([[2, alice.id, bruno.id, chloe.id]]);
    const order = await fixture.createOrder();
    await sendApproval(alice, order);

    await fixture.putCircuit([[1, chloe.id]]);

    expect((await bruno.api.get('/orders')).body.items).toEqual([]);
    expect(await getOutcome(sendApproval(bruno, order))).toBe('404 notFound');
    expect((await alice.api.get(`/orders/${order.id}`)).body).toMatchObject({
      revision: 1,
      steps: [{ approverIds: [chloe.id], required: 2, signedCount: 1 }],
    });
    expect((await sendApproval(chloe, order)).body.status).toBe('approved');
  });

  test('gain an approver who is added to the circuit only at their next PUT', async () => {
    await fixture.putCircuit([[1, alice.id]]);
    const order = await fixture.createOrder();

    await fixture.putCircuit([[1, alice.id, bruno.id]]);

    expect(await fixture.getOrder(order.id)).toEqual(order);
    expect((await fixture.editOrder(order, {})).body.revision).toBe(2);
    expect(await fixture.listAlertKinds(bruno.id, order.id)).toEqual(['to_sign']);
  });

  test.each([{ isActive: false }, { role: 'viewer' }])(
    'reserve the remaining approver for step 2 while the other has %j',
    async changes => {
      const deputy = await createTestUser(server, fixture.orgId, { personalCode: undefined });
      await fixture.putCircuit([
        [1, alice.id, bruno.id],
        [1, alice.id, deputy.id],
      ]);
      const order = await fixture.createOrder();

      await updateTestUser(server, deputy, changes);
      expect(await canSign(alice, order)).toBe(false);
      expect(await getOutcome(fixture.putOrder({ preparerId: alice.id }))).toBe(
        '422 unsatisfiableCircuit',
      );

      await updateTestUser(server, deputy, {});
      expect(await canSign(alice, order)).toBe(true);
    },
  );
});
