import * as fc from 'fast-check';

import type { TimelineEvent } from '@/contract/records';

import { EMPTY_FEED, pagesCovering, withPage, type Cursor, type Feed } from './timeline-feed';

const PAGE = 5;
const SECOND = 1000;

function entry(id: number, second: number, message = ''): TimelineEvent {
  const at = new Date(second * SECOND).toISOString();
  const status = { emoji: '🌙', message, updatedAt: at };
  return { id: String(id).padStart(4, '0'), type: 'status', actorId: 'ana', at, status };
}

const placeOf = ({ at, id }: TimelineEvent) => `${at}~${id}`;
const newestFirst = (events: TimelineEvent[]) => [...events].sort((a, b) => (placeOf(a) < placeOf(b) ? 1 : -1));
const history = (length: number) => Array.from({ length }, (_, index) => entry(index, index * 2));
const eventsOf = (feed: Feed) => feed.entries.map(({ event }) => event);

function load(feed: Feed, stored: TimelineEvent[], cursor: Cursor) {
  const rest = newestFirst(stored).filter((event) => cursor === undefined || placeOf(event) < cursor);
  const events = structuredClone(rest.slice(0, PAGE));
  return withPage(feed, cursor, { events, nextCursor: rest.length > PAGE ? placeOf(events[PAGE - 1]!) : null });
}

function scrollThrough(start: Feed, stored: TimelineEvent[]) {
  let feed = start;
  for (let index = 0; index === 0 || index < feed.entries.length; index += 1) {
    feed = load(feed, stored, pagesCovering(feed, index, index + 2)[0]);
    feed = load(feed, stored, pagesCovering(feed, index, index + 2)[1]);
  }
  return feed;
}

test('one page brings in a new event, and keeps every loaded event as the same object', () => {
  const stored = history(40);
  const before = scrollThrough(EMPTY_FEED, stored);

  const after = eventsOf(load(before, [...stored, entry(99, 500)], undefined));

  expect(after).toHaveLength(41);
  expect(after[0]!.id).toBe('0099');
  eventsOf(before).forEach((event, index) => expect(after[index + 1]).toBe(event));
});

test('more new events than a page holds leave no gap', () => {
  const before = scrollThrough(EMPTY_FEED, history(20));

  const after = load(before, history(32), undefined);

  expect(eventsOf(after)).toEqual(newestFirst(history(32)).slice(0, PAGE));
  expect(after.nextCursor).not.toBeNull();
});

test('whatever is added, edited, moved or deleted, scrolling shows what the server has, and nothing twice', () => {
  const change = fc.record({
    id: fc.nat(40),
    second: fc.option(fc.nat(80), { freq: 3 }),
    message: fc.constantFrom('', 'edited'),
    lookingAt: fc.nat(30),
  });
  fc.assert(
    fc.property(fc.nat(30), fc.array(change, { maxLength: 15 }), (length, changes) => {
      let stored = history(length);
      let feed = scrollThrough(EMPTY_FEED, stored);
      for (const { id, second, message, lookingAt } of changes) {
        stored = stored.filter((event) => Number(event.id) !== id);
        if (second !== null) stored.push(entry(id, second, message));
        for (const cursor of pagesCovering(feed, lookingAt, lookingAt + 2)) feed = load(feed, stored, cursor);
        expect(new Set(eventsOf(feed).map((event) => event.id)).size).toBe(feed.entries.length);
      }
      expect(eventsOf(scrollThrough(feed, stored))).toEqual(newestFirst(stored));
    }),
    { seed: 5, numRuns: 300 },
  );
});
