import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver and TalkBack read `message` on mount and whenever it changes. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
