import type { SavedStatus, Status } from '@/contract/records';
import type { SaveStatus, StatusInput } from '@/contract/requests';

import { api, attempt, servicesOf } from '../api';
import { removeRecord } from '../remove-record';
import { selectUser, statusChanged, type SessionRoot } from '../account/session';

export const { useSetStatusMutation, useSavedStatusesQuery, useSaveStatusMutation, useRemoveSavedStatusMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      setStatus: build.mutation<void, StatusInput>({
        queryFn: (data, queryApi) =>
          attempt(async () => {
            const status = await servicesOf(queryApi).http.request<Status>({ url: '/status', method: 'PUT', data });
            const user = selectUser(queryApi.getState() as SessionRoot);
            if (user) queryApi.dispatch(statusChanged({ userId: user.id, status }));
          }),
        invalidatesTags: ['Timeline'],
      }),
      savedStatuses: build.query<SavedStatus[], void>({
        query: () => ({ url: '/saved-statuses' }),
        transformResponse: ({ items }: { items: SavedStatus[] }) => items,
        providesTags: ['SavedStatuses'],
      }),
      saveStatus: build.mutation<SavedStatus, SaveStatus>({
        query: (data) => ({ url: '/saved-statuses', method: 'POST', data }),
        invalidatesTags: ['SavedStatuses'],
      }),
      removeSavedStatus: build.mutation<void, string>({
        queryFn: (id, queryApi) => attempt(() => removeRecord(servicesOf(queryApi).http, `/saved-statuses/${id}`)),
        invalidatesTags: ['SavedStatuses'],
      }),
    }),
  });
