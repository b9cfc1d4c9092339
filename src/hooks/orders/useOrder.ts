import type { OrderDetail, OrderSummary } from '@paraphe/schema';
import { useGetOrderQuery } from '../../store/api/ordersApi';
import { useAppSelector } from '../../store/hooks';
import { selectLatestOrder } from '../../store/selectors';
import { useQueryOptions, useResource, type Resource } from '../useResource';

interface Order {
  resource: Resource<OrderDetail>;
  /** Available from the list row before any response. */
  order: OrderSummary | undefined;
  /** Absent until the detail of the displayed revision has loaded. */
  detail: OrderDetail | undefined;
}

export function useOrder(orderId: string): Order {
  const resource = useResource(`order/${orderId}`, useGetOrderQuery(orderId, useQueryOptions()));
  const latestOrder = useAppSelector(state => selectLatestOrder(state, orderId));
  const order = resource.isUnavailable ? undefined : latestOrder;
  const detail = resource.data?.revision === order?.revision ? resource.data : undefined;
  return { resource, order, detail };
}
