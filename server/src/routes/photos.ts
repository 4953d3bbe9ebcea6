import { addPhoto, readPhoto } from '../lib/photos/photos';
import { Refusal } from '../lib/refusal';
import { readSpace } from '../lib/space/access';
import { withUpload } from '../middleware/photo-upload';
import type { Handlers } from './route';

export const photoRoutes = {
  'POST /photos': async ({ resources, userId, request, response, query }) => {
    const space = await readSpace(resources, userId, query.coupleId);
    if (space.coupleId !== space.viewer.coupleId) throw new Refusal('forbidden', 'A past space is read-only');
    await resources.attempts.count({ photosByUser: userId });
    return withUpload(userId, request, response, (upload) => addPhoto(resources, space, upload, query.clientId));
  },
  'GET /photos/:id': async ({ resources, userId, response, id, query }) => {
    const jpeg = await readPhoto(resources, userId, id, query.size);
    response.type('jpeg').send(jpeg);
  },
} satisfies Partial<Handlers>;
