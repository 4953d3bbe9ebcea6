import { dayNumber, dayNumbered, dayOf, daySpanAt, startOfDay, type Day } from '@couples/contract/days';
import {
  BOTH_SEATS,
  streakOn,
  type ActiveDay,
  type Seat,
  type Streak,
  type StreakHistory,
} from '@couples/contract/streak';

import { placeholders, type Sql } from '../database/sql';
import { streakMilestonesPassed, type DatedMilestone, type Pairing } from '../streak/milestones';
import { countDays, historyOf, recordOf, unbrokenDays, type StreakRecord } from '../streak/streak';

export type PartnerActivity = {
  userId: string;
  lastActiveDay: Day | null;
  /** Taps on that day which DayActivity doesn't count yet. Keeping them here spares each tap a write. */
  furtherTaps: number;
};

export type CoupleMilestone = DatedMilestone & { coupleId: string; memberIds: string[] };
export type Action = 'taps' | 'messages';
export type DayCounts = { coupleId: string; userId: string; day: Day } & Record<Action, number>;

/** A day on which both partners acted, or else `userId` alone. */
type DayRow = { coupleId: string; day: Day; partners: number; userId: string };

export function noActivity(userId: string): PartnerActivity {
  return { userId, lastActiveDay: null, furtherTaps: 0 };
}

/** The part of a couple's ledger that says who acted when, and the streak that follows from it. */
export class Activity {
  readonly coupleId: string;
  readonly timeZone: string;
  readonly dayChanges: DayCounts[] = [];
  record: StreakRecord;
  private history: StreakHistory;
  /** Those noted that may be their partner's first of a day. */
  private readonly firstActions: { day: number; seat: Seat; at: number }[] = [];

  constructor(
    row: StreakRecord & Pairing & { coupleId: string },
    readonly partners: PartnerActivity[],
  ) {
    const { streakLength, streakEndDay, bestStreak, recentDaysJson } = row;
    this.coupleId = row.coupleId;
    this.timeZone = row.timeZone;
    this.record = { streakLength, streakEndDay, bestStreak, recentDaysJson };
    this.history = historyOf(this.record);
  }

  get needsRecount(): boolean {
    return this.firstActions.length > 0 || this.record.recentDaysJson === null;
  }

  streakFor(userId: string, now: number): Streak {
    return streakOn(daySpanAt(now, this.timeZone), this.history, this.seatOf(userId));
  }

  noteAction(actor: PartnerActivity, action: Action, madeAt: number, now: number): void {
    const at = Math.min(madeAt, now);
    const day = dayOf(at, this.timeZone);
    const { lastActiveDay } = actor;
    if (day === lastActiveDay && action === 'taps') actor.furtherTaps += 1;
    else this.dayChanges.push(this.counts(actor, day, { [action]: 1 }));
    if (day === lastActiveDay) return;

    this.firstActions.push({ day: dayNumber(day), seat: this.seatOf(actor.userId), at });
    // A last day that is still to come was written by a wrong clock.
    if (!lastActiveDay || day > lastActiveDay || lastActiveDay > dayOf(now, this.timeZone)) {
      this.dayChanges.push(...this.uncounted(actor));
      actor.furtherTaps = 0;
      actor.lastActiveDay = day;
    }
  }

  uncounted(partner: PartnerActivity): DayCounts[] {
    const { lastActiveDay, furtherTaps } = partner;
    return lastActiveDay && furtherTaps > 0 ? [this.counts(partner, lastActiveDay, { taps: furtherTaps })] : [];
  }

  activeDays(rows: DayRow[]): ActiveDay[] {
    const actorsByDay = rows.map(({ day, partners, userId }) => ({
      day: dayNumber(day),
      actors: partners > 1 ? BOTH_SEATS : this.seatOf(userId),
    }));
    return countDays(actorsByDay, this.record);
  }

  /** Counts the streak afresh from all the couple's days. Returns the milestones that this reached. */
  recount(rows: DayRow[], now: number): CoupleMilestone[] {
    const { coupleId, partners, history } = this;
    const today = dayNumber(dayOf(now, this.timeZone));
    const days = this.activeDays(rows);
    const mended = unbrokenDays(days, today).some(
      (each) => each.day < today && each.streak > 0 && this.wasSilent(each),
    );
    this.record = recordOf({ days, best: history.best, mendedOn: mended ? today : history.mendedOn }, today);
    this.history = historyOf(this.record);
    return streakMilestonesPassed(history.best, days).map(({ value, day }) => ({
      kind: 'streak',
      value,
      reachedAt: this.momentOn(day, now),
      coupleId,
      memberIds: partners.map(({ userId }) => userId),
    }));
  }

  /** Whether the day's only actions are those just noted. */
  private wasSilent({ day, actors }: ActiveDay): boolean {
    const noted = this.firstActions.reduce((seats, action) => (action.day === day ? seats | action.seat : seats), 0);
    return noted === actors && !this.history.days.some((known) => known.day === day);
  }

  /** That of the action that made the day count. A day that counted before the streak was mended gives its last. */
  private momentOn(day: number, now: number): number {
    const action = this.firstActions.findLast((each) => each.day === day);
    return action?.at ?? Math.min(now, startOfDay(dayNumbered(day + 1), this.timeZone) - 1);
  }

  private seatOf(userId: string): Seat {
    return this.partners[0]?.userId === userId ? 1 : 2;
  }

  private counts({ userId }: PartnerActivity, day: Day, counts: Partial<DayCounts>): DayCounts {
    return { coupleId: this.coupleId, userId, day, taps: 0, messages: 0, ...counts };
  }
}

async function findDayRows(sql: Sql, coupleIds: string[]): Promise<Map<string, DayRow[]>> {
  const byCouple = new Map<string, DayRow[]>(coupleIds.map((id) => [id, []]));
  if (coupleIds.length === 0) return byCouple;
  const rows = await sql.rows<DayRow>(
    `SELECT coupleId, day, COUNT(*) AS partners, MIN(userId) AS userId FROM DayActivity
     WHERE coupleId IN ${placeholders(coupleIds)} GROUP BY coupleId, day ORDER BY coupleId, day`,
    coupleIds,
  );
  for (const row of rows) byCouple.get(row.coupleId)?.push(row);
  return byCouple;
}

/** Every day on which either partner acted, oldest first. */
export async function readActiveDays(sql: Sql, activity: Activity): Promise<ActiveDay[]> {
  const { coupleId } = activity;
  return activity.activeDays((await findDayRows(sql, [coupleId])).get(coupleId) ?? []);
}

/** Writes the days that were noted and brings each streak up to date. Returns the streak milestones that this reached. */
export async function saveActivity(sql: Sql, activities: Activity[], now: number): Promise<CoupleMilestone[]> {
  await sql.upsert(
    'DayActivity',
    activities.flatMap(({ dayChanges }) => dayChanges),
    { key: ['coupleId', 'userId', 'day'], add: ['taps', 'messages'] },
  );
  const outdated = activities.filter(({ needsRecount }) => needsRecount);
  const rows = await findDayRows(
    sql,
    outdated.map(({ coupleId }) => coupleId),
  );
  return outdated.flatMap((activity) => activity.recount(rows.get(activity.coupleId) ?? [], now));
}
