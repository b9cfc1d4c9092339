import type { Firestore } from 'firebase-admin/firestore';
import type { SessionCaller } from '../auth/sessionRoute';
import { getOrderReference } from './orderCollections';
import type { OrderAccess, OrderRecord } from './orderRecord';
import { requireVisibleOrder } from './rules/visibility';

/** The organisation comes from the verified session, never from the request. */
export function getApproverAccess(
  { organisation, user }: SessionCaller,
  orderId: string,
): OrderAccess {
  return { orgId: organisation.id, orderId, readerId: user.id };
}

export function getBackOfficeAccess({ orgId, id }: { orgId: string; id: string }): OrderAccess {
  return { orgId, orderId: id, readerId: null };
}

export async function readOrder(firestore: Firestore, access: OrderAccess): Promise<OrderRecord> {
  const snapshot = await getOrderReference(firestore, access).get();
  return requireVisibleOrder(snapshot.data(), access);
}
