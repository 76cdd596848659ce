import { reaction } from 'mobx';

import { HttpClient } from '../../api/HttpClient';
import { SessionClient } from '../../api/SessionClient';
import { getPollIntervalMs } from '../../domain/connection/connection';
import type { Controller } from '../../domain/connection/controller';
import type { Session } from '../../domain/connection/session';
import type { Refusal } from '../../domain/errors/ApiError';
import type { Services } from '../../services/Services';
import type { StorageStore } from '../app/StorageStore';
import { Poller } from '../loading/Poller';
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
import { EventLogStore } from './EventLogStore';
import { FeedStore } from './FeedStore';
import { limitDataAge } from './limitDataAge';
import { LoggerStore } from './LoggerStore';
import { NetworkStore } from './NetworkStore';
import { ParameterStore } from './ParameterStore';
import { ParameterWriteStore } from './ParameterWriteStore';
import { PidStore } from './PidStore';
import { pollController } from './pollController';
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
  services: Services;
  storageStore: StorageStore;
}

interface SessionOptions {
  controller: Controller;
  session: Session;
  /** Aborts when the session ends, which stops its requests, timers and reactions. */
  signal: AbortSignal;
  onUnauthorized: (refusal: Refusal) => void;
}

/** Creates the stores of one session, and starts its polls and alerts. */
export function createSessionStores(
  dependencies: SessionDependencies,
  { controller, session, signal, onUnauthorized }: SessionOptions,
): SessionStores {
  const { services, deviceStore, storageStore } = dependencies;
  const connectionStore = new ConnectionStore(deviceStore);
  const controllerClock = new ControllerClock();
  const httpClient = new HttpClient(controller, services);
  const client = new SessionClient({
    httpClient,
    signal,
    getToken: () => stores.accountStore.session.token,
    canWrite: () => connectionStore.isLive,
    onUnauthorized,
  });
  const poller = new Poller({
    poll: (pollSignal) => pollController(client, stores, pollSignal),
    getIntervalMs: () =>
      getPollIntervalMs({
        connectionStatus: connectionStore.status,
        isForeground: deviceStore.isForeground,
        hasPendingWrite: stores.parameterWriteStore.hasPendingWrite,
      }),
    signal,
  });

  const accountStore = new AccountStore(session, {
    controller,
    loginClient: { sendRequest: (request) => httpClient.sendRequest(request, { signal }) },
    client,
    controllerClock,
    poller,
  });
  const alarmStore = new AlarmStore(client, poller, signal);
  const runStore = new RunStore(client, poller, controllerClock);
  const parameterStore = new ParameterStore(connectionStore, controllerClock, runStore);
  const stores: SessionStores = {
    controller,
    accountStore,
    alarmHistoryStore: new AlarmHistoryStore(client),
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
    calibrationStore: new CalibrationStore(
      client,
      connectionStore,
      controllerClock,
      session.userName,
    ),
    connectionStore,
    controllerClock,
    eventLogStore: new EventLogStore(client),
    feedStore: new FeedStore(client, poller),
    loggerStore: new LoggerStore(client, services.fileExport),
    networkStore: new NetworkStore(client),
    parameterStore,
    parameterWriteStore: new ParameterWriteStore(client, poller, signal),
    pidStore: new PidStore(client),
    runStore,
    trendSelectionStore: new TrendSelectionStore(controller.id, storageStore),
    userStore: new UserStore(client),
    vesselStore: new VesselStore(client, poller),
    createChartStore: () => new ChartStore({ client, alarmStore, controllerClock, parameterStore }),
  };

  void stores.trendSelectionStore.loadSelection();

  stores.alertStore.startAlerts(signal);
  announceNewAlarms(stores, deviceStore, signal);
  limitDataAge(connectionStore, signal);
  reaction(
    () => deviceStore.isForeground,
    () => {
      connectionStore.markConnecting();
      void poller.pollNow();
    },
    { signal, fireImmediately: true },
  );
  return stores;
}
