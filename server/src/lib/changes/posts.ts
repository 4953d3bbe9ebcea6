import type { PostModel } from '../../generated/sqlite/models';
import { Refusal } from '../refusal';
import type { LockedSpace, Space } from '../space/access';
import type { PostType } from '../space/history';
import { orderedId } from '../values';

type NewPost = { type: PostType; body: unknown; clientId?: string; at: number };

export function openPost<Body>({ key }: Space, { id, type, sealedBody }: PostModel): Body {
  return key.open<Body>(sealedBody, `${type}:${id}`);
}

export function addPost(
  { records, coupleId, viewer, key, ledger }: LockedSpace,
  { body, ...post }: NewPost,
): Promise<PostModel> {
  const id = orderedId();
  const sealedBody = key.seal(body, `${post.type}:${id}`);
  return records.post.create({
    data: { ...post, id, coupleId, authorId: viewer.id, sealedBody, seq: ledger.numberChange() },
  });
}

/** What an earlier try of the same write stored. */
export async function findOwnPost(
  { records, viewer }: Space,
  type: PostType,
  clientId: string,
): Promise<PostModel | null> {
  const post = await records.post.findFirst({ where: { authorId: viewer.id, clientId } });
  if (post && post.type !== type)
    throw new Refusal('invalid', 'Give each write a clientId of its own', { field: 'clientId' });
  return post;
}
