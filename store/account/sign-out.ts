import { keepNotes } from '../privacy/notes';
import { queueRevocation } from '../privacy/revocations';
import type { AppThunk } from '../thunk';
import { wipeAccount } from './account';

/** Leaves neither the space nor a note about its user on this device. */
export function forgetUser(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(wipeAccount());
    await dispatch(keepNotes({ pin: null, unanswered: null, toldSignInAt: null, toldEndOf: null }));
  };
}

/** Works offline too: the token is revoked once the server can be reached. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(queueRevocation());
    await dispatch(forgetUser());
  };
}
