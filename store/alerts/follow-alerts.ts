import { clearNotifications } from '@/services/alerts/notifier';
import { reportError } from '@/services/crash-reports';
import type { Services } from '@/services/create-services';
import { onFrontChange } from '@/services/device/presence';

import type { AppStore, RootState } from '..';
import { readNotificationPermission, selectNotificationPermission } from './notifications';
import { selectPhase, selectUser } from '../account/session';
import { selectOnline } from '../space/connection';
import { type Stop, watch } from '../watch';

function selectAlertsWanted(state: RootState): boolean {
  const allowed = selectNotificationPermission(state) === 'granted' && selectUser(state)?.notificationsOn === true;
  return allowed && selectPhase(state) === 'paired';
}

/** Keeps alerts outside the open app in step with the user's wish and the system's permission. */
export function followAlerts(store: AppStore, { push }: Services): Stop[] {
  void store.dispatch(readNotificationPermission());
  return [
    onFrontChange((inFront) => {
      if (!inFront) return;
      void store.dispatch(readNotificationPermission());
      clearNotifications().catch(reportError);
      push.setEnabled(selectAlertsWanted(store.getState()));
    }),
    watch(store, selectAlertsWanted, (wanted) => push.setEnabled(wanted)),
    watch(
      store,
      (state) => selectAlertsWanted(state) && selectOnline(state),
      (reachable) => void (reachable && push.storeToken()),
    ),
  ];
}
