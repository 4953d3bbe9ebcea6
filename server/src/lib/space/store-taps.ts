import type { AppFrameOf, ServerFrameOf } from '@couples/contract/frames';
import { allowTap } from '@couples/contract/tap-limit';

import type { Sql } from '../database/sql';
import { clamp, orderedId } from '../values';
import type { Ledger } from './ledger';
import { findTaps, type TapRow } from './tap-rows';

/** `madeAt` is by the tap's age. */
export type SentTap = Omit<AppFrameOf<'tap'>, 'type' | 'ageMs'> & { madeAt: number };
export type TapRefusal = Pick<ServerFrameOf<'tap.refused'>, 'code' | 'retryAfterMs'>;

/** One socket's next taps, oldest first. */
export type TapJob = {
  type: 'taps';
  userId: string;
  origin: string;
  taps: SentTap[];
  /** Set while an earlier tap has been told to come again: new ones are told the same. */
  heldBy?: TapRefusal;
};

export type TapOutcome = { row: TapRow; ledger: Ledger } | (TapRefusal & { clientId: string });

/** In lower case, as MySQL compares it. */
function duplicateKey(senderId: string, clientId: string): string {
  return `${senderId}:${clientId.toLowerCase()}`;
}

export async function storeTaps(
  sql: Sql,
  ledgers: Map<string, Ledger>,
  jobs: TapJob[],
  now: number,
): Promise<Map<TapJob, TapOutcome[]>> {
  const clientIds = jobs.flatMap(({ taps }) =>
    taps.flatMap(({ clientId, follows }) => (follows ? [clientId, follows] : clientId)),
  );
  const earlier = await findTaps(sql, 'clientId', clientIds);
  const known = new Map(earlier.map((row) => [duplicateKey(row.senderId, row.clientId), row]));
  const fresh: TapRow[] = [];

  const decide = ({ userId, heldBy }: TapJob, { coupleId, clientId, kind, follows, madeAt }: SentTap): TapOutcome => {
    const ledger = ledgers.get(coupleId);
    const sender = ledger?.member(userId);
    if (!ledger || !sender) return { clientId, code: 'forbidden' };

    const key = duplicateKey(userId, clientId);
    const duplicate = known.get(key);
    if (duplicate) return duplicate.coupleId === coupleId ? { row: duplicate, ledger } : { clientId, code: 'invalid' };

    const allowance = allowTap(sender.arrivals, now);
    if (!allowance.allowed) return { clientId, code: 'rate_limited', retryAfterMs: allowance.retryAfterMs };
    if (heldBy) return { clientId, ...heldBy };

    const followed = follows ? known.get(duplicateKey(userId, follows)) : undefined;
    const sentAt = clamp(Math.max(madeAt, followed?.sentAt ?? 0), ledger.pairedAt, now);
    ledger.tapCount += 1;
    sender.arrivals = allowance.recent;
    const id = (sender.lastTapId = orderedId());
    ledger.noteAction(sender, 'taps', sentAt, now);
    const seq = ledger.numberChange();
    const row = { id, coupleId, seq, senderId: userId, clientId, kind, sentAt, deliveredAt: null, seenAt: null };
    known.set(key, row);
    fresh.push(row);
    return { row, ledger };
  };

  const outcomes = new Map(jobs.map((job) => [job, job.taps.map((tap) => decide(job, tap))]));
  await sql.insert('Tap', fresh);
  return outcomes;
}
