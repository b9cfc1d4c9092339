import type { OrderSummary, Warning } from '@paraphe/schema';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWarningFormatter } from '../../../hooks/orders/useWarningFormatter';
import { Caption } from '../../common/AppText';
import { Column } from '../../common/Stack';
import { PaymentLine } from './PaymentLine';

function WarningLine({ warning, currency }: { warning: Warning; currency: string }): ReactElement {
  const { t } = useTranslation('orders');
  const formatWarning = useWarningFormatter();
  return (
    <Caption color={warning.level === 'critical' ? 'error' : 'warning'}>
      {`${t(`warnings.${warning.kind}.title`)}. ${formatWarning(warning, currency)}`}
    </Caption>
  );
}

export const ReviewedOrder = memo(function ReviewedOrder({
  order,
}: {
  order: OrderSummary;
}): ReactElement {
  return (
    <Column gap={4}>
      <PaymentLine order={order} />
      {order.warnings.map(warning => (
        <WarningLine key={warning.kind} warning={warning} currency={order.currency} />
      ))}
    </Column>
  );
});
