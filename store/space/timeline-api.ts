import type { Calendar, TimelinePage } from '@/contract/replies';
import type { CalendarQuery, TimelineQuery } from '@/contract/requests';

import { api, calling } from '../api';

export const { useTimelinePageQuery, useCalendarQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    timelinePage: build.query<TimelinePage, TimelineQuery>({
      queryFn: calling((http, query) => http.call('GET /timeline', { query })),
      providesTags: ['Timeline'],
      // The feed keeps the events, so a page that has left the screen would only be a second copy.
      keepUnusedDataFor: 5,
    }),
    calendar: build.query<Calendar, CalendarQuery>({
      queryFn: calling((http, query) => http.call('GET /timeline/calendar', { query })),
      providesTags: ['Timeline'],
    }),
  }),
});
