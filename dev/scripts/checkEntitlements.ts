import { IOSConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';

import { readPlist } from './readPlist';

/** The complete list: notifications are local, so `aps-environment` (push) must be absent. */
const EXPECTED_ENTITLEMENTS = { 'com.apple.developer.usernotifications.time-sensitive': true };

/** Asserts the iOS entitlements that `expo prebuild` generated in `projectDirectory`. */
export function checkEntitlements(projectDirectory: string): void {
  const entitlementsPath = IOSConfig.Entitlements.getEntitlementsPath(projectDirectory);
  assert(entitlementsPath, 'The Xcode project references no entitlements file');
  assert.deepEqual(readPlist(entitlementsPath), EXPECTED_ENTITLEMENTS);
  console.log('The iOS app has the expected entitlements');
}
