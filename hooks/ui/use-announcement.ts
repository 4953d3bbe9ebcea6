import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'react-redux';

import { selectLocked, type LockRoot } from '@/store/privacy/lock';

/**
 * Has a phone's screen reader say `message`, and say it again when `occasion` changes. It is silent under the lock.
 * Browsers ignore the call and follow the `alert` or `status` role of the text instead.
 */
export function useAnnouncement(message: string | null | undefined, occasion?: unknown): void {
  const store = useStore<LockRoot>();
  useEffect(() => {
    if (message && !selectLocked(store.getState())) AccessibilityInfo.announceForAccessibility(message);
  }, [message, occasion, store]);
}
