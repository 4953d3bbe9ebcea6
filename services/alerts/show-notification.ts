import { scheduleNotificationAsync } from 'expo-notifications';

import type { SystemNotification } from './system-notification';

export async function showNotification({ topic, title, pack }: SystemNotification): Promise<void> {
  await scheduleNotificationAsync({ identifier: topic, content: { title, sound: pack.soundFile }, trigger: null });
}
