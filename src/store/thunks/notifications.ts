import type { PushMessage } from '@paraphe/schema';
import { i18n } from '../../i18n';
import { alertsApi } from '../api/alertsApi';
import { notificationPresented, notificationTapped } from '../slices/notificationsSlice';
import { selectIsSessionOpen } from '../slices/sessionSlice';
import type { AppThunk } from '../types';
import { endSession, refreshProfile } from './session';

/** Presents an alert once, whether it was pushed, polled or both. */
function presentAlert(message: PushMessage): AppThunk {
  return async (dispatch, getState, { notificationPresenter }) => {
    const { session, notifications } = getState();
    if (!session.enrolment?.areNotificationsEnabled) return;
    if (notifications.presentedAlertIds.includes(message.alertId)) return;
    dispatch(notificationPresented(message.alertId));
    if ((await notificationPresenter.getPermission()) !== 'granted') return;
    await notificationPresenter.presentNotification({
      message,
      title: i18n.t(`kinds.${message.kind}`, { ns: 'alerts' }),
      body: i18n.t(`notifications.${message.kind}`, { ns: 'alerts' }),
      channelName: i18n.t('channelName', { ns: 'alerts' }),
    });
  };
}

export function presentAlertsAfter(instant: string | null): AppThunk {
  return async dispatch => {
    const { data } = await dispatch(
      alertsApi.endpoints.getLatestAlerts.initiate(undefined, {
        subscribe: false,
        forceRefetch: true,
      }),
    );
    const alerts = data?.items.filter(alert => !alert.read && alert.createdAt > (instant ?? ''));
    for (const { id, orderId, kind } of alerts?.reverse() ?? []) {
      await dispatch(presentAlert({ alertId: id, orderId, kind }));
    }
  };
}

export function handlePushMessage(message: PushMessage): AppThunk {
  return async dispatch => {
    await Promise.all([dispatch(presentAlert(message)), dispatch(refreshProfile())]);
  };
}

/** Asks for the code or biometrics. The navigator opens the order after authentication. */
export function handleNotificationTap(message: PushMessage): AppThunk<void> {
  return (dispatch, getState) => {
    const state = getState();
    if (state.notifications.tappedAlertIds.includes(message.alertId)) return;
    if (selectIsSessionOpen(state)) dispatch(endSession(null));
    dispatch(notificationTapped(message));
  };
}
