import { formatIban, type OrderSummary } from '@paraphe/schema';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { HeadlineAmount } from '../../common/AmountText';
import { AppText, Heading } from '../../common/AppText';
import { Row } from '../../common/Stack';
import { OrderStatusChip } from '../OrderStatusChip';

interface Props {
  order: OrderSummary;
  /** Shown opposite the status. */
  progress?: ReactNode;
}

/** The top of an order's card: its status, beneficiary, amount and IBAN. */
export function OrderHeadline({ order, progress }: Props): ReactElement {
  const isDueToday = order.executionDate === useCurrentDate();
  return (
    <>
      <Row wrap style={styles.status}>
        <OrderStatusChip status={order.status} isDueToday={isDueToday} />
        {progress}
      </Row>
      <Heading style={styles.beneficiary}>{order.beneficiaryName}</Heading>
      <HeadlineAmount money={order} />
      <AppText variant="mono">{formatIban(order.beneficiaryIban)}</AppText>
    </>
  );
}

const styles = StyleSheet.create({
  status: { justifyContent: 'space-between', rowGap: 2 },
  beneficiary: { marginTop: 6 },
});
