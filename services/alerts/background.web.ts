import type { AlertReach } from './system-notification';

/** A hidden tab keeps its socket without being asked. */
export const ALERT_REACH: AlertReach = 'open-tab';

export const keepRunning = null;
