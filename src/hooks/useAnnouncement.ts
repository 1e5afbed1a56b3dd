import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message) {
      return;
    }
    if (Platform.OS === 'ios') {
      // Queued, or VoiceOver's own speech after a screen change cuts it off.
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    } else {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
