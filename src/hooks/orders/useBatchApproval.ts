import type { OrderSummary } from '@paraphe/schema';
import { useApproveOrdersMutation } from '../../store/api/decisionsApi';
import { useApproval, type Approval } from './useApproval';
import { useDecision, type DecisionFailure } from './useDecision';
import { useOrderSelection, type OrderSelection } from './useOrderSelection';

export interface BatchApproval {
  selection: OrderSelection;
  approval: Approval;
  failure: DecisionFailure | null;
  /** Something is selected or a notice is shown. */
  canCancel: boolean;
  cancelBatch(): void;
}

export function useBatchApproval(queue: readonly OrderSummary[]): BatchApproval {
  const [approveOrders] = useApproveOrdersMutation();
  const selection = useOrderSelection(queue);
  const decision = useDecision();
  const approval = useApproval(decision, async request => {
    const result = await approveOrders(request).unwrap();
    selection.clearSelection();
    return result;
  });
  const { orders, updatedOrders, excludedCount } = selection;
  return {
    selection,
    approval,
    failure: decision.failure,
    canCancel:
      decision.failure !== null || orders.length + updatedOrders.length + excludedCount > 0,
    cancelBatch: () => {
      selection.clearSelection();
      decision.clearFailure();
    },
  };
}
