import type { CannotSignReason } from '@paraphe/schema';
import type { AlertRequest, OrderRecord, StepRecord } from '../orderRecord';
import { getStatusAt } from './orderStatus';
import { canCompleteSteps, findIndispensableIds, type StepDemand } from './stepMatching';

type SigningState = Pick<OrderRecord, 'preparerId' | 'steps' | 'unavailableApproverIds'>;

export function listRevisionSigners(order: SigningState): string[] {
  return order.steps.flatMap(step => step.signerIds);
}

function getStepDemand(order: SigningState, step: StepRecord): StepDemand {
  const excludedIds = new Set([
    order.preparerId,
    ...order.unavailableApproverIds,
    ...listRevisionSigners(order),
  ]);
  return {
    candidateIds: new Set(step.approverIds.filter(userId => !excludedIds.has(userId))),
    missingCount: step.required - step.signerIds.length,
  };
}

export function isSatisfiable(order: SigningState): boolean {
  return canCompleteSteps(order.steps.map(step => getStepDemand(order, step)));
}

/** Who can still approve `step` without leaving another step impossible. */
export function listAwaitedSigners(order: SigningState, step: StepRecord): string[] {
  const { candidateIds, missingCount } = getStepDemand(order, step);
  if (missingCount === 0) return [];
  const reservedIds = findIndispensableIds(
    order.steps.filter(other => other !== step).map(other => getStepDemand(order, other)),
  );
  return [...candidateIds].filter(userId => !reservedIds.has(userId));
}

/** Who may approve or reject the order until `expiresAt`. */
export function listEligibleSigners(order: OrderRecord): string[] {
  const step = order.steps[order.currentStep - 1];
  return order.status === 'pending' && step ? listAwaitedSigners(order, step) : [];
}

/** Returns null when `userId` may approve or reject. */
export function getCannotSignReason(
  order: OrderRecord,
  userId: string,
  now: Date,
): CannotSignReason | null {
  if (getStatusAt(order, now) !== 'pending') return 'notPending';
  if (listEligibleSigners(order).includes(userId)) return null;
  if (userId === order.preparerId) return 'ownOrder';
  if (listRevisionSigners(order).includes(userId)) return 'alreadySigned';
  const laterSteps = order.steps.slice(order.currentStep);
  return laterSteps.some(step => step.approverIds.includes(userId)) ? 'laterStep' : 'notListed';
}

/** Alerts whoever the change made eligible, and nobody who already had the order to sign. */
export function listToSignAlerts(
  previous: OrderRecord | undefined,
  order: OrderRecord,
): AlertRequest[] {
  const alertedIds = new Set(previous && listEligibleSigners(previous));
  return listEligibleSigners(order)
    .filter(userId => !alertedIds.has(userId))
    .map(userId => ({ userId, kind: 'to_sign' }));
}
