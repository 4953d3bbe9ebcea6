import type { SystemNotification, NotificationPermission } from './system-notification';

/** No page may open the browser's settings. */
export const openNotificationSettings = null;

const raised = new Map<string, Notification>();

export async function readPermission(): Promise<NotificationPermission> {
  // Safari on an iPhone has no notifications for a page in a tab.
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export async function requestPermission(): Promise<void> {
  await Notification.requestPermission();
}

export async function showNotification({ topic, title }: SystemNotification): Promise<void> {
  raised.get(topic)?.close();
  const notification = new Notification(title);
  notification.onclick = () => window.focus();
  raised.set(topic, notification);
}

export async function clearNotifications(): Promise<void> {
  raised.forEach((notification) => notification.close());
  raised.clear();
}
