import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import type { RootState } from '@/store';
import { selectStreak } from '@/store/account/session';
import { useAppSelector } from '@/store/hooks';
import { selectOnline } from '@/store/space/connection';

const GAP_MS = 1000;

/** Differs whenever the figures may. */
function selectVersion(state: RootState): string {
  return [state.space.summary?.cursor, selectStreak(state)?.dayEndsAt, selectOnline(state)].join();
}

/** Fetches when the screen is come back to, and at most once a second for what changes while it is shown. */
export function useRefetchInView(refetch: () => unknown): void {
  const inView = useIsFocused();
  const version = useAppSelector((state) => (inView ? selectVersion(state) : null));
  const fetched = useRef({ version, at: -Infinity });
  useEffect(() => {
    if (version === null) fetched.current.version = null;
    if (version === fetched.current.version) return undefined;
    const timer = setTimeout(
      () => {
        fetched.current = { version, at: performance.now() };
        refetch();
      },
      Math.max(0, fetched.current.at + GAP_MS - performance.now()),
    );
    return () => clearTimeout(timer);
  }, [version, refetch]);
}
