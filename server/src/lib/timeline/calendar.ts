import { addDays, daysOfMonth, startOfDay, type DaySpan, type Month } from '@couples/contract/days';
import { EVENT_TYPES, type EventType } from '@couples/contract/records';
import type { Calendar } from '@couples/contract/replies';
import type { CalendarQuery } from '@couples/contract/requests';

import type { Space } from '../space/access';
import { findActorsByDay, findMilestonesIn } from '../space/history';

function spansOfMonth(month: Month, timeZone: string): DaySpan[] {
  let start = startOfDay(`${month}-01`, timeZone);
  return daysOfMonth(month).map((day) => {
    const span = { day, start, end: startOfDay(addDays(day, 1), timeZone) };
    start = span.end;
    return span;
  });
}

export async function readCalendar(space: Space, { month, type }: CalendarQuery): Promise<Calendar> {
  const { viewer } = space;
  const spans = spansOfMonth(month, viewer.profile.timeZone);
  const types: readonly EventType[] = type ? [type] : EVENT_TYPES;
  const active = await findActorsByDay(
    space,
    spans,
    types.filter((name) => name !== 'milestone'),
  );
  const [{ start: first }, { end: after }] = [spans[0], spans.at(-1)] as [DaySpan, DaySpan];
  const milestones = types.includes('milestone') ? await findMilestonesIn(space, first, after - 1) : [];

  return {
    days: spans.flatMap(({ day, start, end }) => {
      const actors = active.filter((row) => row.day === day).map(({ userId }) => userId);
      const hasMilestone = milestones.some(({ reachedAt }) => start <= reachedAt && reachedAt < end);
      if (actors.length === 0 && !hasMilestone) return [];
      const partner = actors.some((userId) => userId !== viewer.id);
      return { day, you: actors.includes(viewer.id), partner, ...(hasMilestone && { milestone: true }) };
    }),
  };
}
