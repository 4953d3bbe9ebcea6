import type { SavedStatus } from '@/contract/records';
import type { SaveStatus, StatusInput } from '@/contract/requests';

import { api, attempt, calling, servicesOf } from '../api';
import { removeRecord } from '../remove-record';
import { selectUser, statusChanged, type SessionRoot } from '../account/session';

export const { useSetStatusMutation, useSavedStatusesQuery, useSaveStatusMutation, useRemoveSavedStatusMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      setStatus: build.mutation<void, StatusInput>({
        queryFn: (data, queryApi) =>
          attempt(async () => {
            const status = await servicesOf(queryApi).http.call('PUT /status', { body: data });
            const user = selectUser(queryApi.getState() as SessionRoot);
            if (user) queryApi.dispatch(statusChanged({ userId: user.id, status }));
          }),
        invalidatesTags: ['Timeline'],
      }),
      savedStatuses: build.query<SavedStatus[], void>({
        queryFn: calling(async (http) => (await http.call('GET /saved-statuses')).items),
        providesTags: ['SavedStatuses'],
      }),
      saveStatus: build.mutation<SavedStatus, SaveStatus>({
        queryFn: calling((http, body) => http.call('POST /saved-statuses', { body })),
        invalidatesTags: ['SavedStatuses'],
      }),
      removeSavedStatus: build.mutation<void, string>({
        queryFn: calling((http, id) => removeRecord(http.call('DELETE /saved-statuses/:id', { id }))),
        invalidatesTags: ['SavedStatuses'],
      }),
    }),
  });
