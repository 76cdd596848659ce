import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const EXPECTED_ENTRIES = {
  // Must be the only key: NSAllowsLocalNetworking overrides it and blocks HTTP to VPN host names.
  NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
  // expo-dev-client adds _expo._tcp, and removes it from release builds.
  NSBonjourServices: ['_bioctl._tcp', '_expo._tcp'],
  NSLocalNetworkUsageDescription:
    "Bioreactor uses the local network to find your bioreactor's controller and connect to it.",
};

function readInfoPlist(projectDirectory: string): Record<string, unknown> {
  const xml = readFileSync(IOSConfig.Paths.getInfoPlistPath(projectDirectory), 'utf8');
  // The parser's objects have a null prototype, so only their clones can deep-equal a literal.
  return structuredClone(plist.parse(xml)) as Record<string, unknown>;
}

/** Asserts the Info.plist that `expo prebuild` generated in `projectDirectory`. */
export function checkInfoPlist(projectDirectory: string): void {
  const infoPlist = readInfoPlist(projectDirectory);

  for (const [key, expectedValue] of Object.entries(EXPECTED_ENTRIES)) {
    assert.deepEqual({ [key]: infoPlist[key] }, { [key]: expectedValue });
  }
  assert(infoPlist.UIApplicationSceneManifest, 'Info.plist has no UIApplicationSceneManifest');
  console.log('Info.plist has the expected entries');
}
