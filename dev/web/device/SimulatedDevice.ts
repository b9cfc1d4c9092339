import type { PushMessage } from '@paraphe/schema';
import { type AsyncStorage, createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { CredentialStore, Unsubscribe } from '../../../src/services/platformServices';
import {
  createDeviceStore,
  type DeviceState,
  type DeviceStore,
  type SystemNotification,
} from './deviceStore';
import { Emitter } from './Emitter';

declare global {
  interface Window {
    /** The entry point for the end-to-end tests. */
    simulatedDevice: SimulatedDevice;
  }
}

const MAX_NOTIFICATIONS = 50;

/** One phone's storage and operating system. The stand-ins, the panel and the tests act on it. */
export class SimulatedDevice {
  readonly store: DeviceStore;
  /** The real async-storage, on IndexedDB. */
  readonly storage: AsyncStorage;
  /** The Keychain's stand-in, on localStorage. */
  readonly credentialStore: CredentialStore;
  readonly pushMessages = new Emitter<PushMessage>();

  constructor(readonly phoneId: string) {
    const keyPrefix = `phone${phoneId}/keychain/`;
    this.store = createDeviceStore(phoneId);
    this.storage = createAsyncStorage(`phone${phoneId}`);
    this.credentialStore = {
      getItem: async key => localStorage.getItem(keyPrefix + key),
      setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
      removeItem: async key => localStorage.removeItem(keyPrefix + key),
    };
  }

  /** Calls `listener` with the selected value, then whenever that value changes. */
  watchState<Value extends string | boolean | null>(
    selectValue: (state: DeviceState) => Value,
    listener: (value: Value) => void,
  ): Unsubscribe {
    let value = selectValue(this.store.getState());
    listener(value);
    return this.store.subscribe(() => {
      const previousValue = value;
      value = selectValue(this.store.getState());
      if (value !== previousValue) listener(value);
    });
  }

  showNotification({
    message,
    title,
    body,
  }: Omit<SystemNotification, 'id' | 'isBannerVisible'>): void {
    const { notificationPermission, notifications } = this.store.getState();
    if (notificationPermission !== 'granted') return;
    const notification = { id: crypto.randomUUID(), message, title, body, isBannerVisible: true };
    this.store.updateState({
      notifications: [notification, ...notifications].slice(0, MAX_NOTIFICATIONS),
    });
  }

  hideBanners(): void {
    const { notifications } = this.store.getState();
    this.store.updateState({
      notifications: notifications.map(entry => ({ ...entry, isBannerVisible: false })),
    });
  }

  /** Brings the app to the foreground, or starts it, and hands it the tap. */
  tapNotification(message: PushMessage): void {
    const { notifications } = this.store.getState();
    this.store.updateState({
      appState: 'active',
      pendingTap: message,
      notifications: notifications.filter(entry => entry.message.alertId !== message.alertId),
    });
  }
}
