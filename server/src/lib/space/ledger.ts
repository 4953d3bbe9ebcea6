import { marks, type Sql } from '../database/sql';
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

export type LedgerRow = StreakRecord & { coupleId: string; tapCount: number; partnersJson: string };

export const LEDGER_COLUMNS = `Ledger.coupleId, tapCount, streakLength, streakEndDay, bestStreak, partnersJson,
  Couple.pairedAt, Couple.timeZone`;

export function emptyLedger(coupleId: string, memberIds: string[]): LedgerRow {
  const partners = memberIds.map((userId): PartnerState => ({
    ...noActivity(userId),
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
  readonly activity: Activity;
  tapCount: number;
  changed = false;

  constructor(row: LedgerRow & Pairing) {
    this.coupleId = row.coupleId;
    this.pairedAt = row.pairedAt;
    this.timeZone = row.timeZone;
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

  noteAction(actor: PartnerState, action: Action, at: number, now: number): void {
    this.changed = true;
    this.activity.noteAction(actor, action, at, now);
  }

  toRow(): LedgerRow {
    const { coupleId, tapCount, activity, partners } = this;
    return { coupleId, tapCount, ...activity.record, partnersJson: JSON.stringify(partners) };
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

export function insertMilestones(sql: Sql, milestones: CoupleMilestone[]): Promise<void> {
  return sql.insert(
    'Milestone',
    milestones.map(({ coupleId, kind, value, reachedAt }) => ({ coupleId, kind, value, reachedAt })),
  );
}

/** Writes what was noted and brings each streak up to date. Returns the streak milestones that this reached. */
export async function saveLedgers(sql: Sql, ledgers: Ledger[], now: number): Promise<CoupleMilestone[]> {
  const changed = ledgers.filter((ledger) => ledger.changed);
  const milestones = await saveActivity(
    sql,
    changed.map(({ activity }) => activity),
    now,
  );
  await insertMilestones(sql, milestones);
  await sql.upsert(
    'Ledger',
    changed.map((ledger) => ledger.toRow()),
    { key: ['coupleId'] },
  );
  return milestones;
}
