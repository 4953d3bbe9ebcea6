import { addDays, dayOf, startOfDay } from '@couples/contract/days';
import type { MilestoneKind } from '@couples/contract/records';
import { STREAK_MILESTONES, isAlive, type ActiveDay, type Streak } from '@couples/contract/streak';
import { addToCalendar } from '@couples/contract/zones';

export type DatedMilestone = { kind: MilestoneKind; value: number; reachedAt: number };
export type Pairing = { pairedAt: number; timeZone: string };

/** Every month counts from the pairing itself, so 31 January gives 28 February and then 31 March. */
function* calendarMilestones({ pairedAt, timeZone }: Pairing): Generator<DatedMilestone, never> {
  yield { kind: 'week', value: 1, reachedAt: addToCalendar(pairedAt, timeZone, { weeks: 1 }) };
  for (let months = 1; ; months += 1) {
    const reachedAt = addToCalendar(pairedAt, timeZone, { months });
    yield months % 12 === 0
      ? { kind: 'year', value: months / 12, reachedAt }
      : { kind: 'month', value: months, reachedAt };
  }
}

export function milestonesAt(now: number, pairing: Pairing): { reached: DatedMilestone[]; next: DatedMilestone } {
  const reached: DatedMilestone[] = [];
  const upcoming = calendarMilestones(pairing);
  let next = upcoming.next().value;
  for (; next.reachedAt <= now; next = upcoming.next().value) reached.push(next);
  return { reached, next };
}

/** Each with the day that earned it. The best streak never falls, so each is passed once in a couple's life. */
export function streakMilestonesPassed(
  bestBefore: number,
  days: readonly ActiveDay[],
): { value: number; day: number }[] {
  return STREAK_MILESTONES.filter((value) => value > bestBefore).flatMap((value) => {
    const earned = days.find(({ streak }) => streak >= value);
    return earned ? { value, day: earned.day } : [];
  });
}

/** The earliest that a live streak can reach its next milestone. */
function nextStreakMilestone(now: number, timeZone: string, streak: Streak): DatedMilestone | undefined {
  const value = STREAK_MILESTONES.find((each) => each > streak.best);
  if (!value || !isAlive(streak)) return undefined;
  const daysAway = value - streak.current - (streak.youToday && streak.partnerToday ? 0 : 1);
  const dayStarts = startOfDay(addDays(dayOf(now, timeZone), daysAway), timeZone);
  return { kind: 'streak', value, reachedAt: Math.max(now, dayStarts) };
}

/** The calendar's or the streak's, whichever is sooner. */
export function nextMilestone(now: number, pairing: Pairing, streak: Streak): DatedMilestone {
  const byCalendar = milestonesAt(now, pairing).next;
  const byStreak = nextStreakMilestone(now, pairing.timeZone, streak);
  return byStreak && byStreak.reachedAt < byCalendar.reachedAt ? byStreak : byCalendar;
}
