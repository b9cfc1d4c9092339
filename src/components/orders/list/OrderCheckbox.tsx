import type { OrderSummary } from '@paraphe/schema';
import { createContext, memo, useContext, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GUTTER } from '../../../constants/layout';
import { useLocale } from '../../../hooks/useLocale';
import { formatAmount } from '../../../utils/formatAmount';
import { isSelectable } from '../../../utils/orderSelection';
import { CheckMark } from '../../common/CheckMark';
import { Touchable } from '../../common/Touchable';

/** Reaches the checkboxes without rendering the list or its rows. */
export const SelectedOrdersContext = createContext<readonly OrderSummary[]>([]);

interface Props {
  order: OrderSummary;
  onToggle(order: OrderSummary): void;
}

const Checkbox = memo(function Checkbox(props: Props & { isChecked: boolean }): ReactElement {
  const { order, isChecked, onToggle } = props;
  const { t } = useTranslation('orders');
  const locale = useLocale();
  const label = useMemo(
    () =>
      t('selection.select', { name: order.beneficiaryName, amount: formatAmount(order, locale) }),
    [locale, order, t],
  );
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      // Stays pressable for a critical warning, so that the list can say why it is left out.
      onPress={() => onToggle(order)}
      style={styles.checkbox}
    >
      <CheckMark isChecked={isChecked} isDisabled={!isSelectable(order)} />
    </Touchable>
  );
});

export function OrderCheckbox(props: Props): ReactElement {
  return (
    <Checkbox {...props} isChecked={useContext(SelectedOrdersContext).includes(props.order)} />
  );
}

const styles = StyleSheet.create({
  checkbox: { justifyContent: 'flex-start', paddingTop: 13, paddingLeft: GUTTER, paddingRight: 12 },
});
