import { addDays, daysBetween, type Day, type DaySpan } from '@couples/contract/days';
import type { Streak } from '@couples/contract/records';

import { toIso } from '../values';

/** Consecutive couple days on which both partners acted. */
export type Run = { from: Day; to: Day; length: number };

/** All that the streak needs of the past: the latest run, and the longest. */
export type StreakRecord = { streakLength: number; streakEndDay: Day | null; bestStreak: number };

export type LastActiveDays = { you: Day | null; partner: Day | null };

export const NO_STREAK: StreakRecord = { streakLength: 0, streakEndDay: null, bestStreak: 0 };

/** Oldest first, from counted days in any order. */
export function findRuns(countedDays: readonly Day[]): Run[] {
  const runs: Run[] = [];
  for (const day of countedDays.toSorted()) {
    const run = runs.at(-1);
    if (run && addDays(run.to, 1) === day) Object.assign(run, { to: day, length: run.length + 1 });
    else runs.push({ from: day, to: day, length: 1 });
  }
  return runs;
}

export function recordOf(countedDays: readonly Day[]): StreakRecord {
  return findRuns(countedDays).reduce<StreakRecord>(
    (record, { to, length }) => ({
      streakLength: length,
      streakEndDay: to,
      bestStreak: Math.max(record.bestStreak, length),
    }),
    NO_STREAK,
  );
}

/** After a missed day the number stands, lapsed, until either partner acts on a later day. */
export function streakOn(today: DaySpan, record: StreakRecord, { you, partner }: LastActiveDays): Streak {
  const { streakEndDay, streakLength, bestStreak } = record;
  const skipsADay = (day: Day | null): boolean =>
    day !== null && streakEndDay !== null && day > streakEndDay && daysBetween(streakEndDay, day) > 1;
  const dropped = skipsADay(you) || skipsADay(partner);
  return {
    current: dropped ? 0 : streakLength,
    best: bestStreak,
    lapsed: !dropped && skipsADay(today.day),
    youToday: you === today.day,
    partnerToday: partner === today.day,
    dayEndsAt: toIso(today.end),
  };
}
