import type { AppFrameOf } from '@couples/contract/frames';
import type { Marks } from '@couples/contract/records';

import { placeholders, unindexed, type Sql } from '../database/sql';
import { clamp } from '../values';

export type MarksJob = { userId: string; marks?: AppFrameOf<'marks'> };
export type MarkColumns = Record<`${keyof Marks}Seq`, number>;
type MarksRow = MarkColumns & { coupleId: string; userId: string; latestSeq: number };

export const MARK_NAMES = ['received', 'announced', 'read'] as const;

export function toMarks(row: MarkColumns): Marks {
  return { received: row.receivedSeq, announced: row.announcedSeq, read: row.readSeq };
}

/**
 * A mark only rises, and never past the couple's latest change, whose ledger must be locked. Returns the marks after
 * each job that raised one.
 */
export async function storeMarks(sql: Sql, jobs: MarksJob[]): Promise<Map<MarksJob, Marks>> {
  const raised = new Map<MarksJob, Marks>();
  const coupleIds = jobs.flatMap(({ marks }) => marks?.coupleId ?? []);
  if (coupleIds.length === 0) return raised;
  const userIds = jobs.map(({ userId }) => userId);
  const rows = await sql.rows<MarksRow>(
    `SELECT coupleId, userId, receivedSeq, announcedSeq, readSeq, seq AS latestSeq
     FROM Membership JOIN Ledger USING (coupleId)
     WHERE coupleId IN ${placeholders(coupleIds)} AND ${unindexed('userId')} IN ${placeholders(userIds)}`,
    [...coupleIds, ...userIds],
  );
  const members = new Map(rows.map((row) => [`${row.coupleId}:${row.userId}`, row]));
  const changed = new Set<MarksRow>();

  for (const job of jobs) {
    const { marks, userId } = job;
    const row = marks && members.get(`${marks.coupleId}:${userId}`);
    if (!row) continue;
    for (const name of MARK_NAMES) {
      const mark = clamp(marks[name] ?? 0, row[`${name}Seq`], row.latestSeq);
      if (mark === row[`${name}Seq`]) continue;
      row[`${name}Seq`] = mark;
      changed.add(row);
      raised.set(job, toMarks(row));
    }
  }
  const memberships = [...changed].map(({ latestSeq, ...columns }) => columns);
  await sql.upsert('Membership', memberships, { key: ['coupleId', 'userId'] });
  return raised;
}
