import { dayOf, type Day } from '@/contract/days';
import type { TimelineEvent } from '@/contract/records';
import type { CalendarQuery } from '@/contract/requests';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/account/session';
import { useCalendarQuery } from '@/store/space/timeline-api';

import { useTimeZone } from '../time/use-days';

/** Neither is set on a day that has only a milestone. */
export type DayMark = { you: boolean; partner: boolean };

/** Who was active on each day of a month. Until the server has answered, the events at hand say what they can. */
export function useDayMarks(query: CalendarQuery, events: TimelineEvent[]): Map<Day, DayMark> {
  const { currentData: calendar } = useCalendarQuery(query);
  const userId = useAppSelector((state) => selectUser(state)?.id);
  const timeZone = useTimeZone();
  if (calendar) return new Map(calendar.days.map((mark) => [mark.day, mark]));

  const marks = new Map<Day, DayMark>();
  for (const { at, actorId } of events) {
    const day = dayOf(Date.parse(at), timeZone);
    const mark = marks.get(day) ?? { you: false, partner: false };
    if (actorId) mark[actorId === userId ? 'you' : 'partner'] = true;
    marks.set(day, mark);
  }
  return marks;
}
