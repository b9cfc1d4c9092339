import {
  listCriticalKinds,
  rejectionRequestSchema,
  type OrderSnapshot,
  type OrderSummary,
  type WarningKind,
} from '@paraphe/schema';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showMessage } from 'react-native-flash-message';
import { useApproveOrderMutation, useRejectOrderMutation } from '../../store/api/decisionsApi';
import { createOrderSnapshot } from '../../utils/orderSnapshot';
import { useApproval, type Approval } from './useApproval';
import { useDecision, type DecisionFailure } from './useDecision';
import { createTextResolver, useTextForm, type TextForm } from './useTextForm';

const reasonResolver = createTextResolver(rejectionRequestSchema.shape.reason);

export interface OrderDecision {
  approval: Approval;
  rejection: TextForm;
  /** The order as it was when the rejection sheet opened. */
  orderToReject: OrderSummary;
  failure: DecisionFailure | null;
  /** The revision changed while the order was on screen. */
  isRevised: boolean;
  acknowledgedKinds: WarningKind[];
  unacknowledgedCount: number;
  toggleAcknowledgement(kind: WarningKind): void;
  startApproval(): void;
  startRejection(): void;
}

export function useOrderDecision(order: OrderSummary): OrderDecision {
  const { t } = useTranslation('orders');
  const [approveOrder] = useApproveOrderMutation();
  const [rejectOrder] = useRejectOrderMutation();
  const decision = useDecision();
  const [reviewedOrder, setReviewedOrder] = useState(order);
  const [kindsByRevision, setKindsByRevision] = useState<Record<number, WarningKind[]>>({});
  const acknowledgedKinds = kindsByRevision[order.revision] ?? [];

  const approval = useApproval(decision, async ({ orders, ...request }) => {
    await approveOrder({ ...request, order: orders[0] as OrderSnapshot }).unwrap();
    showMessage({ type: 'success', message: t('outcome.approve') });
  });

  const rejection = useTextForm(reasonResolver, (reason, clearText) =>
    decision.sendDecision([order.id], async () => {
      const { requestId } = decision;
      await rejectOrder({ requestId, order: createOrderSnapshot(reviewedOrder), reason }).unwrap();
      clearText();
      showMessage({ type: 'success', message: t('outcome.reject') });
    }),
  );

  return {
    approval,
    rejection,
    orderToReject: reviewedOrder,
    failure: decision.failure,
    isRevised: order.revision !== reviewedOrder.revision,
    acknowledgedKinds,
    unacknowledgedCount: listCriticalKinds(order.warnings).filter(
      kind => !acknowledgedKinds.includes(kind),
    ).length,
    toggleAcknowledgement: kind =>
      setKindsByRevision({
        [order.revision]: acknowledgedKinds.includes(kind)
          ? acknowledgedKinds.filter(acknowledgedKind => acknowledgedKind !== kind)
          : [...acknowledgedKinds, kind],
      }),
    startApproval: () => {
      setReviewedOrder(order);
      approval.openConfirmation([order], acknowledgedKinds);
    },
    startRejection: () => {
      setReviewedOrder(order);
      rejection.openForm();
    },
  };
}
