import { promisify } from 'node:util';

import { ROUTES, splitRoute, type Method, type RouteName, type RouteSpec } from '@couples/contract/routes';
import express, { type Express } from 'express';

import { CallQueues } from './lib/limits/call-queues';
import { Refusal } from './lib/refusal';
import type { Resources } from './lib/resources';
import { networkOf, requireCaller } from './middleware/caller';
import { sendRefusal } from './middleware/refusals';
import { securityHeaders } from './middleware/security-headers';
import { waitInQueue } from './middleware/pacing';
import { webApp } from './middleware/web-app';
import { HANDLERS } from './routes';
import type { Exchange } from './routes/route';

const MAX_FORM = '8kb';
const CALLS_UNDER_WAY = { account: 128, network: 256 };

const readJson = promisify(express.json({ limit: '64kb' }));

export function createHttpApp(resources: Resources, webDir: string): Express {
  const app = express();
  app.set('trust proxy', resources.settings.trustProxy);
  app.set('etag', false);
  // Strict, so that `DELETE /devices/` with an empty id can't sign every device out.
  app.set('strict routing', true);
  app.use(securityHeaders(resources.settings));
  app.use('/support', express.urlencoded({ limit: MAX_FORM }));

  const accounts = new CallQueues(CALLS_UNDER_WAY.account);
  const networks = new CallQueues(CALLS_UNDER_WAY.network);
  for (const name of Object.keys(HANDLERS) as RouteName[]) {
    const { method, path } = splitRoute(name);
    const { open, body, query }: RouteSpec = ROUTES[name];
    const handle = HANDLERS[name] as (call: Exchange) => unknown;
    app[method.toLowerCase() as Lowercase<Method>](path, async (request, response) => {
      // The caller and their limits come before the body is even read.
      const caller = open ? undefined : await requireCaller(resources, request);
      if (caller) await waitInQueue(accounts, caller.userId, response);
      else if (method !== 'GET') await waitInQueue(networks, networkOf(resources, request), response);
      if (body) await readJson(request, response);

      const input = { ...request.params, body: body?.parse(request.body ?? {}), query: query?.parse(request.query) };
      if (caller && 'addsText' in ROUTES[name])
        await resources.attempts.count(
          { textBytesByUser: caller.userId },
          Buffer.byteLength(JSON.stringify(input.body)),
        );
      const result = await handle({ resources, request, response, ...input, ...caller });
      if (response.headersSent) return;
      if (result === undefined) response.status(204).end();
      else response.json(result);
    });
  }

  // People reach these by hand, with a slash too many, or by reloading a form's reply.
  app.use('/support', (_request, response) => response.redirect(303, '/support'));
  app.use(webApp(webDir));
  app.use(() => {
    throw new Refusal('not_found', 'There is nothing at this address');
  });
  app.use(sendRefusal);
  return app;
}
