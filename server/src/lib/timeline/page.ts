import { addDays, daySpanAt, startOfDay, type DaySpan } from '@couples/contract/days';
import { newestFirst } from '@couples/contract/events';
import { EVENT_TYPES, type EventType } from '@couples/contract/records';
import type { TimelinePage } from '@couples/contract/replies';
import type { TimelineQuery } from '@couples/contract/requests';

import type { Space } from '../space/access';
import {
  findMemoriesIn,
  findMilestonesIn,
  findPostsIn,
  findTapsIn,
  type Position,
  type Window,
} from '../space/history';
import { clamp } from '../values';
import { memoryEntry, milestoneEntry, openEntry, postEntry, tapEntry, type Entry } from './entries';

type Source = (space: Space, window: Window) => Promise<Entry[]>;

const DEFAULT_PAGE = 50;
/** Before and after any day that can be asked for. */
const EARLIEST = Date.UTC(1899, 0);
const LATEST = Date.UTC(3001, 0);

const SOURCES: Record<EventType, Source> = {
  tap: async (space, window) => (await findTapsIn(space, window)).map(tapEntry),
  message: async (space, window) => (await findPostsIn(space, 'message', window)).map((row) => postEntry(space, row)),
  status: async (space, window) => (await findPostsIn(space, 'status', window)).map((row) => postEntry(space, row)),
  async memory(space, window) {
    const spanAt = (instant: number): DaySpan =>
      daySpanAt(clamp(instant, EARLIEST, LATEST), space.viewer.profile.timeZone);
    const rows = await findMemoriesIn(space, window, spanAt(window.since).day, spanAt(window.before.at));
    return rows.map((row) => memoryEntry(space, row));
  },
  milestone: async (space, { since, before }) => (await findMilestonesIn(space, since, before.at)).map(milestoneEntry),
};

function windowOf({ from, to, cursor }: TimelineQuery, timeZone: string, limit: number): Window {
  const ends: Position[] = [{ at: to ? startOfDay(addDays(to, 1), timeZone) : LATEST, id: '' }];
  if (cursor) {
    const [at, id = ''] = cursor.split('~');
    ends.push({ at: Number(at), id });
  }
  const before = ends.sort(newestFirst).at(-1) as Position;
  return { since: from ? startOfDay(from, timeZone) : EARLIEST, before, limit };
}

/** Takes a page from each kind of record by its index and merges them, so the cost doesn't grow with the history. */
export async function readTimeline(space: Space, query: TimelineQuery): Promise<TimelinePage> {
  const size = query.limit ?? DEFAULT_PAGE;
  const window = windowOf(query, space.viewer.profile.timeZone, size + 1);
  let candidates: Entry[] = [];
  for (const type of query.type ? [query.type] : EVENT_TYPES) {
    candidates = [...candidates, ...(await SOURCES[type](space, window))]
      .filter((candidate) => candidate.at >= window.since && newestFirst(candidate, window.before) > 0)
      .sort(newestFirst);
    // Once the page is full, nothing older than its end needs to be read.
    window.since = candidates[size]?.at ?? window.since;
  }

  const page = candidates.slice(0, size);
  const last = page.at(-1);
  return {
    events: page.flatMap((entry) => openEntry(entry) ?? []),
    nextCursor: last && candidates.length > size ? `${last.at}~${last.id}` : null,
  };
}
