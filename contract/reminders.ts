import { HOUR_MS, MINUTE_MS, daySpanAt, hourOf } from './days';
import { isAlive, type Streak } from './streak';

export type Reminder = { at: number; dayEndsAt: number };

const NOTICE_MS = 2 * HOUR_MS;
const WAKING_HOURS = { from: 9, until: 21 };
/** Every zone's hours begin on a quarter hour. */
const STEP_MS = 15 * MINUTE_MS;

export function isWakingHour(instant: number, timeZone: string): boolean {
  const hour = hourOf(instant, timeZone);
  return WAKING_HOURS.from <= hour && hour < WAKING_HOURS.until;
}

/** The last moment that leaves two hours of the couple's day, and an hour of the person's own. */
export function reminderBefore(dayEndsAt: number, ownZone: string): Reminder {
  let at = dayEndsAt - NOTICE_MS;
  while (!isWakingHour(at, ownZone) || !isWakingHour(at + HOUR_MS - 1, ownZone)) at -= STEP_MS;
  return { at, dayEndsAt };
}

/**
 * When to remind a person of a live streak: today unless they have acted, and tomorrow once today is safe.
 * Whether there will be a streak after that can't be known.
 */
export function streakReminders(
  streak: Pick<Streak, 'current' | 'lapsed' | 'youToday' | 'partnerToday' | 'dayEndsAt'>,
  coupleZone: string,
  ownZone: string,
): Reminder[] {
  if (!isAlive(streak)) return [];
  const todayEnds = Date.parse(streak.dayEndsAt);
  const dayEnds = streak.youToday ? [] : [todayEnds];
  if (streak.youToday || streak.partnerToday) dayEnds.push(daySpanAt(todayEnds, coupleZone).end);
  return dayEnds.map((dayEndsAt) => reminderBefore(dayEndsAt, ownZone));
}
