import { callServer } from '@/services/api/http';
import { isRefusedForGood } from '@/services/api/problem';
import { reportError } from '@/services/crash-reports';
import { onFrontChange, onNetworkChange } from '@/services/device/presence';
import type { Revocation } from '@/services/storage/private-notes';

import type { AppStore } from '..';
import { selectServerUrl, selectToken } from '../account/session';
import type { AppThunk } from '../thunk';
import { type Stop, watch } from '../watch';
import { type NotesRoot, changeNote } from './notes';

const RETRY_MS = 30_000;

/** Notes the present token, to be revoked once the app has let go of it and its server can be reached. */
export function queueRevocation(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const serverUrl = selectServerUrl(getState());
    const token = selectToken(getState());
    if (!serverUrl || !token) return;
    await dispatch(changeNote('revocations', (waiting) => [...(waiting ?? []), { serverUrl, token }])).catch(() => {
      // With no room for the note, there is only this one try.
      void dispatch(revoke({ serverUrl, token }));
    });
  };
}

function revoke(access: Revocation): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (!(await callServer(access, 'POST /auth/signout').then(() => true, isRefusedForGood))) return;
    const strikeOut = (waiting: Revocation[] | null): Revocation[] | null => {
      const left = waiting?.filter(({ token }) => token !== access.token);
      return left?.length ? left : null;
    };
    await dispatch(changeNote('revocations', strikeOut)).catch(reportError);
  };
}

function selectDue(state: NotesRoot): Revocation[] {
  return state.notes.revocations?.filter(({ token }) => token !== selectToken(state)) ?? [];
}

export function followRevocations(store: AppStore): Stop {
  const flush = (): void => selectDue(store.getState()).forEach((access) => void store.dispatch(revoke(access)));
  return watch(
    store,
    (state) => selectDue(state).at(-1)?.token,
    (anyDue) => {
      if (!anyDue) return;
      flush();
      const timer = setInterval(flush, RETRY_MS);
      const stops = [onNetworkChange(flush), onFrontChange(flush), () => clearInterval(timer)];
      return () => stops.forEach((stop) => stop());
    },
  );
}
