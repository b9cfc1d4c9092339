import { decisionsApi } from '../api/decisionsApi';
import { entryCached, ordersDecided } from '../slices/cacheSlice';
import type { StartListening } from '../types';

const { approveOrder, approveOrders, rejectOrder } = decisionsApi.endpoints;

/** Applies the server's answer to a decision to the cached screens. */
export function addDecisionListeners(startListening: StartListening): void {
  for (const endpoint of [approveOrder, rejectOrder]) {
    startListening({
      matcher: endpoint.matchFulfilled as typeof approveOrder.matchFulfilled,
      effect: ({ payload: order }, { dispatch, getState }) => {
        // The user signed out while the request was in flight.
        if (!getState().session.hasWorkspace) return;
        dispatch(entryCached(`order/${order.id}`, { data: order, loadedAt: Date.now() }));
        dispatch(ordersDecided([order.id]));
      },
    });
  }

  startListening({
    matcher: approveOrders.matchFulfilled,
    effect: ({ payload }, { dispatch }) => {
      dispatch(ordersDecided(payload.approvedIds));
    },
  });
}
