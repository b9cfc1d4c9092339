import type { ListFilter, OrderSummary } from '@paraphe/schema';
import { useDeferredValue, useMemo, useState } from 'react';
import { useGetOrderQueueQuery, useListOrdersInfiniteQuery } from '../../store/api/ordersApi';
import { createOrderSearch } from '../../utils/searchOrders';
import { usePagedResource, useQueryOptions, useResource, type PagedResource } from '../useResource';

const NO_ORDERS: OrderSummary[] = [];

interface OrderList {
  resource: PagedResource<OrderSummary[]>;
  /** The whole To sign queue, whichever list is shown. */
  queue: OrderSummary[];
  visibleOrders: OrderSummary[] | undefined;
  query: string;
  setQuery(query: string): void;
}

export function useOrderList(listFilter: ListFilter): OrderList {
  const isQueue = listFilter === 'toSign';
  const queueResource = useResource(
    'orders/toSign',
    useGetOrderQueueQuery(undefined, useQueryOptions(isQueue)),
  );
  const historyResource = usePagedResource(
    `orders/${listFilter}`,
    useListOrdersInfiniteQuery(listFilter, useQueryOptions(!isQueue)),
  );
  const resource = isQueue ? queueResource : historyResource;

  const queue = queueResource.data ?? NO_ORDERS;
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const searchOrders = useMemo(() => createOrderSearch(queue), [queue]);
  const matches = useMemo(() => searchOrders(deferredQuery), [searchOrders, deferredQuery]);

  const visibleOrders = isQueue ? resource.data && matches : resource.data;
  return { resource, queue, visibleOrders, query, setQuery };
}
