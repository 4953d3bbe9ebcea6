import { placeholders, type Sql } from '../database/sql';
import type { Pairing } from '../streak/milestones';
import { NO_STREAK, type StreakRecord } from '../streak/streak';
import {
  Activity,
  noActivity,
  saveActivity,
  type Action,
  type CoupleMilestone,
  type PartnerActivity,
} from './activity';

export type PartnerState = PartnerActivity & {
  lastTapId: string | null;
  /** When their latest taps arrived, for the limit. */
  arrivals: number[];
};

export type LedgerRow = StreakRecord & { coupleId: string; seq: number; tapCount: number; partnersJson: string };
export type NumberedMilestone = CoupleMilestone & { seq: number };

export const LEDGER_COLUMNS = `Ledger.coupleId, Ledger.seq, tapCount, streakLength, streakEndDay, bestStreak,
  partnersJson, recentDaysJson, Couple.pairedAt, Couple.timeZone`;

export function emptyLedger(coupleId: string, memberIds: string[]): LedgerRow {
  const partners = memberIds.map((userId): PartnerState => ({
    ...noActivity(userId),
    lastTapId: null,
    arrivals: [],
  }));
  return { coupleId, seq: 0, tapCount: 0, ...NO_STREAK, partnersJson: JSON.stringify(partners) };
}

/** An active couple's totals, and what a transaction has added to them. */
export class Ledger {
  readonly coupleId: string;
  readonly pairedAt: number;
  readonly timeZone: string;
  readonly partners: PartnerState[];
  readonly activity: Activity;
  seq: number;
  tapCount: number;
  changed = false;

  constructor(row: LedgerRow & Pairing) {
    this.coupleId = row.coupleId;
    this.pairedAt = row.pairedAt;
    this.timeZone = row.timeZone;
    this.seq = row.seq;
    this.tapCount = row.tapCount;
    this.partners = JSON.parse(row.partnersJson) as PartnerState[];
    this.activity = new Activity(row, this.partners);
  }

  get memberIds(): string[] {
    return this.partners.map(({ userId }) => userId);
  }

  member(userId: string): PartnerState | undefined {
    return this.partners.find((state) => state.userId === userId);
  }

  numberChange(): number {
    this.changed = true;
    return (this.seq += 1);
  }

  noteAction(actor: PartnerState, action: Action, at: number, now: number): void {
    this.changed = true;
    this.activity.noteAction(actor, action, at, now);
  }

  toRow(): LedgerRow {
    const { coupleId, seq, tapCount, activity, partners } = this;
    return { coupleId, seq, tapCount, ...activity.record, partnersJson: JSON.stringify(partners) };
  }
}

function ledgersOf(coupleIds: string[]): string {
  return `FROM Ledger JOIN Couple ON Couple.id = Ledger.coupleId WHERE Ledger.coupleId IN ${placeholders(coupleIds)}`;
}

/** A dissolved couple has no ledger. */
export async function readLedgers(sql: Sql, coupleIds: string[]): Promise<Map<string, Ledger>> {
  if (coupleIds.length === 0) return new Map();
  const rows = await sql.rows<LedgerRow & Pairing>(`SELECT ${LEDGER_COLUMNS} ${ledgersOf(coupleIds)}`, coupleIds);
  return new Map(rows.map((row) => [row.coupleId, new Ledger(row)]));
}

export async function readLedger(sql: Sql, coupleId: string): Promise<Ledger | undefined> {
  return (await readLedgers(sql, [coupleId])).get(coupleId);
}

/** In id order, so that two servers never wait for each other. */
export async function lockLedgers(sql: Sql, coupleIds: string[]): Promise<void> {
  const { lockRows } = sql.dialect;
  if (lockRows && coupleIds.length > 0)
    await sql.rows(`SELECT seq ${ledgersOf(coupleIds)} ORDER BY Ledger.coupleId ${lockRows}`, coupleIds);
}

export async function lockLedger(sql: Sql, coupleId: string): Promise<Ledger | undefined> {
  await lockLedgers(sql, [coupleId]);
  return readLedger(sql, coupleId);
}

export function insertMilestones(sql: Sql, milestones: NumberedMilestone[]): Promise<void> {
  return sql.insert(
    'Milestone',
    milestones.map(({ coupleId, kind, value, reachedAt, seq }) => ({ coupleId, kind, value, reachedAt, seq })),
  );
}

/** Writes what was noted and brings each streak up to date. Returns the streak milestones that this reached. */
export async function saveLedgers(sql: Sql, ledgers: Ledger[], now: number): Promise<NumberedMilestone[]> {
  const changed = ledgers.filter((ledger) => ledger.changed);
  const reached = await saveActivity(
    sql,
    changed.map(({ activity }) => activity),
    now,
  );
  const milestones = changed.flatMap((ledger) =>
    reached
      .filter(({ coupleId }) => coupleId === ledger.coupleId)
      .map((milestone) => ({ ...milestone, seq: ledger.numberChange() })),
  );
  await insertMilestones(sql, milestones);
  await sql.upsert(
    'Ledger',
    changed.map((ledger) => ledger.toRow()),
    { key: ['coupleId'] },
  );
  return milestones;
}
