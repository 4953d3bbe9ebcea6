import type { ServerFrameOf } from '@couples/contract/frames';
import type { Marks, Tap } from '@couples/contract/records';

import { milestoneBroadcasts, type Broadcast } from '../broadcasts/broadcasts';
import type { Engine } from '../database/engine';
import type { Sql } from '../database/sql';
import { log } from '../log';
import { lockLedgers, readLedgers, saveLedgers } from '../space/ledger';
import { storeMarks, type MarksJob } from '../space/marks';
import { storeReceipts, type NamedTap, type ReceiptJob } from '../space/store-receipts';
import { storeTaps, type TapJob, type TapOutcome } from '../space/store-taps';
import { toTap } from '../space/tap-rows';
import { toIso } from '../values';

export type AcknowledgementJob = ReceiptJob & MarksJob & { type: 'acknowledgements'; origin: string };
export type Job = TapJob | AcknowledgementJob;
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

function reportAcknowledgements(
  { userId, origin, marks }: AcknowledgementJob,
  { delivered = [], raised }: { delivered?: NamedTap[]; raised?: Marks },
  deliveredAt: string,
): JobResult {
  const broadcasts = delivered.map(({ id, clientId, senderId, coupleId }): Broadcast => {
    return { type: 'frame', userId: senderId, coupleId, frame: { type: 'tap.delivered', id, clientId, deliveredAt } };
  });
  if (marks && raised)
    broadcasts.push({
      type: 'frame',
      userId,
      coupleId: marks.coupleId,
      frame: { type: 'marks', marks: raised },
      origin,
    });
  return { stored: true, answers: [], broadcasts };
}

/** A whole group in a few shared statements. Its results, in the jobs' order, hold once it is committed. */
export async function storeGroup(sql: Sql, { jobs, now }: Group): Promise<JobResult[]> {
  const tapJobs = jobs.filter((job) => job.type === 'taps');
  const acknowledgements = jobs.filter((job) => job.type === 'acknowledgements');
  const tapping = tapJobs.flatMap(({ taps }) => taps).map(({ coupleId }) => coupleId);
  await lockLedgers(sql, [...tapping, ...acknowledgements.flatMap(({ marks }) => marks?.coupleId ?? [])]);
  const ledgers = await readLedgers(sql, tapping);

  // Receipts first, so that a duplicate in the same group is answered as delivered.
  const delivered = await storeReceipts(sql, acknowledgements, now);
  const raised = await storeMarks(sql, acknowledgements);
  const outcomes = await storeTaps(sql, ledgers, tapJobs, now);
  const milestones = await saveLedgers(sql, [...ledgers.values()], now);

  const deliveredAt = toIso(now);
  const results = jobs.map((job) =>
    job.type === 'taps'
      ? reportTaps(job, outcomes.get(job), now)
      : reportAcknowledgements(job, { delivered: delivered.get(job), raised: raised.get(job) }, deliveredAt),
  );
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
