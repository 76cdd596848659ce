import type { BackgroundService } from './BackgroundService';
import type { DeviceService } from './DeviceService';
import type { DiscoveryService } from './DiscoveryService';
import type { FileExportService } from './FileExportService';
import type { HttpService } from './HttpService';
import type { NotificationService } from './NotificationService';
import type { RingerService } from './RingerService';
import type { StorageService } from './StorageService';
import type { TimerService } from './TimerService';

/** Everything that the app needs from the phone. Each entry point provides its own. */
export interface Services {
  /** Null on iOS, which suspends an app in the background. */
  background: BackgroundService | null;
  device: DeviceService;
  discovery: DiscoveryService;
  fileExport: FileExportService;
  http: HttpService;
  notifications: NotificationService;
  ringer: RingerService;
  storage: StorageService;
  timers: TimerService;
}
