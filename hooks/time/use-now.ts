import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from '@/contract/days';
import { useAppSelector } from '@/store/hooks';
import { selectClockOffset } from '@/store/account/session';

export const SECOND_MS = 1000;

/** This device's clock, read again at each full `stepMs` of a clock that is `offsetMs` ahead of it. */
export function useDeviceNow(stepMs: number, offsetMs = 0): number {
  const [reading, setReading] = useState(() => ({ now: Date.now() }));
  useEffect(() => {
    const tick = (): void => setReading({ now: Date.now() });
    const nextStep = reading.now + stepMs - ((reading.now + offsetMs) % stepMs);
    const timer = setTimeout(tick, Math.min(nextStep - Date.now(), stepMs));
    // Timers stand still in the background.
    const subscription = AppState.addEventListener('change', tick);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [reading, stepMs, offsetMs]);
  return reading.now;
}

/** The server's clock, which is right when the phone's is not. */
export function useNow(stepMs = MINUTE_MS): number {
  const offset = useAppSelector(selectClockOffset);
  return useDeviceNow(stepMs, offset) + offset;
}
