import { clearNotifications } from '../alerts/notifier';

/** A browser leaves none. */
export async function removeLeftFiles(): Promise<void> {}

/** Photos are served as `no-store`, so the browser keeps none. */
export function wipeTraces(): Promise<void> {
  return clearNotifications();
}
