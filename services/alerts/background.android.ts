import { t } from 'i18next';
import notifyKit, { AndroidImportance, EventType, TimeUnit, TriggerType, type Event } from 'react-native-notify-kit';

import { TAP_KINDS } from '@/contract/records';

import { reportError } from '../crash-reports';
import { isInFront } from '../device/presence';
import { createSerial } from '../serial';
import { ANDROID_LOOK } from './channels';
import type { AlertReach, Listener, ListenerEvents } from './system-notification';

export const ALERT_REACH: AlertReach = 'background';

/** Names the service's notification, its channel and its trigger. */
const LISTENING = 'listening';
/** The shortest interval that Android allows. */
const REVIVE_MINUTES = 15;

const serial = createSerial();
let events: ListenerEvents | null = null;
let unwanted = false;
/** Set for as long as the service runs. */
let finishService: (() => void) | null = null;

async function start(): Promise<void> {
  // From the background Android may refuse, so that is left to the trigger.
  if (!isInFront()) return;
  const title = t('alerts.listening.title');
  const channelId = await notifyKit.createChannel({
    id: LISTENING,
    name: title,
    importance: AndroidImportance.LOW,
    badge: false,
    vibration: false,
  });
  const notification = {
    id: LISTENING,
    title,
    body: t('alerts.listening.body'),
    android: { ...ANDROID_LOOK, channelId, asForegroundService: true, onlyAlertOnce: true },
  };
  // Android doesn't restart this service after a kill or a reboot. The trigger outlives both.
  await notifyKit.createTriggerNotification(notification, {
    type: TriggerType.INTERVAL,
    interval: REVIVE_MINUTES,
    timeUnit: TimeUnit.MINUTES,
  });
  if (!finishService) await notifyKit.displayNotification(notification);
}

async function stop(): Promise<void> {
  await notifyKit.cancelTriggerNotification(LISTENING);
  // The library stops a service by starting it, so one that isn't running is left alone.
  if (!finishService) return;
  await notifyKit.stopForegroundService();
  finishService();
  finishService = null;
}

async function handle({ type, detail: { notification, pressAction } }: Event): Promise<void> {
  if (type === EventType.DELIVERED && notification?.id === LISTENING) events?.onWake();
  const kind = TAP_KINDS.find((each) => each === pressAction?.id);
  if (type === EventType.ACTION_PRESS && kind) await events?.onTapBack(kind);
}

// At module scope, because Android may start the app for any of these, with no screen.
notifyKit.onBackgroundEvent(handle);
notifyKit.registerForegroundService(
  () =>
    new Promise((resolve) => {
      finishService = resolve;
      if (unwanted) serial(stop).catch(reportError);
    }),
);

/** A foreground service that holds no wake lock: the phone sleeps until a frame comes. */
export const listener: Listener = {
  keepRunning(wanted) {
    unwanted = !wanted;
    return serial(wanted ? start : stop);
  },
  subscribe(subscriber) {
    events = subscriber;
    const unsubscribe = notifyKit.onForegroundEvent((event) => void handle(event).catch(reportError));
    return () => {
      unsubscribe();
      if (events === subscriber) events = null;
    };
  },
  isHeldByBatterySaving: () => notifyKit.isBatteryOptimizationEnabled(),
  openBatterySettings: () => notifyKit.openBatteryOptimizationSettings(),
};
