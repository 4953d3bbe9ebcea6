import { APP_ID } from '@couples/contract/replies';

import { VERSION } from '../lib/version';
import type { Handlers } from './route';

export const serverInfoRoutes = {
  'GET /health': async ({ resources }) => {
    await resources.db.read.orm.keyCheck.count();
    return { status: 'ok' };
  },

  'GET /config': ({ resources: { settings } }) => ({
    app: APP_ID,
    version: VERSION,
    codesGoTo: settings.mail ? 'email' : 'terminal',
    publicUrl: settings.publicUrl ?? null,
    sentryDsn: settings.sentryDsn ?? null,
  }),
} satisfies Partial<Handlers>;
