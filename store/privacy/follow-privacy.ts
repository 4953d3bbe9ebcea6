import { AppState } from 'react-native';

import { MINUTE_MS } from '@/contract/days';
import { onFrontChange } from '@/services/device/presence';
import { onSecretChange } from '@/services/storage/secrets';

import type { AppStore } from '..';
import { selectMe } from '../account/session';
import { selectOnline } from '../space/connection';
import { type Stop, watch } from '../watch';
import { lockChanged, selectLockStatus } from './lock';
import { type NotesRoot, keepNotes, loadNotes, selectShownPhase } from './notes';
import { selectPin } from './pin';
import { followRevocations } from './revocations';

const GRACE_MS = MINUTE_MS;

function selectHasPin(state: NotesRoot): boolean | undefined {
  const phase = selectShownPhase(state);
  return phase === 'starting' || phase === 'blocked' ? undefined : !!selectPin(state);
}

function followPin(store: AppStore): Stop {
  return watch(store, selectHasPin, (hasPin) => {
    if (hasPin === false) store.dispatch(lockChanged('off'));
    if (hasPin && selectLockStatus(store.getState()) !== 'open') store.dispatch(lockChanged('locked'));
  });
}

/** iOS is only `inactive` in the app switcher, so anything but `active` counts as away. */
function followAbsence(store: AppStore): Stop {
  let left = { wall: 0, running: 0 };
  const subscription = AppState.addEventListener('change', (state) => {
    const status = selectLockStatus(store.getState());
    if (state !== 'active' && status === 'open') {
      left = { wall: Date.now(), running: performance.now() };
      store.dispatch(lockChanged('away'));
    } else if (state === 'active' && status === 'away') {
      // The wall clock can be set back, and the running one stops while the phone sleeps.
      const absences = [Date.now() - left.wall, performance.now() - left.running];
      store.dispatch(lockChanged(absences.every((ms) => ms >= 0 && ms < GRACE_MS) ? 'open' : 'locked'));
    }
  });
  return () => subscription.remove();
}

/** If the server still takes the token, then the request that would have ended it came to nothing. */
function followUnanswered(store: AppStore): Stop {
  return watch(store, selectOnline, (online) => {
    if (online && store.getState().notes.unanswered) void store.dispatch(keepNotes({ unanswered: null }));
  });
}

/** A session without the mark counts new sign-ins from when it last heard from the server. */
function followSignInMark(store: AppStore): Stop {
  return watch(
    store,
    (state) => state.notes.storage === 'read' && !state.notes.toldSignInAt && selectMe(state)?.serverTime,
    (toldSignInAt) => void (toldSignInAt && store.dispatch(keepNotes({ toldSignInAt }))),
  );
}

export function followPrivacy(store: AppStore): Stop[] {
  const load = (): void => void store.dispatch(loadNotes());
  load();
  return [
    followPin(store),
    followAbsence(store),
    followRevocations(store),
    followUnanswered(store),
    followSignInMark(store),
    onSecretChange(load),
    // A phone keeps its secrets until it has been unlocked once.
    onFrontChange(() => store.getState().notes.storage === 'unreadable' && load()),
  ];
}
