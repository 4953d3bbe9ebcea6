import { daySpanAt } from '@/contract/days';
import type { Streak } from '@/contract/records';

/** The streak as the server would give it at `now` if nobody has acted since. */
export function turnOver(streak: Streak, now: number, timeZone: string): Streak {
  const ended = Date.parse(streak.dayEndsAt);
  if (now < ended) return streak;
  const today = daySpanAt(now, timeZone);
  const yesterdayCounted = today.start === ended && streak.youToday && streak.partnerToday;
  return {
    ...streak,
    lapsed: streak.current > 0 && !yesterdayCounted,
    youToday: false,
    partnerToday: false,
    dayEndsAt: new Date(today.end).toISOString(),
  };
}
