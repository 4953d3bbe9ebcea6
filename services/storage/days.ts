import { type Day, type Month, addDays, addMonths, dayOf, monthOf } from '@/contract/days';
import type { EventType, TimelineEvent } from '@/contract/records';

import type { Range, Tables } from './database';

/** When one person's entries of one type begin and end within a UTC day. */
export type Activity = Pick<TimelineEvent, 'type' | 'actorId'> & { first: string; last: string };
export type DayMark = { you: boolean; partner: boolean; milestone: boolean };
export type MonthQuery = { month: Month; type?: EventType; userId: string; timeZone: string };

type Moment = Pick<TimelineEvent, 'type' | 'actorId' | 'at'>;

const UNMARKED: DayMark = { you: false, partner: false, milestone: false };

const utcDayOf = ({ at }: Moment): Day => at.slice(0, 10);

/** Memories are left out, since only they can move or go. */
export async function noteActivity({ days }: Tables, events: TimelineEvent[]): Promise<void> {
  const lasting = events.filter(({ type }) => type !== 'memory');
  const rows = new Map((await days.get([...new Set(lasting.map(utcDayOf))])).map((row) => [row.key, row]));
  for (const event of lasting) {
    const { type, actorId, at } = event;
    const day = utcDayOf(event);
    const row = rows.get(day) ?? { key: day, day, activity: [] };
    rows.set(day, row);
    const known = row.activity.find((each) => each.type === type && each.actorId === actorId);
    if (!known) row.activity.push({ type, actorId, first: at, last: at });
    else if (at < known.first) known.first = at;
    else if (at > known.last) known.last = at;
  }
  await days.put([...rows.values()]);
}

/** The UTC days that a month touches in any zone. */
export function aroundMonth(month: Month): Range {
  return { from: addDays(`${month}-01`, -1), below: `${addMonths(month, 1)}-02` };
}

/** A UTC day overlaps two days of any zone at most, so its first and last entries stand for all of them. */
export async function readActivity({ days }: Tables, month: Month): Promise<Moment[]> {
  const rows = await days.list('day', aroundMonth(month));
  return rows.flatMap(({ activity }) =>
    activity.flatMap(({ type, actorId, first, last }) => [first, last].map((at) => ({ type, actorId, at }))),
  );
}

export function markDays(moments: Moment[], query: MonthQuery, known?: Map<Day, DayMark>): Map<Day, DayMark> {
  const marks = new Map(known);
  const shown = moments.filter(({ type }) => type === (query.type ?? type));
  // `dayOf` is quick while the day stays the same.
  for (const { type, actorId, at } of shown.sort((one, other) => (one.at < other.at ? -1 : 1))) {
    const day = dayOf(Date.parse(at), query.timeZone);
    const mark = type === 'milestone' ? 'milestone' : actorId === query.userId ? 'you' : 'partner';
    const held = marks.get(day) ?? UNMARKED;
    if (!held[mark] && monthOf(day) === query.month) marks.set(day, { ...held, [mark]: true });
  }
  return marks;
}
