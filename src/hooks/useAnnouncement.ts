import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` when it appears or changes on the focused screen. */
export function useAnnouncement(message: string): void {
  const navigation = useNavigation();
  useEffect(() => {
    // iOS has no live regions, so the `alert` role alone is silent there.
    if (navigation.isFocused()) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [navigation, message]);
}
