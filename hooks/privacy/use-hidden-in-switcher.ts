import { useEffect } from 'react';

import { reportError } from '@/services/crash-reports';
import { hideInAppSwitcher } from '@/services/device/app-switcher';
import { useAppSelector } from '@/store/hooks';
import { selectPin } from '@/store/privacy/pin';

/** A hook, because on Android the setting goes with the activity, which the store outlives. */
export function useHiddenInSwitcher(): void {
  const hasPin = useAppSelector((state) => !!selectPin(state));
  useEffect(() => {
    if (!hasPin) return;
    hideInAppSwitcher(true).catch(reportError);
    // This fails only where the activity has already gone.
    return () => void hideInAppSwitcher(false).catch(() => undefined);
  }, [hasPin]);
}
