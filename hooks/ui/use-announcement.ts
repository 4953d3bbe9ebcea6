import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a phone's screen reader say `message`, and say it again when `occasion` changes.
 * Browsers ignore the call and follow the `alert` or `status` role of the text instead.
 */
export function useAnnouncement(message: string | null | undefined, occasion?: unknown): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message, occasion]);
}
