import { fetchAlarmChanges } from '../../api/alarmsApi';
import type { ApiClient } from '../../api/ApiClient';
import { fetchParameters } from '../../api/parametersApi';
import { fetchStatus } from '../../api/statusApi';
import type { PolledRoute } from '../../domain/connection/connection';
import { estimateControllerTimeMs } from '../../domain/parameters/parameterState';
import type { AccountStore } from './AccountStore';
import type { AlarmStore } from './AlarmStore';
import type { ConnectionStore } from './ConnectionStore';
import type { ControllerClock } from './ControllerClock';
import type { ParameterStore } from './ParameterStore';
import type { RunStore } from './RunStore';

export interface PolledStores {
  accountStore: AccountStore;
  alarmStore: AlarmStore;
  connectionStore: ConnectionStore;
  controllerClock: ControllerClock;
  parameterStore: ParameterStore;

  runStore: RunStore;
}

/** Fetches one route, and resolves with a function that applies the response to `stores`. */
type RouteReader = (
  client: ApiClient,
  stores: PolledStores,
  signal: AbortSignal,
) => Promise<() => void>;

export const ROUTE_READERS: Record<PolledRoute, RouteReader> = {
  parameters: async (client, { connectionStore, controllerClock, parameterStore }, signal) => {
    const parameters = await fetchParameters(client, signal);
    return () => {
      // Without `/status`, the measurements are the best estimate of the controller's time.
      if (!controllerClock.isSynchronized || connectionStore.pollStates.status.status === 'lost') {
        controllerClock.synchronizeTime(estimateControllerTimeMs(parameters));
      }
      parameterStore.setParameters(parameters);
    };
  },

  alarms: async (client, { alarmStore }, signal) => {
    const { revision } = alarmStore;
    if (revision !== undefined) {
      const changes = await fetchAlarmChanges(client, revision, signal);
      // A lower revision means that the controller has reset its alarm log.
      if (changes.revision >= revision) {
        return () => alarmStore.mergeChanges(changes);
      }
    }
    const openAlarms = await fetchAlarmChanges(client, undefined, signal);
    return () => alarmStore.replaceAlarms(openAlarms);
  },

  status: async (client, { controllerClock, runStore }, signal) => {
    const status = await fetchStatus(client, signal);
    return () => {
      controllerClock.synchronizeTime(Date.parse(status.currentTime));
      runStore.setStatus(status);
    };
  },
};
