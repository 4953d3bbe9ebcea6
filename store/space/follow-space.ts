import { reportError } from '@/services/crash-reports';
import type { Services } from '@/services/create-services';
import { isInFront, onFrontChange, onNetworkChange } from '@/services/device/presence';
import { removeLeftFiles } from '@/services/device/traces';
import { ownerOf } from '@/services/storage/device-storage';
import { isRefused } from '@/services/sync/write';

import type { AppStore, RootState } from '..';
import { selectOnline } from './connection';
import { checkDeadlines, watchDeadlines } from './deadlines';
import { selectWrites } from './space';
import { restoreSession } from '../account/account';
import { selectAccount, selectOwner, selectServerUrl, selectToken } from '../account/session';
import { arrived } from '../alerts/arrivals';
import { selectLocked } from '../privacy/lock';
import { type Stop, watch } from '../watch';

/** Holds the socket while it is of use: in front, for alerts, or to get the last writes out. */
function connectWhileUseful(state: RootState, { sync, push }: Services): void {
  const serverUrl = selectServerUrl(state);
  const token = selectToken(state);
  const flushing = selectOnline(state) && !selectWrites(state).every(isRefused);
  const wanted = isInFront() || push.listensInBackground() || flushing;
  sync.socket.connectTo(wanted && serverUrl && token ? { serverUrl, token } : null);
}

function followPresence(store: AppStore, services: Services): Stop[] {
  const { sync, copies } = services;

  function cameToFront(): void {
    if (!selectToken(store.getState())) void store.dispatch(restoreSession());
    checkDeadlines(store);
    sync.socket.wake();
    void sync.replica?.inbox.announce();
  }

  function setInFront(inFront: boolean): void {
    copies.setInFront(inFront);
    sync.socket.setBackground(!inFront);
  }

  setInFront(isInFront());
  return [
    onFrontChange((inFront) => {
      setInFront(inFront);
      if (inFront) cameToFront();
      connectWhileUseful(store.getState(), services);
    }),
    onNetworkChange((connected) => (connected ? sync.socket.wake() : sync.socket.loseNetwork())),
    watch(store, selectLocked, (locked) => void (locked || sync.replica?.inbox.announce())),
    store.subscribe(() => connectWhileUseful(store.getState(), services)),
    () => sync.socket.connectTo(null),
  ];
}

function followCopies({ dispatch, getState }: AppStore, { sync, push, copies }: Services): Stop[] {
  return [
    push.onReceive((arrival) => {
      dispatch(arrived(arrival));
      copies.tell({ about: 'arrival', owner: selectOwner(getState()), arrival });
    }),
    copies.listen((note) => {
      if (note.about === 'account') void dispatch(restoreSession());
      if (note.about === 'space') sync.replica?.reload();
      // One tab makes the sound, and every tab in view shows the banner.
      if (note.about === 'arrival' && note.owner === selectOwner(getState()) && isInFront()) {
        dispatch(arrived(note.arrival));
      }
    }),
  ];
}

/** Keeps the device's copy of the account and its space in step with the server. */
export function followSpace(store: AppStore, services: Services): Stop[] {
  // A kill may have left a plain copy behind.
  removeLeftFiles().catch(reportError);
  return [
    ...followPresence(store, services),
    ...followCopies(store, services),
    ...watchDeadlines(store),
    watch(store, selectAccount, (account) => {
      if (account) services.storage.of(ownerOf(account.me)).saveAccount(account).catch(reportError);
    }),
    () => services.sync.enter(null),
  ];
}
