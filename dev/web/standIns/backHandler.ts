import { BackHandler } from 'react-native';

/**
 * Gives BackHandler its iOS behaviour: a subscription that never fires. react-native-web logs an
 * error for each subscription instead, and react-native-actions-sheet always subscribes.
 */
export function disableBackHandler(): void {
  BackHandler.addEventListener = () => ({ remove: () => undefined });
}
