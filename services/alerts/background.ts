import type { AlertReach, Listener } from './system-notification';

/** iOS suspends an app in the background, and only Apple's push service could wake it. */
export const ALERT_REACH: AlertReach = 'reminders';

export const listener: Listener | null = null;
