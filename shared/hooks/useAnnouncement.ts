import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` to a screen reader whenever it changes to a non-empty string. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
