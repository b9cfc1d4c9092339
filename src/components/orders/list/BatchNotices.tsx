import { MAX_BATCH_SIZE, type OrderSummary } from '@paraphe/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DecisionFailure } from '../../../hooks/orders/useDecision';
import type { Resource } from '../../../hooks/useResource';
import type { Selection } from '../../../utils/orderSelection';
import { Notice } from '../../common/Notice';
import { DecisionFailureNotice } from '../DecisionFailureNotice';

const MAX_LISTED_NAMES = 3;

interface BatchFailureProps {
  failure: DecisionFailure;
  queue: Resource<OrderSummary[]>;
}

export function BatchFailureNotice({ failure, queue }: BatchFailureProps): ReactElement {
  const { t } = useTranslation('orders', { keyPrefix: 'result' });
  const count = queue.data?.filter(order => failure.orderIds.includes(order.id)).length ?? 0;
  const body = count > 0 ? t('remaining', { count }) : t('noneRemaining');
  return (
    <DecisionFailureNotice failure={failure} resource={queue}>
      <Notice tone="warning" title={t('reloadedTitle')} body={body} />
    </DecisionFailureNotice>
  );
}

/** Names the orders that left the selection because they changed. */
export function DeselectionNotice({ orders }: { orders: OrderSummary[] }): ReactElement | null {
  const { t } = useTranslation(['orders', 'errors']);
  if (orders.length === 0) return null;
  const names = orders
    .slice(0, MAX_LISTED_NAMES + 1)
    .map((order, index) => (index < MAX_LISTED_NAMES ? order.beneficiaryName : '…'))
    .join(', ');
  const body = t('selection.deselected', { names });
  return <Notice tone="warning" title={t('errors:conflict')} body={body} />;
}

/** Says how many orders the last selection left out, and why. */
export function ExclusionNotice({ selection }: { selection: Selection }): ReactElement | null {
  const { t } = useTranslation('orders', { keyPrefix: 'selection' });
  const { isLimited, excludedCount: count } = selection;
  const [title, body] = [
    ...(isLimited ? [t('limited', { limit: MAX_BATCH_SIZE })] : []),
    ...(count > 0 ? [t('excluded', { count })] : []),
  ];
  return title ? <Notice tone="warning" title={title} body={body} /> : null;
}
