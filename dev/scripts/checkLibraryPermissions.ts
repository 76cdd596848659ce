import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';

import { dependencies } from '../../package.json';

/** `blockedPermissions` in app.json removes the two storage permissions again. */
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.CHANGE_WIFI_MULTICAST_STATE',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

async function readLibraryPermissions(packageName: string): Promise<string[]> {
  const manifestPath = `node_modules/${packageName}/android/src/main/AndroidManifest.xml`;
  if (!existsSync(manifestPath)) {
    return [];
  }
  const androidManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return AndroidConfig.Permissions.getPermissions(androidManifest);
}

/** Asserts the Android permissions that Gradle merges in from the direct dependencies. */
export async function checkLibraryPermissions(): Promise<void> {
  const permissionLists = await Promise.all(Object.keys(dependencies).map(readLibraryPermissions));
  assert.deepEqual([...new Set(permissionLists.flat())].sort(), EXPECTED_PERMISSIONS);
  console.log('The libraries request the expected Android permissions');
}
