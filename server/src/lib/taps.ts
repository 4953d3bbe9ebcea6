import type { ServerFrame, ServerFrameOf } from '@couples/contract/frames';
import type { Tap } from '@couples/contract/records';

import { Batcher } from './batcher';
import { announceMilestones } from './events/announcements';
import { log } from './log';
import type { Services } from './services';
import { tapNumber, toTap } from './space/tap-rows';
import { storeGroup, type Job, type TapJob, type TapOutcome } from './space/tap-transaction';
import { toIso } from './values';

/** Whether the job was committed, and what the socket that brought it is to be told. */
export type JobResult = { stored: boolean; replies: ServerFrame[] };

export const RETRY_UNAVAILABLE_MS = 2000;
const MAX_GROUP = 512;
/** Keeps a group's statements below the number of values that SQLite binds. */
export const MAX_IDS_PER_JOB = 50;

export function deliveryOf({ id, clientId, deliveredAt }: Tap): ServerFrameOf<'tap.delivered'>[] {
  return deliveredAt ? [{ type: 'tap.delivered', id, clientId, deliveredAt }] : [];
}

/** Commits together whatever taps and receipts arrived during the previous commit, and only then passes them on. */
export class TapCommitter {
  private readonly batcher = new Batcher<Job, JobResult>((jobs) => this.commit(jobs), MAX_GROUP);

  constructor(private readonly services: Services) {}

  submit(job: Job): Promise<JobResult> {
    return this.batcher.add(job);
  }

  idle(): Promise<void> {
    return this.batcher.idle();
  }

  private async commit(jobs: Job[]): Promise<JobResult[]> {
    const { db, notices } = this.services;
    let now = 0;
    let group;
    try {
      group = await db.write(({ sql }) => storeGroup(sql, jobs, (now = Date.now())));
    } catch (error) {
      return this.recover(jobs, error);
    }

    const { outcomes, delivered, milestones } = group;
    const results = jobs.map((job) => ({
      stored: true,
      replies: job.type === 'tap' ? this.passOn(job, outcomes.get(job) as TapOutcome, now) : [],
    }));
    for (const { id, clientId, senderId, coupleId } of delivered)
      notices.tell([senderId], coupleId, { type: 'tap.delivered', id, clientId, deliveredAt: toIso(now) });
    announceMilestones(this.services, milestones);
    return results;
  }

  /** Halves a failed group until the job at fault stands alone, unless the database takes no writes at all. */
  private async recover(jobs: Job[], error: unknown): Promise<JobResult[]> {
    const takesWrites = (): Promise<boolean> => this.services.db.write(async () => true).catch(() => false);
    if (jobs.length > 1 && (await takesWrites())) {
      const half = jobs.length >> 1;
      return [...(await this.commit(jobs.slice(0, half))), ...(await this.commit(jobs.slice(half)))];
    }
    log.error({ error, jobs: jobs.length }, "Couldn't store taps: their senders will retry");
    const outcome = { refused: 'unavailable', retryAfterMs: RETRY_UNAVAILABLE_MS } as const;
    return jobs.map((job) => ({ stored: false, replies: job.type === 'tap' ? this.passOn(job, outcome, 0) : [] }));
  }

  private passOn({ userId: senderId, clientId, origin }: TapJob, outcome: TapOutcome, now: number): ServerFrame[] {
    if ('refused' in outcome)
      return [{ type: 'tap.refused', clientId, code: outcome.refused, retryAfterMs: outcome.retryAfterMs }];

    const { ledger, row } = outcome;
    const tap = toTap(row);
    const replies: ServerFrame[] = [];
    // A duplicate is published too, in case its first commit was never heard of. Sockets skip what they have had.
    for (const { userId } of ledger.partners) {
      const streak = ledger.streakFor(userId, now);
      const { coupleId } = ledger;
      this.services.notices.publish({ type: 'tap', userId, coupleId, number: tapNumber(tap.id), tap, streak, origin });
      if (userId === senderId) replies.push({ type: 'tap.accepted', tap, streak }, ...deliveryOf(tap));
    }
    return replies;
  }
}
