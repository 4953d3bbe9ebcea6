import type { ServerFrame } from '@couples/contract/frames';
import type { RepeatableWrite } from '@couples/contract/requests';

import { milestoneBroadcasts } from '../broadcasts/broadcasts';
import type { Resources } from '../resources';
import { changeSpace, type LockedSpace } from '../space/access';
import { saveLedgers } from '../space/ledger';
import { clamp } from '../values';

export type DatedWrite = { madeAt: number; isRepeat: boolean };
/** The caller's reply and, if the timeline changed, the frame for each member. */
export type Written<Reply> = { reply: Reply; frameFor?: (memberId: string) => ServerFrame };

/** Whether a write replaces what was made at `standingAt`. A time to come is left from a wrong clock, and gives way. */
export function supersedes({ madeAt }: DatedWrite, standingAt = 0): boolean {
  return madeAt >= standingAt || standingAt > Date.now();
}

async function dateWrite(
  { records, coupleId, viewer, pairedAt }: LockedSpace,
  { clientId, follows, ageMs = 0 }: RepeatableWrite,
  arrivedAt: number,
): Promise<DatedWrite> {
  const userId = viewer.id;
  const timeOf = async (id?: string): Promise<number | undefined> =>
    id ? (await records.appliedWrite.findFirst({ where: { userId, clientId: id } }))?.at : undefined;

  const firstTime = await timeOf(clientId);
  if (firstTime !== undefined) return { madeAt: firstTime, isRepeat: true };
  // An age leaves out the time on the way, so a slow write can look later than the quick one behind it.
  const notBefore = Math.min((await timeOf(follows)) ?? pairedAt, arrivedAt);
  const madeAt = clamp(arrivedAt - Math.round(ageMs), notBefore, arrivedAt);
  if (clientId) await records.appliedWrite.create({ data: { coupleId, userId, clientId, at: madeAt } });
  return { madeAt, isRepeat: false };
}

/** The way of every write but a tap: dated, applied and numbered in one transaction, and only then told to both. */
export async function commitWrite<Reply>(
  resources: Resources,
  userId: string,
  given: RepeatableWrite,
  apply: (space: LockedSpace, write: DatedWrite) => Promise<Written<Reply>>,
): Promise<Reply> {
  const arrivedAt = Date.now();
  const member = { userId, coupleId: given.coupleId };
  const { reply, frameFor, ledger, milestones } = await changeSpace(resources, member, async (space) => ({
    ...(await apply(space, await dateWrite(space, given, arrivedAt))),
    ledger: space.ledger,
    milestones: await saveLedgers(space.sql, [space.ledger], Date.now()),
  }));
  const { coupleId, memberIds } = ledger;
  if (frameFor)
    resources.broadcasts.publish(memberIds.map((id) => ({ type: 'frame', userId: id, coupleId, frame: frameFor(id) })));
  resources.broadcasts.publish(milestoneBroadcasts(milestones));
  return reply;
}
