import {
  addMemorySchema,
  advancedStatsQuerySchema,
  calendarQuerySchema,
  editMemorySchema,
  photoQuerySchema,
  sendMessageSchema,
  statusInputSchema,
  timelineQuerySchema,
} from '@couples/contract/requests';

import { addPhoto, readPhoto } from '../lib/photos/photos';
import { readSpace } from '../lib/space/access';
import { readAdvancedStats, readStats } from '../lib/stats/stats';
import { readCalendar } from '../lib/timeline/calendar';
import { addMemory, deleteMemory, editMemory } from '../lib/memories/memories';
import { readTimeline } from '../lib/timeline/page';
import { sendMessage, setStatus } from '../lib/timeline/posts';
import { receivePhoto } from '../middleware/photo-upload';
import { userRoute, type Route } from './route';

export const spaceRoutes: Route[] = [
  userRoute('get', '/timeline', async ({ resources, userId, request }) => {
    const query = timelineQuerySchema.parse(request.query);
    return readTimeline(await readSpace(resources, userId, query.coupleId), query);
  }),
  userRoute('get', '/timeline/calendar', async ({ resources, userId, request }) => {
    const query = calendarQuerySchema.parse(request.query);
    return readCalendar(await readSpace(resources, userId, query.coupleId), query);
  }),

  userRoute('put', '/status', ({ resources, userId, request }) =>
    setStatus(resources, userId, statusInputSchema.parse(request.body)),
  ),
  userRoute('post', '/messages', ({ resources, userId, request }) =>
    sendMessage(resources, userId, sendMessageSchema.parse(request.body)),
  ),

  userRoute('post', '/memories', ({ resources, userId, request }) =>
    addMemory(resources, userId, addMemorySchema.parse(request.body)),
  ),
  userRoute('patch', '/memories/:id', ({ resources, userId, request }) =>
    editMemory(resources, userId, request.params.id, editMemorySchema.parse(request.body)),
  ),
  userRoute('delete', '/memories/:id', ({ resources, userId, request }) =>
    deleteMemory(resources, userId, request.params.id),
  ),

  userRoute('post', '/photos', async ({ resources, userId, request, response }) => {
    const space = await readSpace(resources, userId);
    await resources.attempts.count({ photosByUser: userId });
    return addPhoto(resources, space, await receivePhoto(request, response));
  }),
  userRoute('get', '/photos/:id', async ({ resources, userId, request, response }) => {
    const { size } = photoQuerySchema.parse(request.query);
    const jpeg = await readPhoto(resources, userId, request.params.id, size);
    response.type('jpeg').send(jpeg);
  }),

  userRoute('get', '/stats', async ({ resources, userId }) => readStats(await readSpace(resources, userId))),
  userRoute('get', '/stats/advanced', async ({ resources, userId, request }) =>
    readAdvancedStats(await readSpace(resources, userId), advancedStatsQuerySchema.parse(request.query).month),
  ),
];
