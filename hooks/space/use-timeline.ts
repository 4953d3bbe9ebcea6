import { useCallback, useEffect, useMemo, useReducer, useState, type Dispatch } from 'react';
import type { ViewToken } from 'react-native';

import { dayOf } from '@/contract/days';
import type { TimelineEvent } from '@/contract/records';
import type { TimelinePage } from '@/contract/replies';
import type { TimelineQuery } from '@/contract/requests';
import { useTimelinePageQuery } from '@/store/space/timeline-api';
import { EMPTY_FEED, pagesCovering, withPage, type Cursor, type Feed } from '@/store/timeline-feed';

import { useTimeZone } from '../time/use-days';
import { useLastSeen } from '../use-last-seen';

/** `coupleId` names a past space. */
export type TimelineScope = Pick<TimelineQuery, 'coupleId' | 'type' | 'to'>;

export type Timeline = {
  events: TimelineEvent[];
  /** False while `events` are only what was last seen. */
  loaded: boolean;
  hasMore: boolean;
  error: unknown;
  retry: () => void;
  onViewableItemsChanged: (change: { viewableItems: ViewToken[] }) => void;
};

type ScopedFeed = { scopeKey: string; feed: Feed };
type Arrived = { scopeKey: string; cursor: Cursor; page: TimelinePage };

/** The place on screen is followed in steps of this many rows, and the next page is asked for this far ahead. */
const STEP = 10;

function addPage(known: ScopedFeed | undefined, { scopeKey, cursor, page }: Arrived): ScopedFeed {
  return { scopeKey, feed: withPage(known?.scopeKey === scopeKey ? known.feed : EMPTY_FEED, cursor, page) };
}

function usePage(scope: TimelineScope, cursor: Cursor, onPage: Dispatch<Arrived>): Pick<Timeline, 'error' | 'retry'> {
  const scopeKey = JSON.stringify(scope);
  const { currentData: page, error, refetch } = useTimelinePageQuery({ ...scope, cursor });
  useEffect(() => {
    if (page) onPage({ scopeKey, cursor, page });
  }, [scopeKey, cursor, page, onPage]);
  return { error, retry: () => void refetch() };
}

/**
 * Subscribes only to the pages on screen. A live change therefore costs one request, or two, however far the list
 * has been scrolled, and any other page is read again when it comes back into view.
 */
export function useTimeline(scope: TimelineScope): Timeline {
  const { coupleId, type, to } = scope;
  const timeZone = useTimeZone();
  const [known, onPage] = useReducer(addPage, undefined);
  const [first, setFirst] = useState(0);
  const [last, setLast] = useState(0);
  const feed = known?.scopeKey === JSON.stringify(scope) ? known.feed : undefined;

  const cursors = pagesCovering(feed ?? EMPTY_FEED, first, last);
  const pages = [usePage(scope, cursors[0], onPage), usePage(scope, cursors[1], onPage)];
  const failed = pages.filter(({ error }) => error);

  const fetched = useMemo(() => feed?.entries.map(({ event }) => event), [feed]);
  const lastSeen = useLastSeen(coupleId || type || to ? undefined : fetched);
  // A past space is never kept on the device, where it could outlive its deletion.
  const standIn = useMemo(
    () =>
      (coupleId ? [] : lastSeen).filter(
        (event) => (!type || event.type === type) && (!to || dayOf(Date.parse(event.at), timeZone) <= to),
      ),
    [lastSeen, coupleId, type, to, timeZone],
  );

  const onViewableItemsChanged = useCallback<Timeline['onViewableItemsChanged']>(({ viewableItems }) => {
    if (viewableItems.length === 0) return;
    setFirst(Math.floor((viewableItems[0]?.index ?? 0) / STEP) * STEP);
    setLast(Math.ceil((viewableItems.at(-1)?.index ?? 0) / STEP) * STEP + STEP);
  }, []);

  return {
    events: fetched ?? standIn,
    loaded: feed !== undefined,
    hasMore: !!feed?.nextCursor,
    error: failed[0]?.error,
    retry: () => failed.forEach(({ retry }) => retry()),
    onViewableItemsChanged,
  };
}
