import { listCriticalKinds, MAX_BATCH_SIZE, type OrderSummary } from '@paraphe/schema';

export interface Selection {
  /** The orders as they were when selected. */
  orders: readonly OrderSummary[];
  /** How many orders the last change left out for a critical warning. */
  excludedCount: number;
  /** The last change left orders out for MAX_BATCH_SIZE. */
  isLimited: boolean;
}

export const EMPTY_SELECTION: Selection = { orders: [], excludedCount: 0, isLimited: false };

/** A critical warning must be acknowledged on Order detail. */
export function isSelectable(order: OrderSummary): boolean {
  return listCriticalKinds(order.warnings).length === 0;
}

/** Returns the selected orders that `queue` still lists at the same revision, in its order. */
export function listSelectedOrders(
  selection: Selection,
  queue: readonly OrderSummary[],
): OrderSummary[] {
  const revisionsById = new Map(selection.orders.map(order => [order.id, order.revision]));
  return queue.filter(order => revisionsById.get(order.id) === order.revision);
}

export function addToSelection(
  selectedOrders: readonly OrderSummary[],
  candidates: readonly OrderSummary[],
): Selection {
  const selectableOrders = candidates.filter(isSelectable);
  const orders = Array.from(new Set([...selectedOrders, ...selectableOrders]));
  return {
    orders: orders.slice(0, MAX_BATCH_SIZE),
    excludedCount: candidates.length - selectableOrders.length,
    isLimited: orders.length > MAX_BATCH_SIZE,
  };
}

export function toggleInSelection(
  selectedOrders: readonly OrderSummary[],
  order: OrderSummary,
): Selection {
  return selectedOrders.includes(order)
    ? { ...EMPTY_SELECTION, orders: selectedOrders.filter(selected => selected !== order) }
    : addToSelection(selectedOrders, [order]);
}
