import { APP_ID, type ServerConfig } from '@couples/contract/replies';

import { VERSION } from '../lib/version';
import { openRoute, type Route } from './route';

export const serverInfoRoutes: Route[] = [
  openRoute('get', '/health', async ({ resources }) => {
    await resources.db.read.sql.rows('SELECT id FROM KeyCheck');
    return { status: 'ok' };
  }),

  openRoute('get', '/config', ({ resources: { settings } }): ServerConfig => ({
    app: APP_ID,
    version: VERSION,
    codesGoTo: settings.mail ? 'email' : 'terminal',
    publicUrl: settings.publicUrl ?? null,
    sentryDsn: settings.sentryDsn ?? null,
  })),
];
