// Only the native half of react-native-notify-kit is faked. Its JavaScript is real, and checks every request.
import { AppRegistry, type TaskProvider } from 'react-native';

import { type RaisedNotification, phone } from '../phone';

const SERVICE_TASK = 'app.notifee.foreground-service-headless-task';
const EVENT_TASK = 'app.notifee.notification-event';
const EVENT = { actionPress: 2, delivered: 3 };

const tasks = new Map<string, TaskProvider>();
Object.assign(AppRegistry, { registerHeadlessTask: (name: string, task: TaskProvider) => tasks.set(name, task) });

const runTask = (name: string, data: object) => tasks.get(name)!()(data);

async function displayNotification(notification: RaisedNotification) {
  if (!notification.android?.asForegroundService) phone.raise(notification);
  else if (!phone.foregroundService) {
    phone.foregroundService = notification;
    android.serviceTask = runTask(SERVICE_TASK, { notification });
  }
  await runTask(EVENT_TASK, { type: EVENT.delivered, detail: { notification } });
}

export const notifyKit = {
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  addListener: () => undefined,
  removeListeners: () => undefined,
  createChannel: async (channel: { id: string }) => void phone.channels.set(channel.id, channel),
  displayNotification,
  createTriggerNotification: async (notification: RaisedNotification, trigger: any) =>
    void (phone.trigger = { notification, ...trigger }),
  cancelAllNotificationsWithIds: async () => void (phone.trigger = null),
  stopForegroundService: async () => void (phone.foregroundService = null),
  isBatteryOptimizationEnabled: async () => phone.batterySaving,
  /** The user does as they were asked. */
  openBatteryOptimizationSettings: async () => void (phone.batterySaving = false),
};

/** What Android does to the app. */
export const android = {
  /** Settles when the app lets the service's JavaScript end. */
  serviceTask: Promise.resolve(),

  fireTrigger: () => displayNotification(phone.trigger!.notification),

  /** Settles when the app has done with the press. */
  pressAction(notification: RaisedNotification, title: string) {
    const { pressAction } = notification.android!.actions.find((action: any) => action.title === title);
    phone.tray.delete(notification.id);
    return runTask(EVENT_TASK, { type: EVENT.actionPress, detail: { notification, pressAction } });
  },
};
