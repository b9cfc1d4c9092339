import type { Alert } from '@paraphe/schema';
import { useListAlertsInfiniteQuery, useMarkAlertsReadMutation } from '../../store/api/alertsApi';
import { useAppSelector } from '../../store/hooks';
import { selectCanRequest, selectProfile } from '../../store/selectors';
import { usePagedResource, useQueryOptions, type PagedResource } from '../useResource';
import { useToastAction } from '../useToastAction';

interface Alerts {
  resource: PagedResource<Alert[]>;
  unreadCount: number;
  canMarkRead: boolean;
  isMarkingAll: boolean;
  markRead(alert: Alert): void;
  markAllRead(): void;
}

export function useAlerts(): Alerts {
  const resource = usePagedResource(
    'alerts',
    useListAlertsInfiniteQuery(undefined, useQueryOptions()),
  );
  const [markAlertsRead] = useMarkAlertsReadMutation();
  const { isPending, runAction } = useToastAction();
  const canMarkRead = useAppSelector(selectCanRequest);
  return {
    resource,
    unreadCount: useAppSelector(state => selectProfile(state)?.unreadAlertCount ?? 0),
    canMarkRead,
    isMarkingAll: isPending,
    markRead: alert => {
      if (canMarkRead && !alert.read) void markAlertsRead({ ids: [alert.id] });
    },
    markAllRead: () => runAction(() => markAlertsRead({ markAll: true }).unwrap()),
  };
}
