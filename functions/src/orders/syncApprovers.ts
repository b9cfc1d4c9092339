import type { Circuit } from '@paraphe/schema';
import type { RequestContext } from '../context';
import type { UserRecord } from '../firestore/records';
import { getOrders } from './orderCollections';
import { applyApproverAvailability, applyApproverRemoval } from './rules/approverChanges';
import { isAvailableApprover } from './rules/routeOrder';
import { updateMatchingOrders } from './updateMatchingOrders';

/** Removes the approvers that `circuit` no longer lists from its pending orders. */
export function removeUnlistedApprovers(context: RequestContext, circuit: Circuit): Promise<void> {
  const query = getOrders(context.firestore, circuit.orgId)
    .where('status', '==', 'pending')
    .where('circuitId', '==', circuit.id);
  return updateMatchingOrders(context, query, (order, now) =>
    applyApproverRemoval(order, circuit, now),
  );
}

/** Brings the pending orders that list `user` in line with the user's `isActive` and `role`. */
export function syncApproverAvailability(context: RequestContext, user: UserRecord): Promise<void> {
  const field = isAvailableApprover(user) ? 'unavailableApproverIds' : 'participantIds';
  const query = getOrders(context.firestore, user.orgId)
    .where('status', '==', 'pending')
    .where(field, 'array-contains', user.id);
  return updateMatchingOrders(context, query, (order, now) =>
    applyApproverAvailability(order, user, now),
  );
}
