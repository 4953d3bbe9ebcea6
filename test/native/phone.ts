import { EventEmitter } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

type AppStateName = 'active' | 'inactive' | 'background';
export type RaisedNotification = { id: string; title: string; android?: Record<string, any> };

function freshPhone() {
  return {
    /** The app's own files, which a reinstall removes. */
    folder: mkdtempSync(path.join(tmpdir(), 'couples-phone-')),
    appState: 'active' as AppStateName,
    /** Impact styles, and Android vibration patterns. */
    haptics: [] as string[],
    vibrations: [] as number[][],
    /** File names, in the order played. */
    sounds: [] as string[],
    audioMode: {} as Record<string, unknown>,
    keychain: new Map<string, { value: string; accessible: unknown }>(),
    /** Keychain entries that throw when read. */
    locked: new Set<string>(),
    sql: [] as string[],
    diskFull: false,
    permission: 'undetermined' as 'undetermined' | 'granted' | 'denied',
    /** What the user answers when asked for notifications. */
    answer: 'granted' as 'granted' | 'denied',
    /** Every notification raised, and those still in the tray. */
    notifications: [] as RaisedNotification[],
    tray: new Set<string>(),
    channels: new Map<string, Record<string, unknown>>(),
    reminders: [] as { at: number; title: string; body?: string }[],
    /** The notification of the running service, and the trigger that would start it again. */
    foregroundService: null as RaisedNotification | null,
    trigger: null as { notification: RaisedNotification; interval: number; timeUnit: string } | null,
    batterySaving: false,
    /** Whether a face or finger is enrolled, and what the next scan says. */
    biometrics: 'none' as 'none' | 'passes' | 'fails',
    biometricPrompts: 0,
    /** Hidden in the app switcher. */
    screenHidden: false,
    imageCacheWipes: 0,
    removedFiles: [] as string[],
  };
}

/** The hardware behind the fakes: what the app did to it, and the switches that a user or the system can throw. */
export const phone = {
  ...({} as ReturnType<typeof freshPhone>),
  events: new EventEmitter().setMaxListeners(0),

  setAppState(state: AppStateName) {
    phone.appState = state;
    phone.events.emit('appState', state);
  },

  raise(notification: RaisedNotification) {
    phone.notifications.push(notification);
    phone.tray.add(notification.id);
  },

  setNetwork(isConnected: boolean) {
    phone.events.emit('network', { type: isConnected ? 'WIFI' : 'NONE', isConnected });
  },

  readFile(name: string) {
    return readFileSync(path.join(phone.folder, name));
  },

  /** The iOS keychain survives this. */
  reinstall() {
    phone.removeFiles();
    phone.folder = mkdtempSync(path.join(tmpdir(), 'couples-phone-'));
  },

  removeFiles() {
    if (phone.folder) rmSync(phone.folder, { recursive: true, force: true });
  },

  reset() {
    phone.removeFiles();
    Object.assign(phone, freshPhone());
  },
};
