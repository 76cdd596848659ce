import { IOSConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';

import { readPlist } from './readPlist';

const EXPECTED_ENTRIES = {
  // Must be the only key: NSAllowsLocalNetworking overrides it and blocks HTTP to VPN host names.
  NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
  // expo-dev-client adds _expo._tcp, and removes it from release builds.
  NSBonjourServices: ['_bioctl._tcp', '_expo._tcp'],
  NSLocalNetworkUsageDescription:
    "Bioreactor uses the local network to find your bioreactor's controller and connect to it.",
  // No background mode covers polling, and App Review rejects a mode that the app does not use.
  UIBackgroundModes: undefined,
};

/** Asserts the Info.plist that `expo prebuild` generated in `projectDirectory`. */
export function checkInfoPlist(projectDirectory: string): void {
  const infoPlist = readPlist(IOSConfig.Paths.getInfoPlistPath(projectDirectory));

  for (const [key, expectedValue] of Object.entries(EXPECTED_ENTRIES)) {
    assert.deepEqual({ [key]: infoPlist[key] }, { [key]: expectedValue });
  }
  assert(infoPlist.UIApplicationSceneManifest, 'Info.plist has no UIApplicationSceneManifest');
  console.log('Info.plist has the expected entries');
}
