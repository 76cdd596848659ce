import { makeAutoObservable, runInAction } from 'mobx';

import type { ApiClient } from '../../../api/ApiClient';
import type { AlarmStore } from '../../monitoring/AlarmStore';
import type { ControllerClock } from '../../monitoring/ControllerClock';
import type { ParameterStore } from '../../monitoring/ParameterStore';
import { AlarmMarkerStore } from './AlarmMarkerStore';
import type { ChartRequest } from './ChartRequest';
import { EventMarkerStore } from './EventMarkerStore';
import { SeriesStore } from './SeriesStore';

interface ChartDependencies {
  client: ApiClient;
  alarmStore: AlarmStore;
  controllerClock: ControllerClock;
  parameterStore: ParameterStore;
}

/** The data of one chart. It changes only between `startUpdates` and the call that stops them. */
export class ChartStore {
  readonly seriesStore: SeriesStore;
  readonly alarmMarkerStore: AlarmMarkerStore;
  readonly eventMarkerStore: EventMarkerStore;
  /** The first failure among the three stores; the others continue. */
  error: unknown = null;

  constructor({ client, alarmStore, controllerClock, parameterStore }: ChartDependencies) {
    this.seriesStore = new SeriesStore(client, controllerClock, parameterStore);
    this.alarmMarkerStore = new AlarmMarkerStore(client, controllerClock, alarmStore);
    this.eventMarkerStore = new EventMarkerStore(client, controllerClock);
    makeAutoObservable(this, {}, { deep: false });
  }

  /** Loads `request` and appends each poll, until the returned function is called. */
  startUpdates(request: ChartRequest): () => void {
    const abortController = new AbortController();
    const { signal } = abortController;
    this.error = null;
    Promise.all([
      this.seriesStore.startUpdates(request, signal),
      this.alarmMarkerStore.startUpdates(request, signal),
      request.includesEvents && this.eventMarkerStore.startUpdates(request, signal),
    ]).catch((error: unknown) => {
      if (!signal.aborted) {
        runInAction(() => (this.error = error));
      }
    });
    return () => abortController.abort();
  }
}
