import type { Message, Status } from '@couples/contract/records';
import type { SendMessage, StatusInput } from '@couples/contract/requests';

import type { PostModel } from '../../generated/sqlite/models';
import { milestoneBroadcasts } from '../broadcasts/broadcasts';
import type { Resources } from '../resources';
import { changeSpace, type LockedSpace, type Space } from '../space/access';
import { saveLedgers } from '../space/ledger';
import { openMemberField, sealMemberField } from '../space/member-fields';
import { orderedId, toIso } from '../values';

export function toMessage({ key }: Space, { id, clientId, authorId, sealedBody, at }: PostModel): Message {
  const text = key.open<string>(sealedBody, `message:${id}`);
  return { id, clientId: clientId ?? '', senderId: authorId, text, sentAt: toIso(at) };
}

export function toStatus({ key }: Space, { id, sealedBody, at }: PostModel): Status {
  return { ...key.open<StatusInput>(sealedBody, `status:${id}`), updatedAt: toIso(at) };
}

function addPost(
  { records, coupleId, viewer, key }: LockedSpace,
  type: 'message' | 'status',
  body: string | StatusInput,
  clientId?: string,
): Promise<PostModel> {
  const id = orderedId();
  const sealedBody = key.seal(body, `${type}:${id}`);
  return records.post.create({
    data: { id, coupleId, authorId: viewer.id, type, clientId, sealedBody, at: Date.now() },
  });
}

export async function sendMessage(resources: Resources, userId: string, given: SendMessage): Promise<Message> {
  const { clientId, coupleId, text } = given;
  const { message, added } = await changeSpace(resources, { userId, coupleId }, async (space) => {
    const earlier = await space.records.post.findFirst({ where: { authorId: userId, clientId } });
    if (earlier) return { message: toMessage(space, earlier) };

    const { ledger, actor, sql } = space;
    const post = await addPost(space, 'message', text, clientId);
    ledger.noteAction(actor, 'messages', post.at, post.at);
    return {
      message: toMessage(space, post),
      added: { ledger, milestones: await saveLedgers(sql, [ledger], post.at) },
    };
  });

  if (added) {
    const { ledger, milestones } = added;
    for (const memberId of ledger.memberIds) {
      const streak = ledger.activity.streakFor(memberId, Date.now());
      resources.broadcasts.tell([memberId], ledger.coupleId, { type: 'message', message, streak });
    }
    resources.broadcasts.publish(milestoneBroadcasts(milestones));
  }
  return message;
}

/** Setting the same status again refreshes its time but adds no entry, so a retry writes once. */
export async function setStatus(resources: Resources, userId: string, given: StatusInput): Promise<Status> {
  const { status, memberIds, coupleId } = await changeSpace(resources, { userId }, async (space) => {
    const { records, key } = space;
    const member = { coupleId: space.coupleId, userId };
    const membership = await records.membership.findFirst({ where: { userId } });
    const before = openMemberField(key, member, 'status', membership?.sealedStatus ?? null);
    const unchanged = before?.emoji === given.emoji && before.message === given.message;

    const updatedAt = toIso(unchanged ? Date.now() : (await addPost(space, 'status', given)).at);
    const current = { ...given, updatedAt };
    const sealedStatus = sealMemberField(key, member, 'status', current);
    await records.membership.updateMany({ where: { userId }, data: { sealedStatus } });
    return { status: current, memberIds: space.memberIds, coupleId: space.coupleId };
  });
  resources.broadcasts.tell(memberIds, coupleId, { type: 'status', userId, status });
  return status;
}
