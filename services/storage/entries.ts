import type { Day } from '@/contract/days';
import { newestFirst } from '@/contract/events';
import type { EventType, TimelineEvent } from '@/contract/records';
import type { Change } from '@/contract/replies';

import { type Range, type Row, type Tables, exactly, startingWith } from './database';
import { type DayMark, type MonthQuery, aroundMonth, markDays, noteActivity, readActivity } from './days';
import { eraseThumbnails, removeThumbnails } from './photos';
import { unreadKey } from './unread';

export type Members = { userId: string; partnerId: string };
/** An entry as it stands on the device. Without `event`, it is gone. */
export type StoredEntry = { key: string; event?: TimelineEvent };

/** Sorts as the server's timeline does. A bare instant sorts before every entry at that instant. */
export function placeOf({ at, id }: Pick<TimelineEvent, 'at' | 'id'>): string {
  return `${at} ${id}`;
}

/** One person's entries of one type. */
function laneOf(type: EventType, actorId: string | null): string {
  return `${type} ${actorId ?? ''} `;
}

function within(lane: string, { from, below }: Range): Range {
  return { from: lane + from, below: lane + below };
}

function lanesOf(type: EventType, { userId, partnerId }: Members): string[] {
  return (type === 'milestone' ? [null] : [userId, partnerId]).map((actorId) => laneOf(type, actorId));
}

function rowOf(event: TimelineEvent, seq: number, unread?: string): Row<'entries'> {
  const place = placeOf(event);
  const memory = event.type === 'memory' && {
    clientId: event.memory.clientId,
    photoId: event.memory.photoId ?? undefined,
  };
  return { key: event.id, seq, event, place, lane: laneOf(event.type, event.actorId) + place, unread, ...memory };
}

function eventsOf(rows: Row<'entries'>[]): TimelineEvent[] {
  return rows.flatMap(({ event }) => event ?? []);
}

async function putEntries(tables: Tables, rows: Row<'entries'>[]): Promise<void> {
  await noteActivity(tables, eventsOf(rows));
  await tables.entries.put(rows);
}

function photoOf(event: TimelineEvent | undefined): string | null {
  return event?.type === 'memory' ? event.memory.photoId : null;
}

/** An edit is not news, and neither is a change that comes a second time. */
function isKnown(event: TimelineEvent, { seq, event: held }: Row<'entries'>): boolean {
  return (
    seq > 0 || (event.type === 'memory' && held?.type === 'memory' && held.memory.updatedAt < event.memory.updatedAt)
  );
}

const idOf = (change: Change): string => ('event' in change ? change.event.id : change.removedId);

/** Changes may come twice and in any order: each entry ends as its highest number left it. Gives how they stand. */
export async function applyChanges(tables: Tables, changes: Change[], userId: string): Promise<Row<'entries'>[]> {
  const rows = new Map((await tables.entries.get(changes.map(idOf))).map((row) => [row.key, row]));
  const changed: Row<'entries'>[] = [];
  const droppedPhotos: string[] = [];
  for (const change of changes) {
    const { seq } = change;
    const held = rows.get(idOf(change));
    if (held && held.seq >= seq) continue;
    // A removal leaves its id, so that a page fetched before it can't bring the entry back.
    let row: Row<'entries'> = { key: idOf(change), seq };
    if ('event' in change) {
      const { event } = change;
      const isNews = event.actorId !== userId && !(held && isKnown(event, held));
      row = rowOf(event, seq, isNews ? unreadKey(event, seq) : held?.unread);
    }
    const photo = photoOf(held?.event);
    if (photo && photo !== photoOf(row.event)) droppedPhotos.push(photo);
    rows.set(row.key, row);
    changed.push(row);
  }
  await putEntries(tables, changed);
  await removeThumbnails(tables, droppedPhotos);
  return [...rows.values()];
}

/** For a page of the timeline, which never replaces what a change has brought. */
export async function addUnnumbered(tables: Tables, events: TimelineEvent[]): Promise<void> {
  const held = new Set((await tables.entries.get(events.map(({ id }) => id))).map(({ key }) => key));
  await putEntries(
    tables,
    events.filter(({ id }) => !held.has(id)).map((event) => rowOf(event, 0)),
  );
}

export async function moveMemories({ entries }: Tables, move: (event: TimelineEvent) => TimelineEvent): Promise<void> {
  const rows = await entries.list('lane', startingWith('memory '));
  await entries.put(rows.flatMap(({ event, seq, unread }) => (event ? rowOf(move(event), seq, unread) : [])));
}

/** The newest `limit` within a range of places, newest first. */
export async function readEvents(
  { entries }: Tables,
  members: Members,
  { type, places, limit }: { type?: EventType; places: Range; limit: number },
): Promise<TimelineEvent[]> {
  const order = { descending: true, limit };
  if (!type) return eventsOf(await entries.list('place', places, order));
  const events: TimelineEvent[] = [];
  // In turn, because Chromium reads ahead only for a cursor that no other interrupts.
  for (const lane of lanesOf(type, members))
    events.push(...eventsOf(await entries.list('lane', within(lane, places), order)));
  return events.sort(newestFirst).slice(0, limit);
}

/** One person's newest entries of one type. */
export async function readLane(
  { entries }: Tables,
  type: EventType,
  actorId: string,
  limit: number,
): Promise<TimelineEvent[]> {
  return eventsOf(await entries.list('lane', startingWith(laneOf(type, actorId)), { descending: true, limit }));
}

export async function isPhotoHeld({ entries }: Tables, photoId: string): Promise<boolean> {
  return (await entries.count('photoId', exactly(photoId))) > 0;
}

/** By its id, or by the client id that stood for it while it was queued. */
export async function findMemory({ entries }: Tables, id: string): Promise<TimelineEvent | undefined> {
  const rows = [...(await entries.get([id])), ...(await entries.list('clientId', exactly(id)))];
  return eventsOf(rows).find(({ type }) => type === 'memory');
}

/** Reads a row a day, so that a busy month costs no more than a quiet one. */
export async function readDayMarks(tables: Tables, query: MonthQuery & Members): Promise<Map<Day, DayMark>> {
  const [activity, ...memories] = await Promise.all([
    readActivity(tables, query.month),
    ...lanesOf('memory', query).map((lane) => tables.entries.list('lane', within(lane, aroundMonth(query.month)))),
  ]);
  return markDays([...activity, ...eventsOf(memories.flat())], query);
}

/** With all that is derived from them. */
export async function eraseEntries(tables: Tables): Promise<void> {
  await tables.entries.clear();
  await tables.days.clear();
  await eraseThumbnails(tables);
}
