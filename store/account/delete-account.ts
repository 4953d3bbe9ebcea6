import { leaving } from '@/constants/text/leaving';
import { type Access, callServer } from '@/services/api/http';
import { UNREACHABLE, type Problem, isTokenRefused, isUnanswered } from '@/services/api/problem';

import { type NotesRoot, keepNotes } from '../privacy/notes';
import type { AppThunk } from '../thunk';
import { restoreSession } from './account';
import { selectServerUrl, selectToken, tokenChanged } from './session';
import { forgetUser } from './sign-out';

const MAY_BE_DELETED: Problem = { kind: 'unreachable', message: leaving.deletion.unanswered };

/** A deleted account's token is dead, which tells what became of a request whose reply was lost. */
async function erase(access: Access, askedBefore: boolean): Promise<void> {
  try {
    await callServer(access, 'DELETE /me');
  } catch (error) {
    if (askedBefore && isTokenRefused(error)) return;
    if (!isUnanswered(error)) throw error;
    const failure = await callServer(access, 'GET /me').then(
      () => error,
      (second: unknown) => (isTokenRefused(second) ? null : MAY_BE_DELETED),
    );
    if (failure) throw failure;
  }
}

/** A thunk, since the wipe would abort a mutation before its caller heard of the success. Throws a Problem. */
export function deleteAccount(): AppThunk<Promise<void>, NotesRoot> {
  return async (dispatch, getState) => {
    const serverUrl = selectServerUrl(getState());
    const token = selectToken(getState());
    if (!serverUrl || !token) throw UNREACHABLE;
    const { unanswered } = getState().notes;
    // Deleting revokes the token, which must not look like being signed out.
    dispatch(tokenChanged(null));
    await dispatch(keepNotes({ unanswered: 'deletion' }));
    try {
      await erase({ serverUrl, token }, unanswered === 'deletion');
    } catch (error) {
      if (error !== MAY_BE_DELETED) await dispatch(keepNotes({ unanswered }));
      await dispatch(restoreSession());
      throw error;
    }
    await dispatch(keepNotes({ unanswered: null }));
    await dispatch(forgetUser());
  };
}
