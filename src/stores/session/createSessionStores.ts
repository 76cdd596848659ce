import type { SavedControllerStore } from '../app/SavedControllerStore';
import type { StorageStore } from '../app/StorageStore';
import type {
  MonitoringDependencies,
  MonitoringStores,
} from '../monitoring/createMonitoringStores';
import { AlarmHistoryStore } from './AlarmHistoryStore';
import { AlarmLimitStore } from './AlarmLimitStore';
import { CalibrationStore } from './CalibrationStore';
import { ChartStore } from './chart/ChartStore';
import { EventLogStore } from './EventLogStore';
import { FeedStore } from './FeedStore';
import { LoggerStore } from './LoggerStore';
import { NetworkStore } from './NetworkStore';
import { PidStore } from './PidStore';
import { TrendSelectionStore } from './TrendSelectionStore';
import { UserStore } from './UserStore';
import { VesselStore } from './VesselStore';

/** Created by each sign-in, so that what one user loaded never reaches the next. */
export interface SessionStores extends Omit<MonitoringStores, 'client' | 'poller'> {
  alarmHistoryStore: AlarmHistoryStore;
  alarmLimitStore: AlarmLimitStore;
  calibrationStore: CalibrationStore;
  eventLogStore: EventLogStore;
  feedStore: FeedStore;
  loggerStore: LoggerStore;
  networkStore: NetworkStore;
  pidStore: PidStore;
  trendSelectionStore: TrendSelectionStore;
  userStore: UserStore;
  vesselStore: VesselStore;
  createChartStore: () => ChartStore;
}

/** What a session uses of the app that outlives it. */
export interface SessionDependencies extends MonitoringDependencies {
  savedControllerStore: SavedControllerStore;
  storageStore: StorageStore;
}

/** `signal` aborts when the session ends. */
export function createSessionStores(
  {
    services,
    deviceStore,
    monotonicClock,
    savedControllerStore,
    storageStore,
  }: SessionDependencies,
  monitoringStores: MonitoringStores,
  signal: AbortSignal,
): SessionStores {
  const { controller, client, poller, accountStore, alarmStore, controllerClock, parameterStore } =
    monitoringStores;
  const trendSelectionStore = new TrendSelectionStore(
    controller.id,
    { parameterStore, savedControllerStore, storageStore },
    signal,
  );
  void trendSelectionStore.loadSelection();
  return {
    ...monitoringStores,
    alarmHistoryStore: new AlarmHistoryStore(client, alarmStore, signal),
    alarmLimitStore: new AlarmLimitStore(client),
    calibrationStore: new CalibrationStore({
      ...monitoringStores,
      deviceStore,
      monotonicClock,
      timers: services.timers,
      userName: accountStore.session.userName,
      signal,
    }),
    eventLogStore: new EventLogStore(client),
    feedStore: new FeedStore(client, poller, parameterStore),
    loggerStore: new LoggerStore(client, services.fileExport),
    networkStore: new NetworkStore(client),
    pidStore: new PidStore(client),
    trendSelectionStore,
    userStore: new UserStore(client),
    vesselStore: new VesselStore(client, poller, parameterStore),
    createChartStore: () => new ChartStore(monitoringStores),
  };
}
