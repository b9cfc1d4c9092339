import type { OrderSummary } from '@paraphe/schema';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GUTTER, ITEM_GAP } from '../../../constants/layout';
import { useLocale } from '../../../hooks/useLocale';
import { formatAmount } from '../../../utils/formatAmount';
import { isSelectable } from '../../../utils/orderSelection';
import { Card } from '../../common/Card';
import { CheckMark } from '../../common/CheckMark';
import { Touchable } from '../../common/Touchable';
import { OrderRowContent } from './OrderRowContent';

interface Props {
  order: OrderSummary;
  currentDate: string;
  isSelected: boolean;
  /** Present on To sign only. */
  onToggle?(order: OrderSummary): void;
  onOpen(orderId: string): void;
}

export const OrderRow = memo(function OrderRow(props: Props): ReactElement {
  const { order, currentDate, isSelected, onToggle, onOpen } = props;
  const { t } = useTranslation('orders');
  const amount = formatAmount(order, useLocale());
  return (
    <Card style={styles.card}>
      {onToggle && (
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          aria-label={t('selection.select', { name: order.beneficiaryName, amount })}
          // Stays pressable for a critical warning, so that the list can say why it is left out.
          onPress={() => onToggle(order)}
          style={styles.checkbox}
        >
          <CheckMark isChecked={isSelected} isDisabled={!isSelectable(order)} />
        </Touchable>
      )}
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
  checkbox: { justifyContent: 'flex-start', paddingTop: 13, paddingLeft: GUTTER, paddingRight: 12 },
  content: { flex: 1, gap: 3, padding: GUTTER },
  contentBesideCheckbox: { paddingLeft: 0 },
});
