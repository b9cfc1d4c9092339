import type { OrderSummary } from '@paraphe/schema';
import { useCallback, useMemo, useState } from 'react';
import {
  addToSelection,
  EMPTY_SELECTION,
  listSelectedOrders,
  toggleInSelection,
  type Selection,
} from '../../utils/orderSelection';

export interface OrderSelection extends Selection {
  /** Selected orders that have since changed revision or left the queue. */
  updatedOrders: OrderSummary[];
  toggleOrder(order: OrderSummary): void;
  selectOrders(orders: readonly OrderSummary[]): void;
  clearSelection(): void;
}

export function useOrderSelection(queue: readonly OrderSummary[]): OrderSelection {
  const [selection, setSelection] = useState(EMPTY_SELECTION);
  const orders = useMemo(() => listSelectedOrders(selection, queue), [selection, queue]);
  const selectedIds = new Set(orders.map(order => order.id));
  return {
    ...selection,
    orders,
    updatedOrders: selection.orders.filter(order => !selectedIds.has(order.id)),
    toggleOrder: useCallback(
      order =>
        setSelection(current => toggleInSelection(listSelectedOrders(current, queue), order)),
      [queue],
    ),
    selectOrders: useCallback(
      candidates =>
        setSelection(current => addToSelection(listSelectedOrders(current, queue), candidates)),
      [queue],
    ),
    clearSelection: () => setSelection(EMPTY_SELECTION),
  };
}
