import { ROUTES, splitRoute, type Method, type RouteName, type RouteSpec } from '@couples/contract/routes';
import express, { type Express } from 'express';

import { Refusal } from './lib/refusal';
import type { Resources } from './lib/resources';
import { requireCaller } from './middleware/caller';
import { sendRefusal } from './middleware/refusals';
import { securityHeaders } from './middleware/security-headers';
import { webApp } from './middleware/web-app';
import { HANDLERS } from './routes';
import type { Exchange } from './routes/route';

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

  for (const name of Object.keys(HANDLERS) as RouteName[]) {
    const { method, path } = splitRoute(name);
    const { open, body, query }: RouteSpec = ROUTES[name];
    const handle = HANDLERS[name] as (call: Exchange) => unknown;
    app[method.toLowerCase() as Lowercase<Method>](path, async (request, response) => {
      const caller = open ? undefined : await requireCaller(resources, request);
      const input = { ...request.params, body: body?.parse(request.body ?? {}), query: query?.parse(request.query) };
      const result = await handle({ resources, request, response, ...input, ...caller });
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
