import { dayOf, daySpanAt, type Day } from '@couples/contract/days';
import type { Streak } from '@couples/contract/records';

import type { Sql } from '../database/sql';
import { streakMilestonesPassed, type DatedMilestone, type Pairing } from '../streak/milestones';
import { recordOf, streakOn, type StreakRecord } from '../streak/streak';

export type PartnerActivity = {
  userId: string;
  lastActiveDay: Day | null;
  /** Taps on that day which DayActivity doesn't count yet. Keeping them here spares each tap a write. */
  furtherTaps: number;
};

export type CoupleMilestone = DatedMilestone & { coupleId: string; memberIds: string[] };
export type Action = 'taps' | 'messages';
export type DayCounts = { coupleId: string; userId: string; day: Day } & Record<Action, number>;

export function noActivity(userId: string): PartnerActivity {
  return { userId, lastActiveDay: null, furtherTaps: 0 };
}

/** The part of a couple's ledger that says who acted when, and the streak that follows from it. */
export class Activity {
  readonly coupleId: string;
  readonly timeZone: string;
  readonly dayChanges: DayCounts[] = [];
  record: StreakRecord;
  /** Set when a day may have come to count. */
  needsRecount = false;

  constructor(
    row: StreakRecord & Pairing & { coupleId: string },
    readonly partners: PartnerActivity[],
  ) {
    this.coupleId = row.coupleId;
    this.timeZone = row.timeZone;
    this.record = { streakLength: row.streakLength, streakEndDay: row.streakEndDay, bestStreak: row.bestStreak };
  }

  streakFor(userId: string, now: number): Streak {
    return streakOn(daySpanAt(now, this.timeZone), this.record, {
      you: this.partners.find((state) => state.userId === userId)?.lastActiveDay ?? null,
      partner: this.partners.find((state) => state.userId !== userId)?.lastActiveDay ?? null,
    });
  }

  noteAction(actor: PartnerActivity, action: Action, at: number, now: number): void {
    const day = dayOf(Math.min(at, now), this.timeZone);
    const sameDay = day === actor.lastActiveDay;
    if (sameDay && action === 'taps') actor.furtherTaps += 1;
    else this.dayChanges.push(this.counts(actor, day, { [action]: 1 }));
    if (sameDay) return;

    if (day > (actor.lastActiveDay ?? '')) {
      this.dayChanges.push(...this.uncounted(actor));
      actor.furtherTaps = 0;
      actor.lastActiveDay = day;
    }
    if (this.partners.every(({ lastActiveDay }) => day <= (lastActiveDay ?? ''))) this.needsRecount = true;
  }

  uncounted(partner: PartnerActivity): DayCounts[] {
    const { lastActiveDay, furtherTaps } = partner;
    return lastActiveDay && furtherTaps > 0 ? [this.counts(partner, lastActiveDay, { taps: furtherTaps })] : [];
  }

  private counts({ userId }: PartnerActivity, day: Day, counts: Partial<DayCounts>): DayCounts {
    return { coupleId: this.coupleId, userId, day, taps: 0, messages: 0, ...counts };
  }
}

/** The days on which both partners acted. */
export async function countedDays(sql: Sql, coupleId: string): Promise<Day[]> {
  const rows = await sql.rows<{ day: Day }>(
    'SELECT day FROM DayActivity WHERE coupleId = ? GROUP BY day HAVING COUNT(*) = 2',
    [coupleId],
  );
  return rows.map(({ day }) => day);
}

/** Writes the days that were noted and brings each streak up to date. Returns the streak milestones that this reached. */
export async function saveActivity(sql: Sql, activities: Activity[], now: number): Promise<CoupleMilestone[]> {
  await sql.upsert(
    'DayActivity',
    activities.flatMap(({ dayChanges }) => dayChanges),
    { key: ['coupleId', 'userId', 'day'], add: ['taps', 'messages'] },
  );

  const milestones: CoupleMilestone[] = [];
  for (const activity of activities.filter(({ needsRecount }) => needsRecount)) {
    const { coupleId, partners, record: before } = activity;
    activity.record = recordOf(await countedDays(sql, coupleId));
    for (const milestone of streakMilestonesPassed(before.bestStreak, activity.record.bestStreak, now))
      milestones.push({ ...milestone, coupleId, memberIds: partners.map(({ userId }) => userId) });
  }
  return milestones;
}
