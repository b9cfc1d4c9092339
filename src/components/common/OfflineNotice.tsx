import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPhase } from '../../store/slices/sessionSlice';
import { endSession, refreshProfile } from '../../store/thunks/session';
import { Notice } from './Notice';

/** Says why the app is offline, and offers the way back. */
export function OfflineNotice({ body }: { body: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const phase = useAppSelector(selectPhase);
  const isConnected = useAppSelector(state => state.connectivity.isConnected);

  if (!isConnected) {
    return <Notice tone="warning" icon={WifiOff} title={t('offline.title')} body={body} />;
  }
  if (phase === 'readOnly') {
    const action = { label: t('signIn'), onPress: () => dispatch(endSession(null)) };
    return <Notice tone="warning" title={t('offline.readOnly')} body={body} action={action} />;
  }
  return (
    <Notice
      tone="warning"
      icon={WifiOff}
      title={t('offline.unreachable')}
      body={body}
      action={{ label: t('retry'), onPress: () => void dispatch(refreshProfile()) }}
    />
  );
}
