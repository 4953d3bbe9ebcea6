import { t } from 'i18next';
import BackgroundActions from 'react-native-background-actions';

import type { AlertReach } from './notice';
import { isInFront } from './presence';
import { createSerial } from './serial';

export const ALERT_REACH: AlertReach = 'background';

const serial = createSerial();

/** The service has no work of its own. While its task is pending, Android keeps the app's timers and socket alive. */
const untilStopped = (): Promise<void> => new Promise(() => undefined);

export function keepRunning(wanted: boolean): Promise<void> {
  return serial(async () => {
    if (wanted === BackgroundActions.isRunning()) return;
    if (!wanted) return BackgroundActions.stop();
    // Android refuses to start one from the background.
    if (!isInFront()) return;
    await BackgroundActions.start(untilStopped, {
      taskName: 'ListenForTaps',
      taskTitle: t('alerts.listening.title'),
      taskDesc: t('alerts.listening.body'),
      taskIcon: { name: 'notification_icon', type: 'drawable' },
      foregroundServiceType: ['remoteMessaging'],
    });
  });
}
