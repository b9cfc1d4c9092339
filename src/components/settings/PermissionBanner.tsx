import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { useToastAction } from '../../hooks/useToastAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { requestNotificationPermission } from '../../store/thunks/capabilities';
import { Notice } from '../common/Notice';

export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation('settings', { keyPrefix: 'notifications' });
  const dispatch = useAppDispatch();
  const services = useServices();
  const { runAction } = useToastAction();
  const permission = useAppSelector(state => state.capabilities.notificationPermission);
  if (permission === 'granted') return null;

  // Once the permission is denied, the system shows no second prompt.
  const requestPermission = (): Promise<void> =>
    permission === 'denied'
      ? services.openSystemSettings()
      : dispatch(requestNotificationPermission());
  return (
    <Notice
      isStatic
      tone="warning"
      icon={BellOff}
      title={t('blockedTitle')}
      body={t('blockedBody')}
      action={{ label: t(permission), onPress: () => runAction(requestPermission) }}
    />
  );
}
