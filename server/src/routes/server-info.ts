import { APP_ID } from '@couples/contract/replies';

import { probeDisk } from '../lib/hosting/disk';
import { restoredFrom } from '../lib/hosting/restore-notice';
import { VERSION } from '../lib/version';
import type { Handlers } from './route';

export const serverInfoRoutes = {
  'GET /health': async ({ resources }) => {
    await resources.db.read.orm.keyCheck.count();
    await probeDisk(resources.settings.dataDir);
    return { status: 'ok' };
  },

  'GET /config': async ({ resources: { settings } }) => ({
    app: APP_ID,
    version: VERSION,
    codesGoTo: settings.mail ? 'email' : 'terminal',
    publicUrl: settings.publicUrl ?? null,
    sentryDsn: settings.sentryDsn ?? null,
    restoredFrom: await restoredFrom(settings.dataDir),
  }),
} satisfies Partial<Handlers>;
