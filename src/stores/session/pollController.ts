import { runInAction } from 'mobx';

import { fetchAlarmChanges } from '../../api/alarmsApi';
import type { ApiClient } from '../../api/ApiClient';
import { fetchParameters } from '../../api/parametersApi';
import { fetchStatus } from '../../api/statusApi';
import type { AlarmHistoryStore } from './AlarmHistoryStore';
import type { AlarmStore } from './AlarmStore';
import type { ConnectionStore } from './ConnectionStore';
import type { ControllerClock } from './ControllerClock';
import type { ParameterStore } from './ParameterStore';
import type { ParameterWriteStore } from './ParameterWriteStore';
import type { RunStore } from './RunStore';

interface PolledStores {
  alarmHistoryStore: AlarmHistoryStore;
  alarmStore: AlarmStore;
  connectionStore: ConnectionStore;
  controllerClock: ControllerClock;
  runStore: RunStore;
  parameterStore: ParameterStore;
  parameterWriteStore: ParameterWriteStore;
}

/** Runs one poll. The stores receive all of its responses in one action, or none of them. */
export async function pollController(
  client: ApiClient,
  {
    alarmHistoryStore,
    alarmStore,
    connectionStore,
    controllerClock,
    runStore,
    parameterStore,
    parameterWriteStore,
  }: PolledStores,
  signal: AbortSignal,
): Promise<void> {
  const earlierChanges = parameterWriteStore.sentChanges;
  const requests = [
    fetchStatus(client, signal),
    fetchParameters(client, signal),
    fetchAlarmChanges(client, alarmStore.revision, signal),
  ] as const;
  const [result] = await Promise.allSettled([Promise.all(requests)]);
  if (signal.aborted) {
    return;
  }
  if (result.status === 'rejected') {
    connectionStore.recordPollFailure(result.reason);
    return;
  }
  const [status, parameters, alarmChanges] = result.value;
  runInAction(() => {
    connectionStore.recordPollSuccess();
    controllerClock.synchronizeTime(status.currentTime);
    runStore.setStatus(status);
    parameterStore.setParameters(parameters);
    parameterWriteStore.removeEchoedWrites(parameters, earlierChanges);
    alarmStore.mergeChanges(alarmChanges);
    alarmHistoryStore.mergePolledAlarms(alarmChanges.alarms);
  });
}
