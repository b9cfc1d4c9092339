import { MAX_BATCH_SIZE, type OrderSummary } from '@paraphe/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BatchApproval } from '../../../hooks/orders/useBatchApproval';
import type { Resource } from '../../../hooks/useResource';
import { Notice } from '../../common/Notice';
import { DecisionFailureNotice } from '../DecisionFailureNotice';

const MAX_LISTED_NAMES = 3;

interface Props {
  batch: BatchApproval;
  queue: Resource<OrderSummary[]>;
}

/** Says why a batch failed, or which orders are not in the selection and why. */
export function BatchNotice({ batch: { failure, selection }, queue }: Props): ReactElement | null {
  const { t } = useTranslation(['orders', 'errors']);

  if (failure) {
    const count = queue.data?.filter(order => failure.orderIds.includes(order.id)).length ?? 0;
    const body = count > 0 ? t('result.remaining', { count }) : t('result.noneRemaining');
    return (
      <DecisionFailureNotice failure={failure} resource={queue}>
        <Notice tone="warning" title={t('result.reloadedTitle')} body={body} />
      </DecisionFailureNotice>
    );
  }

  if (selection.updatedOrders.length > 0) {
    const names = selection.updatedOrders
      .map((order, index) => (index < MAX_LISTED_NAMES ? order.beneficiaryName : '…'))
      .slice(0, MAX_LISTED_NAMES + 1)
      .join(', ');
    const body = t('selection.deselected', { names });
    return <Notice tone="warning" title={t('errors:conflict')} body={body} />;
  }

  const [title, body] = [
    ...(selection.isLimited ? [t('selection.limited', { limit: MAX_BATCH_SIZE })] : []),
    ...(selection.excludedCount > 0
      ? [t('selection.excluded', { count: selection.excludedCount })]
      : []),
  ];
  return title ? <Notice tone="warning" title={title} body={body} /> : null;
}
