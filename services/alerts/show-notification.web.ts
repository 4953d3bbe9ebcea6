import type { SystemNotification } from './system-notification';

/** Through the service worker, the only way that Chrome on Android allows. */
export async function showNotification({ topic, title }: SystemNotification): Promise<void> {
  const options = { tag: topic, renotify: true, icon: '/icons/192.png', badge: '/icons/badge.png' };
  const worker = await navigator.serviceWorker.getRegistration();
  await worker?.showNotification(title, options);
}
