import type { AlertReach } from './notice';

/** A hidden tab keeps its socket without being asked. */
export const ALERT_REACH: AlertReach = 'open-tab';

export const keepRunning = null;
