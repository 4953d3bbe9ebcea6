import type { Person } from './person';
import { MAX_TIMELINE_PAGE } from '../../contract/limits';
import type { TimelineEvent } from '../../contract/records';
import type { TimelinePage } from '../../contract/replies';

/** As the server gives it, newest first. */
export async function wholeTimeline(person: Person) {
  const events: TimelineEvent[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const query = `limit=${MAX_TIMELINE_PAGE}${cursor && `&cursor=${encodeURIComponent(cursor)}`}`;
    const page: TimelinePage = await person.ok('GET', `/timeline?${query}`);
    events.push(...page.events);
    cursor = page.nextCursor;
  }
  return events;
}

/** Receipts are not changes, so a device's copy of a tap keeps those that it came with. */
export function withoutReceipts(events: TimelineEvent[]) {
  return events.map((event) =>
    event.type === 'tap' ? { ...event, tap: { ...event.tap, deliveredAt: null, seenAt: null } } : event,
  );
}
