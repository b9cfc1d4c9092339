import type { NetworkMonitor } from '../../../src/services/platformServices';
import { device } from '../device/device';

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const reportState = (): void =>
      listener(navigator.onLine && !device.store.getState().isOffline);
    addEventListener('online', reportState);
    addEventListener('offline', reportState);
    const stopWatching = device.watchState(state => state.isOffline, reportState);
    return () => {
      removeEventListener('online', reportState);
      removeEventListener('offline', reportState);
      stopWatching();
    };
  },
};

/** Makes fetch and XMLHttpRequest fail with a network error while the device's `isOffline` is set. */
export function blockRequestsWhileOffline(): void {
  const browserFetch = window.fetch;
  window.fetch = (input: RequestInfo | URL, options?: RequestInit) =>
    device.store.getState().isOffline
      ? Promise.reject(new TypeError('Failed to fetch'))
      : browserFetch(input, options);

  window.XMLHttpRequest = class extends XMLHttpRequest {
    override send(body?: XMLHttpRequestBodyInit | null): void {
      if (device.store.getState().isOffline) {
        queueMicrotask(() => this.dispatchEvent(new ProgressEvent('error')));
      } else {
        super.send(body);
      }
    }
  };
}
