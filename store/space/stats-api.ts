import type { Month } from '@/contract/days';
import type { AdvancedStats, Stats } from '@/contract/replies';

import { api } from '../api';

export const { useStatsQuery, useAdvancedStatsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    stats: build.query<Stats, void>({ query: () => ({ url: '/stats' }), providesTags: ['Stats'] }),
    advancedStats: build.query<AdvancedStats, { month?: Month }>({
      query: (params) => ({ url: '/stats/advanced', params }),
      providesTags: ['Stats'],
    }),
  }),
});
