import type { Pack } from '@/contract/packs';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

/** A system notification. It replaces the last one of its `topic`. */
export type SystemNotification = { topic: string; title: string; pack: Pack };

/** Where an alert can still reach the user: with the app closed, only while it is open, or while a tab is. */
export type AlertReach = 'background' | 'open-app' | 'open-tab';
