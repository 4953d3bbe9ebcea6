import type { TimelineEvent } from '@/contract/records';
import type { TimelinePage } from '@/contract/replies';

/** Where a page starts: after the event that the server's cursor names, or at the newest. */
export type Cursor = string | undefined;

/** Events with no gap between them, newest first, each with the cursor of the page that it came in. */
export type Feed = { entries: { event: TimelineEvent; cursor: Cursor }[]; nextCursor: string | null };

export const EMPTY_FEED: Feed = { entries: [], nextCursor: null };

function startOfPage(feed: Feed, cursor: Cursor): number {
  if (cursor === undefined) return 0;
  return cursor === feed.nextCursor ? feed.entries.length : feed.entries.findIndex((entry) => entry.cursor === cursor);
}

/**
 * Lays a page over the stretch of the feed that it covers and keeps the rest, so that one request brings what is on
 * screen up to date however much has been loaded. Unchanged events keep their identity, which spares their rows.
 */
export function withPage(feed: Feed, cursor: Cursor, page: TimelinePage): Feed {
  const start = startOfPage(feed, cursor);
  if (start < 0) return feed;

  const known = new Map(feed.entries.map(({ event }) => [event.id, event]));
  const fresh = page.events.map((event) => {
    const previous = known.get(event.id);
    return { cursor, event: previous && JSON.stringify(previous) === JSON.stringify(event) ? previous : event };
  });
  // A memory whose date was changed may still stand at its old place.
  const freshIds = new Set(page.events.map(({ id }) => id));
  const notInPage = ({ event }: Feed['entries'][number]): boolean => !freshIds.has(event.id);
  const upToPageEnd = [...feed.entries.slice(0, start).filter(notInPage), ...fresh];

  const last = page.events.at(-1);
  const join = feed.entries.findIndex(({ event }) => event.id === last?.id && event.at === last.at);
  const older = join < start ? [] : feed.entries.slice(join + 1).filter(notInPage);
  const { nextCursor } = page;
  if (nextCursor === null || !older[0]) return { entries: upToPageEnd, nextCursor };

  const cutPage = older[0].cursor;
  const rejoined = older.map((entry) => (entry.cursor === cutPage ? { ...entry, cursor: nextCursor } : entry));
  return { entries: [...upToPageEnd, ...rejoined], nextCursor: feed.nextCursor };
}

/**
 * The page that holds entry `first`, and the one after it if entry `last` lies beyond it, loaded or not. A page is
 * longer than a screen, so two always cover what can be seen.
 */
export function pagesCovering(feed: Feed, first: number, last: number): [Cursor, Cursor] {
  const upper = (feed.entries[first] ?? feed.entries.at(-1))?.cursor;
  const beyond = feed.entries.slice(first, last + 1).find(({ cursor }) => cursor !== upper)?.cursor;
  return [upper, beyond ?? (last >= feed.entries.length ? feed.nextCursor : null) ?? upper];
}
