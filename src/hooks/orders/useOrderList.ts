import type { ListFilter, OrderSummary } from '@paraphe/schema';
import { useGetOrderQueueQuery, useListOrdersInfiniteQuery } from '../../store/api/ordersApi';
import { usePagedResource, useQueryOptions, useResource, type PagedResource } from '../useResource';

const NO_ORDERS: OrderSummary[] = [];

interface OrderList {
  resource: PagedResource<OrderSummary[]>;
  /** The whole To sign queue, whichever list is shown. */
  queue: OrderSummary[];
}

export function useOrderList(listFilter: ListFilter): OrderList {
  const isQueue = listFilter === 'toSign';
  const queue = useResource(
    'orders/toSign',
    useGetOrderQueueQuery(undefined, useQueryOptions(isQueue)),
  );
  const history = usePagedResource(
    `orders/${listFilter}`,
    useListOrdersInfiniteQuery(listFilter, useQueryOptions(!isQueue)),
  );
  return { resource: isQueue ? queue : history, queue: queue.data ?? NO_ORDERS };
}
