import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAppSelector } from '../store/hooks';
import { selectIsUnlocked } from '../store/slices/sessionSlice';

/** Has VoiceOver and TalkBack read `text` when it appears. They do not announce role="alert". */
export function useAnnouncement(text: string | null | undefined): void {
  const navigation = useContext(NavigationContext);
  const isUnlocked = useAppSelector(selectIsUnlocked);
  useEffect(() => {
    const isOnHiddenScreen = navigation && !(isUnlocked && navigation.isFocused());
    if (text && !isOnHiddenScreen) AccessibilityInfo.announceForAccessibility(text);
  }, [isUnlocked, navigation, text]);
}
