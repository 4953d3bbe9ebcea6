import { ALERT_REACH } from './background';
import type { NotificationPermission } from './system-notification';

/** No page may open the browser's settings. */
export const openNotificationSettings = null;

export async function readPermission(): Promise<NotificationPermission> {
  if (ALERT_REACH === 'open-app') return 'unavailable';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export async function requestPermission(): Promise<void> {
  await Notification.requestPermission();
}

export async function clearNotifications(): Promise<void> {
  if (ALERT_REACH === 'open-app') return;
  const worker = await navigator.serviceWorker.getRegistration();
  (await worker?.getNotifications())?.forEach((notification) => notification.close());
}

/** A closed page can't raise a notification. */
export const replaceReminders = null;
