import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function isForeground(): boolean {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

/** False in the background, in the app switcher and under a system prompt. */
export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, isForeground);
}
