import { readSpace } from '../lib/space/access';
import { readCalendar } from '../lib/timeline/calendar';
import { addMemory, deleteMemory, editMemory } from '../lib/memories/memories';
import { readTimeline } from '../lib/timeline/page';
import { sendMessage, setStatus } from '../lib/timeline/posts';
import type { Handlers } from './route';

export const spaceRoutes = {
  'GET /timeline': async ({ resources, userId, query }) =>
    readTimeline(await readSpace(resources, userId, query.coupleId), query),
  'GET /timeline/calendar': async ({ resources, userId, query }) =>
    readCalendar(await readSpace(resources, userId, query.coupleId), query),

  'PUT /status': ({ resources, userId, body: { emoji, message } }) => setStatus(resources, userId, { emoji, message }),
  'POST /messages': ({ resources, userId, body }) => sendMessage(resources, userId, body),

  'POST /memories': ({ resources, userId, body }) => addMemory(resources, userId, body),
  'PATCH /memories/:id': ({ resources, userId, id, body }) => editMemory(resources, userId, id, body),
  'DELETE /memories/:id': ({ resources, userId, id }) => deleteMemory(resources, userId, id),
} satisfies Partial<Handlers>;
