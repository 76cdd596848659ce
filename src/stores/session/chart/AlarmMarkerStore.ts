import { makeAutoObservable, reaction } from 'mobx';

import { fetchAlarmsInRange } from '../../../api/alarmsApi';
import type { ApiClient } from '../../../api/ApiClient';
import type { Alarm } from '../../../domain/alarms/alarm';
import { addMarkedAlarms, upsertAlarms } from '../../../domain/alarms/alarmList';
import { CATCH_UP_OVERLAP_MS, getQueryRange } from '../../../domain/trend/trendView';
import type { AlarmStore } from '../../monitoring/AlarmStore';
import type { ControllerClock } from '../../monitoring/ControllerClock';
import type { ChartRequest } from './ChartRequest';

/** The newest alarms in one chart's visible range. */
export class AlarmMarkerStore {
  alarms: readonly Alarm[] = [];
  /** The request that `alarms` belongs to, and the time up to which the history was read. */
  private loaded: { request: ChartRequest; toMs: number } | null = null;

  constructor(
    private readonly client: ApiClient,
    private readonly controllerClock: ControllerClock,
    private readonly alarmStore: AlarmStore,
  ) {
    makeAutoObservable(this, {}, { deep: false });
  }

  /** Loads the alarms. Unless `view` is fixed, adds new ones until `signal` aborts. */
  async startUpdates(request: ChartRequest, signal: AbortSignal): Promise<void> {
    const { client, controllerClock, alarmStore } = this;
    const { keys, view } = request;
    const loaded = this.loaded?.request === request ? this.loaded : null;
    const { fromMs, toMs } = getQueryRange(view, controllerClock.timeMs);
    const missedAlarms = await fetchAlarmsInRange(
      client,
      keys.length === 1 ? keys[0] : undefined,
      { fromMs: loaded ? Math.max(fromMs, loaded.toMs - CATCH_UP_OVERLAP_MS) : fromMs, toMs },
      signal,
    );
    let alarms = upsertAlarms(loaded ? this.alarms : [], missedAlarms);
    reaction(
      () => alarmStore.openAlarms,
      (openAlarms) => {
        alarms = view.type === 'fixed' ? alarms : addMarkedAlarms(alarms, openAlarms, keys);
        this.alarms = alarms;
        this.loaded = { request, toMs };
      },
      { signal, fireImmediately: true },
    );
  }
}
