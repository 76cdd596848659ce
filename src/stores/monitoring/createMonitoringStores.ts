import type { HttpClient } from '../../api/HttpClient';
import { SessionClient } from '../../api/SessionClient';
import type { Controller } from '../../domain/connection/controller';
import type { Session } from '../../domain/connection/session';
import type { Services } from '../../services/Services';
import { AccountStore } from './AccountStore';
import { AlarmStore } from './AlarmStore';
import { type AlertDependencies, AlertStore } from './alerts/AlertStore';
import { announceNewAlarms } from './alerts/announceNewAlarms';
import { ConnectionStore } from './ConnectionStore';
import { ControllerClock } from './ControllerClock';
import { ControllerPoller } from './ControllerPoller';
import { ParameterStore } from './ParameterStore';
import { ParameterWriteStore } from './ParameterWriteStore';
import { RunStore } from './RunStore';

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
  parameterStore: ParameterStore;
  parameterWriteStore: ParameterWriteStore;
  runStore: RunStore;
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
  const { deviceStore, monotonicClock } = dependencies;
  const { timers } = dependencies.services;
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
  const runStore = new RunStore(client, poller, controllerClock);
  const state = {
    controller,
    poller,
    accountStore,
    alarmStore: new AlarmStore(client, poller, timers, signal),
    connectionStore,
    controllerClock,
    parameterStore: new ParameterStore(connectionStore, controllerClock, runStore),
    runStore,
  };
  const stores = {
    ...state,
    client,
    alertStore: new AlertStore(state, dependencies),
    parameterWriteStore: new ParameterWriteStore(client, poller, timers, signal),
  };

  stores.alertStore.startAlerts(signal);
  announceNewAlarms(state, deviceStore, signal);
  poller.startPolling();
  return stores;
}
