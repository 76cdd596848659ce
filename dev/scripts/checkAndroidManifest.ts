import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';

const EXPECTED_SETTINGS = {
  allowBackup: 'false',
  // Debug builds always allow HTTP, so only a release build would show that this is missing.
  usesCleartextTraffic: 'true',
  // Gradle later merges in the permissions that libraries declare, such as POST_NOTIFICATIONS.
  requestedPermissions: [
    'android.permission.CHANGE_WIFI_MULTICAST_STATE',
    'android.permission.FOREGROUND_SERVICE_CONNECTED_DEVICE',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    'android.permission.WAKE_LOCK',
  ],
  blockedPermissions: [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ],
  // Without android:stopWithTask, the service keeps running when the user swipes the app away.
  services: [
    {
      'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
      'android:foregroundServiceType': 'connectedDevice',
    },
  ],
};

/** Asserts the AndroidManifest.xml that `expo prebuild` generated in `projectDirectory`. */
export async function checkAndroidManifest(projectDirectory: string): Promise<void> {
  const manifestPath = await AndroidConfig.Paths.getAndroidManifestAsync(projectDirectory);
  const androidManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);
  const permissions = androidManifest.manifest['uses-permission'] ?? [];

  const settings = {
    allowBackup: application.$['android:allowBackup'],
    usesCleartextTraffic: application.$['android:usesCleartextTraffic'],
    requestedPermissions: permissions
      .filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name']),
    blockedPermissions: permissions
      .filter((permission) => permission.$['tools:node'] === 'remove')
      .map((permission) => permission.$['android:name']),
    services: application.service?.map((service) => service.$),
  };
  assert.deepEqual(settings, EXPECTED_SETTINGS);
  console.log('AndroidManifest.xml has the expected settings');
}
