import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertRow } from '../../components/alerts/AlertRow';
import { Caption } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScreenList } from '../../components/common/ScreenContent';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SplitRow } from '../../components/common/SplitRow';
import { useAlerts } from '../../hooks/alerts/useAlerts';
import type { TabScreenProps } from '../../types/navigation';

export function AlertsScreen({ navigation }: TabScreenProps<'Alerts'>): ReactElement {
  const { t } = useTranslation('alerts');
  const { resource, unreadCount, canMarkRead, isMarkingAll, markRead, markAllRead } = useAlerts();
  const unreadBar = (
    <SplitRow
      start={<Caption variant="captionStrong">{t('unreadCount', { count: unreadCount })}</Caption>}
      end={
        <Button
          variant="text"
          label={t('markAllRead')}
          isBusy={isMarkingAll}
          onPress={markAllRead}
        />
      }
    />
  );
  return (
    <Screen>
      <ScreenHeader title={t('title')} resource={resource} />
      <ScreenList
        resource={resource}
        items={resource.data}
        nextPageLabel={t('older')}
        header={unreadCount > 0 && canMarkRead ? unreadBar : null}
        emptyState={<EmptyState icon={Bell} title={t('empty.title')} body={t('empty.body')} />}
        renderItem={({ item }) => (
          <AlertRow
            alert={item}
            onPress={() => {
              markRead(item);
              navigation.navigate('OrderDetail', { orderId: item.orderId });
            }}
          />
        )}
      />
    </Screen>
  );
}
