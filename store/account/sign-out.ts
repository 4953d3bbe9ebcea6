import { callServer } from '@/services/api/http';

import { wipeAccount } from './account';
import { selectServerUrl, selectToken } from './session';
import type { AppThunk } from '../thunk';

/** Works offline too. The server then keeps a token that nobody holds, until it expires or is signed out in Devices. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const serverUrl = selectServerUrl(getState());
    const token = selectToken(getState());
    const wiped = dispatch(wipeAccount());
    if (serverUrl && token) {
      callServer({ serverUrl, token }, 'POST /auth/signout').catch(() => undefined);
    }
    await wiped;
  };
}
