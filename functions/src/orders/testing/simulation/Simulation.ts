import assert from 'node:assert';
import type { ErrorCode, OrderSnapshot } from '@paraphe/schema';
import { listEligibleSigners, listRevisionSigners } from '../../rules/eligibility';
import { getStatusAt } from '../../rules/orderStatus';
import { buildSnapshot, type StepSpec } from '../ruleFixtures';
import type { Command } from './commands';
import { InMemoryOrder } from './InMemoryOrder';
import { assertInvariants, type OrderLedger } from './invariants';
import { OrderModel, type Environment, type SimulatedDecision } from './OrderModel';

interface SimulatedOrder {
  model: OrderModel;
  system: InMemoryOrder;
  /** What a screen that has not been refreshed still shows. */
  displayedOrder?: OrderSnapshot;
  checkedLedger?: OrderLedger;
  checkedQueuedIds?: string[];
}

/** Applies each command to the model and to the real rules, and asserts that they agree. */
export class Simulation {
  /** The statuses, refusals and notable events that this run reached. */
  readonly coverage = new Set<string>();
  private readonly environment: Environment;
  private readonly orders = new Map<string, SimulatedOrder>();
  private readonly requests: SimulatedDecision[] = [];

  constructor(circuits: StepSpec[][]) {
    this.environment = { hour: 0, circuits: [...circuits], inactiveIds: new Set() };
  }

  runCommand(command: Command) {
    if (command.type === 'decide') this.sendDecisions(command);
    else if (command.type === 'retry') this.retryDecision(command);
    else if ('orderId' in command) this.runOrderCommand(command);
    else this.runEnvironmentCommand(command);
    this.orders.forEach(order => this.assertState(order));
  }

  private getOrder(orderId: string) {
    const order = this.orders.get(orderId) ?? {
      model: new OrderModel(this.environment),
      system: new InMemoryOrder(orderId, this.environment),
    };
    this.orders.set(orderId, order);
    return order;
  }

  private runOrderCommand(command: Extract<Command, { orderId: string }>) {
    const order = this.getOrder(command.orderId);
    const { model, system } = order;
    if (command.type === 'put') {
      const edits = command.editedTerms.map(name => [name, command.terms[name]]);
      const terms = { ...(model.terms ?? command.terms), ...Object.fromEntries(edits) };
      this.assertOutcome(system.put(terms), model.put(terms));
      order.displayedOrder ??= system.order;
    } else if (command.type === 'attach') {
      this.assertOutcome(system.attach(), model.terms ? model.edit(model.terms) : 'notFound');
    } else if (command.type === 'markSent') {
      this.assertOutcome(system.markSent(), model.markSent());
    } else {
      order.displayedOrder = system.order;
    }
  }

  private runEnvironmentCommand(command: Command) {
    const { environment } = this;
    if (command.type === 'advanceClock') environment.hour += command.hourCount;
    if (command.type === 'saveCircuit') environment.circuits[command.circuitIndex] = command.steps;
    if (command.type === 'toggleUser' && !environment.inactiveIds.delete(command.userId)) {
      environment.inactiveIds.add(command.userId);
    }
    for (const { model, system } of this.orders.values()) {
      if (command.type === 'runJob') {
        system.runJob();
        model.runJob();
      } else if (command.type === 'saveCircuit') {
        system.syncCircuit(command.circuitIndex);
        model.syncCircuit(command.circuitIndex);
      } else if (command.type === 'toggleUser') {
        system.syncUser(command.userId);
        model.alertNewlyEligible();
      }
    }
  }

  private sendDecisions(command: Extract<Command, { type: 'decide' }>) {
    const requestId = `request${this.requests.length}`;
    for (const orderId of command.orderIds) {
      const { system, displayedOrder } = this.getOrder(orderId);
      const source = command.usesDisplayedSnapshot ? displayedOrder : system.order;
      if (!source) continue;
      const snapshot = buildSnapshot(source, {
        acknowledgedWarnings: command.omitsAcknowledgement ? [] : ['beneficiaryMismatch'],
        ...(command.alteredField && { [command.alteredField]: 'altered' }),
      });
      const decision = command.isRejection ? 'reject' : 'approve';
      const request = { userId: command.userId, requestId, decision, snapshot } as const;
      this.requests.push(request);
      this.sendDecision(request);
    }
  }

  private retryDecision({ requestIndex, isDecisionInverted }: Extract<Command, { type: 'retry' }>) {
    const request = this.requests[requestIndex % this.requests.length];
    if (!request) return;
    const isApproval = (request.decision === 'approve') !== isDecisionInverted;
    this.sendDecision({ ...request, decision: isApproval ? 'approve' : 'reject' });
  }

  private sendDecision(request: SimulatedDecision) {
    const { model, system } = this.getOrder(request.snapshot.id);
    const previousOrder = system.order;
    const errorCode = system.decide(request);
    this.assertOutcome(errorCode, model.decide(request));
    if (!errorCode && system.order === previousOrder) this.coverage.add('retry');
  }

  private assertOutcome(errorCode: ErrorCode | null, expectedErrorCode: ErrorCode | null) {
    assert.equal(errorCode, expectedErrorCode);
    if (errorCode) this.coverage.add(errorCode);
  }

  private assertState(simulated: SimulatedOrder) {
    const { model, system, checkedLedger } = simulated;
    const { order, signatures, alerts, auditEvents } = system;
    if (!order) return;
    const status = getStatusAt(order, system.getCurrentTime());
    assert.equal(status, model.getStatus());
    this.coverage.add(status);
    // Every change of the model replaces queuedIds or adds an alert.
    assert.equal(alerts.length, model.alerts.length);
    if (order === checkedLedger?.order && model.queuedIds === simulated.checkedQueuedIds) return;

    simulated.checkedQueuedIds = model.queuedIds;
    assert.equal(order.revision, model.revision);
    assert.equal(order.currentStep, model.getCurrentStep());
    assert.equal(`${listRevisionSigners(order)}`, `${model.listSigners()}`);
    if (status !== 'expired') assert.equal(`${listEligibleSigners(order)}`, `${model.queuedIds}`);
    const alertKeys = alerts.map(({ kind, userId }) => `${kind}:${userId}`);
    assert.equal(`${alertKeys.sort()}`, `${model.alerts.sort()}`);
    simulated.checkedLedger = { order, signatures, alerts, auditEvents };
    assertInvariants(checkedLedger, simulated.checkedLedger);
    if (signatures.some(({ revision }) => revision < order.revision)) {
      this.coverage.add(status === 'approved' ? 'approvedAfterEdit' : 'editedAfterSignature');
    }
    if (status === 'approved' && order.steps.length > 1)
      this.coverage.add('approvedInSeveralSteps');
  }
}
