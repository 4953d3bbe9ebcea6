import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PACKS } from '@/contract/packs';

const ROOT = path.join(__dirname, '../..');

function introspect(env: Record<string, string> = {}) {
  const output = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    {
      cwd: ROOT,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', SERVER_URL: '', ...env },
      stdio: 'pipe',
    },
  );
  return JSON.parse(String(output));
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
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_REMOTE_MESSAGING',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'WAKE_LOCK',
    ].map((name) => `android.permission.${name}`),
  );
});

test('Android declares the foreground service, and no other', () => {
  expect(manifest.application[0].service.map(({ $ }) => $)).toEqual([
    {
      'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
      'android:exported': 'false',
      'android:foregroundServiceType': 'remoteMessaging',
    },
  ]);
});

test('iOS asks for photos only, and has no background mode or entitlement', () => {
  const usages = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(usages).toEqual(['NSPhotoLibraryUsageDescription']);
  expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
  expect(ios.entitlements).toEqual({});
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
