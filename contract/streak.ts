import * as z from 'zod';

import { dayNumber, dayNumbered, dayOf, daySpanAt, daysBetween, type DaySpan } from './days';

export const STREAK_MILESTONES = [7, 30, 100, 365];
export const WEEK_LENGTH = 7;

/** The letters of `Streak.week`. */
export const ACTED = { neither: '-', you: 'y', partner: 'p', both: 'b', unknown: '?' } as const;

const count = z.int().nonnegative();

export const streakSchema = z.object({
  current: count,
  best: count,
  /** A day passed in silence, and `current` drops at the next action. */
  lapsed: z.boolean(),
  youToday: z.boolean(),
  partnerToday: z.boolean(),
  dayEndsAt: z.iso.datetime(),
  /** Who acted on each of the last seven couple days, as letters of `ACTED`. Today is last. */
  week: z.string().length(WEEK_LENGTH).default(ACTED.unknown.repeat(WEEK_LENGTH)),
  /** The day that ended the last streak, while it is lapsed and on the day that it drops. */
  silentDay: z.iso.date().nullable().default(null),
  /** An action that arrived today, late, filled a silent day and brought the streak back. */
  mended: z.boolean().default(false),
  /** Worked out by a device that hasn't heard from the server since the day turned. */
  assumed: z.boolean().optional(),
});

export type Streak = z.infer<typeof streakSchema>;

export function isAlive({ current, lapsed }: Pick<Streak, 'current' | 'lapsed'>): boolean {
  return current > 0 && !lapsed;
}

/** A partner's place in their couple, as a bit of `ActiveDay.actors`. */
export type Seat = 1 | 2;
export const BOTH_SEATS = 3;

/** A couple day on which someone acted, by its `dayNumber`, and the streak that it left. */
export type ActiveDay = { day: number; actors: number; streak: number };
export type StreakHistory = { days: readonly ActiveDay[]; best: number; mendedOn?: number };

/** Whether a whole day without an action lies between the last active day and `day`. */
export function followsSilence(lastActive: ActiveDay, day: number): boolean {
  return day - lastActive.day > 1;
}

/** The rule: a day on which both acted adds 1, a day on which one did holds the streak, and a silent day ends it. */
export function nextActiveDay(previous: ActiveDay | undefined, day: number, actors: number): ActiveDay {
  const held = previous && !followsSilence(previous, day) ? previous.streak : 0;
  return { day, actors, streak: actors === BOTH_SEATS ? held + 1 : held };
}

function weekOf(days: readonly ActiveDay[], today: number, seat: Seat): string {
  const week = Array<string>(WEEK_LENGTH).fill(ACTED.neither);
  for (const { day, actors } of days) {
    const place = WEEK_LENGTH - 1 - (today - day);
    if (place >= 0) week[place] = actors === BOTH_SEATS ? ACTED.both : actors === seat ? ACTED.you : ACTED.partner;
  }
  return week.join('');
}

/** The streak as one partner sees it on a day. Later days, which only a wrong clock leaves, count for nothing. */
export function streakOn(span: DaySpan, history: StreakHistory, seat: Seat): Streak {
  const today = dayNumber(span.day);
  const days = history.days.filter(({ day }) => day <= today);
  const latest = days.at(-1);
  const actorsToday = latest?.day === today ? latest.actors : 0;
  const before = actorsToday ? days.at(-2) : latest;
  const ended = before !== undefined && before.streak > 0 && followsSilence(before, today);
  return {
    current: latest?.streak ?? 0,
    best: history.best,
    lapsed: ended && !actorsToday,
    youToday: (actorsToday & seat) !== 0,
    partnerToday: (actorsToday & ~seat) !== 0,
    dayEndsAt: new Date(span.end).toISOString(),
    week: weekOf(days, today, seat),
    silentDay: ended ? dayNumbered(before.day + 1) : null,
    mended: history.mendedOn === today,
  };
}

/**
 * Moves a device's streak on to the day of `now`. Either partner may have acted since the device last heard, so the
 * number stands, and a day without a known action is unknown rather than silent.
 */
export function turnOver(streak: Streak, now: number, timeZone: string): Streak {
  const ended = Date.parse(streak.dayEndsAt);
  if (now < ended) return streak;
  const lastHeard = dayOf(ended - 1, timeZone);
  const today = daySpanAt(now, timeZone);
  const known = streak.youToday || streak.partnerToday ? streak.week : streak.week.slice(0, -1);
  return {
    ...streak,
    youToday: false,
    partnerToday: false,
    dayEndsAt: new Date(today.end).toISOString(),
    week: known.padEnd(WEEK_LENGTH + daysBetween(lastHeard, today.day), ACTED.unknown).slice(-WEEK_LENGTH),
    silentDay: streak.lapsed ? streak.silentDay : null,
    mended: false,
    assumed: true,
  };
}
