import type { AdminOrder, OrderStatus, Page, PageQuery } from '@paraphe/schema';
import { Filter } from 'firebase-admin/firestore';
import type { RequestContext } from '../context';
import { mapPage, readPage } from '../firestore/readPage';
import { readOrganisation } from '../organisations/readOrganisation';
import { getOrders } from './orderCollections';
import { presentOrder } from './presentOrder';

/** The query form of `getStatusAt`. */
function buildStatusFilter(status: OrderStatus, now: Date): Filter {
  const hasStatus = Filter.where('status', '==', status);
  const isPendingWithExpiry = (operator: '>' | '<='): Filter =>
    Filter.and(
      Filter.where('status', '==', 'pending'),
      Filter.where('expiresAt', operator, now.toISOString()),
    );
  if (status === 'pending') return isPendingWithExpiry('>');
  return status === 'expired' ? Filter.or(hasStatus, isPendingWithExpiry('<=')) : hasStatus;
}

/** Lists all orders newest first, or those of one status by descending execution date. */
export async function listAdminOrders(
  { firestore, clock }: RequestContext,
  orgId: string,
  { status, ...pageQuery }: PageQuery & { status?: OrderStatus },
): Promise<Page<AdminOrder>> {
  const now = clock.getCurrentTime();
  const orders = getOrders(firestore, orgId);
  const [page] = await Promise.all([
    readPage(
      status ? orders.where(buildStatusFilter(status, now)) : orders,
      {
        scope: `adminOrders/${orgId}/${status}`,
        sortFields: status ? ['expiresAt', 'createdAt'] : ['createdAt'],
        direction: 'desc',
      },
      pageQuery,
    ),
    readOrganisation(firestore, orgId),
  ]);
  return mapPage(page, order => presentOrder(order, now));
}
