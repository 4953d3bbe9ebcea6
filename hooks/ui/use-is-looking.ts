import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { isInFront, onFrontChange } from '@/services/device/presence';
import { useAppSelector } from '@/store/hooks';
import { selectLocked } from '@/store/privacy/lock';

/** Whether the user can see this screen. Nothing may expire or count as seen while they can't. */
export function useIsLooking(): boolean {
  const focused = useIsFocused();
  const inFront = useSyncExternalStore(onFrontChange, isInFront);
  const locked = useAppSelector(selectLocked);
  return focused && inFront && !locked;
}
