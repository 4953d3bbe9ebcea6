import { useEffect } from 'react';

import { selectPassingTap, tapPassed, type PassingTap } from '@/store/alerts/arrivals';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { useIsLooking } from '../ui/use-is-looking';

const SHOWN_MS = { mine: 2600, theirs: 5000 };

/** The tap that was just sent or has just come. One that comes while Home is out of sight waits for the next look. */
export function usePassingTap(): PassingTap | null {
  const dispatch = useAppDispatch();
  const looking = useIsLooking();
  const tap = useAppSelector((state) => (looking ? selectPassingTap(state) : null));
  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(() => dispatch(tapPassed()), tap.mine ? SHOWN_MS.mine : SHOWN_MS.theirs);
    return () => clearTimeout(timer);
  }, [dispatch, tap]);
  return tap;
}
