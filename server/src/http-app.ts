import express, { type Express } from 'express';

import { Refusal } from './lib/refusal';
import type { Resources } from './lib/resources';
import { sendRefusal } from './middleware/refusals';
import { securityHeaders } from './middleware/security-headers';
import { webApp } from './middleware/web-app';
import { ROUTES } from './routes';
import type { Call } from './routes/route';

const MAX_JSON = '256kb';
const MAX_FORM = '8kb';

export function createHttpApp(resources: Resources, webDir: string): Express {
  const app = express();
  app.set('trust proxy', resources.settings.trustProxy);
  app.set('etag', false);
  // Strict, so that `DELETE /devices/` with an empty id can't sign every device out.
  app.set('strict routing', true);
  app.use(securityHeaders(resources.settings));
  app.use(express.json({ limit: MAX_JSON }));
  app.use('/support', express.urlencoded({ limit: MAX_FORM }));

  for (const { method, path, handle } of ROUTES) {
    app[method](path, async (request: Call['request'], response) => {
      const result = await handle({ resources, request, response });
      if (response.headersSent) return;
      if (result === undefined) response.status(204).end();
      else response.json(result);
    });
  }

  app.use(webApp(webDir));
  app.use(() => {
    throw new Refusal('not_found', 'There is nothing at this address');
  });
  app.use(sendRefusal);
  return app;
}
