import { randomUUID } from 'node:crypto';
import { getOutcome } from '../testing/responses';
import { setUpTestServer } from '../testing/setUpTestServer';
import { createOrderFixture } from './testing/createOrderFixture';
import { sendApproval } from './testing/decisionRequests';

const server = setUpTestServer();
let fixture, approvers;

beforeAll(async () => {
  fixture = await createOrderFixture(server);
  approvers = await Promise.all(Array.from({ length: 10 }, () => fixture.createApprover()));
  const approverIds = approvers.map(approver => approver.id);
  await fixture.putCircuit([[1, ...approverIds]]);
  await fixture.putCircuit([[10, ...approverIds]], { currency: 'USD' }, randomUUID());
});

test('10 parallel approvals of a single-signature order give one signature and nine 409s', async () => {
  const order = await fixture.createOrder();

  const outcomes = await Promise.all(
    approvers.map(approver => getOutcome(sendApproval(approver, order))),
  );

  expect(outcomes.toSorted()).toEqual(['200', ...Array(9).fill('409 conflict')]);
  expect(await fixture.getOrder(order.id)).toMatchObject({
    status: 'approved',
    signatures: [{ userId: approvers[outcomes.indexOf('200')].id }],
  });
  expect(await fixture.listAlertKinds(fixture.preparer.id, order.id)).toEqual(['approved']);
});

test('10 parallel approvals of a ten-signature order all succeed', async () => {
  const order = await fixture.createOrder({ currency: 'USD' });

  const outcomes = await Promise.all(
    approvers.map(approver => getOutcome(sendApproval(approver, order))),
  );

  expect(outcomes).toEqual(Array(10).fill('200'));
  const { status, signatures } = await fixture.getOrder(order.id);
  expect([status, signatures.length]).toEqual(['approved', 10]);
});

test('two parallel requests with one requestId both succeed and leave one signature', async () => {
  const order = await fixture.createOrder();
  const requestId = randomUUID();

  const outcomes = await Promise.all(
    [1, 2].map(() => getOutcome(sendApproval(approvers[0], order, { requestId }))),
  );

  expect(outcomes).toEqual(['200', '200']);
  expect((await fixture.getOrder(order.id)).signatures).toHaveLength(1);
});

test('an approval in parallel with a change of amount lets exactly one of them commit', async () => {
  const order = await fixture.createOrder({ currency: 'USD' });

  const outcomes = await Promise.all(
    [sendApproval(approvers[0], order), fixture.editOrder(order, { amount: '99999.00' })].map(
      getOutcome,
    ),
  );

  const { amount, signatures } = await fixture.getOrder(order.id);
  expect([
    ['200', '409 orderLocked', order.amount, 1],
    ['409 conflict', '200', '99999.00', 0],
  ]).toContainEqual([...outcomes, amount, signatures.length]);
});
