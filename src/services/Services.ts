import type { DeviceService } from './DeviceService';
import type { DiscoveryService } from './DiscoveryService';
import type { HttpService } from './HttpService';
import type { StorageService } from './StorageService';

/** Everything that the app needs from the phone. Each entry point provides its own. */
export interface Services {
  device: DeviceService;
  discovery: DiscoveryService;
  http: HttpService;
  storage: StorageService;
}
