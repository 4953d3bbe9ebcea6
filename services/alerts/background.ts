import type { AlertReach } from './system-notification';

/** iOS suspends an app in the background, and only Apple's push service could wake it. */
export const ALERT_REACH: AlertReach = 'open-app';

export const keepRunning: ((wanted: boolean) => Promise<void>) | null = null;
