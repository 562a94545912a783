import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Reads `message` aloud when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (!message) {
      return;
    }
    if (Platform.OS === 'ios') {
      // Without the queue, each of a form's errors would cut off the previous one.
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    } else {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
