import { sumByCurrency, type OrderSummary } from '@paraphe/schema';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOffline } from '../../../store/selectors';
import type { TabScreenProps } from '../../../types/navigation';
import { AmountText } from '../../common/AmountText';
import { AppText, Caption } from '../../common/AppText';
import { BottomBar } from '../../common/BottomBar';
import { Button } from '../../common/Button';
import { SplitRow } from '../../common/SplitRow';
import { Row } from '../../common/Stack';

interface Props {
  orders: readonly OrderSummary[];
  onReview(): void;
}

/** Takes the tab bar's place while it is mounted. */
export function SelectionBar({ orders, onReview }: Props): ReactElement {
  const { t } = useTranslation('orders', { keyPrefix: 'selection' });
  const isOffline = useAppSelector(selectIsOffline);
  const navigation = useNavigation<TabScreenProps<'Approvals'>['navigation']>();

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation]);

  return (
    <BottomBar>
      {isOffline && <Caption align="center">{t('offline')}</Caption>}
      <SplitRow
        start={
          <>
            <AppText variant="bodyStrong">{t('count', { count: orders.length })}</AppText>
            <Row wrap style={styles.totals}>
              {sumByCurrency(orders).map(total => (
                <AmountText
                  key={total.currency}
                  money={total}
                  variant="monoSmall"
                  color="secondaryText"
                  align={undefined}
                  style={styles.total}
                />
              ))}
            </Row>
          </>
        }
        end={<Button label={t('review')} isDisabled={isOffline} onPress={onReview} />}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  totals: { columnGap: 20, rowGap: 2 },
  total: { maxWidth: '100%' },
});
