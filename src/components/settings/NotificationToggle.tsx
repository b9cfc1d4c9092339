import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToastAction } from '../../hooks/useToastAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { setNotificationsEnabled } from '../../store/thunks/settings';
import { ToggleRow } from './ToggleRow';

export function NotificationToggle({ isOffline }: { isOffline: boolean }): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'notifications' });
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(state => state.session.enrolment?.areNotificationsEnabled ?? false);
  const { isPending, runAction } = useToastAction();
  return (
    <ToggleRow
      icon={Bell}
      title={t('label')}
      subtitle={t('description')}
      isOn={isOn}
      isDisabled={isOffline || isPending}
      onToggle={() => runAction(() => dispatch(setNotificationsEnabled(!isOn)))}
    />
  );
}
