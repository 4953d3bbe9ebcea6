import * as z from 'zod';

import type { ServerConfig } from '@/contract/replies';
import { ALERT_REACH } from '@/services/alerts/background';
import { reportError, setCrashReports } from '@/services/crash-reports';
import type { Services } from '@/services/create-services';
import { callServer } from '@/services/api/http';
import { clearNotifications } from '@/services/alerts/notifier';
import { isInFront, onFrontChange, onNetworkChange } from '@/services/device/presence';
import { ownerOf } from '@/services/storage/device-storage';

import type { AppStore, RootState } from '.';
import { restoreSession } from './account/account';
import { arrived } from './alerts/arrivals';
import { selectOnline } from './space/connection';
import { checkDeadlines, watchDeadlines } from './space/deadlines';
import { readNotificationPermission, selectNotificationPermission } from './alerts/notifications';
import { selectAccount, selectOwner, selectPhase, selectServerUrl, selectToken, selectUser } from './account/session';
import { selectQueuedCount } from './space/taps';
import { type Stop, watch } from './watch';

function selectAlertsWanted(state: RootState): boolean {
  const allowed = selectNotificationPermission(state) === 'granted' && selectUser(state)?.notificationsOn === true;
  return allowed && selectPhase(state) === 'paired';
}

/** Holds the socket while it is of use: in front, for alerts, or to get the last taps out. */
function connectWhileUseful(state: RootState, { link, push }: Services): void {
  const serverUrl = selectServerUrl(state);
  const token = selectToken(state);
  const flushing = selectOnline(state) && selectQueuedCount(state) > 0;
  const wanted = isInFront() || push.listensInBackground() || flushing;
  link.socket.connectTo(wanted && serverUrl && token ? { serverUrl, token } : null);
}

function followPresence(store: AppStore, services: Services): Stop[] {
  const { link, push, copies } = services;

  function cameToFront(): void {
    if (!selectToken(store.getState())) void store.dispatch(restoreSession());
    void store.dispatch(readNotificationPermission());
    checkDeadlines(store);
    clearNotifications().catch(reportError);
    push.setEnabled(selectAlertsWanted(store.getState()));
    link.socket.wake();
    // A tab can lie hidden for days while the phone shows every tap.
    if (ALERT_REACH === 'open-tab') link.recheckUnseenTaps();
    link.space?.inbox.catchUp();
  }

  copies.setInFront(isInFront());
  return [
    onFrontChange((inFront) => {
      copies.setInFront(inFront);
      if (inFront) cameToFront();
      connectWhileUseful(store.getState(), services);
    }),
    onNetworkChange((connected) => (connected ? link.socket.wake() : link.socket.loseNetwork())),
    watch(store, selectAlertsWanted, (wanted) => push.setEnabled(wanted)),
    watch(
      store,
      (state) => selectAlertsWanted(state) && selectOnline(state),
      (reachable) => void (reachable && push.storeToken()),
    ),
    store.subscribe(() => connectWhileUseful(store.getState(), services)),
    () => link.socket.connectTo(null),
  ];
}

function followCopies({ dispatch, getState }: AppStore, { link, push, copies }: Services): Stop[] {
  return [
    push.onReceive((arrival) => {
      dispatch(arrived(arrival));
      copies.tell({ about: 'arrival', owner: selectOwner(getState()), arrival });
    }),
    copies.listen((note) => {
      if (note.about === 'account') void dispatch(restoreSession());
      if (note.about === 'outbox') void link.space?.outbox.load();
      // One tab makes the sound, and every tab in view shows the banner.
      if (note.about === 'arrival' && note.owner === selectOwner(getState()) && isInFront()) {
        dispatch(arrived(note.arrival));
      }
    }),
  ];
}

/** The server says whether crashes are reported, and where to. Asked again after a gap, in case it had no answer. */
function followCrashSetting(store: AppStore): Stop[] {
  let answeredBy: string | null = null;
  async function ask(): Promise<void> {
    const serverUrl = selectServerUrl(store.getState());
    if (!serverUrl || serverUrl === answeredBy) return;
    const config = await callServer<ServerConfig>({ serverUrl }, { url: '/config' }).catch(() => null);
    if (!config || serverUrl !== selectServerUrl(store.getState())) return;
    answeredBy = serverUrl;
    await setCrashReports(config.sentryDsn, config.version);
  }
  return [
    watch(store, selectServerUrl, () => void ask().catch(reportError)),
    watch(store, selectOnline, (online) => void (online && ask().catch(reportError))),
  ];
}

/** Brings the store to life, and returns the way to stop it. It must outlive the screens, as Android's service does. */
export function startApp(store: AppStore): Stop {
  // The web app's content security policy forbids the code that zod would otherwise generate.
  z.config({ jitless: true });
  const services = store.dispatch((_dispatch, _getState, extra) => extra);
  const stops = [
    ...followPresence(store, services),
    ...followCopies(store, services),
    ...followCrashSetting(store),
    ...watchDeadlines(store),
    watch(store, selectAccount, (account) => {
      if (account) services.storage.shelvesOf(ownerOf(account.me)).saveAccount(account).catch(reportError);
    }),
    () => services.link.enter(null),
  ];
  void store.dispatch(restoreSession());
  void store.dispatch(readNotificationPermission());
  return () => stops.forEach((stop) => stop());
}
