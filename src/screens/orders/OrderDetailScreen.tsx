import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { ResourceSkeleton } from '../../components/common/ResourceStatus';
import { Screen } from '../../components/common/Screen';
import { ScreenContent } from '../../components/common/ScreenContent';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { OrderView } from '../../components/orders/detail/OrderView';
import { useOrder } from '../../hooks/orders/useOrder';
import { useMarkAlertsReadMutation } from '../../store/api/alertsApi';
import type { StackScreenProps } from '../../types/navigation';

export function OrderDetailScreen(props: StackScreenProps<'OrderDetail'>): ReactElement {
  const { t } = useTranslation('orders', { keyPrefix: 'detail' });
  const { navigation, route } = props;
  const { orderId, alertId } = route.params;
  const { resource, order, detail } = useOrder(orderId);
  const [markAlertsRead] = useMarkAlertsReadMutation();

  // The alert is marked on leaving, so that no request stands between the tap and the signature.
  useEffect(() => {
    if (!alertId) return;
    return navigation.addListener('beforeRemove', () => void markAlertsRead({ ids: [alertId] }));
  }, [alertId, markAlertsRead, navigation]);

  if (order) {
    return (
      <Screen>
        <OrderView
          order={order}
          detail={detail}
          resource={resource}
          onOpenAttachment={attachment => navigation.navigate('AttachmentViewer', { attachment })}
          onBack={navigation.goBack}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        resource={resource.isUnavailable ? undefined : resource}
        onBack={navigation.goBack}
      />
      <ScreenContent>
        <ResourceSkeleton resource={resource} blockHeights={[260, 140, 120]} />
        {resource.isUnavailable && (
          <EmptyState icon={FileX} title={t('unavailableTitle')} body={t('unavailableBody')} />
        )}
      </ScreenContent>
    </Screen>
  );
}
