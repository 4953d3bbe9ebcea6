import type { Me } from '@/contract/records';
import type { TokenReply } from '@/contract/replies';
import { callServer } from '@/services/api/http';
import { UNREACHABLE, toProblem } from '@/services/api/problem';
import { deviceName } from '@/services/device/this-device';

import { openSession, restoreSession } from './account';
import { selectServerUrl, tokenChanged } from './session';
import type { AppThunk } from '../thunk';

/** A code works once. If the link fails between getting the token and using it, Retry must not need the code again. */
let unfinished: { attempt: string; token: string } | null = null;

export function signIn(url: string, credentials: object): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const serverUrl = selectServerUrl(getState());
    if (!serverUrl) throw UNREACHABLE;
    const attempt = JSON.stringify([serverUrl, url, credentials]);
    // Setting a password revokes the present token, which must not look like being signed out.
    dispatch(tokenChanged(null));
    try {
      if (unfinished?.attempt !== attempt) {
        const data = { ...credentials, device: deviceName() };
        const { token } = await callServer<TokenReply>({ serverUrl }, { url, method: 'POST', data });
        unfinished = { attempt, token };
      }
      const { token } = unfinished;
      await dispatch(openSession(token, await callServer<Me>({ serverUrl, token }, { url: '/me' })));
      unfinished = null;
    } catch (error) {
      if (toProblem(error).kind === 'refused') unfinished = null;
      await dispatch(restoreSession());
      throw error;
    }
  };
}
