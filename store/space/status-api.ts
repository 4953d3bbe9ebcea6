import type { SavedStatus } from '@/contract/records';
import type { SaveStatus } from '@/contract/requests';
import type { Http } from '@/services/api/http';
import { isRefusedAs, toProblem } from '@/services/api/problem';
import { ownerValue } from '@/services/storage/kept';

import type { AppDispatch, RootState } from '..';
import { selectReachable } from './connection';
import { api, attempt, calling } from '../api';
import { keep, readKept } from '../kept';
import type { AppThunk } from '../thunk';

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

/** One that is already gone counts as removed: that is what a retry finds after a lost reply. */
function removeShortcut(http: Http, id: string): Promise<void> {
  return http.call('DELETE /saved-statuses/:id', { id }).catch((error: unknown) => {
    if (!isRefusedAs('not_found', error)) throw error;
  });
}

export const { useSavedStatusesQuery, useSaveStatusMutation, useRemoveSavedStatusMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    savedStatuses: build.query<SavedStatus[], void>({
      queryFn: (_, { dispatch }) => attempt(() => (dispatch as AppDispatch)(readShortcuts())),
      providesTags: ['SavedStatuses'],
    }),
    saveStatus: build.mutation<SavedStatus, SaveStatus>({
      queryFn: calling((http, body) => http.call('POST /saved-statuses', { body })),
      invalidatesTags: ['SavedStatuses'],
    }),
    removeSavedStatus: build.mutation<void, string>({
      queryFn: calling(removeShortcut),
      invalidatesTags: ['SavedStatuses'],
    }),
  }),
});
