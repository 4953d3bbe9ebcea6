import { readChanges } from '../lib/changes/changes';
import { addMemory, deleteMemory, editMemory } from '../lib/memories/memories';
import { sendMessage } from '../lib/messages/messages';
import { readSpace } from '../lib/space/access';
import { clearStatus, setStatus } from '../lib/statuses/statuses';
import { readCalendar } from '../lib/timeline/calendar';
import { readTimeline } from '../lib/timeline/page';
import type { Handlers } from './route';

export const spaceRoutes = {
  'GET /changes': async ({ resources, userId, query }) =>
    readChanges(await readSpace(resources, userId, query.coupleId), query),
  'GET /timeline': async ({ resources, userId, query }) =>
    readTimeline(await readSpace(resources, userId, query.coupleId), query),
  'GET /timeline/calendar': async ({ resources, userId, query }) =>
    readCalendar(await readSpace(resources, userId, query.coupleId), query),

  'PUT /status': ({ resources, userId, body }) => setStatus(resources, userId, body),
  'DELETE /status': ({ resources, userId, query }) => clearStatus(resources, userId, query),
  'POST /messages': ({ resources, userId, body }) => sendMessage(resources, userId, body),

  'POST /memories': ({ resources, userId, body }) => addMemory(resources, userId, body),
  'PATCH /memories/:id': ({ resources, userId, id, body }) => editMemory(resources, userId, id, body),
  'DELETE /memories/:id': ({ resources, userId, id, query }) => deleteMemory(resources, userId, id, query),
} satisfies Partial<Handlers>;
