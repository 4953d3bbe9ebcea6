import { t } from 'i18next';
import { AppRegistry } from 'react-native';
import BackgroundActions from 'react-native-background-actions';

import type { AlertReach } from './system-notification';
import { isInFront } from '../device/presence';
import { createSerial } from '../serial';

export const ALERT_REACH: AlertReach = 'background';

const TASK = 'ListenForTaps';
/** More starts than anyone causes in one run of the app. */
const MOST_STARTS = 50;

const serial = createSerial();

/** The service has no work of its own. While its task is pending, Android keeps the app's timers and socket alive. */
const untilStopped = (): Promise<void> => new Promise(() => undefined);

// Android brings the service back after killing the app for memory, and asks the new process for the task that was
// running. The library named it after the number of starts, and a task that is not found ends the service.
if (!isInFront()) {
  for (let start = 1; start <= MOST_STARTS; start += 1)
    AppRegistry.registerHeadlessTask(TASK + start, () => untilStopped);
}

export function keepRunning(wanted: boolean): Promise<void> {
  return serial(async () => {
    if (wanted === BackgroundActions.isRunning()) return;
    if (!wanted) return BackgroundActions.stop();
    // Android refuses to start one from the background.
    if (!isInFront()) return;
    await BackgroundActions.start(untilStopped, {
      taskName: TASK,
      taskTitle: t('alerts.listening.title'),
      taskDesc: t('alerts.listening.body'),
      taskIcon: { name: 'notification_icon', type: 'drawable' },
      foregroundServiceType: ['remoteMessaging'],
    });
  });
}
