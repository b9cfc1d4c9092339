import {
  sumByCurrency,
  type AuthenticationProof,
  type BatchApprovalRequest,
  type BatchApprovalResult,
  type OrderSnapshot,
  type OrderSummary,
  type WarningKind,
} from '@paraphe/schema';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../store/hooks';
import { signApproval } from '../../store/thunks/biometrics';
import { formatAmountList } from '../../utils/formatAmount';
import { createOrderSnapshot } from '../../utils/orderSnapshot';
import { useAsyncAction, type ActionStatus } from '../useAsyncAction';
import { useLocale } from '../useLocale';
import type { Decision } from './useDecision';

/** Frozen when the sheet opens: a refetch changes neither what is shown nor what is signed. */
export interface Confirmation {
  orders: readonly OrderSummary[];
  snapshots: OrderSnapshot[];
  result?: BatchApprovalResult;
}

export interface Approval {
  confirmation: Confirmation | null;
  status: ActionStatus;
  openConfirmation(orders: readonly OrderSummary[], acknowledgedWarnings?: WarningKind[]): void;
  closeConfirmation(): void;
  approveWithCode(personalCode: string): void;
  approveWithBiometrics(): void;
}

/** The sheet stays open on the result that `sendApproval` returns, and closes if there is none. */
export function useApproval(
  { requestId, sendDecision }: Decision,
  sendApproval: (request: BatchApprovalRequest) => Promise<BatchApprovalResult | void>,
): Approval {
  const { t } = useTranslation('orders');
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const { runAction, clearError, ...status } = useAsyncAction();
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const { orders = [], snapshots = [] } = confirmation ?? {};

  async function submitApproval(authenticationProof: AuthenticationProof): Promise<void> {
    let nextConfirmation: Confirmation | null = null;
    const orderIds = orders.map(order => order.id);
    await sendDecision(orderIds, async () => {
      const result = await sendApproval({ requestId, orders: snapshots, authenticationProof });
      if (result) nextConfirmation = { orders, snapshots, result };
    });
    setConfirmation(nextConfirmation);
  }

  return {
    confirmation,
    status,
    openConfirmation: (displayedOrders, acknowledgedWarnings) => {
      clearError();
      setConfirmation({
        orders: displayedOrders,
        snapshots: displayedOrders.map(order => createOrderSnapshot(order, acknowledgedWarnings)),
      });
    },
    closeConfirmation: () => setConfirmation(null),
    approveWithCode: personalCode => runAction(() => submitApproval({ personalCode })),
    approveWithBiometrics: () =>
      runAction(async () => {
        const promptTitle = t('approval.prompt', {
          count: orders.length,
          name: orders[0]?.beneficiaryName,
          totals: formatAmountList(sumByCurrency(orders), locale),
        });
        const signature = await dispatch(signApproval(requestId, snapshots, promptTitle));
        if (signature) await submitApproval({ signature });
      }),
  };
}
