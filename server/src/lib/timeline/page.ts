import { addDays, dayOf, startOfDay, type Day } from '@couples/contract/days';
import { EVENT_TYPES, type EventType, type MilestoneKind, type TimelineEvent } from '@couples/contract/records';
import type { TimelinePage } from '@couples/contract/replies';
import type { TimelineQuery } from '@couples/contract/requests';

import type { MemoryModel } from '../../generated/sqlite/models';
import type { Space } from '../space/access';
import { findPostsIn, findTapsIn, type Position, type Window } from '../space/history';
import { toTap } from '../space/tap-rows';
import { clamp, toIso } from '../values';
import { toMemory } from '../memories/memories';
import { toMessage, toStatus } from './posts';

/** A place in the timeline. It is unsealed only if it makes the page. */
type Candidate = Position & { actorId: string | null; open: () => Partial<TimelineEvent> };
type Source = (space: Space, window: Window) => Promise<Candidate[]>;

const DEFAULT_PAGE = 50;
/** Before and after any day that can be asked for. */
const EARLIEST = Date.UTC(1899, 0);
const LATEST = Date.UTC(3001, 0);

function newestFirst(one: Position, other: Position): number {
  return other.at - one.at || (other.id > one.id ? 1 : other.id < one.id ? -1 : 0);
}

/** A memory stands on its own date for both partners: at the time it was written, if that was on the day. */
function placeMemory(space: Space, row: MemoryModel): Candidate {
  const { timeZone } = space.viewer.profile;
  const at = clamp(row.createdAt, startOfDay(row.date, timeZone), startOfDay(addDays(row.date, 1), timeZone) - 1);
  return { id: row.id, at, actorId: row.authorId, open: () => ({ type: 'memory', memory: toMemory(space, row) }) };
}

const SOURCES: Record<EventType, Source> = {
  tap: async (space, window) =>
    (await findTapsIn(space, window)).map((row) => ({
      id: row.id,
      at: row.sentAt,
      actorId: row.senderId,
      open: () => ({ type: 'tap', tap: toTap(row) }),
    })),

  message: async (space, window) =>
    (await findPostsIn(space, 'message', window)).map((row) => ({
      ...row,
      actorId: row.authorId,
      open: () => ({ type: 'message', message: toMessage(space, row) }),
    })),

  status: async (space, window) =>
    (await findPostsIn(space, 'status', window)).map((row) => ({
      ...row,
      actorId: row.authorId,
      open: () => ({ type: 'status', status: toStatus(space, row) }),
    })),

  async memory(space, { since, before, limit }) {
    const day = (instant: number): Day => dayOf(clamp(instant, EARLIEST, LATEST), space.viewer.profile.timeZone);
    const lastDay = day(before.at);
    // The window may end within its last day, so all of that day is placed, and earlier days fill the page.
    const onLastDay = await space.records.memory.findMany({ where: { date: lastDay } });
    const earlier = await space.records.memory.findMany({
      where: { date: { gte: day(since), lt: lastDay } },
      orderBy: [{ date: 'desc' }, { id: 'desc' }],
      take: limit,
    });
    return [...onLastDay, ...earlier].map((row) => placeMemory(space, row));
  },

  async milestone({ records, coupleId }, { since, before }) {
    const rows = await records.milestone.findMany({ where: { reachedAt: { gte: since, lte: before.at } } });
    return rows.map(({ kind, value, reachedAt }) => ({
      id: `${coupleId}.${kind}-${value}`,
      at: reachedAt,
      actorId: null,
      open: () => ({
        type: 'milestone',
        milestone: { kind: kind as MilestoneKind, value, reachedAt: toIso(reachedAt) },
      }),
    }));
  },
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
  let candidates: Candidate[] = [];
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
    events: page.map(({ id, actorId, at, open }) => ({ id, actorId, at: toIso(at), ...open() }) as TimelineEvent),
    nextCursor: last && candidates.length > size ? `${last.at}~${last.id}` : null,
  };
}
