import type { HttpClient } from '../../api/HttpClient';
import { SessionClient } from '../../api/SessionClient';
import type { Controller } from '../../domain/connection/controller';
import type { Session } from '../../domain/connection/session';
import type { SessionEndReason } from '../../domain/connection/sessionEnd';
import type { Services } from '../../services/Services';
import type { MonotonicClock } from '../app/MonotonicClock';
import type { StorageStore } from '../app/StorageStore';
import { AccountStore } from './AccountStore';
import { AlarmHistoryStore } from './AlarmHistoryStore';
import { AlarmLimitStore } from './AlarmLimitStore';
import { AlarmStore } from './AlarmStore';
import { type AlertDependencies, AlertStore } from './alerts/AlertStore';
import { announceNewAlarms } from './alerts/announceNewAlarms';
import { CalibrationStore } from './CalibrationStore';
import { ChartStore } from './chart/ChartStore';
import { ConnectionStore } from './ConnectionStore';
import { ControllerClock } from './ControllerClock';
import { ControllerPoller } from './ControllerPoller';
import { EventLogStore } from './EventLogStore';
import { FeedStore } from './FeedStore';
import { LoggerStore } from './LoggerStore';
import { NetworkStore } from './NetworkStore';
import { ParameterStore } from './ParameterStore';
import { ParameterWriteStore } from './ParameterWriteStore';
import { PidStore } from './PidStore';
import { RunStore } from './RunStore';
import { TrendSelectionStore } from './TrendSelectionStore';
import { UserStore } from './UserStore';
import { VesselStore } from './VesselStore';

/** Created by sign-in and discarded by sign-out, so a late response cannot reach the next session. */
export interface SessionStores {
  controller: Controller;
  accountStore: AccountStore;
  alarmHistoryStore: AlarmHistoryStore;
  alarmLimitStore: AlarmLimitStore;
  alarmStore: AlarmStore;
  alertStore: AlertStore;
  calibrationStore: CalibrationStore;
  connectionStore: ConnectionStore;
  controllerClock: ControllerClock;
  eventLogStore: EventLogStore;
  feedStore: FeedStore;
  loggerStore: LoggerStore;
  networkStore: NetworkStore;
  parameterStore: ParameterStore;
  parameterWriteStore: ParameterWriteStore;
  pidStore: PidStore;
  runStore: RunStore;
  trendSelectionStore: TrendSelectionStore;
  userStore: UserStore;
  vesselStore: VesselStore;
  createChartStore: () => ChartStore;
}

/** What a session uses of the app that outlives it. */
export interface SessionDependencies extends AlertDependencies {
  monotonicClock: MonotonicClock;
  services: Services;
  storageStore: StorageStore;
}

interface SessionOptions {
  controller: Controller;
  session: Session;
  /** The client that signed in, which has already measured the round trip. */
  httpClient: HttpClient;
  /** Aborts when the session ends, which stops its requests, timers and reactions. */
  signal: AbortSignal;
  onSessionEnd: (reason: SessionEndReason) => void;
}

/** Creates the stores of one session, and starts its polls and alerts. */
export function createSessionStores(
  dependencies: SessionDependencies,
  { controller, session, httpClient, signal, onSessionEnd }: SessionOptions,
): SessionStores {
  const { services, deviceStore, monotonicClock, storageStore } = dependencies;
  const { timers } = services;
  const connectionStore = new ConnectionStore({ deviceStore, monotonicClock, timers }, signal);
  const controllerClock = new ControllerClock(monotonicClock);
  const client = new SessionClient({
    httpClient,
    signal,
    getToken: () => stores.accountStore.session.token,
    canWrite: () => connectionStore.isLive,
    onSessionEnd,
  });
  const poller = new ControllerPoller({
    client,
    getStores: () => stores,
    deviceStore,
    timers,
    signal,
  });

  const accountStore = new AccountStore(session, {
    controller,
    loginClient: { sendRequest: (request) => httpClient.sendRequest(request, { signal }) },
    client,
    controllerClock,
    poller,
  });
  const alarmStore = new AlarmStore(client, poller, timers, signal);
  const runStore = new RunStore(client, poller, controllerClock);
  const parameterStore = new ParameterStore(connectionStore, controllerClock, runStore);
  const stores: SessionStores = {
    controller,
    accountStore,
    alarmHistoryStore: new AlarmHistoryStore(client, alarmStore, signal),
    alarmLimitStore: new AlarmLimitStore(client),
    alarmStore,
    alertStore: new AlertStore(
      {
        controller,
        accountStore,
        alarmStore,
        connectionStore,
        controllerClock,
        parameterStore,
        runStore,
      },
      dependencies,
    ),
    calibrationStore: new CalibrationStore({
      client,
      controllerClock,
      deviceStore,
      monotonicClock,
      timers,
      userName: session.userName,
    }),
    connectionStore,
    controllerClock,
    eventLogStore: new EventLogStore(client),
    feedStore: new FeedStore(client, poller),
    loggerStore: new LoggerStore(client, services.fileExport),
    networkStore: new NetworkStore(client),
    parameterStore,
    parameterWriteStore: new ParameterWriteStore(client, poller, timers, signal),
    pidStore: new PidStore(client),
    runStore,
    trendSelectionStore: new TrendSelectionStore(controller.id, storageStore, parameterStore),
    userStore: new UserStore(client),
    vesselStore: new VesselStore(client, poller),
    createChartStore: () => new ChartStore({ client, alarmStore, controllerClock, parameterStore }),
  };

  void stores.trendSelectionStore.loadSelection();

  stores.alertStore.startAlerts(signal);
  announceNewAlarms(stores, deviceStore, signal);
  poller.startPolling();
  return stores;
}
