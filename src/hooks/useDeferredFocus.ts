import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';

/**
 * Like useIsFocused, but false for the first paint. A change of focus renders the caller in a
 * transition, so that the screens that a navigation covers or reveals do not delay its paint.
 */
export function useDeferredFocus(): boolean {
  const navigation = useNavigation();
  const [changeCount, setChangeCount] = useState(0);
  useFocusEffect(
    useCallback(() => {
      const recordChange = (): void => startTransition(() => setChangeCount(count => count + 1));
      recordChange();
      return recordChange;
    }, []),
  );
  // A render that comes before the transition must already see that the screen is covered.
  return changeCount > 0 && navigation.isFocused();
}
