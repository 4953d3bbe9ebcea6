import { placeholders, type Sql } from '../database/sql';
import type { TapRow } from './tap-rows';

export type Receipt = { id: string; seen: boolean };
export type ReceiptJob = { userId: string; receipts: Receipt[] };
export type NamedTap = Omit<TapRow, 'seq' | 'kind' | 'sentAt'> & { receiverId: string };

/** Only taps of couples who are still paired, since a past space is read-only. */
async function findNamedTaps(sql: Sql, ids: string[]): Promise<NamedTap[]> {
  if (ids.length === 0) return [];
  return sql.rows(
    `SELECT id, Tap.coupleId, senderId, clientId, deliveredAt, seenAt, receiver.userId AS receiverId
     FROM Tap JOIN Ledger ON Ledger.coupleId = Tap.coupleId
     JOIN Membership receiver ON receiver.coupleId = Tap.coupleId AND receiver.userId <> senderId
     WHERE id IN ${placeholders(ids)}`,
    ids,
  );
}

/** Returns, for each job, the taps that had not been delivered before it. */
export async function storeReceipts(sql: Sql, jobs: ReceiptJob[], now: number): Promise<Map<ReceiptJob, NamedTap[]>> {
  const ids = jobs.flatMap(({ receipts }) => receipts.map(({ id }) => id));
  const taps = new Map((await findNamedTaps(sql, ids)).map((row) => [row.id, row]));
  const changed = new Set<NamedTap>();

  const note = ({ userId, receipts }: ReceiptJob): NamedTap[] =>
    receipts.flatMap(({ id, seen }) => {
      const row = taps.get(id);
      if (row?.receiverId !== userId) return [];
      if (seen && row.seenAt === null) {
        row.seenAt = now;
        changed.add(row);
      }
      if (row.deliveredAt !== null) return [];
      row.deliveredAt = now;
      changed.add(row);
      return row;
    });
  const delivered = new Map(jobs.map((job) => [job, note(job)]));

  for (const seenAt of [now, null]) {
    const changedIds = [...changed].filter((row) => row.seenAt === seenAt).map(({ id }) => id);
    if (changedIds.length === 0) continue;
    // Another server may have heard from another of the receiver's devices: the first time stays.
    await sql.run(
      `UPDATE Tap SET deliveredAt = COALESCE(deliveredAt, ?), seenAt = COALESCE(seenAt, ?)
       WHERE id IN ${placeholders(changedIds)}`,
      [now, seenAt, ...changedIds],
    );
  }
  return delivered;
}
