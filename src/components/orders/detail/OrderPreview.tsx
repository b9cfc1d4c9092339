import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GUTTER } from '../../../constants/layout';
import { useAppSelector } from '../../../store/hooks';
import { selectLatestOrder } from '../../../store/selectors';
import { Card } from '../../common/Card';
import { Screen } from '../../common/Screen';
import { TitleBar } from '../../common/TitleBar';
import { OrderHeadline } from './OrderHeadline';

interface Props {
  orderId: string;
  onBack(): void;
}

/** The first frame of Order detail. Each element has the position that the full screen gives it. */
export function OrderPreview({ orderId, onBack }: Props): ReactElement {
  const { t } = useTranslation('orders');
  const order = useAppSelector(state => selectLatestOrder(state, orderId));
  return (
    <Screen>
      <TitleBar title={t('detail.title')} onBack={onBack} />
      {order && (
        <Card style={styles.card}>
          <OrderHeadline order={order} />
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: GUTTER },
});
