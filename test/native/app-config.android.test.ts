import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { PACKS } from '@/contract/packs';
import { ANDROID_LOOK } from '@/services/alerts/channels';

import { phone } from './phone';

const ROOT = path.join(__dirname, '../..');

function run(script: string, args: string[], { cwd = ROOT, env = {} } = {}) {
  const quiet = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', SERVER_URL: '' };
  const options = { cwd, env: { ...process.env, ...quiet, ...env }, stdio: 'pipe' } as const;
  return String(execFileSync(process.execPath, [path.join(ROOT, 'node_modules', script), ...args], options));
}

function introspect(env: Record<string, string> = {}) {
  return JSON.parse(run('expo/bin/cli', ['config', '--type', 'introspect', '--json'], { env }));
}

const config = introspect();
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

/** Gradle adds each library's permissions to the app's, but for those that the app removes. */
function permissionsOfLibraries(): string[] {
  const { devDependencies } = JSON.parse(readFileSync(path.join(ROOT, 'package.json'), 'utf8'));
  return Object.keys(devDependencies).flatMap((name) => {
    const file = path.join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml');
    if (!existsSync(file)) return [];
    const tags = readFileSync(file, 'utf8').matchAll(/<uses-permission\s[^>]*?android:name="([^"]+)"/g);
    return Array.from(tags, ([, permission]) => permission);
  });
}

test('Android asks only for permissions that the app uses', () => {
  const entries = manifest['uses-permission'].map(({ $ }) => ({ name: $['android:name'], node: $['tools:node'] }));
  const removed = entries.filter(({ node }) => node === 'remove').map(({ name }) => name);
  const asked = new Set([...entries.map(({ name }) => name), ...permissionsOfLibraries()]);
  expect([...asked].filter((name) => !removed.includes(name)).sort()).toEqual(
    [
      'ACCESS_NETWORK_STATE',
      // expo-screen-capture can't start without it.
      'DETECT_SCREEN_CAPTURE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_REMOTE_MESSAGING',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      // Held by Android's scheduler for the moment in which the listener's trigger runs.
      'WAKE_LOCK',
    ].map((name) => `android.permission.${name}`),
  );
});

test('Android declares the foreground service, and no other', () => {
  expect(manifest.application[0].service.map(({ $ }) => $)).toEqual([
    {
      'android:name': 'app.notifee.core.ForegroundService',
      'android:exported': 'false',
      'android:foregroundServiceType': 'remoteMessaging',
    },
  ]);
});

test('iOS asks for photos and Face ID only, and has no background mode or entitlement', () => {
  const usages = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(usages.sort()).toEqual([
    'NSFaceIDUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
  expect(ios.entitlements).toEqual({});
});

test('iOS starts through a scene, as Xcode 27 requires', () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
});

test("the listener's library is linked on Android alone", () => {
  const linked = (platform: string) =>
    JSON.parse(run('expo/bin/autolinking', ['react-native-config', '--json', '--platform', platform])).dependencies;
  expect(linked('android')['react-native-notify-kit'].platforms.android.packageInstance).toBe('new NotifeePackage()');
  expect(linked('ios')).not.toHaveProperty('react-native-notify-kit');
});

test("making the native projects applies every plugin, and leaves the server's dependencies alone", () => {
  const copy = (name: string) => path.join(phone.folder, name);
  for (const name of ['package.json', 'app.config.ts', 'plugins', 'assets'])
    cpSync(path.join(ROOT, name), copy(name), { recursive: true });
  symlinkSync(path.join(ROOT, 'node_modules'), copy('node_modules'));
  run('.bin/tsx', [path.join(ROOT, 'scripts/prebuild.ts')], { cwd: phone.folder });

  expect(phone.readFile('package.json')).toEqual(readFileSync(path.join(ROOT, 'package.json')));
  const appDelegate = String(phone.readFile('ios/Couples/AppDelegate.swift'));
  expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
  expect(appDelegate).toContain('isExcludedFromBackup = true');
  expect(existsSync(copy(`android/app/src/main/res/drawable-mdpi/${ANDROID_LOOK.smallIcon}.png`))).toBe(true);
});

test('storage is encrypted and not backed up, and traffic is never in the clear', () => {
  expect(android.gradleProperties).toContainEqual({ type: 'property', key: 'expo.sqlite.useSQLCipher', value: 'true' });
  expect(ios.podfileProperties['expo.sqlite.useSQLCipher']).toBe('true');
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:usesCleartextTraffic': 'false',
  });
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test("every pack's sound is there for notifications", () => {
  const [, { sounds }] = config.plugins.find(([name]) => name === 'expo-notifications');
  expect(sounds.map((file) => path.basename(file)).sort()).toEqual(
    Object.values(PACKS)
      .map(({ soundFile }) => soundFile)
      .sort(),
  );
});

test('a build can carry a server address, if it is HTTPS', () => {
  expect(config.extra.serverUrl).toBeUndefined();
  expect(introspect({ SERVER_URL: 'https://Ours.example/' }).extra.serverUrl).toBe('https://ours.example');
  expect(() => introspect({ SERVER_URL: 'http://ours.example' })).toThrow('SERVER_URL must start with https://');
});
