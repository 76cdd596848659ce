const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
/** Must match `foregroundServiceType` in src/native/nativeBackground.ts, or the service crashes. */
const SERVICE_TYPE = 'connectedDevice';

const PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE_CONNECTED_DEVICE',
  // Android 14 and later allow `connectedDevice` only with a connectivity permission such as this.
  'android.permission.CHANGE_WIFI_MULTICAST_STATE',
  // The service holds a partial wake lock.
  'android.permission.WAKE_LOCK',
];

/** @param {import('expo/config-plugins').AndroidManifest} androidManifest */
function declareService(androidManifest) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);
  const otherServices = (application.service ?? []).filter(
    (service) => service.$['android:name'] !== SERVICE_NAME,
  );
  application.service = [
    ...otherServices,
    { $: { 'android:name': SERVICE_NAME, 'android:foregroundServiceType': SERVICE_TYPE } },
  ];
}

/**
 * Adds the service type and the permissions that react-native-background-actions leaves to the app.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withForegroundService(config) {
  const configWithPermissions = AndroidConfig.Permissions.withPermissions(config, PERMISSIONS);
  return withAndroidManifest(configWithPermissions, (manifestConfig) => {
    declareService(manifestConfig.modResults);
    return manifestConfig;
  });
};
