import type { AppFrameOf } from '@couples/contract/frames';
import type { Marks } from '@couples/contract/records';

import { placeholders, type Sql } from '../database/sql';
import { clamp } from '../values';
import type { Ledger } from './ledger';

export type MarksJob = AppFrameOf<'marks'> & { userId: string; origin: string };
export type MarkColumns = Record<`${keyof Marks}Seq`, number>;
type MarksRow = MarkColumns & { coupleId: string; userId: string };

export const MARK_NAMES = ['received', 'announced', 'read'] as const;

export function toMarks(row: MarkColumns): Marks {
  return { received: row.receivedSeq, announced: row.announcedSeq, read: row.readSeq };
}

/** A mark only rises, and never past the couple's latest change. Returns the marks after each job that raised one. */
export async function storeMarks(
  sql: Sql,
  ledgers: Map<string, Ledger>,
  jobs: MarksJob[],
): Promise<Map<MarksJob, Marks>> {
  const raised = new Map<MarksJob, Marks>();
  if (jobs.length === 0) return raised;
  const coupleIds = jobs.map(({ coupleId }) => coupleId);
  const rows = await sql.rows<MarksRow>(
    `SELECT coupleId, userId, receivedSeq, announcedSeq, readSeq FROM Membership
     WHERE coupleId IN ${placeholders(coupleIds)}`,
    coupleIds,
  );
  const members = new Map(rows.map((row) => [`${row.coupleId}:${row.userId}`, row]));
  const changed = new Set<MarksRow>();

  for (const job of jobs) {
    const ledger = ledgers.get(job.coupleId);
    const row = members.get(`${job.coupleId}:${job.userId}`);
    if (!ledger || !row) continue;
    for (const name of MARK_NAMES) {
      const mark = clamp(job[name] ?? 0, row[`${name}Seq`], ledger.seq);
      if (mark === row[`${name}Seq`]) continue;
      row[`${name}Seq`] = mark;
      changed.add(row);
      raised.set(job, toMarks(row));
    }
  }
  await sql.upsert('Membership', [...changed], { key: ['coupleId', 'userId'] });
  return raised;
}
