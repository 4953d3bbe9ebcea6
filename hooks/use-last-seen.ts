import { useEffect, useState } from 'react';

import type { TimelineEvent } from '@/contract/records';
import { useAppDispatch } from '@/store/hooks';
import { keep, readKept } from '@/store/kept';
import { ownerValue } from '@/services/storage/kept';

const CACHE_KEY = ownerValue<TimelineEvent[]>('timeline');
const KEPT_EVENTS = 200;

/** Keeps the top of the whole timeline on the device, and reads it back whenever `latest` is not at hand. */
export function useLastSeen(latest: TimelineEvent[] | undefined): TimelineEvent[] {
  const dispatch = useAppDispatch();
  const [kept, setKept] = useState<TimelineEvent[]>([]);
  useEffect(() => {
    if (latest) void dispatch(keep(CACHE_KEY, latest.slice(0, KEPT_EVENTS)));
    else void dispatch(readKept(CACHE_KEY)).then((events) => setKept(events ?? []));
  }, [dispatch, latest]);
  return kept;
}
