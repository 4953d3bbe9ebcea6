import type { Status } from '@couples/contract/records';
import type { RepeatableWrite, SetStatus, StatusInput } from '@couples/contract/requests';

import type { PostModel } from '../../generated/sqlite/models';
import { addPost, findOwnPost, openPost } from '../changes/posts';
import { commitWrite, supersedes } from '../changes/writes';
import type { Resources } from '../resources';
import type { LockedSpace, Space } from '../space/access';
import { openMemberField, sealMemberField } from '../space/member-fields';
import { toIso } from '../values';

export function toStatus(space: Space, post: PostModel): Status {
  return { ...openPost<StatusInput>(space, post), updatedAt: toIso(post.at), clientId: post.clientId ?? undefined };
}

/** The viewer's status, and when it was set or cleared. */
async function readStanding({
  records,
  key,
  coupleId,
  viewer,
}: LockedSpace): Promise<{ status: Status | null; since?: number }> {
  const row = await records.membership.findFirst({ where: { userId: viewer.id } });
  const status = openMemberField(key, { coupleId, userId: viewer.id }, 'status', row?.sealedStatus ?? null);
  return { status, since: status ? Date.parse(status.updatedAt) : (row?.statusClearedAt ?? undefined) };
}

function findLatestStatusPost({ records, viewer }: Space): Promise<PostModel | null> {
  return records.post.findFirst({
    where: { authorId: viewer.id, type: 'status' },
    orderBy: [{ at: 'desc' }, { id: 'desc' }],
  });
}

export function setStatus(resources: Resources, userId: string, given: SetStatus): Promise<Status> {
  const { clientId, emoji, message } = given;
  return commitWrite(resources, userId, given, async (space, write) => {
    const earlier = clientId && (await findOwnPost(space, 'status', clientId));
    if (earlier) return { reply: toStatus(space, earlier) };

    const { records, key, coupleId } = space;
    const standing = await readStanding(space);
    // Without a clientId, the same words are taken for a retry: they refresh the time and add no entry.
    const isRetry = !clientId && standing.status?.emoji === emoji && standing.status.message === message;
    const { id, seq } =
      (isRetry && (await findLatestStatusPost(space))) ||
      (await addPost(space, { type: 'status', body: { emoji, message }, clientId, at: write.madeAt }));

    const status = { emoji, message, updatedAt: toIso(write.madeAt), clientId };
    const isCurrent = supersedes(write, standing.since);
    if (isCurrent) {
      const sealedStatus = sealMemberField(key, { coupleId, userId }, 'status', status);
      await records.membership.updateMany({ where: { userId }, data: { sealedStatus } });
    }
    return { reply: status, frameFor: () => ({ type: isCurrent ? 'status' : 'status.late', seq, id, userId, status }) };
  });
}

/** The timeline doesn't change, so both partners are only sent their `Me`. */
export async function clearStatus(resources: Resources, userId: string, given: RepeatableWrite): Promise<void> {
  // It has no words, but its client id is stored.
  if (given.clientId) await resources.attempts.count({ textBytesByUser: userId }, JSON.stringify(given).length);
  const toTell = await commitWrite<string[]>(resources, userId, given, async (space, write) => {
    if (write.isRepeat || !supersedes(write, (await readStanding(space)).since)) return { reply: [] };
    const data = { sealedStatus: null, statusClearedAt: write.madeAt };
    await space.records.membership.updateMany({ where: { userId }, data });
    return { reply: space.memberIds };
  });
  resources.broadcasts.changed(toTell);
}
