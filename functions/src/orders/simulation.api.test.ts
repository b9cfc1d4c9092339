import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { setUpTestServer } from '../testing/setUpTestServer';
import { createOrderFixture } from './testing/createOrderFixture';
import {
  APPROVER_COUNT,
  callArbitrary,
  HttpSimulation,
  ORDER_COUNT,
} from './testing/simulation/HttpSimulation';

const SEED = 20_931;
const ROUND_COUNT = 6;
const CALLS_PER_ROUND = 20;

const server = setUpTestServer();

test('concurrent random calls with lost responses, revocations and expiry keep the invariants', async () => {
  server.clock.setTime('2030-03-12T22:59:00Z');
  const fixture = await createOrderFixture(server);
  const approvers = await Promise.all(
    Array.from({ length: APPROVER_COUNT }, () => fixture.createApprover()),
  );
  const approverIds = approvers.map(({ id }) => id);
  await fixture.putCircuit([[2, ...approverIds]]);
  await fixture.putCircuit(
    [
      [1, ...approverIds],
      [1, ...approverIds.slice(2)],
    ],
    { currency: 'USD' },
    randomUUID(),
  );
  const orders = await Promise.all(
    Array.from({ length: ORDER_COUNT }, (_, index) =>
      fixture.createOrder({
        preparerId: approverIds[index] ?? fixture.preparer.id,
        currency: index % 3 === 0 ? 'USD' : 'EUR',
        executionDate: index % 4 === 0 ? '2030-03-12' : '2030-03-13',
      }),
    ),
  );
  const simulation = new HttpSimulation(server, fixture, approvers, orders);
  const eventsByRound = {
    1: () => simulation.runJobAt('2030-03-12T23:00:00Z'),
    2: () => simulation.revokeDevice(approvers[0]),
    4: () => simulation.revokeDevice(approvers[1]),
  };

  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex++) {
    const calls = fc.sample(callArbitrary, {
      seed: SEED + roundIndex,
      numRuns: CALLS_PER_ROUND,
      unbiased: true,
    });
    await Promise.all([
      ...calls.map(call => simulation.sendCall(call)),
      eventsByRound[roundIndex]?.(),
    ]);
    await simulation.assertStoredRecords();
  }
  await Promise.all(
    orders.map((_order, orderIndex) => simulation.sendCall({ type: 'markSent', orderIndex })),
  );
  await simulation.assertStoredRecords();

  expect(simulation.coverage).not.toContain('500 internal');
  expect([...simulation.coverage]).toEqual(
    expect.arrayContaining(['approved', 'expired', 'sent', '409 conflict', '401 deviceRevoked']),
  );
}, 180_000);
