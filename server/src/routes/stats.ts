import { readSpace } from '../lib/space/access';
import { readAdvancedStats, readStats } from '../lib/stats/stats';
import type { Handlers } from './route';

export const statsRoutes = {
  'GET /stats': async ({ resources, userId }) => readStats(await readSpace(resources, userId)),
  'GET /stats/advanced': async ({ resources, userId, query }) =>
    readAdvancedStats(await readSpace(resources, userId), query.month),
} satisfies Partial<Handlers>;
