const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const LISTENER = {
  'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
  'android:exported': 'false',
  // Unlike dataSync, this type has no daily time limit.
  'android:foregroundServiceType': 'remoteMessaging',
};

const PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_REMOTE_MESSAGING',
  // React Native holds a wake lock for as long as a service runs JavaScript.
  'android.permission.WAKE_LOCK',
];

/**
 * Declares the Android foreground service that keeps the socket while the app is closed.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(AndroidConfig.Permissions.withPermissions(config, PERMISSIONS), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application.service ?? []).filter(({ $ }) => $['android:name'] !== LISTENER['android:name']);
    application.service = [...others, { $: LISTENER }];
    return mod;
  });
