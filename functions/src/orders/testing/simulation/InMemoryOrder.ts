import { addDays } from '@paraphe/schema';
import type { OrderChange, OrderRecord, SignatureRecord } from '../../orderRecord';
import { applyDecision, getSignatureId } from '../../rules/applyDecision';
import { applyEdit, getOrderInput } from '../../rules/applyEdit';
import { applyExpiry } from '../../rules/applyExpiry';
import { applyOrderInput } from '../../rules/applyOrderInput';
import { applySending } from '../../rules/applySending';
import { applyApproverAvailability, applyApproverRemoval } from '../../rules/approverChanges';
import { requireVisibleOrder } from '../../rules/visibility';
import {
  buildCircuit,
  buildDecision,
  buildFacts,
  buildOrderInput,
  getErrorCode,
} from '../ruleFixtures';
import type { OrderTerms } from './commands';
import type { Environment, SimulatedDecision } from './OrderModel';

const START_DATE = '2030-03-12';
const BANDS = [{ amountMax: '1000.00' }, { amountMin: '1000.01' }];

/** Runs the real rules on one order and keeps what their transactions would have committed. */
export class InMemoryOrder {
  order?: OrderRecord;
  signatures: SignatureRecord[] = [];
  alerts: OrderChange['alerts'] = [];
  auditEvents: OrderChange['audit'][] = [];

  constructor(
    private readonly orderId: string,
    private readonly environment: Environment,
  ) {}

  getCurrentTime() {
    return new Date(Date.parse(START_DATE) + this.environment.hour * 3_600_000);
  }

  put({ executionDay, isDraft, hasCriticalWarning, ...terms }: OrderTerms) {
    const input = buildOrderInput({
      ...terms,
      executionDate: addDays(START_DATE, executionDay),
      status: isDraft ? 'draft' : 'pending',
      beneficiaryVerification: { result: hasCriticalWarning ? 'noMatch' : 'match' },
    });
    return this.commit(now => applyOrderInput(this.order, input, this.getFacts(), now));
  }

  attach() {
    return this.update((order, now) =>
      applyEdit(order, getOrderInput(order), this.getFacts(), now),
    );
  }

  decide(request: SimulatedDecision) {
    const decision = buildDecision(request.snapshot, request.userId, request);
    return this.update((order, now) => {
      const signatureId = getSignatureId(decision);
      return applyDecision(
        order,
        decision,
        this.signatures.find(({ id }) => id === signatureId),
        now,
      );
    }, request.userId);
  }

  markSent() {
    return this.update(applySending);
  }

  runJob() {
    this.update(applyExpiry);
  }

  syncCircuit(circuitIndex: number) {
    const circuit = this.getFacts().policy.circuits[circuitIndex];
    if (circuit) this.update((order, now) => applyApproverRemoval(order, circuit, now));
  }

  syncUser(userId: string) {
    const user = this.getFacts().policy.approvers.find(({ id }) => id === userId);
    if (user) this.update((order, now) => applyApproverAvailability(order, user, now));
  }

  private getFacts() {
    const facts = buildFacts([], [...this.environment.inactiveIds]);
    const circuits = this.environment.circuits.map((steps, index) =>
      buildCircuit(steps, { id: `circuit${index}`, ...BANDS[index] }),
    );
    return {
      ...facts,
      key: { ...facts.key, orderId: this.orderId },
      policy: { ...facts.policy, circuits, timeZone: 'UTC' },
    };
  }

  private update(
    applyRule: (order: OrderRecord, now: Date) => OrderChange | null,
    readerId: string | null = null,
  ) {
    const access = { orgId: 'organisation', orderId: this.orderId, readerId };
    return this.commit(now => applyRule(requireVisibleOrder(this.order, access), now));
  }

  private commit(computeChange: (now: Date) => OrderChange | null) {
    return getErrorCode(() => {
      const change = computeChange(this.getCurrentTime());
      if (!change) return;
      this.order = change.order;
      this.signatures = this.signatures.concat(change.signature ?? []);
      this.alerts = this.alerts.concat(change.alerts);
      this.auditEvents = this.auditEvents.concat(change.audit);
    });
  }
}
