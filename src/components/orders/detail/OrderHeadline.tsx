import { formatIban, type OrderSummary } from '@paraphe/schema';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { HeadlineAmount } from '../../common/AmountText';
import { AppText, Heading } from '../../common/AppText';
import { Chip } from '../../common/Chip';
import { SplitRow } from '../../common/SplitRow';
import { Row } from '../../common/Stack';
import { OrderStatusChip } from '../OrderStatusChip';

interface Props {
  order: OrderSummary;
  /** Shown opposite the status. */
  progress?: ReactNode;
}

/** The top of an order's card: its status, beneficiary, amount and IBAN. */
export function OrderHeadline({ order, progress }: Props): ReactElement {
  const { t } = useTranslation('orders');
  const isExpiringToday = order.executionDate === useCurrentDate() && order.status === 'pending';
  return (
    <>
      <SplitRow
        start={
          <Row>
            {isExpiringToday ? (
              <Chip tone="warning" label={t('expiresToday')} />
            ) : (
              <OrderStatusChip status={order.status} />
            )}
          </Row>
        }
        end={progress}
      />
      <Heading style={styles.beneficiary}>{order.beneficiaryName}</Heading>
      <HeadlineAmount money={order} />
      <AppText variant="mono">{formatIban(order.beneficiaryIban)}</AppText>
    </>
  );
}

const styles = StyleSheet.create({
  beneficiary: { marginTop: 6 },
});
