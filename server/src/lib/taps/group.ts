import type { ServerFrameOf } from '@couples/contract/frames';
import type { Marks, Tap } from '@couples/contract/records';

import { frameBroadcasts, milestoneBroadcasts, type Broadcast } from '../broadcasts/broadcasts';
import type { Engine } from '../database/engine';
import type { Sql } from '../database/sql';
import { log } from '../log';
import { lockLedgers, saveLedgers } from '../space/ledger';
import { storeMarks, type MarksJob } from '../space/marks';
import { storeReceipts, type NamedTap, type ReceiptJob } from '../space/store-receipts';
import { storeTaps, type TapJob, type TapOutcome } from '../space/store-taps';
import { toTap } from '../space/tap-rows';
import { toIso } from '../values';

export type Job = TapJob | ReceiptJob | MarksJob;
export type Group = { jobs: Job[]; now: number };
export type TapAnswer = ServerFrameOf<'tap.accepted' | 'tap.refused'>;
/** Whether the job was committed, an answer for each of its taps, and what other sockets are to be told. */
export type JobResult = { stored: boolean; answers: TapAnswer[]; broadcasts: Broadcast[] };

export const RETRY_UNAVAILABLE_MS = 2000;

export function deliveryOf({ id, clientId, deliveredAt }: Tap): ServerFrameOf<'tap.delivered'>[] {
  return deliveredAt ? [{ type: 'tap.delivered', id, clientId, deliveredAt }] : [];
}

function reportTaps({ userId: senderId, origin }: TapJob, outcomes: TapOutcome[] = [], now: number): JobResult {
  const result: JobResult = { stored: true, answers: [], broadcasts: [] };
  for (const outcome of outcomes) {
    if (!('row' in outcome)) {
      result.answers.push({ type: 'tap.refused', ...outcome });
      continue;
    }
    const { ledger, row } = outcome;
    const { coupleId, seq } = row;
    const tap = toTap(row);
    // A duplicate is published too, in case its first commit was never heard of. Sockets skip what they have had.
    for (const { userId } of ledger.partners) {
      const streak = ledger.activity.streakFor(userId, now);
      result.broadcasts.push({ type: 'frame', userId, coupleId, frame: { type: 'tap', seq, tap, streak }, origin });
      if (userId === senderId) result.answers.push({ type: 'tap.accepted', seq, tap, streak });
    }
  }
  return result;
}

function reportDeliveries(taps: NamedTap[] = [], deliveredAt: string): JobResult {
  const broadcasts = taps.flatMap(({ id, clientId, senderId, coupleId }) =>
    frameBroadcasts([senderId], coupleId, { type: 'tap.delivered', id, clientId, deliveredAt }),
  );
  return { stored: true, answers: [], broadcasts };
}

function reportMarks({ userId, coupleId, origin }: MarksJob, marks: Marks | undefined): JobResult {
  const broadcasts: Broadcast[] = marks
    ? [{ type: 'frame', userId, coupleId, frame: { type: 'marks', marks }, origin }]
    : [];
  return { stored: true, answers: [], broadcasts };
}

/** A whole group in a few shared statements. Its results, in the jobs' order, hold once it is committed. */
export async function storeGroup(sql: Sql, { jobs, now }: Group): Promise<JobResult[]> {
  const tapJobs = jobs.filter((job) => job.type === 'taps');
  const receiptJobs = jobs.filter((job) => job.type === 'receipts');
  const marksJobs = jobs.filter((job) => job.type === 'marks');
  const coupleIds = [...tapJobs.flatMap(({ taps }) => taps), ...marksJobs].map(({ coupleId }) => coupleId);
  const ledgers = await lockLedgers(sql, [...new Set(coupleIds)]);

  // Receipts first, so that a duplicate in the same group is answered as delivered.
  const delivered = await storeReceipts(sql, receiptJobs, now);
  const raised = await storeMarks(sql, ledgers, marksJobs);
  const outcomes = await storeTaps(sql, ledgers, tapJobs, now);
  const milestones = await saveLedgers(sql, [...ledgers.values()], now);

  const deliveredAt = toIso(now);
  const results = jobs.map((job) => {
    if (job.type === 'taps') return reportTaps(job, outcomes.get(job), now);
    return job.type === 'marks' ? reportMarks(job, raised.get(job)) : reportDeliveries(delivered.get(job), deliveredAt);
  });
  results.at(-1)?.broadcasts.push(...milestoneBroadcasts(milestones));
  return results;
}

function reportFailure(job: Job): JobResult {
  const refusal = { type: 'tap.refused', code: 'unavailable', retryAfterMs: RETRY_UNAVAILABLE_MS } as const;
  const answers = job.type === 'taps' ? job.taps.map(({ clientId }) => ({ ...refusal, clientId })) : [];
  return { stored: false, answers, broadcasts: [] };
}

/** A group that fails is halved until the job at fault stands alone, unless the database takes no writes at all. */
export async function commitGroup(engine: Engine, { jobs, now }: Group): Promise<JobResult[]> {
  try {
    return await engine.transact((sql) => storeGroup(sql, { jobs, now }));
  } catch (error) {
    if (jobs.length > 1 && (await engine.transact(async () => true).catch(() => false))) {
      const half = jobs.length >> 1;
      const first = await commitGroup(engine, { jobs: jobs.slice(0, half), now });
      return [...first, ...(await commitGroup(engine, { jobs: jobs.slice(half), now }))];
    }
    log.error({ error, jobs: jobs.length }, "Couldn't store taps: their senders will retry");
    return jobs.map(reportFailure);
  }
}
