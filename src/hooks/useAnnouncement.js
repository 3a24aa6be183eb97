import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Queues each new `message` for the screen reader. On a phone, `role="alert"` speaks nothing. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);
}
