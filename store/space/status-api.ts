import type { SavedStatus } from '@/contract/records';
import type { SaveStatus, StatusInput } from '@/contract/requests';
import { toProblem } from '@/services/api/problem';
import { ownerValue } from '@/services/storage/kept';

import { selectReachable } from './connection';
import type { AppDispatch, RootState } from '..';
import { keep, readKept } from '../kept';
import type { AppThunk } from '../thunk';
import { api, attempt, calling, servicesOf } from '../api';
import { removeRecord } from '../remove-record';
import { selectUser, statusChanged, type SessionRoot } from '../account/session';

const SHORTCUTS = ownerValue<SavedStatus[]>('shortcuts');

/** Those last seen stand in while the server is out of reach. */
function readShortcuts(): AppThunk<Promise<SavedStatus[]>, RootState> {
  return async (dispatch, getState, { http }) => {
    const lastSeen = await dispatch(readKept(SHORTCUTS));
    if (lastSeen && !selectReachable(getState())) return lastSeen;
    try {
      const { items } = await http.call('GET /saved-statuses');
      await dispatch(keep(SHORTCUTS, items));
      return items;
    } catch (error) {
      if (lastSeen && toProblem(error).kind === 'unreachable') return lastSeen;
      throw error;
    }
  };
}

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
        queryFn: (_, { dispatch }) => attempt(() => (dispatch as AppDispatch)(readShortcuts())),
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
