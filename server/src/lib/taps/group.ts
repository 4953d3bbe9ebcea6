import type { ServerFrame, ServerFrameOf } from '@couples/contract/frames';
import type { Tap } from '@couples/contract/records';

import type { Database } from '../database/database';
import { frameBroadcasts, milestoneBroadcasts, type Broadcast } from '../broadcasts/broadcasts';
import { log } from '../log';
import { toTap } from '../space/tap-rows';
import { storeGroup, type Job, type TapJob, type TapOutcome } from '../space/tap-transaction';
import { toIso } from '../values';

export type Group = { jobs: Job[]; now: number };
/** Whether the job was committed, and what the socket that brought it is to be told. */
export type JobResult = { stored: boolean; replies: ServerFrame[] };
/** A result for each job, in their order, and what everyone else is to be told. */
export type GroupReport = { results: JobResult[]; broadcasts: Broadcast[] };

export const RETRY_UNAVAILABLE_MS = 2000;

export function deliveryOf({ id, clientId, deliveredAt }: Tap): ServerFrameOf<'tap.delivered'>[] {
  return deliveredAt ? [{ type: 'tap.delivered', id, clientId, deliveredAt }] : [];
}

/** Returns the sender's replies, and adds to `broadcasts`. */
function answerTap(job: TapJob, outcome: TapOutcome, now: number, broadcasts: Broadcast[]): ServerFrame[] {
  if ('refused' in outcome)
    return [{ type: 'tap.refused', clientId: job.clientId, code: outcome.refused, retryAfterMs: outcome.retryAfterMs }];

  const { ledger, row } = outcome;
  const tap = toTap(row);
  const replies: ServerFrame[] = [];
  // A duplicate is published too, in case its first commit was never heard of. Sockets skip what they have had.
  for (const { userId } of ledger.partners) {
    const streak = ledger.activity.streakFor(userId, now);
    const frame = { type: 'tap', seq: row.seq, tap, streak } as const;
    broadcasts.push({ type: 'frame', userId, coupleId: row.coupleId, frame, origin: job.origin });
    if (userId === job.userId) replies.push({ ...frame, type: 'tap.accepted' }, ...deliveryOf(tap));
  }
  return replies;
}

/** Halves a failed group until the job at fault stands alone, unless the database takes no writes at all. */
async function recover(db: Database, { jobs, now }: Group, error: unknown): Promise<GroupReport> {
  if (jobs.length > 1 && (await db.write(async () => true).catch(() => false))) {
    const half = jobs.length >> 1;
    const first = await commitGroup(db, { jobs: jobs.slice(0, half), now });
    const second = await commitGroup(db, { jobs: jobs.slice(half), now });
    return { results: [...first.results, ...second.results], broadcasts: [...first.broadcasts, ...second.broadcasts] };
  }
  log.error({ error, jobs: jobs.length }, "Couldn't store taps: their senders will retry");
  const outcome = { refused: 'unavailable', retryAfterMs: RETRY_UNAVAILABLE_MS } as const;
  const results = jobs.map((job) => ({
    stored: false,
    replies: job.type === 'tap' ? answerTap(job, outcome, now, []) : [],
  }));
  return { results, broadcasts: [] };
}

/** Commits the group, and only then says what to tell whom. */
export function commitGroup(db: Database, group: Group): Promise<GroupReport> {
  const { jobs, now } = group;
  return db
    .write(({ sql }) => storeGroup(sql, jobs, now))
    .then(
      ({ outcomes, delivered, milestones, raised }) => {
        const broadcasts: Broadcast[] = [];
        const results = jobs.map((job) => ({
          stored: true,
          replies: job.type === 'tap' ? answerTap(job, outcomes.get(job) as TapOutcome, now, broadcasts) : [],
        }));
        const deliveredAt = toIso(now);
        for (const { id, clientId, senderId, coupleId } of delivered)
          broadcasts.push(
            ...frameBroadcasts([senderId], coupleId, { type: 'tap.delivered', id, clientId, deliveredAt }),
          );
        for (const [{ userId, coupleId }, marks] of raised)
          broadcasts.push(...frameBroadcasts([userId], coupleId, { type: 'marks', marks }));
        return { results, broadcasts: [...broadcasts, ...milestoneBroadcasts(milestones)] };
      },
      (error: unknown) => recover(db, group, error),
    );
}
