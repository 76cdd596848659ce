import { makeAutoObservable, reaction } from 'mobx';

import { fetchAlarmsInRange } from '../../../api/alarmsApi';
import type { ApiClient } from '../../../api/ApiClient';
import type { Alarm } from '../../../domain/alarms/alarm';
import { addMarkedAlarms } from '../../../domain/alarms/alarmList';
import { getVisibleRange } from '../../../domain/trend/trendView';
import type { AlarmStore } from '../AlarmStore';
import type { ControllerClock } from '../ControllerClock';
import type { ChartRequest } from './ChartRequest';

/** The newest alarms in one chart's visible range. */
export class AlarmMarkerStore {
  alarms: readonly Alarm[] = [];

  constructor(
    private readonly client: ApiClient,
    private readonly controllerClock: ControllerClock,
    private readonly alarmStore: AlarmStore,
  ) {
    makeAutoObservable(this, {}, { deep: false });
  }

  /** Loads the alarms. Unless `view` is fixed, adds new ones until `signal` aborts. */
  async startUpdates({ keys, view }: ChartRequest, signal: AbortSignal): Promise<void> {
    const { client, controllerClock, alarmStore } = this;
    const parameterKey = keys.length === 1 ? keys[0] : undefined;
    let alarms = await fetchAlarmsInRange(
      client,
      parameterKey,
      getVisibleRange(view, controllerClock.timeMs),
      signal,
    );
    reaction(
      () => alarmStore.openAlarms,
      (openAlarms) => {
        alarms = view.type === 'fixed' ? alarms : addMarkedAlarms(alarms, openAlarms, keys);
        this.alarms = alarms;
      },
      { signal, fireImmediately: true },
    );
  }
}
