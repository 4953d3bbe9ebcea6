import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { Pack } from '@/contract/packs';

import { createSerial } from '../serial';
import { packChannel, reminderChannel } from './channels';
import type { NotificationPermission, ScheduledReminder } from './system-notification';

// Notifications are raised only while the app is out of sight, but the system takes a moment longer to notice.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const openNotificationSettings: (() => Promise<void>) | null = () => Linking.openSettings();

export async function readPermission(askedBefore: boolean): Promise<NotificationPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // Android 13 says "denied" before anybody was asked.
  return canAskAgain && !askedBefore ? 'undetermined' : 'denied';
}

export async function requestPermission(pack: Pack): Promise<void> {
  // Android shows its prompt only once a channel exists.
  await packChannel(pack);
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

export function clearNotifications(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}

const serial = createSerial();

/** Leaves exactly these scheduled. */
export const replaceReminders: ((reminders: ScheduledReminder[]) => Promise<void>) | null = (reminders) =>
  serial(async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const { at, ...words } of reminders) {
      await Notifications.scheduleNotificationAsync({
        content: { ...words, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: await reminderChannel(),
        },
      });
    }
  });
