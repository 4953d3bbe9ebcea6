import { createLink, openLink, sendStory, type Download } from '../lib/export/download';
import type { Exchange, Handlers } from './route';

function replyWithStory({ resources, request, response }: Exchange, download: Download): Promise<void> {
  return sendStory(resources, download, (fileName) => {
    // Or nginx would spool the zip, which is not encrypted, to its own disk.
    response.attachment(fileName).set('X-Accel-Buffering', 'no').flushHeaders();
    // A download manager may ask for the head first, and must not then find itself in the way.
    if (request.method === 'HEAD') return response.end();
    // The download watches for a stall itself.
    return response.setTimeout(0);
  });
}

export const exportRoutes = {
  'GET /export': ({ userId, sessionId, query, ...exchange }) =>
    replyWithStory(exchange, { userId, sessionId, coupleId: query.coupleId }),
  'POST /export/link': ({ resources, userId, sessionId, body }) =>
    createLink(resources, { userId, sessionId, coupleId: body.coupleId }),
  'GET /downloads/:id': ({ id, ...exchange }) => replyWithStory(exchange, openLink(exchange.resources, id)),
} satisfies Partial<Handlers>;
