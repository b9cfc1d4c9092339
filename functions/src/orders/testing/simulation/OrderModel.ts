import type { ErrorCode, OrderSnapshot, OrderStatus } from '@paraphe/schema';
import type { StepSpec } from '../ruleFixtures';
import type { OrderTerms } from './commands';

export interface SimulatedDecision {
  userId: string;
  requestId: string;
  decision: 'approve' | 'reject';
  snapshot: OrderSnapshot;
}

/** What the model and the system under test both read. */
export interface Environment {
  hour: number;
  circuits: StepSpec[][];
  inactiveIds: Set<string>;
}

/** The most slots that distinct people can fill, by exhaustive search. */
function countFillableSlots([slot, ...otherSlots]: string[][], takenIds: string[] = []): number {
  if (!slot) return 0;
  let bestCount = 0;
  for (const userId of slot.filter(id => !takenIds.includes(id))) {
    bestCount = Math.max(bestCount, 1 + countFillableSlots(otherSlots, [...takenIds, userId]));
    if (bestCount > otherSlots.length) break;
  }
  return bestCount || countFillableSlots(otherSlots, takenIds);
}

/**
 * The specification of one order, sharing no code with the rules: it keeps a log of decisions and
 * derives the rest. Each operation returns the expected error code, or null.
 */
export class OrderModel {
  terms?: OrderTerms;
  revision = 0;
  /** `<kind>:<userId>` */
  readonly alerts: string[] = [];
  private storedStatus: OrderStatus = 'draft';
  private steps: StepSpec[] = [];
  private readonly decisions: SimulatedDecision[] = [];
  private readonly expiringAlertKeys = new Set<string>();
  /** Who had the order to sign after its latest change. */
  queuedIds: string[] = [];

  constructor(private readonly environment: Environment) {}

  getStatus(hour = this.environment.hour): OrderStatus {
    const isLate = this.terms && Math.floor(hour / 24) > this.terms.executionDay;
    return this.storedStatus === 'pending' && isLate ? 'expired' : this.storedStatus;
  }

  listSigners() {
    return this.decisions
      .filter(
        ({ decision, snapshot }) => decision === 'approve' && snapshot.revision === this.revision,
      )
      .map(({ userId }) => userId);
  }

  getCurrentStep() {
    const stepNumbers = this.steps.flatMap(([required], index) => Array(required).fill(index + 1));
    return stepNumbers[this.listSigners().length] ?? Math.max(this.steps.length, 1);
  }

  listEligibleIds() {
    if (!this.terms || this.getStatus() !== 'pending') return [];
    const excludedIds = [this.terms.preparerId, ...this.listSigners()];
    const [candidateIds = []] = this.listSlots(
      this.steps.slice(this.getCurrentStep() - 1),
      excludedIds,
    );
    const laterSlots = this.listSlots(this.steps.slice(this.getCurrentStep()), excludedIds);
    const fillableCount = countFillableSlots(laterSlots);
    return candidateIds.filter(
      userId => countFillableSlots(laterSlots, [userId]) === fillableCount,
    );
  }

  put(terms: OrderTerms): ErrorCode | null {
    const hasSameSteps = `${this.steps}` === `${this.environment.circuits[getCircuitIndex(terms)]}`;
    const hasSameTerms = JSON.stringify(terms) === JSON.stringify(this.terms);
    return hasSameTerms && (hasSameSteps || this.getStatus() !== 'pending')
      ? null
      : this.edit(terms);
  }

  edit(terms: OrderTerms): ErrorCode | null {
    if (!['draft', 'pending'].includes(this.getStatus())) return 'conflict';
    const isSamePayment =
      terms.amount === this.terms?.amount && terms.beneficiaryIban === this.terms.beneficiaryIban;
    if (this.decisions.length > 0 && !isSamePayment) return 'orderLocked';
    const steps = terms.isDraft ? [] : (this.environment.circuits[getCircuitIndex(terms)] ?? []);
    if (!terms.isDraft && terms.executionDay < Math.floor(this.environment.hour / 24)) {
      return 'executionDatePassed';
    }
    const slots = this.listSlots(steps, [terms.preparerId]);
    if (countFillableSlots(slots) < slots.length) return 'unsatisfiableCircuit';

    this.terms = terms;
    this.steps = steps;
    this.revision += 1;
    this.storedStatus = terms.isDraft ? 'draft' : 'pending';
    this.alertNewlyEligible();
    return null;
  }

  decide(request: SimulatedDecision): ErrorCode | null {
    const { userId, requestId, decision, snapshot } = request;
    const { terms } = this;
    const ownDecisions = this.decisions.filter(earlier => earlier.userId === userId);
    const isListed = this.steps.some(step => step.includes(userId));
    if (!terms || terms.isDraft) return 'notFound';
    if (!isListed && userId !== terms.preparerId && ownDecisions.length === 0) return 'notFound';
    const isRetry = ownDecisions.some(
      earlier =>
        earlier.requestId === requestId &&
        earlier.decision === decision &&
        earlier.snapshot.revision === snapshot.revision,
    );
    if (isRetry) return null;
    if (userId === terms.preparerId) return 'selfApproval';
    const isCurrent =
      snapshot.revision === this.revision &&
      snapshot.currentStep === this.getCurrentStep() &&
      snapshot.amount === terms.amount &&
      snapshot.currency === 'EUR' &&
      snapshot.beneficiaryIban === terms.beneficiaryIban;
    if (this.getStatus() !== 'pending' || !isCurrent) return 'conflict';
    if (!this.listEligibleIds().includes(userId)) return 'notEligible';
    if (
      decision === 'approve' &&
      terms.hasCriticalWarning &&
      !snapshot.acknowledgedWarnings?.length
    ) {
      return 'warningNotAcknowledged';
    }

    const informedIds = [terms.preparerId, ...this.listSigners()];
    this.decisions.push(request);
    const requiredCount = this.listSlots(this.steps, []).length;
    if (decision === 'reject' || this.listSigners().length === requiredCount) {
      this.storedStatus = decision === 'reject' ? 'rejected' : 'approved';
      this.alerts.push(...informedIds.map(id => `${this.storedStatus}:${id}`));
    }
    this.alertNewlyEligible();
    return null;
  }

  markSent(): ErrorCode | null {
    if (!this.terms) return 'notFound';
    if (!['approved', 'sent'].includes(this.storedStatus)) return 'conflict';
    this.storedStatus = 'sent';
    return null;
  }

  runJob() {
    const expiresWithinDay = this.getStatus(this.environment.hour + 24) === 'expired';
    if (!this.terms || this.getStatus() !== 'pending' || !expiresWithinDay) return;
    for (const userId of [this.terms.preparerId, ...this.listEligibleIds()]) {
      const alertKey = `${this.revision}:${userId}`;
      if (!this.expiringAlertKeys.has(alertKey)) this.alerts.push(`expiring:${userId}`);
      this.expiringAlertKeys.add(alertKey);
    }
  }

  syncCircuit(circuitIndex: number) {
    if (!this.terms || this.getStatus() !== 'pending') return;
    if (getCircuitIndex(this.terms) !== circuitIndex) return;
    const listedValues = this.environment.circuits[circuitIndex]?.flat() ?? [];
    this.steps = this.steps.map(([required, ...userIds]) => [
      required,
      ...userIds.filter(id => listedValues.includes(id)),
    ]);
    this.alertNewlyEligible();
  }

  alertNewlyEligible() {
    const eligibleIds = this.listEligibleIds();
    const newIds = eligibleIds.filter(userId => !this.queuedIds.includes(userId));
    this.alerts.push(...newIds.map(userId => `to_sign:${userId}`));
    this.queuedIds = eligibleIds;
  }

  /** One list of candidates for each required approval. */
  private listSlots(steps: StepSpec[], excludedIds: string[]): string[][] {
    const isCandidate = (id: string) =>
      !excludedIds.includes(id) && !this.environment.inactiveIds.has(id);
    return steps.flatMap(([required, ...userIds]) =>
      Array(required).fill(userIds.filter(isCandidate)),
    );
  }
}

function getCircuitIndex({ amount }: OrderTerms) {
  return amount === '1000.01' ? 1 : 0;
}
