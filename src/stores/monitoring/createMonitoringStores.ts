import type { HttpClient } from '../../api/HttpClient';
import { SessionClient } from '../../api/SessionClient';
import type { Controller } from '../../domain/connection/controller';
import type { Session } from '../../domain/connection/session';
import type { Services } from '../../services/Services';
import type { Write } from '../writes/Write';
import type { WriteOperation } from '../writes/WriteOperation';
import { AccountStore } from './AccountStore';
import { AlarmStore } from './AlarmStore';
import { type AlertDependencies, AlertStore } from './alerts/AlertStore';
import { announceNewAlarms } from './alerts/announceNewAlarms';
import { ConnectionStore } from './ConnectionStore';
import { ControllerClock } from './ControllerClock';
import { ControllerPoller } from './ControllerPoller';
import { FeedStore } from './FeedStore';
import { ForecastStore } from './ForecastStore';
import { ParameterStore } from './ParameterStore';
import { ParameterWriteStore } from './ParameterWriteStore';
import { RunStore } from './RunStore';
import { VesselStore } from './VesselStore';

/** The polls and alerts of one controller. They outlast a session, and end at sign-out. */
export interface MonitoringStores {
  controller: Controller;
  client: SessionClient;
  poller: ControllerPoller;
  accountStore: AccountStore;
  alarmStore: AlarmStore;
  alertStore: AlertStore;
  connectionStore: ConnectionStore;
  controllerClock: ControllerClock;
  feedStore: FeedStore;
  forecastStore: ForecastStore;
  parameterStore: ParameterStore;
  parameterWriteStore: ParameterWriteStore;
  runStore: RunStore;
  vesselStore: VesselStore;
  prepareWrite: (operation: WriteOperation) => Write;
}

export interface MonitoringDependencies extends AlertDependencies {
  services: Services;
}

interface MonitoringOptions {
  controller: Controller;
  session: Session;
  /** The client that signed in, which has already measured the round trip. */
  httpClient: HttpClient;
  /** Aborts at sign-out, which stops all requests, timers and reactions. */
  signal: AbortSignal;
}

/** Creates the stores, and starts their polls and alerts. */
export function createMonitoringStores(
  dependencies: MonitoringDependencies,
  { controller, session, httpClient, signal }: MonitoringOptions,
): MonitoringStores {
  const { deviceStore, monotonicClock, services, writeStore } = dependencies;
  const { timers } = services;
  const connectionStore = new ConnectionStore({ deviceStore, monotonicClock, timers }, signal);
  const controllerClock = new ControllerClock(monotonicClock);
  const client: SessionClient = new SessionClient({
    httpClient,
    signal,
    getToken: () => accountStore.token,
    canWrite: () => connectionStore.isLive && accountStore.endReason === null,
    onTokenRefusal: (reason) => accountStore.recordTokenRefusal(reason),
  });
  const poller: ControllerPoller = new ControllerPoller({
    client,
    getStores: () => stores,
    deviceStore,
    timers,
    signal,
  });
  const accountStore = new AccountStore(session, {
    controller,
    httpClient,
    client,
    controllerClock,
    monotonicClock,
    signal,
  });
  const runStore = new RunStore(poller, controllerClock);
  const parameterStore = new ParameterStore(connectionStore, controllerClock, runStore);
  const processStores = {
    accountStore,
    alarmStore: new AlarmStore(poller),
    connectionStore,
    controllerClock,
    feedStore: new FeedStore(client, poller, parameterStore),
    parameterStore,
    runStore,
    vesselStore: new VesselStore(client, poller, parameterStore),
  };
  const state = {
    ...processStores,
    controller,
    poller,
    forecastStore: new ForecastStore(processStores),
  };
  const writeContext = {
    controller,
    client,
    getUserName: () => accountStore.session.userName,
    isConnectionLost: () => connectionStore.status === 'lost',
    services,
    signal,
  };
  const stores = {
    ...state,
    client,
    alertStore: new AlertStore(state, dependencies),
    parameterWriteStore: new ParameterWriteStore({ ...state, writeStore }),
    prepareWrite: (operation: WriteOperation) => writeStore.prepareWrite(operation, writeContext),
  };

  stores.forecastStore.startUpdates(signal);
  stores.alertStore.startAlerts(signal);
  announceNewAlarms(state, deviceStore, signal);
  poller.startPolling();
  return stores;
}
