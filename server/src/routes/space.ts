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
  userRoute('get', '/timeline', async ({ services, userId, request }) => {
    const query = timelineQuerySchema.parse(request.query);
    return readTimeline(await readSpace(services, userId, query.coupleId), query);
  }),
  userRoute('get', '/timeline/calendar', async ({ services, userId, request }) => {
    const query = calendarQuerySchema.parse(request.query);
    return readCalendar(await readSpace(services, userId, query.coupleId), query);
  }),

  userRoute('put', '/status', ({ services, userId, request }) =>
    setStatus(services, userId, statusInputSchema.parse(request.body)),
  ),
  userRoute('post', '/messages', ({ services, userId, request }) =>
    sendMessage(services, userId, sendMessageSchema.parse(request.body)),
  ),

  userRoute('post', '/memories', ({ services, userId, request }) =>
    addMemory(services, userId, addMemorySchema.parse(request.body)),
  ),
  userRoute('patch', '/memories/:id', ({ services, userId, request }) =>
    editMemory(services, userId, request.params.id, editMemorySchema.parse(request.body)),
  ),
  userRoute('delete', '/memories/:id', ({ services, userId, request }) =>
    deleteMemory(services, userId, request.params.id),
  ),

  userRoute('post', '/photos', async ({ services, userId, request, response }) => {
    const space = await readSpace(services, userId);
    await services.attempts.count({ photosByUser: userId });
    return addPhoto(services, space, await receivePhoto(request, response));
  }),
  userRoute('get', '/photos/:id', async ({ services, userId, request, response }) => {
    const { size } = photoQuerySchema.parse(request.query);
    const jpeg = await readPhoto(services, userId, request.params.id, size);
    response.type('jpeg').send(jpeg);
  }),

  userRoute('get', '/stats', async ({ services, userId }) => readStats(await readSpace(services, userId))),
  userRoute('get', '/stats/advanced', async ({ services, userId, request }) =>
    readAdvancedStats(await readSpace(services, userId), advancedStatsQuerySchema.parse(request.query).month),
  ),
];
