import type { OrderSummary } from '@paraphe/schema';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER, ITEM_GAP } from '../../../constants/layout';
import { Card } from '../../common/Card';
import { Touchable } from '../../common/Touchable';
import { OrderCheckbox } from './OrderCheckbox';
import { OrderRowContent } from './OrderRowContent';

interface Props {
  order: OrderSummary;
  currentDate: string;
  /** Present on To sign only. */
  onToggle?(order: OrderSummary): void;
  onOpen(orderId: string): void;
}

export const OrderRow = memo(function OrderRow(props: Props): ReactElement {
  const { order, currentDate, onToggle, onOpen } = props;
  return (
    <Card style={styles.card}>
      {onToggle && <OrderCheckbox order={order} onToggle={onToggle} />}
      <Touchable
        onPress={() => onOpen(order.id)}
        style={[styles.content, onToggle && styles.contentBesideCheckbox]}
      >
        <OrderRowContent order={order} currentDate={currentDate} hasStatus={!onToggle} />
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0, gap: 0, marginBottom: ITEM_GAP },
  content: { flex: 1, gap: 3, padding: GUTTER },
  contentBesideCheckbox: { paddingLeft: 0 },
});
