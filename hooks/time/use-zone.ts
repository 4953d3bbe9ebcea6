import { useSyncExternalStore } from 'react';
import { AppState, type NativeEventSubscription } from 'react-native';

import { isKnownZone, offsetMs } from '@/contract/zones';
import { deviceTimeZone } from '@/services/device/time-zones';
import { selectUser } from '@/store/account/session';
import { useAppSelector } from '@/store/hooks';

import { useNow } from './use-now';

// Asking the system is slow, so all who want to know share one answer.
const listeners = new Set<() => void>();
let deviceZone: string | undefined;
let appState: NativeEventSubscription | undefined;

function knownDeviceZone(): string {
  return (deviceZone ??= deviceTimeZone());
}

function askAgain(): void {
  deviceZone = undefined;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) appState = AppState.addEventListener('change', askAgain);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    appState?.remove();
    deviceZone = undefined;
  };
}

export function useProfileZone(): string {
  return useAppSelector((state) => selectUser(state)?.timeZone ?? 'UTC');
}

/** The zone that the device is in, looked up again whenever the user comes back to the app. */
export function useTimeZone(): string {
  const zone = useSyncExternalStore(subscribe, knownDeviceZone);
  const profileZone = useProfileZone();
  return isKnownZone(zone) ? zone : profileZone;
}

/** Whether the device's clock shows another time than the zone's does. */
export function useIsAwayFrom(timeZone: string): boolean {
  const now = useNow();
  return offsetMs(now, useTimeZone()) !== offsetMs(now, timeZone);
}
