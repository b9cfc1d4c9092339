import type { PushMessage } from '@paraphe/schema';
import type {
  BiometricResult,
  BiometryType,
  LocalNotification,
  NotificationPermission,
  Unsubscribe,
} from '../../../src/services/platformServices';
import { Emitter } from './Emitter';

export interface SystemNotification extends Omit<LocalNotification, 'channelName'> {
  id: string;
  isBannerVisible: boolean;
}

/** What a phone's hardware and operating system hold. It outlives a restart of the app. */
export interface DeviceState {
  isOffline: boolean;
  appState: 'active' | 'inactive' | 'background' | 'closed';
  biometryType: BiometryType | null;
  biometricKey: JsonWebKey | null;
  /** The result of the next biometric prompt, which then waits for no input. */
  nextBiometricResult: BiometricResult['status'] | null;
  biometricPromptCount: number;
  notificationPermission: NotificationPermission;
  /** Notifications that were neither tapped nor dismissed by the app, newest first. */
  notifications: SystemNotification[];
  pushToken: string | null;
  /** A notification tap that the app has not received yet. */
  pendingTap: PushMessage | null;
}

const INITIAL_STATE: DeviceState = {
  isOffline: false,
  appState: 'active',
  biometryType: 'faceId',
  biometricKey: null,
  nextBiometricResult: null,
  biometricPromptCount: 0,
  notificationPermission: 'undetermined',
  notifications: [],
  pushToken: null,
  pendingTap: null,
};

export interface DeviceStore {
  getState(): DeviceState;
  updateState(changes: Partial<DeviceState>): void;
  subscribe(listener: () => void): Unsubscribe;
}

/** The state lives in localStorage, through which the panel and the phone's iframe share it. */
export function createDeviceStore(phoneId: string): DeviceStore {
  const storageKey = `phone${phoneId}/device`;
  const readState = (): DeviceState => ({
    ...INITIAL_STATE,
    ...JSON.parse(localStorage.getItem(storageKey) ?? '{}'),
  });
  const stateChanges = new Emitter();
  let state = readState();
  const reloadState = (): void => {
    state = readState();
    stateChanges.emit();
  };
  addEventListener('storage', event => {
    if (event.key === storageKey) reloadState();
  });
  return {
    getState: () => state,
    updateState(changes) {
      localStorage.setItem(storageKey, JSON.stringify({ ...readState(), ...changes }));
      reloadState();
    },
    subscribe: stateChanges.subscribe,
  };
}
