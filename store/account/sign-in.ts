import type { PasswordSignIn, VerifyCode } from '@/contract/requests';
import { callServer } from '@/services/api/http';
import { UNREACHABLE, toProblem } from '@/services/api/problem';
import { deviceName } from '@/services/device/this-device';

import { openSession, restoreSession } from './account';
import { selectServerUrl, tokenChanged } from './session';
import type { AppThunk } from '../thunk';

/** A code works once. If the link fails between getting the token and using it, Retry must not need the code again. */
let unfinished: { attempt: string; token: string } | null = null;

export function signIn(
  route: 'POST /auth/verify-code' | 'POST /auth/password',
  credentials: VerifyCode | PasswordSignIn,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const serverUrl = selectServerUrl(getState());
    if (!serverUrl) throw UNREACHABLE;
    const attempt = JSON.stringify([serverUrl, route, credentials]);
    // Setting a password revokes the present token, which must not look like being signed out.
    dispatch(tokenChanged(null));
    try {
      if (unfinished?.attempt !== attempt) {
        const body = { ...credentials, device: deviceName() };
        const { token } = await callServer({ serverUrl }, route, { body });
        unfinished = { attempt, token };
      }
      const { token } = unfinished;
      await dispatch(openSession(token, await callServer({ serverUrl, token }, 'GET /me')));
      unfinished = null;
    } catch (error) {
      if (toProblem(error).kind === 'refused') unfinished = null;
      await dispatch(restoreSession());
      throw error;
    }
  };
}
