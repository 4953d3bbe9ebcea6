import { performance as nodePerformance } from 'node:perf_hooks';

import { AppState, NativeModules, Vibration } from 'react-native';
import WebSocket from 'ws';

import '@/constants/text';

import { runCleanUps } from './clean-up';
import { notifyKit } from './fakes/android';
import { phone } from './phone';

const mockPhone = () => phone;

function mockListen(event: string, listener: (...values: any[]) => void) {
  phone.events.on(event, listener);
  return { remove: () => void phone.events.off(event, listener) };
}

function mockEntry(_parent: unknown, name: string) {
  return { exists: true, delete: () => phone.removedFiles.push(name) };
}

jest.mock('expo-sqlite', () => jest.requireActual('./fakes/storage').sqlite);
jest.mock('expo-secure-store', () => jest.requireActual('./fakes/storage').secureStore);
jest.mock('expo-haptics', () => jest.requireActual('./fakes/alerts').haptics);
jest.mock('expo-audio', () => jest.requireActual('./fakes/alerts').audio);
jest.mock('expo-notifications', () => jest.requireActual('./fakes/alerts').notifications);
jest.mock('@react-native-community/datetimepicker', () => jest.requireActual('./fakes/pickers').datePicker);
jest.mock('expo-local-authentication', () => jest.requireActual('./fakes/system').localAuthentication);
jest.mock('expo-screen-capture', () => jest.requireActual('./fakes/system').screenCapture);
jest.mock('expo-localization', () => jest.requireActual('./fakes/system').localization);
jest.mock('expo-crypto', () => jest.requireActual('./fakes/system').crypto);
jest.mock('expo-network', () => ({
  addNetworkStateListener: (listener: () => void) => mockListen('network', listener),
}));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-image', () => {
  const actual = jest.requireActual('expo-image');
  actual.Image.clearMemoryCache = async () => true;
  actual.Image.clearDiskCache = async () => ++mockPhone().imageCacheWipes > 0;
  return actual;
});

jest.mock('expo-file-system', () => ({
  ...jest.requireActual('expo-file-system'),
  Directory: mockEntry,
  File: mockEntry,
}));

Object.assign(globalThis, { WebSocket });
NativeModules.NotifeeApiModule = notifyKit;
// The preset's stand-in follows the wall clock, which a phone's doesn't.
globalThis.performance.now = () => nodePerformance.now();
Object.defineProperty(AppState, 'currentState', { get: () => phone.appState });
AppState.addEventListener = (type, listener) => mockListen(type === 'change' ? 'appState' : type, listener);
Vibration.vibrate = (pattern) => void phone.vibrations.push([pattern ?? []].flat());

beforeEach(() => phone.reset());
afterEach(runCleanUps);
afterAll(() => phone.removeFiles());
