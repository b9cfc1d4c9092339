import type { NotificationPresenter } from '../../../src/services/platformServices';
import { device } from '../device/device';
import { showSystemPrompt } from '../system/showSystemPrompt';

const { store } = device;

async function promptForPermission(title: string, message: string): Promise<void> {
  const notificationPermission = await showSystemPrompt({
    title,
    message,
    choices: [{ label: 'Allow', value: 'granted' }],
    cancelChoice: { label: 'Don’t allow', value: 'denied' },
  });
  store.updateState({ notificationPermission });
}

export const notificationPresenter: NotificationPresenter = {
  getPermission: async () => store.getState().notificationPermission,

  async requestPermission() {
    // A phone asks once; after that only its settings change the permission.
    if (store.getState().notificationPermission === 'undetermined') {
      await promptForPermission(
        '“Paraphe” would like to send you notifications',
        'They appear as banners at the top of this phone.',
      );
    }
    return store.getState().notificationPermission;
  },

  presentNotification: async notification => device.showNotification(notification),

  dismissNotifications: async () => store.updateState({ notifications: [] }),
};

export async function openSystemSettings(): Promise<void> {
  store.updateState({ appState: 'background' });
  await promptForPermission(
    'System settings',
    'A phone opens its settings for Paraphe here. Allow notifications?',
  );
  store.updateState({ appState: 'active' });
}
