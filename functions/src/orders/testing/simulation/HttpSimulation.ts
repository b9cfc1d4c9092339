import { randomUUID } from 'node:crypto';
import type { AdminOrderDetail } from '@paraphe/schema';
import fc from 'fast-check';
import { runHourlyJob } from '../../../jobs/runHourlyJob';
import { requireSuccess } from '../../../testing/createTestClient';
import { getOutcome } from '../../../testing/responses';
import type { TestServer } from '../../../testing/startTestServer';
import type { OrderFixture } from '../createOrderFixture';
import { sendApproval, sendBatchApproval, sendRejection } from '../decisionRequests';
import { assertInvariants, type OrderLedger } from './invariants';

export const APPROVER_COUNT = 5;
export const ORDER_COUNT = 16;

const orderIndex = fc.nat(ORDER_COUNT - 1);
const CALL_WEIGHTS = { approve: 10, batch: 4, reject: 1, edit: 2, markSent: 3 };

export const callArbitrary = fc.record({
  type: fc.oneof(
    ...Object.entries(CALL_WEIGHTS).map(([type, weight]) => ({
      weight,
      arbitrary: fc.constant(type),
    })),
  ),
  approverIndex: fc.nat(APPROVER_COUNT - 1),
  orderIndex,
  batchIndexes: fc.uniqueArray(orderIndex, { minLength: 2, maxLength: 3 }),
  isResponseLost: fc.boolean(),
});
type Call = typeof callArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Approver = Awaited<ReturnType<OrderFixture['createApprover']>>;

/**
 * Sends calls through HTTP. Their interleaving is up to the emulator, so no model predicts each
 * outcome: the stored records must keep the invariants and agree with what clients were told.
 */
export class HttpSimulation {
  /** The response outcomes and order statuses that occurred. */
  readonly coverage = new Set<string>();
  /** `<orderId>:<requestId>` of each decision that a response reported as recorded. */
  private readonly confirmedDecisions = new Set<string>();
  private readonly revokedApprovers = new Set<Approver>();
  private readonly ledgers: OrderLedger[] = [];

  constructor(
    private readonly server: TestServer,
    private readonly fixture: OrderFixture,
    private readonly approvers: Approver[],
    private orders: AdminOrderDetail[],
  ) {}

  async sendCall(call: Call) {
    const order = this.orders[call.orderIndex];
    if (call.type === 'edit') {
      this.coverage.add(
        await getOutcome(this.fixture.editOrder(order, { reference: randomUUID() })),
      );
    } else if (call.type === 'markSent') {
      this.coverage.add(await getOutcome(this.fixture.markSent(order.id)));
    } else {
      const requestId = randomUUID();
      // A client whose response was lost sends the request again and learns only the second result.
      const lostIds = call.isResponseLost ? await this.sendDecision(call, requestId) : [];
      const decidedIds = await this.sendDecision(call, requestId);
      if (!this.revokedApprovers.has(this.approvers[call.approverIndex])) {
        expect(decidedIds).toEqual(expect.arrayContaining(lostIds));
      }
      for (const id of [...lostIds, ...decidedIds])
        this.confirmedDecisions.add(`${id}:${requestId}`);
    }
  }

  async revokeDevice(approver: Approver) {
    this.revokedApprovers.add(approver);
    const path = `${this.fixture.path}/users/${approver.id}/devices/${approver.device.id}/revoke`;
    await requireSuccess(this.server.admin.post(path));
    expect(await getOutcome(sendBatchApproval(approver, this.orders))).toBe('401 deviceRevoked');
  }

  async runJobAt(instant: string) {
    this.server.clock.setTime(instant);
    await runHourlyJob(this.server.context);
  }

  /** Also refreshes the orders from which the next calls take their snapshots. */
  async assertStoredRecords() {
    const { fixture } = this;
    const userIds = [fixture.preparer, ...this.approvers].map(({ id }) => id);
    const alerts = (await Promise.all(userIds.map(fixture.listAlerts))).flat();
    this.orders = await Promise.all(this.orders.map(({ id }) => fixture.getOrder(id)));
    for (const [index, order] of this.orders.entries()) {
      const ledger = {
        order,
        signatures: order.signatures,
        alerts: alerts.filter(alert => alert.orderId === order.id),
        auditEvents: await fixture.listAuditEvents(order.id),
      };
      assertInvariants(this.ledgers[index], ledger);
      this.ledgers[index] = ledger;
      this.coverage.add(order.status);
    }
    const storedDecisions = this.orders
      .flatMap(order => order.signatures)
      .map(({ orderId, requestId }) => `${orderId}:${requestId}`);
    expect(storedDecisions.sort()).toEqual([...this.confirmedDecisions].sort());
  }

  /** Returns the ids of the orders that the response reports as decided. */
  private async sendDecision(call: Call, requestId: string): Promise<string[]> {
    const approver = this.approvers[call.approverIndex];
    const order = this.orders[call.orderIndex];
    const sendSingleDecision = call.type === 'reject' ? sendRejection : sendApproval;
    const response = await (call.type === 'batch'
      ? sendBatchApproval(
          approver,
          call.batchIndexes.map(index => this.orders[index]),
          requestId,
        )
      : sendSingleDecision(approver, order, { requestId }));
    this.coverage.add(await getOutcome(response));
    expect(response.body.failures ?? []).not.toContainEqual(
      expect.objectContaining({ code: 'internal' }),
    );
    return response.status === 200 ? (response.body.approvedIds ?? [order.id]) : [];
  }
}
