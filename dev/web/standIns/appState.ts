import { AppState } from 'react-native';
import { device } from '../device/device';

/**
 * Makes AppState follow the simulated device. react-native-web emits `AppState.currentState` on each
 * visibilitychange event, and by itself never reports `inactive`.
 */
export function connectAppState(): void {
  Object.defineProperty(AppState, 'currentState', {
    get: () =>
      document.visibilityState === 'hidden' ? 'background' : device.store.getState().appState,
  });
  device.watchState(
    state => state.appState,
    () => document.dispatchEvent(new Event('visibilitychange')),
  );
}
