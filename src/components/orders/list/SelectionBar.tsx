import { sumByCurrency, type OrderSummary } from '@paraphe/schema';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../hooks/useLocale';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOffline } from '../../../store/selectors';
import type { TabScreenProps } from '../../../types/navigation';
import { formatAmountList } from '../../../utils/formatAmount';
import { AppText, Caption } from '../../common/AppText';
import { BottomBar } from '../../common/BottomBar';
import { Button } from '../../common/Button';
import { SplitRow } from '../../common/SplitRow';

interface Props {
  orders: readonly OrderSummary[];
  onReview(): void;
}

/** Takes the tab bar's place while it is mounted. */
export function SelectionBar({ orders, onReview }: Props): ReactElement {
  const { t } = useTranslation('orders', { keyPrefix: 'selection' });
  const totals = formatAmountList(sumByCurrency(orders), useLocale());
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
            <Caption variant="monoSmall">{totals}</Caption>
          </>
        }
        end={<Button label={t('review')} isDisabled={isOffline} onPress={onReview} />}
      />
    </BottomBar>
  );
}
