import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks each new, non-empty `message`. VoiceOver and TalkBack do not do so for role="alert". */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
