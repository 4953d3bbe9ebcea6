import { account } from '@/constants/text/account';
import type { TokenReply } from '@/contract/replies';
import type { PasswordSignIn, VerifyCode } from '@/contract/requests';
import { callServer } from '@/services/api/http';
import { UNREACHABLE, type Problem, isUnanswered, toProblem } from '@/services/api/problem';
import { deviceName } from '@/services/device/this-device';

import { type NotesRoot, keepNotes } from '../privacy/notes';
import { releasePin, selectPinSpent } from '../privacy/pin';
import type { AppThunk } from '../thunk';
import { openSession, restoreSession } from './account';
import { selectServerUrl, selectSessionExpired, tokenChanged } from './session';

const PASSWORD_MAY_BE_SAVED: Problem = { kind: 'unreachable', message: account.password.unanswered };

/** Why the user has to sign in again, if they did not choose to. */
export function selectSignedOutBy(state: NotesRoot): 'pin' | 'deletion' | 'password' | 'server' | null {
  if (selectPinSpent(state)) return 'pin';
  return state.notes.unanswered ?? (selectSessionExpired(state) ? 'server' : null);
}

/** A phone may restart the app while its user is in the mail app, fetching the code. */
export const awaitCode = (email: string, setsPassword: boolean): AppThunk<Promise<void>> =>
  keepNotes({ awaitedCode: { email, setsPassword, at: Date.now() } });

/** A code works once. If the link fails between getting the token and using it, Retry must not need the code again. */
let unfinished: { attempt: string; token: string } | null = null;

/** If the reply was lost, this time or the last, the code is used up, and the password itself shows that it was saved. */
async function savePassword(
  serverUrl: string,
  body: VerifyCode & PasswordSignIn,
  askedBefore: boolean,
): Promise<TokenReply> {
  try {
    return await callServer({ serverUrl }, 'POST /auth/verify-code', { body });
  } catch (error) {
    if (!askedBefore && !isUnanswered(error)) throw error;
    return callServer({ serverUrl }, 'POST /auth/password', { body }).catch((second: unknown) => {
      throw isUnanswered(second) ? PASSWORD_MAY_BE_SAVED : error;
    });
  }
}

function fetchToken(
  serverUrl: string,
  credentials: VerifyCode | PasswordSignIn,
): AppThunk<Promise<TokenReply>, NotesRoot> {
  return async (dispatch, getState) => {
    const body = { ...credentials, device: deviceName() };
    if (!('code' in body)) return callServer({ serverUrl }, 'POST /auth/password', { body });
    const { password } = body;
    if (!password) return callServer({ serverUrl }, 'POST /auth/verify-code', { body });
    const { unanswered } = getState().notes;
    await dispatch(keepNotes({ unanswered: 'password' }));
    try {
      return await savePassword(serverUrl, { ...body, password }, unanswered === 'password');
    } catch (error) {
      if (error !== PASSWORD_MAY_BE_SAVED) await dispatch(keepNotes({ unanswered }));
      throw error;
    }
  };
}

export function signIn(credentials: VerifyCode | PasswordSignIn): AppThunk<Promise<void>, NotesRoot> {
  return async (dispatch, getState) => {
    const serverUrl = selectServerUrl(getState());
    if (!serverUrl) throw UNREACHABLE;
    const attempt = JSON.stringify([serverUrl, credentials]);
    // Setting a password revokes the present token, which must not look like being signed out.
    dispatch(tokenChanged(null));
    try {
      if (unfinished?.attempt !== attempt)
        unfinished = { attempt, ...(await dispatch(fetchToken(serverUrl, credentials))) };
      const { token } = unfinished;
      const me = await callServer({ serverUrl, token }, 'GET /me');
      await dispatch(releasePin(me.user.id));
      await dispatch(keepNotes({ toldSignInAt: me.serverTime }));
      await dispatch(openSession(token, me));
      unfinished = null;
      await dispatch(keepNotes({ unanswered: null, awaitedCode: null }));
    } catch (error) {
      if (toProblem(error).kind === 'refused') unfinished = null;
      await dispatch(restoreSession());
      throw error;
    }
  };
}
