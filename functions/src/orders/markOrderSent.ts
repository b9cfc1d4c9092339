import type { RequestContext } from '../context';
import type { OrderAccess, OrderRecord } from './orderRecord';
import { updateOrder } from './orderTransaction';
import { applySending } from './rules/applySending';
import { requireVisibleOrder } from './rules/visibility';

export function markOrderSent(context: RequestContext, access: OrderAccess): Promise<OrderRecord> {
  return updateOrder(context, access, ({ storedOrder, now }) =>
    applySending(requireVisibleOrder(storedOrder, access), now),
  );
}
