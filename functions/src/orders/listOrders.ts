import { type ListFilter, type OrderSummary, type Page, type PageQuery } from '@paraphe/schema';
import type { Firestore, Query } from 'firebase-admin/firestore';
import type { RequestContext } from '../context';
import { mapPage, readPage } from '../firestore/readPage';
import type { UserRecord } from '../firestore/records';
import { getOrders } from './orderCollections';
import type { OrderRecord } from './orderRecord';
import { presentEligibility, presentOrder } from './presentOrder';

const SOONEST_FIRST = { sortFields: ['expiresAt', 'createdAt'], direction: 'asc' } as const;
const LATEST_DECISION_FIRST = { sortFields: ['lastDecisionAt'], direction: 'desc' } as const;

export function buildListQuery(
  firestore: Firestore,
  user: UserRecord,
  listFilter: ListFilter,
  now: Date,
): Query<OrderRecord> {
  const orders = getOrders(firestore, user.orgId);
  switch (listFilter) {
    case 'toSign':
      return orders
        .where('eligibleSignerIds', 'array-contains', user.id)
        .where('expiresAt', '>', now.toISOString());
    case 'signed':
      return orders.where('visibleSignerIds', 'array-contains', user.id);
    case 'rejected':
      return orders
        .where('participantIds', 'array-contains', user.id)
        .where('status', '==', 'rejected');
  }
}

export async function listOrders(
  { firestore, clock }: RequestContext,
  user: UserRecord,
  { listFilter, ...pageQuery }: PageQuery & { listFilter: ListFilter },
): Promise<Page<OrderSummary>> {
  const now = clock.getCurrentTime();
  const page = await readPage(
    buildListQuery(firestore, user, listFilter, now),
    {
      scope: `orders/${user.id}/${listFilter}`,
      ...(listFilter === 'toSign' ? SOONEST_FIRST : LATEST_DECISION_FIRST),
    },
    pageQuery,
  );
  return mapPage(page, order => ({
    ...presentOrder(order, now),
    ...presentEligibility(order, user.id, now),
  }));
}
