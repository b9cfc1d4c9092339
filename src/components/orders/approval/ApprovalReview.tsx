import type { Account, OrderSummary } from '@paraphe/schema';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWarningFormatter } from '../../../hooks/orders/useWarningFormatter';
import { Caption } from '../../common/AppText';
import { DividedList, Divider } from '../../common/Card';
import { Column } from '../../common/Stack';
import { ApprovalTotals } from './ApprovalTotals';
import { DebitBalances } from './DebitBalances';
import { PaymentLine } from './PaymentLine';

/** Above this count the summary comes first, since it would otherwise be out of view. */
const MAX_SHORT_LIST_LENGTH = 4;

const ReviewedOrder = memo(function ReviewedOrder({
  order,
}: {
  order: OrderSummary;
}): ReactElement {
  const { t } = useTranslation('orders');
  const formatWarning = useWarningFormatter();
  return (
    <Column gap={4}>
      <PaymentLine order={order} />
      {order.warnings.map(warning => (
        <Caption key={warning.kind} color={warning.level === 'critical' ? 'error' : 'warning'}>
          {`${t(`warnings.${warning.kind}.title`)}. ${formatWarning(warning, order.currency)}`}
        </Caption>
      ))}
    </Column>
  );
});

interface Props {
  orders: readonly OrderSummary[];
  debitAccount?: Account;
}

export const ApprovalReview = memo(function ApprovalReview({
  orders,
  debitAccount,
}: Props): ReactElement {
  // The sheet opens with its first rows, and the others follow without blocking it.
  const renderedOrders = useDeferredValue(orders, orders.slice(0, MAX_SHORT_LIST_LENGTH));
  const isLongList = orders.length > MAX_SHORT_LIST_LENGTH;
  const summary = (
    <>
      {orders.length > 1 ? <ApprovalTotals orders={orders} /> : <Divider />}
      <DebitBalances orders={orders} debitAccount={debitAccount} />
      {isLongList && <Divider />}
    </>
  );
  return (
    <>
      {isLongList && summary}
      <DividedList>
        {renderedOrders.map(order => (
          <ReviewedOrder key={order.id} order={order} />
        ))}
      </DividedList>
      {!isLongList && summary}
    </>
  );
});
