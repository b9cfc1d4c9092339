import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Takes Android's back button from the navigator while the caller is mounted. */
export function useBackButton(onPress: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}
