import { listApproverIds, type Circuit } from '@paraphe/schema';
import type { OrderChange, OrderRecord } from '../orderRecord';
import { listToSignAlerts } from './eligibility';
import { getStatusAt } from './orderStatus';
import { isAvailableApprover, type Approver } from './routeOrder';

/** Removes the approvers that `circuit` no longer lists. The revision and its signatures stand. */
export function applyApproverRemoval(
  previous: OrderRecord,
  circuit: Circuit,
  now: Date,
): OrderChange | null {
  if (previous.circuitId !== circuit.id || getStatusAt(previous, now) !== 'pending') return null;
  const retainedIds = new Set(listApproverIds(circuit));
  const removedIds = listApproverIds(previous).filter(userId => !retainedIds.has(userId));
  if (removedIds.length === 0) return null;

  const steps = previous.steps.map(step => ({
    ...step,
    approverIds: step.approverIds.filter(userId => retainedIds.has(userId)),
  }));
  const order = { ...previous, steps };
  return {
    order,
    alerts: listToSignAlerts(previous, order),
    audit: { action: 'order.approversRemoved', details: { removedIds } },
  };
}

/** Follows a listed user's `isActive` and `role`, which decide who is indispensable to a step. */
export function applyApproverAvailability(
  previous: OrderRecord,
  user: Approver,
  now: Date,
): OrderChange | null {
  const isAvailable = isAvailableApprover(user);
  const wasAvailable = !previous.unavailableApproverIds.includes(user.id);
  if (isAvailable === wasAvailable || getStatusAt(previous, now) !== 'pending') return null;
  if (!listApproverIds(previous).includes(user.id)) return null;

  const otherIds = previous.unavailableApproverIds.filter(userId => userId !== user.id);
  const order = {
    ...previous,
    unavailableApproverIds: isAvailable ? otherIds : [...otherIds, user.id],
  };
  return {
    order,
    alerts: listToSignAlerts(previous, order),
    audit: {
      action: 'order.approverAvailabilityChanged',
      details: { approverId: user.id, isAvailable },
    },
  };
}
