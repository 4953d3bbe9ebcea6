import { AndroidImportance, AndroidNotificationVisibility, setNotificationChannelAsync } from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import { PALETTES } from '@/constants/theme';
import type { Pack } from '@/contract/packs';

/** expo-notifications' plugin adds the icon under this name. */
export const ANDROID_LOOK = { smallIcon: 'notification_icon', color: PALETTES.light.rose };

async function openChannel(id: string, name: string, pack?: Pack): Promise<string> {
  if (Platform.OS !== 'android') return id;
  await setNotificationChannelAsync(id, {
    name,
    importance: AndroidImportance.HIGH,
    lockscreenVisibility: AndroidNotificationVisibility.PRIVATE,
    enableVibrate: true,
    ...(pack && { sound: pack.soundFile, vibrationPattern: [...pack.hapticPattern] }),
  });
  return id;
}

/** Android fixes a channel's sound and vibration when it is made, so each pack has its own. */
export function packChannel(pack: Pack): Promise<string> {
  return openChannel(`pack-${pack.id}`, t('alerts.channel', { pack: pack.name }), pack);
}

/** Apart from the packs', so that reminders can be silenced alone. */
export function reminderChannel(): Promise<string> {
  return openChannel('reminders', t('alerts.reminder.channel'));
}
