import type { HostMessage, ViewerMessage } from '../viewerProtocol';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(serializedMessage: string): void };
  }
}

export function sendToHost(message: ViewerMessage): void {
  const serializedMessage = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(serializedMessage);
  else window.parent.postMessage(serializedMessage, '*');
}

export function reportFailure(): void {
  sendToHost({ type: 'failed' });
}

export function listenToHost(listener: (message: HostMessage) => void): void {
  // react-native-webview dispatches on `window` on iOS and on `document`, without bubbling, on
  // Android. The capture phase receives both.
  window.addEventListener('message', event => listener(JSON.parse(event.data)), { capture: true });
}
