import { Platform } from 'react-native';

import { phone } from '../phone';

export const haptics = {
  ImpactFeedbackStyle: { Light: 'light', Medium: 'medium', Heavy: 'heavy' },
  impactAsync: async (style: string) => void phone.haptics.push(style),
};

export const audio = {
  setAudioModeAsync: async (mode: Record<string, unknown>) => void (phone.audioMode = mode),
  createAudioPlayer: (file: string) => ({ seekTo: async () => undefined, play: () => void phone.sounds.push(file) }),
};

function permission() {
  // Android 13 reports "denied" before anybody was asked.
  const status = Platform.OS === 'android' && phone.permission === 'undetermined' ? 'denied' : phone.permission;
  return { status, canAskAgain: phone.permission !== 'denied' };
}

export const notifications = {
  AndroidImportance: { HIGH: 'high' },
  AndroidNotificationVisibility: { PRIVATE: 'private' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => undefined,
  getPermissionsAsync: async () => permission(),
  async requestPermissionsAsync() {
    if (phone.permission === 'undetermined') phone.permission = phone.answer;
    return permission();
  },
  async setNotificationChannelAsync(id: string, channel: Record<string, unknown>) {
    // As on Android, a channel's sound and vibration never change.
    if (!phone.channels.has(id)) phone.channels.set(id, channel);
  },
  async scheduleNotificationAsync({ identifier, content, trigger }: any) {
    if (trigger) phone.reminders.push({ at: trigger.date, title: content.title, body: content.body });
    else phone.raise({ id: identifier, title: content.title });
  },
  cancelAllScheduledNotificationsAsync: async () => void (phone.reminders = []),
  dismissAllNotificationsAsync: async () => phone.tray.clear(),
};
