import type { Message } from '@couples/contract/records';
import type { SendMessage } from '@couples/contract/requests';

import type { PostModel } from '../../generated/sqlite/models';
import { addPost, findOwnPost, openPost } from '../changes/posts';
import { commitWrite } from '../changes/writes';
import type { Resources } from '../resources';
import type { Space } from '../space/access';
import { toIso } from '../values';

export function toMessage(space: Space, post: PostModel): Message {
  const { id, clientId, authorId, at } = post;
  return { id, clientId: clientId ?? '', senderId: authorId, text: openPost(space, post), sentAt: toIso(at) };
}

export function sendMessage(resources: Resources, userId: string, given: SendMessage): Promise<Message> {
  const { clientId, text } = given;
  return commitWrite(resources, userId, given, async (space, { madeAt }) => {
    const earlier = await findOwnPost(space, 'message', clientId);
    if (earlier) return { reply: toMessage(space, earlier) };

    const { ledger, actor } = space;
    const post = await addPost(space, { type: 'message', body: text, clientId, at: madeAt });
    ledger.noteAction(actor, 'messages', madeAt, Date.now());
    const message = toMessage(space, post);
    return {
      reply: message,
      frameFor: (id) => ({
        type: 'message',
        seq: post.seq,
        message,
        streak: ledger.activity.streakFor(id, Date.now()),
      }),
    };
  });
}
