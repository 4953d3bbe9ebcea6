import { dayNumber, dayNumbered, type Day } from '@couples/contract/days';
import {
  BOTH_SEATS,
  WEEK_LENGTH,
  followsSilence,
  nextActiveDay,
  type ActiveDay,
  type StreakHistory,
} from '@couples/contract/streak';

/** One streak, from the first day on which both partners acted to the last. */
export type Run = { from: Day; to: Day; length: number };

/** What a couple's ledger keeps of the streak, so that a tap needn't read their whole history. */
export type StreakRecord = {
  streakLength: number;
  streakEndDay: Day | null;
  bestStreak: number;
  /** Null until a streak stored under an earlier rule is recounted. */
  recentDaysJson: string | null;
};

type RecentDays = { days: [day: number, actors: number, streak: number][]; mendedOn?: number };

const NO_DAYS = JSON.stringify({ days: [] } satisfies RecentDays);

export const NO_STREAK: StreakRecord = { streakLength: 0, streakEndDay: null, bestStreak: 0, recentDaysJson: NO_DAYS };

/** Applies the rule to a couple's days, oldest first. The streak that is on record is never counted lower. */
export function countDays(actorsByDay: Omit<ActiveDay, 'streak'>[], record: StreakRecord): ActiveDay[] {
  const recordedDay = record.streakEndDay && dayNumber(record.streakEndDay);
  const days: ActiveDay[] = [];
  for (const { day, actors } of actorsByDay) {
    const next = nextActiveDay(days.at(-1), day, actors);
    days.push(day === recordedDay ? { ...next, streak: Math.max(next.streak, record.streakLength) } : next);
  }
  return days;
}

/** The days since the last silent one. */
export function unbrokenDays(days: readonly ActiveDay[], today: number): ActiveDay[] {
  const past = days.filter(({ day }) => day <= today);
  return past.slice(past.findLastIndex((each, index) => followsSilence(each, past[index + 1]?.day ?? today)) + 1);
}

/** Oldest first. */
export function findRuns(days: readonly ActiveDay[]): Run[] {
  const runs: { first: ActiveDay; last: ActiveDay }[] = [];
  for (const counted of days.filter(({ actors }) => actors === BOTH_SEATS)) {
    const run = runs.at(-1);
    if (run && counted.streak > 1) run.last = counted;
    else runs.push({ first: counted, last: counted });
  }
  return runs.map(({ first, last }) => ({
    from: dayNumbered(first.day),
    to: dayNumbered(last.day),
    length: last.streak,
  }));
}

export function recordOf({ days, best, mendedOn }: StreakHistory, today: number): StreakRecord {
  const latest = findRuns(days).at(-1);
  // Days after today are kept as well, since it may be today's clock that is wrong.
  const recent = [days.filter(({ day }) => day <= today), days.filter(({ day }) => day > today)].flatMap((some) =>
    some.slice(-WEEK_LENGTH),
  );
  const recentDays: RecentDays = { days: recent.map(({ day, actors, streak }) => [day, actors, streak]), mendedOn };
  return {
    streakLength: latest?.length ?? 0,
    streakEndDay: latest?.to ?? null,
    bestStreak: days.reduce((most, { streak }) => Math.max(most, streak), best),
    recentDaysJson: JSON.stringify(recentDays),
  };
}

export function historyOf({ recentDaysJson, bestStreak }: StreakRecord): StreakHistory {
  const { days, mendedOn } = JSON.parse(recentDaysJson ?? NO_DAYS) as RecentDays;
  return { days: days.map(([day, actors, streak]) => ({ day, actors, streak })), best: bestStreak, mendedOn };
}
