import type { Month } from '@/contract/days';
import type { AdvancedStats, Stats } from '@/contract/replies';

import { api, calling } from '../api';

export const { useStatsQuery, useAdvancedStatsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    stats: build.query<Stats, void>({ queryFn: calling((http) => http.call('GET /stats')) }),
    advancedStats: build.query<AdvancedStats, { month?: Month }>({
      queryFn: calling((http, query) => http.call('GET /stats/advanced', { query })),
    }),
  }),
});
