import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { pushMessageSchema, type PushMessage } from '@paraphe/schema';
import type { PushGateway } from '../platformServices';

/**
 * Reports taps on local notifications. No push transport is wired, so there is no token and no
 * incoming message. Call it while the entry module loads: Android delivers a tap to a headless
 * task, before any component is mounted.
 */
export function createPushGateway(): PushGateway {
  const openListeners = new Set<(message: PushMessage) => void>();
  let lastOpenedAlertId: string | undefined;
  let undeliveredMessage: PushMessage | undefined;

  function handleTap(notification: Notification | undefined): void {
    const { data: message } = pushMessageSchema.safeParse(notification?.data);
    // The tap that starts the app arrives twice: as an event and as the initial notification.
    if (!message || message.alertId === lastOpenedAlertId) return;
    lastOpenedAlertId = message.alertId;
    if (openListeners.size === 0) undeliveredMessage = message;
    openListeners.forEach(listener => listener(message));
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) handleTap(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  void notifee.getInitialNotification().then(initial => handleTap(initial?.notification));

  return {
    register: async () => null,
    onMessage: () => () => undefined,
    onOpen(listener) {
      openListeners.add(listener);
      if (undeliveredMessage) listener(undeliveredMessage);
      undeliveredMessage = undefined;
      return () => void openListeners.delete(listener);
    },
  };
}
