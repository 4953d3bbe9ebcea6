import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';

import type { Pack } from '@/contract/packs';

import type { SystemNotification, NotificationPermission } from './system-notification';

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

/** Android fixes a channel's sound and vibration when it is made, so each pack has its own. */
async function openChannel(pack: Pack): Promise<string> {
  const id = `pack-${pack.id}`;
  await Notifications.setNotificationChannelAsync(id, {
    name: t('alerts.channel', { pack: pack.name }),
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
    sound: pack.soundFile,
    enableVibrate: true,
    vibrationPattern: [...pack.hapticPattern],
  });
  return id;
}

export async function readPermission(askedBefore: boolean): Promise<NotificationPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // Android 13 says "denied" before anybody was asked.
  return canAskAgain && !askedBefore ? 'undetermined' : 'denied';
}

export async function requestPermission(pack: Pack): Promise<void> {
  // Android shows its prompt only once a channel exists.
  if (Platform.OS === 'android') await openChannel(pack);
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

export async function showNotification({ topic, title, pack }: SystemNotification): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: topic,
    content: { title, sound: pack.soundFile },
    trigger: Platform.OS === 'android' ? { channelId: await openChannel(pack) } : null,
  });
}

export function clearNotifications(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}
