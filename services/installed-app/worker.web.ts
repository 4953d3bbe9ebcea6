import { Workbox } from 'workbox-window';

import { onFrontChange } from '../device/presence';

let waiting: Workbox | null = null;

/**
 * Has the service worker store the app's files, and looks for newer ones each time the app comes to the front.
 * They take over once every tab has closed, or at `restartApp`, and so never under someone's fingers.
 */
export async function keepAppOnDevice(onUpdateReady: () => void): Promise<void> {
  // Firefox's private windows and some in-app browsers have no workers.
  if (process.env.NODE_ENV !== 'production' || !('serviceWorker' in navigator)) return;
  const workbox = new Workbox('/service-worker.js');
  workbox.addEventListener('waiting', () => {
    waiting = workbox;
    onUpdateReady();
  });
  workbox.addEventListener('controlling', () => (waiting = null));
  await workbox.register();
  onFrontChange((inFront) => {
    // Offline, the next return asks again.
    if (inFront) workbox.update().catch(() => undefined);
  });
}

/** Into the newest version that the device holds, and on its first screen, since the present one may be broken. */
export function restartApp(): void {
  const reopen = (): void => location.replace('/');
  if (!waiting) return reopen();
  waiting.addEventListener('controlling', reopen);
  waiting.messageSkipWaiting();
}
