import { dayOf, daySpanAt, type Day } from '@couples/contract/days';
import type { Streak } from '@couples/contract/records';

import { marks, type Sql } from '../database/sql';
import { streakMilestonesPassed, type DatedMilestone, type Pairing } from '../streak/milestones';
import { NO_STREAK, recordOf, streakOn, type StreakRecord } from '../streak/streak';

export type PartnerState = {
  userId: string;
  lastActiveDay: Day | null;
  /** Taps on that day which DayActivity doesn't count yet. Keeping them here spares each tap a write. */
  furtherTaps: number;
  lastTapId: string | null;
  /** When their latest taps arrived, for the limit. */
  arrivals: number[];
};

export type LedgerRow = StreakRecord & { coupleId: string; tapCount: number; partnersJson: string };
export type CoupleMilestone = DatedMilestone & { coupleId: string; memberIds: string[] };

type Action = 'taps' | 'messages';
export type DayCounts = { coupleId: string; userId: string; day: Day } & Record<Action, number>;

export const LEDGER_COLUMNS = `Ledger.coupleId, tapCount, streakLength, streakEndDay, bestStreak, partnersJson,
  Couple.pairedAt, Couple.timeZone`;

export function emptyLedger(coupleId: string, memberIds: string[]): LedgerRow {
  const partners = memberIds.map((userId): PartnerState => ({
    userId,
    lastActiveDay: null,
    furtherTaps: 0,
    lastTapId: null,
    arrivals: [],
  }));
  return { coupleId, tapCount: 0, ...NO_STREAK, partnersJson: JSON.stringify(partners) };
}

/** An active couple's totals, and what a transaction has added to them. */
export class Ledger {
  readonly coupleId: string;
  readonly pairedAt: number;
  readonly timeZone: string;
  readonly partners: PartnerState[];
  readonly dayChanges: DayCounts[] = [];
  tapCount: number;
  record: StreakRecord;
  changed = false;
  /** Set when a day may have come to count. */
  needsRecount = false;

  constructor(row: LedgerRow & Pairing) {
    this.coupleId = row.coupleId;
    this.pairedAt = row.pairedAt;
    this.timeZone = row.timeZone;
    this.tapCount = row.tapCount;
    this.partners = JSON.parse(row.partnersJson) as PartnerState[];
    this.record = { streakLength: row.streakLength, streakEndDay: row.streakEndDay, bestStreak: row.bestStreak };
  }

  get memberIds(): string[] {
    return this.partners.map(({ userId }) => userId);
  }

  member(userId: string): PartnerState | undefined {
    return this.partners.find((state) => state.userId === userId);
  }

  streakFor(userId: string, now: number): Streak {
    return streakOn(daySpanAt(now, this.timeZone), this.record, {
      you: this.member(userId)?.lastActiveDay ?? null,
      partner: this.partners.find((state) => state.userId !== userId)?.lastActiveDay ?? null,
    });
  }

  noteAction(actor: PartnerState, action: Action, at: number): void {
    const day = dayOf(at, this.timeZone);
    const sameDay = day === actor.lastActiveDay;
    this.changed = true;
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

  uncounted(partner: PartnerState): DayCounts[] {
    const { lastActiveDay, furtherTaps } = partner;
    return lastActiveDay && furtherTaps > 0 ? [this.counts(partner, lastActiveDay, { taps: furtherTaps })] : [];
  }

  toRow(): LedgerRow {
    const { coupleId, tapCount, record, partners } = this;
    return { coupleId, tapCount, ...record, partnersJson: JSON.stringify(partners) };
  }

  private counts({ userId }: PartnerState, day: Day, counts: Partial<DayCounts>): DayCounts {
    return { coupleId: this.coupleId, userId, day, taps: 0, messages: 0, ...counts };
  }
}

async function selectLedgers(sql: Sql, coupleIds: string[], lock: string): Promise<Map<string, Ledger>> {
  if (coupleIds.length === 0) return new Map();
  const rows = await sql.rows<LedgerRow & Pairing>(
    `SELECT ${LEDGER_COLUMNS} FROM Ledger JOIN Couple ON Couple.id = Ledger.coupleId
     WHERE Ledger.coupleId IN ${marks(coupleIds)} ORDER BY Ledger.coupleId ${lock}`,
    coupleIds,
  );
  return new Map(rows.map((row) => [row.coupleId, new Ledger(row)]));
}

/** Locks in id order, so that two servers never wait for each other. A dissolved couple has no ledger. */
export function lockLedgers(sql: Sql, coupleIds: string[]): Promise<Map<string, Ledger>> {
  return selectLedgers(sql, coupleIds, sql.dialect.lockRows);
}

export async function lockLedger(sql: Sql, coupleId: string): Promise<Ledger | undefined> {
  return (await lockLedgers(sql, [coupleId])).get(coupleId);
}

export async function readLedger(sql: Sql, coupleId: string): Promise<Ledger | undefined> {
  return (await selectLedgers(sql, [coupleId], '')).get(coupleId);
}

/** The days on which both partners acted. */
export async function countedDays(sql: Sql, coupleId: string): Promise<Day[]> {
  const rows = await sql.rows<{ day: Day }>(
    'SELECT day FROM DayActivity WHERE coupleId = ? GROUP BY day HAVING COUNT(*) = 2',
    [coupleId],
  );
  return rows.map(({ day }) => day);
}

export function insertMilestones(sql: Sql, milestones: CoupleMilestone[]): Promise<void> {
  return sql.insert(
    'Milestone',
    milestones.map(({ coupleId, kind, value, reachedAt }) => ({ coupleId, kind, value, reachedAt })),
  );
}

/** Writes what was noted and brings each streak up to date. Returns the streak milestones that this reached. */
export async function saveLedgers(sql: Sql, ledgers: Ledger[], now: number): Promise<CoupleMilestone[]> {
  const changed = ledgers.filter((ledger) => ledger.changed);
  await sql.upsert(
    'DayActivity',
    changed.flatMap(({ dayChanges }) => dayChanges),
    { key: ['coupleId', 'userId', 'day'], add: ['taps', 'messages'] },
  );

  const milestones: CoupleMilestone[] = [];
  for (const ledger of changed.filter(({ needsRecount }) => needsRecount)) {
    const { coupleId, memberIds, record: before } = ledger;
    ledger.record = recordOf(await countedDays(sql, coupleId));
    for (const milestone of streakMilestonesPassed(before.bestStreak, ledger.record.bestStreak, now))
      milestones.push({ ...milestone, coupleId, memberIds });
  }
  await insertMilestones(sql, milestones);
  await sql.upsert(
    'Ledger',
    changed.map((ledger) => ledger.toRow()),
    { key: ['coupleId'] },
  );
  return milestones;
}
