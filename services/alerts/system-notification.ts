import type { Pack } from '@/contract/packs';
import type { TapKind } from '@/contract/records';

/** `unavailable`: this device has nothing to allow. */
export type NotificationPermission = 'undetermined' | 'granted' | 'denied' | 'unavailable';

/** It replaces the last one of its `topic`. With `tapBack`, Android offers to send that kind without opening the app. */
export type SystemNotification = { topic: string; title: string; pack: Pack; tapBack?: TapKind };

/** `at` is on the device's clock. */
export type ScheduledReminder = { at: number; title: string; body?: string };

/**
 * What reaches the user outside the open app: taps with the app closed, taps while a browser keeps the page,
 * only reminders scheduled ahead, or nothing.
 */
export type AlertReach = 'background' | 'open-tab' | 'reminders' | 'open-app';

export type ListenerEvents = {
  /** The system has woken the phone, which is the moment to check the socket. */
  onWake(): void;
  /** The app is kept running until this settles, for a minute at most. */
  onTapBack(kind: TapKind): Promise<void>;
};

/** Keeps the app, and so its socket, running with no screen. */
export type Listener = {
  keepRunning(wanted: boolean): Promise<void>;
  /** Returns the way to stop. */
  subscribe(events: ListenerEvents): () => void;
  isHeldByBatterySaving(): Promise<boolean>;
  openBatterySettings(): Promise<void>;
};
