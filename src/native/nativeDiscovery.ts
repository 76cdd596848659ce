import { Platform } from 'react-native';
import Zeroconf, { type ScanOptions, type ZeroconfError } from 'react-native-zeroconf';

import type { DiscoveryService, ScanListener } from '../services/DiscoveryService';
import { listServiceHosts } from './listServiceHosts';

/** iOS browses only the service types that `NSBonjourServices` in app.json lists. */
const SCAN_OPTIONS: ScanOptions = { type: 'bioctl', protocol: 'tcp', domain: 'local.' };
/** `kDNSServiceErr_PolicyDenied`: the app lacks the Local Network permission on iOS. */
const POLICY_DENIED_ERROR_CODE = -65570;
const NSD_TIMEOUT_MS = 5000;

function reportError(error: ZeroconfError, listener: ScanListener): void {
  if (error.code === POLICY_DENIED_ERROR_CODE) {
    listener.onFailure('permissionDenied');
  } else if (error.serviceName === undefined) {
    // An error with a `serviceName` concerns only that service, and the scan continues.
    listener.onFailure('scanFailed');
  }
}

function startScan(listener: ScanListener): () => void {
  // Each instance has its own scan ID, so late events of an earlier scan do not reach `listener`.
  const zeroconf = new Zeroconf();

  // Android's own implementation (NSD) resolves nothing on some phones. DNSSD is the library's
  // embedded mDNSResponder; scanning with it stops the NSD scan.
  const fallbackTimer = setTimeout(() => {
    if (Platform.OS === 'android') {
      zeroconf.scan({ ...SCAN_OPTIONS, implType: 'DNSSD' });
    }
  }, NSD_TIMEOUT_MS);

  zeroconf.on('resolved', (service) => {
    clearTimeout(fallbackTimer);
    listener.onResolve({
      name: service.name,
      hosts: listServiceHosts(service),
      port: service.port,
    });
  });
  zeroconf.on('remove', (serviceName) => listener.onRemove(serviceName));
  zeroconf.on('error', (error) => reportError(error, listener));
  zeroconf.scan(SCAN_OPTIONS);

  return () => {
    clearTimeout(fallbackTimer);
    zeroconf.stop();
    zeroconf.removeDeviceListeners();
  };
}

export const nativeDiscovery: DiscoveryService = { startScan };
