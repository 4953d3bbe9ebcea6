import type { Me } from '@/contract/records';
import { reportError } from '@/services/crash-reports';
import { SERVER_URL, type SavedAccount, ownerOf } from '@/services/storage/device-storage';
import { readSecret, removeSecret, writeSecret } from '@/services/storage/secrets';
import { readAtLaunch } from '@/services/sync/summary';
import { builtInServerUrl } from '@/services/device/this-device';
import { wipeTraces } from '@/services/device/traces';

import { api } from '../api';
import {
  accountUpdated,
  ownerChanged,
  selectAccount,
  selectOwner,
  selectPhase,
  selectToken,
  serverChosen,
  storageFailed,
  tokenChanged,
} from './session';
import { spaceChanged } from '../space/space';
import type { AppThunk } from '../thunk';

/** Makes this the running app's account. If its owner is another, nothing of the last one stays in memory. */
function switchAccount(account: SavedAccount | null, token: string | null, expired = false): AppThunk {
  return (dispatch, getState, { clock, sync }) => {
    const previous = selectOwner(getState());
    if (account && ownerOf(account.me) === previous) return void dispatch(tokenChanged(token));
    if (account) clock.offset = account.clockOffset;
    sync.enter(account?.me ?? null);
    dispatch(ownerChanged({ account, token, expired }));
    if (!previous) return;
    dispatch(api.util.resetApiState());
    wipeTraces().catch(reportError);
  };
}

/** Takes up what the device has stored: at launch, once a locked phone is unlocked, and after another tab's change. */
export function restoreSession(): AppThunk<Promise<void>> {
  return (dispatch, getState, { sync, storage, copies }) =>
    copies
      .exclusively(async () => {
        dispatch(serverChosen((await storage.read(SERVER_URL)) ?? builtInServerUrl()));
        const account = await storage.readAccount();
        // A phone that won't give the token now is locked, which is not the same as signed out.
        const token = await readSecret('session-token').catch(() => undefined);
        if (account && token !== null) {
          const space = await readAtLaunch(storage, account.me);
          const otherOwner = ownerOf(account.me) !== selectOwner(getState());
          const otherCouple = otherOwner && token === selectToken(getState());
          dispatch(switchAccount(account, token ?? null));
          if (otherOwner && space) dispatch(spaceChanged(space));
          if (otherCouple) sync.socket.reconnect();
          return;
        }
        if (selectPhase(getState()) !== 'signedOut') dispatch(switchAccount(null, null));
        if (account) await storage.eraseReceived();
        // The iOS keychain outlives the app, so this token is from before a reinstall.
        if (token) await removeSecret('session-token');
      })
      .catch((error: unknown) => {
        dispatch(storageFailed());
        reportError(error);
      });
}

export function openSession(token: string, me: Me): AppThunk<Promise<void>> {
  return (dispatch, _, { clock, storage, copies }) =>
    copies.exclusively(async () => {
      clock.sync(me.serverTime);
      const account = { me, clockOffset: clock.offset };
      // In this order, a crash never leaves one user's token beside another's data.
      await removeSecret('session-token');
      await storage.handTo(account);
      await writeSecret('session-token', token);
      dispatch(switchAccount(account, token));
      dispatch(accountUpdated(account));
      copies.tell({ about: 'account' });
    });
}

/** The server no longer knows the token. The outbox and the drafts stay, for the same user's next sign-in. */
export function expireSession(token: string): AppThunk<Promise<void>> {
  return (dispatch, getState, { storage, copies }) =>
    copies
      .exclusively(async () => {
        // Another tab may have signed out or in meanwhile, and its note is on the way.
        const stored = await readSecret('session-token').catch(() => token);
        if (selectToken(getState()) !== token || (stored !== null && stored !== token)) return;
        dispatch(switchAccount(null, null, stored !== null));
        await Promise.all([storage.eraseReceived(), removeSecret('session-token')]);
        copies.tell({ about: 'account' });
      })
      .catch(reportError);
}

/** Leaves nothing of the account on this device. */
export function wipeAccount(): AppThunk<Promise<void>> {
  return (dispatch, _, { storage, copies }) =>
    copies.exclusively(async () => {
      dispatch(switchAccount(null, null));
      await Promise.all([storage.eraseAll().catch(reportError), removeSecret('session-token').catch(reportError)]);
      copies.tell({ about: 'account' });
    });
}

/** Takes the server's word for the signed-in user, and moves on to another couple if it names one. */
export function adoptMe(me: Me): AppThunk {
  return (dispatch, getState, { clock, storage, copies }) => {
    const current = selectAccount(getState());
    if (current?.me.user.id !== me.user.id) return;
    const account = { me, clockOffset: clock.offset };
    if (ownerOf(me) === ownerOf(current.me)) return void dispatch(accountUpdated(account));
    storage.handTo(account, ownerOf(current.me)).then(() => copies.tell({ about: 'account' }), reportError);
    dispatch(switchAccount(account, selectToken(getState())));
  };
}

/** For a Me from an HTTP reply, which may be older than what the socket has brought meanwhile. */
export function applyMe(me: Me): AppThunk {
  return (dispatch, getState, { clock, sync }) => {
    const current = selectAccount(getState())?.me;
    if (current?.user.id !== me.user.id) return;
    clock.sync(me.serverTime);
    const sameCouple = ownerOf(me) === ownerOf(current);
    const streak = current.couple?.streak;
    // A day that the device turned over by its own clock is a guess, and the server's word is better.
    const sameDay = !streak?.assumed && me.couple?.streak.dayEndsAt === streak?.dayEndsAt;
    const socketKnowsBetter = sameCouple && sameDay && sync.socket.state === 'online';
    dispatch(adoptMe(socketKnowsBetter ? { ...me, couple: current.couple } : me));
    if (sameCouple) return sync.hear(me);
    // Frames about the former couple may still be on their way.
    sync.socket.reconnect();
  };
}

export function refreshMe(): AppThunk<Promise<Me>> {
  return async (dispatch, _, { http }) => {
    const me = await http.call('GET /me');
    dispatch(applyMe(me));
    return me;
  };
}
