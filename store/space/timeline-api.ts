import type { Calendar, TimelinePage } from '@/contract/replies';
import type { CalendarQuery, TimelineQuery } from '@/contract/requests';

import { api } from '../api';

export const { useTimelinePageQuery, useCalendarQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    timelinePage: build.query<TimelinePage, TimelineQuery>({
      query: (params) => ({ url: '/timeline', params }),
      providesTags: ['Timeline'],
      // The feed keeps the events, so a page that has left the screen would only be a second copy.
      keepUnusedDataFor: 5,
    }),
    calendar: build.query<Calendar, CalendarQuery>({
      query: (params) => ({ url: '/timeline/calendar', params }),
      providesTags: ['Timeline'],
    }),
  }),
});
