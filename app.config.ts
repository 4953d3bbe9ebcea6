import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = process.env.APP_ID || 'app.couples.privateconnection';
const PAGE = { light: '#FFF5F9', dark: '#17151D' };
const FACE_ID_REASON = 'Unlock your space without typing its PIN.';

/** With `SERVER_URL`, the build skips the screen that asks for the server's address. */
function builtInServer(): { serverUrl?: string } {
  const address = process.env.SERVER_URL?.trim();
  if (!address) return {};
  if (!/^https:\/\//i.test(address)) throw new Error(`SERVER_URL must start with https://, but is ${address}`);
  return { serverUrl: new URL(address).origin };
}

/** The template and the libraries ask for these, and the app uses none. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.CAMERA',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.RECORD_AUDIO',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // expo-notifications brings Firebase's push and a library for launcher badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Couples',
  slug: 'couples-private-connection',
  version,
  platforms: ['ios', 'android'],
  scheme: 'couples',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      // The local network is for a debug build's bundler. A release build refuses http:// addresses itself.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // The share sheet's "Save Image" needs it.
      NSPhotoLibraryAddUsageDescription: "Save a memory's photo to your library.",
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: PAGE.light },
    allowBackup: false,
    permissions: ['android.permission.POST_NOTIFICATIONS'],
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  experiments: { reactCompiler: true },
  extra: builtInServer(),
  plugins: [
    // First, because a plugin's changes are applied after those of the plugins that follow it.
    './plugins/with-private-ios',
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    [
      'expo-build-properties',
      {
        // Debug builds override this, to reach the bundler.
        android: { usesCleartextTraffic: false },
        // Built with Xcode 27, an app without scenes stops at launch.
        ios: { enableSceneSupport: true },
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: 'Choose a photo for a memory.', cameraPermission: false, microphonePermission: false },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: '#B03E66',
        sounds: readdirSync(path.join(__dirname, 'assets/sounds')).map((file) => `./assets/sounds/${file}`),
      },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_REASON }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_REASON }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/adaptive-icon.png',
        imageWidth: 200,
        backgroundColor: PAGE.light,
        dark: { backgroundColor: PAGE.dark },
      },
    ],
    ['expo-sqlite', { useSQLCipher: true }],
    '@react-native-community/datetimepicker',
    // Unlike dataSync, this type of service has no daily time limit.
    ['react-native-notify-kit', { android: { foregroundService: { types: ['remoteMessaging'] } } }],
  ],
};

export default config;
