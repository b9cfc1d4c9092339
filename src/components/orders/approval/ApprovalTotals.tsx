import { sumByCurrency, type OrderSummary } from '@paraphe/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountText } from '../../common/AmountText';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { SplitRow } from '../../common/SplitRow';

export function ApprovalTotals({ orders }: { orders: readonly OrderSummary[] }): ReactElement {
  const { t } = useTranslation('orders');
  return (
    <Card color="primaryContainer">
      {sumByCurrency(orders).map(total => (
        <SplitRow
          key={total.currency}
          start={<AppText>{t('approval.total', { currency: total.currency })}</AppText>}
          end={<AmountText money={total} />}
        />
      ))}
    </Card>
  );
}
