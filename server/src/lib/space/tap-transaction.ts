import type { AppFrameOf } from '@couples/contract/frames';
import type { Marks } from '@couples/contract/records';
import { allowTap } from '@couples/contract/tap-limit';

import { marks, type Sql } from '../database/sql';
import { clamp, orderedId } from '../values';
import { lockLedgers, saveLedgers, type Ledger, type NumberedMilestone } from './ledger';
import { storeMarks, type MarksJob } from './marks';
import { TAP_COLUMNS, findTaps, type TapRow } from './tap-rows';

export type TapJob = Omit<AppFrameOf<'tap'>, 'ageMs'> & { userId: string; origin: string; madeAt: number };
export type ReceiptJob = AppFrameOf<'tap.received'> & { userId: string };
export type Job = TapJob | ReceiptJob | MarksJob;

export type TapOutcome =
  | { row: TapRow; ledger: Ledger }
  | { refused: 'forbidden' | 'invalid' | 'rate_limited' | 'unavailable'; retryAfterMs?: number };

export type GroupResult = {
  outcomes: Map<TapJob, TapOutcome>;
  /** Taps that had not been delivered before. */
  delivered: TapRow[];
  milestones: NumberedMilestone[];
  raised: Map<MarksJob, Marks>;
};

type Ledgers = Map<string, Ledger>;

/** In lower case, as MySQL compares it. */
function duplicateKey(senderId: string, clientId: string): string {
  return `${senderId}:${clientId.toLowerCase()}`;
}

async function storeTaps(sql: Sql, ledgers: Ledgers, jobs: TapJob[], now: number): Promise<GroupResult['outcomes']> {
  const earlier = await findTaps(
    sql,
    'clientId',
    jobs.map(({ clientId }) => clientId),
  );
  const known = new Map(earlier.map((row) => [duplicateKey(row.senderId, row.clientId), row]));
  const fresh: TapRow[] = [];

  const decide = ({ userId, coupleId, clientId, kind, madeAt }: TapJob): TapOutcome => {
    const ledger = ledgers.get(coupleId);
    const sender = ledger?.member(userId);
    if (!ledger || !sender) return { refused: 'forbidden' };

    const key = duplicateKey(userId, clientId);
    const duplicate = known.get(key);
    if (duplicate) return duplicate.coupleId === coupleId ? { row: duplicate, ledger } : { refused: 'invalid' };

    const allowance = allowTap(sender.arrivals, now);
    if (!allowance.allowed) return { refused: 'rate_limited', retryAfterMs: allowance.retryAfterMs };

    const sentAt = clamp(madeAt, ledger.pairedAt, now);
    ledger.tapCount += 1;
    sender.arrivals = allowance.recent;
    const id = (sender.lastTapId = orderedId());
    ledger.noteAction(sender, 'taps', sentAt, now);
    const row = {
      id,
      coupleId,
      seq: ledger.numberChange(),
      senderId: userId,
      clientId,
      kind,
      sentAt,
      deliveredAt: null,
      seenAt: null,
    };
    known.set(key, row);
    fresh.push(row);
    return { row, ledger };
  };

  const outcomes = new Map(jobs.map((job) => [job, decide(job)]));
  await sql.insert('Tap', fresh);
  return outcomes;
}

/** Only taps of couples who are still paired, since a past space is read-only. */
async function findReceivers(sql: Sql, ids: string[]): Promise<(TapRow & { receiverId: string })[]> {
  if (ids.length === 0) return [];
  return sql.rows(
    `SELECT ${TAP_COLUMNS}, receiver.userId AS receiverId FROM Tap JOIN Ledger ON Ledger.coupleId = Tap.coupleId
     JOIN Membership receiver ON receiver.coupleId = Tap.coupleId AND receiver.userId <> senderId
     WHERE id IN ${marks(ids)}`,
    ids,
  );
}

async function storeReceipts(sql: Sql, jobs: ReceiptJob[], now: number): Promise<TapRow[]> {
  const named = await findReceivers(
    sql,
    jobs.flatMap(({ ids }) => ids),
  );
  const taps = new Map(named.map((row) => [row.id, row]));
  const delivered: TapRow[] = [];
  const seenIds: string[] = [];

  for (const { userId, ids, seen } of jobs) {
    for (const id of ids) {
      const row = taps.get(id);
      if (row?.receiverId !== userId) continue;
      if (row.deliveredAt === null) {
        row.deliveredAt = now;
        delivered.push(row);
      }
      if (seen && row.seenAt === null) {
        row.seenAt = now;
        seenIds.push(id);
      }
    }
  }

  const mark = async (ids: string[], seenAt: number | null): Promise<void> => {
    if (ids.length === 0) return;
    // Another server may have heard from another of the receiver's devices: the first time stays.
    await sql.run(
      `UPDATE Tap SET deliveredAt = COALESCE(deliveredAt, ?), seenAt = COALESCE(seenAt, ?) WHERE id IN ${marks(ids)}`,
      [now, seenAt, ...ids],
    );
  };
  await mark(seenIds, now);
  await mark(
    delivered.filter(({ seenAt }) => seenAt === null).map(({ id }) => id),
    null,
  );
  return delivered;
}

/** A whole group of taps and receipts, in a few shared statements and one more for each streak to recount. */
export async function storeGroup(sql: Sql, jobs: Job[], now: number): Promise<GroupResult> {
  const taps = jobs.filter((job) => job.type === 'tap');
  const receipts = jobs.filter((job) => job.type === 'tap.received');
  const marksJobs = jobs.filter((job) => job.type === 'marks');
  const ledgers = await lockLedgers(sql, [...new Set([...taps, ...marksJobs].map(({ coupleId }) => coupleId))]);
  // Receipts first, so that a duplicate in the same group is answered as delivered.
  const delivered = await storeReceipts(sql, receipts, now);
  const outcomes = await storeTaps(sql, ledgers, taps, now);
  const milestones = await saveLedgers(sql, [...ledgers.values()], now);
  return { outcomes, delivered, milestones, raised: await storeMarks(sql, ledgers, marksJobs) };
}
