import type { TapKind } from '@/contract/records';
import { listener } from '@/services/alerts/background';
import { clearNotifications } from '@/services/alerts/notifier';
import { reportError } from '@/services/crash-reports';
import type { Services } from '@/services/create-services';
import { onFrontChange } from '@/services/device/presence';

import type { AppStore } from '..';
import { selectLockSet } from '../privacy/lock';
import { selectOnline } from '../space/connection';
import { tapOnceStarted } from '../space/tap-once-started';
import { selectQueuedCount } from '../space/taps';
import { type Stop, until, watch } from '../watch';
import { followReminders } from './follow-reminders';
import { readAlertSettings, selectAlertsWanted } from './notifications';

async function tapBack(store: AppStore, kind: TapKind): Promise<void> {
  if (!(await tapOnceStarted(store, kind))) return;
  await until(store, (state) => selectQueuedCount(state) > 0);
  await until(store, (state) => selectQueuedCount(state) === 0);
}

/** Keeps alerts outside the open app in step with the user's wish, the lock and the system's permission. */
export function followAlerts(store: AppStore, { push, sync }: Services): Stop[] {
  const applyWish = (wanted: boolean | null): void => void (wanted !== null && push.setEnabled(wanted));
  const stopListening = listener?.subscribe({
    onWake: () => sync.socket.wake(),
    onTapBack: (kind) => tapBack(store, kind),
  });

  store.dispatch(readAlertSettings());
  return [
    () => stopListening?.(),
    onFrontChange((inFront) => {
      if (!inFront) return;
      store.dispatch(readAlertSettings());
      clearNotifications().catch(reportError);
      applyWish(selectAlertsWanted(store.getState()));
    }),
    watch(store, selectAlertsWanted, applyWish),
    watch(store, selectLockSet, (lockSet) => push.setDiscreet(lockSet)),
    watch(
      store,
      (state) => selectAlertsWanted(state) && selectOnline(state),
      (reachable) => void (reachable && push.storeToken()),
    ),
    ...followReminders(store),
  ];
}
