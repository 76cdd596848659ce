import type { SavedControllerStore } from '../app/SavedControllerStore';
import type { StorageStore } from '../app/StorageStore';
import type {
  MonitoringDependencies,
  MonitoringStores,
} from '../monitoring/createMonitoringStores';
import { AlarmHistoryStore } from './AlarmHistoryStore';
import { AlarmLimitStore } from './AlarmLimitStore';
import { CalibrationStore } from './CalibrationStore';
import { ChartOptionsStore } from './chart/ChartOptionsStore';
import { ChartStore } from './chart/ChartStore';
import { LoggerStore } from './LoggerStore';
import { NetworkStore } from './NetworkStore';
import { PendingSetupStore } from './PendingSetupStore';
import { PidStore } from './PidStore';
import { AbsenceStore } from './runs/AbsenceStore';
import { RunExportStore } from './runs/RunExportStore';
import { RunRecordStore } from './runs/RunRecordStore';
import { type TimelineQuery, TimelineStore } from './runs/TimelineStore';
import { SetupStore } from './SetupStore';
import { TrendSelectionStore } from './TrendSelectionStore';
import { UserStore } from './UserStore';

/** Created by each sign-in, so that what one user loaded never reaches the next. */
export interface SessionStores extends Omit<MonitoringStores, 'client' | 'poller'> {
  absenceStore: AbsenceStore;
  alarmHistoryStore: AlarmHistoryStore;
  alarmLimitStore: AlarmLimitStore;
  calibrationStore: CalibrationStore;

  chartOptionsStore: ChartOptionsStore;
  loggerStore: LoggerStore;
  networkStore: NetworkStore;
  pendingSetupStore: PendingSetupStore;
  pidStore: PidStore;
  runExportStore: RunExportStore;
  runRecordStore: RunRecordStore;
  setupStore: SetupStore;
  trendSelectionStore: TrendSelectionStore;
  userStore: UserStore;

  createChartStore: () => ChartStore;
  createTimelineStore: (query: TimelineQuery) => TimelineStore;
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
  const { controller, client, poller, accountStore, alarmStore, parameterStore } = monitoringStores;
  const trendSelectionStore = new TrendSelectionStore(
    controller.id,
    { parameterStore, savedControllerStore, storageStore },
    signal,
  );
  const alarmLimitStore = new AlarmLimitStore(client);
  const absenceStore = new AbsenceStore({
    ...monitoringStores,
    monotonicClock,
    savedControllerStore,
    storageStore,
  });
  const alarmHistoryStore = new AlarmHistoryStore(client, alarmStore);
  const pendingSetupStore = new PendingSetupStore({
    ...monitoringStores,
    alarmLimitStore,
    savedControllerStore,
    storageStore,
  });
  void pendingSetupStore.loadPendingSetup();
  void absenceStore.startUpdates(signal);
  alarmHistoryStore.startUpdates(signal);
  void trendSelectionStore.loadSelection();
  return {
    ...monitoringStores,
    absenceStore,
    alarmHistoryStore,
    alarmLimitStore,
    calibrationStore: new CalibrationStore({
      ...monitoringStores,
      deviceStore,
      monotonicClock,
      timers: services.timers,
      userName: accountStore.session.userName,
      signal,
    }),

    chartOptionsStore: new ChartOptionsStore(),
    loggerStore: new LoggerStore(client, services.fileExport),
    networkStore: new NetworkStore(client),
    pendingSetupStore,
    pidStore: new PidStore(client),
    runExportStore: new RunExportStore({ ...monitoringStores, services }),
    runRecordStore: new RunRecordStore(
      client,
      poller,
      parameterStore,
      monitoringStores.runStore,
      signal,
    ),
    setupStore: new SetupStore({ ...monitoringStores, alarmLimitStore, monotonicClock }),
    trendSelectionStore,
    userStore: new UserStore(client),

    createChartStore: () => new ChartStore(monitoringStores),
    createTimelineStore: (query) => new TimelineStore(monitoringStores, query),
  };
}
