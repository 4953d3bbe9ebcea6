import { callServer } from '@/services/api/http';
import { UNREACHABLE } from '@/services/api/problem';

import { restoreSession, wipeAccount } from './account';
import { selectServerUrl, selectToken, tokenChanged } from './session';
import type { AppThunk } from '../thunk';

/** A thunk, since the wipe would abort a mutation before its caller heard of the success. Throws a Problem. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const serverUrl = selectServerUrl(getState());
    const token = selectToken(getState());
    if (!serverUrl || !token) throw UNREACHABLE;
    // Deleting revokes the token, which must not look like being signed out.
    dispatch(tokenChanged(null));
    try {
      await callServer({ serverUrl, token }, 'DELETE /me');
    } catch (error) {
      await dispatch(restoreSession());
      throw error;
    }
    await dispatch(wipeAccount());
  };
}
