import { IOS_WEB_APP } from '../device/this-device';
import type { AlertReach } from './system-notification';

const canNotify = 'Notification' in window && 'serviceWorker' in navigator;

/** A hidden tab keeps its socket without being asked, but iOS suspends a page at once, on the Home Screen too. */
export const ALERT_REACH: AlertReach = canNotify && !IOS_WEB_APP ? 'open-tab' : 'open-app';

export const listener = null;
