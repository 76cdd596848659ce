import { reaction } from 'mobx';

import { HttpClient } from '../api/HttpClient';
import { SessionClient } from '../api/SessionClient';
import type { Refusal } from '../domain/ApiError';
import { getPollIntervalMs } from '../domain/connection';
import type { Controller } from '../domain/controller';
import type { Session } from '../domain/session';
import type { Services } from '../services/Services';
import { ConnectionStore } from './ConnectionStore';
import type { DeviceStore } from './DeviceStore';
import { ParameterStore } from './ParameterStore';
import { ParameterWriteStore } from './ParameterWriteStore';
import { pollController } from './pollController';
import { Poller } from './Poller';

/** Created by sign-in and discarded by sign-out, so a late response cannot reach the next session. */
export interface SessionStores {
  controller: Controller;
  session: Session;
  connectionStore: ConnectionStore;
  parameterStore: ParameterStore;
  parameterWriteStore: ParameterWriteStore;
}

/** What a session uses of the app that outlives it. */
export interface SessionDependencies {
  services: Services;
  deviceStore: DeviceStore;
}

interface SessionOptions {
  controller: Controller;
  session: Session;
  /** Aborts when the session ends, which stops its requests, timers and reactions. */
  signal: AbortSignal;
  onUnauthorized: (refusal: Refusal) => void;
}

/** Creates the stores of one session and starts polling. */
export function createSessionStores(
  { services, deviceStore }: SessionDependencies,
  { controller, session, signal, onUnauthorized }: SessionOptions,
): SessionStores {
  const connectionStore = new ConnectionStore(deviceStore);
  const client = new SessionClient({
    httpClient: new HttpClient(controller, services),
    signal,
    getToken: () => session.token,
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
  const stores: SessionStores = {
    controller,
    session,
    connectionStore,
    parameterStore: new ParameterStore(connectionStore),
    parameterWriteStore: new ParameterWriteStore(client, poller, signal),
  };

  reaction(
    () => deviceStore.isForeground,
    () => {
      connectionStore.markConnecting();
      poller.pollNow();
    },
    { signal, fireImmediately: true },
  );
  return stores;
}
