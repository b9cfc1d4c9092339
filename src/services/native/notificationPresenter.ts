import notifee, { AndroidImportance, AuthorizationStatus } from '@notifee/react-native';
import type { NotificationPermission, NotificationPresenter } from '../platformServices';

const CHANNEL_ID = 'alerts';

async function getPermission(): Promise<NotificationPermission> {
  const [{ authorizationStatus }, isChannelBlocked] = await Promise.all([
    notifee.getNotificationSettings(),
    notifee.isChannelBlocked(CHANNEL_ID),
  ]);
  // Android has no NOT_DETERMINED: from version 13 it reports DENIED until the user is asked.
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED || isChannelBlocked
    ? 'denied'
    : 'granted';
}

export const notificationPresenter: NotificationPresenter = {
  getPermission,

  async requestPermission() {
    await notifee.requestPermission({ carPlay: false });
    return getPermission();
  },

  async presentNotification({ message, title, body, channelName }) {
    // Creating an existing channel only renames it, so its name follows the user's language.
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.displayNotification({
      id: message.alertId,
      title,
      body,
      data: message,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        // Without a press action a tap does not open the app.
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    });
  },

  dismissNotifications: () => notifee.cancelDisplayedNotifications(),
};
