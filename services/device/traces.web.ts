import { clearNotifications } from '../alerts/notifier';

/** Photos are served as `no-store`, so the browser keeps none. */
export function wipeTraces(): Promise<void> {
  return clearNotifications();
}
