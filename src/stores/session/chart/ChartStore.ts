import { makeAutoObservable, runInAction } from 'mobx';

import type { ApiClient } from '../../../api/ApiClient';
import type { AlarmStore } from '../../monitoring/AlarmStore';
import type { ControllerClock } from '../../monitoring/ControllerClock';
import type { ParameterStore } from '../../monitoring/ParameterStore';
import type { ChartRequest, Comparison } from './ChartRequest';
import { ComparisonStore } from './ComparisonStore';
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
  readonly comparisonStore: ComparisonStore;
  readonly eventMarkerStore: EventMarkerStore;
  /** The first failure among the three stores; the others continue. */
  error: unknown = null;

  constructor({ client, alarmStore, controllerClock, parameterStore }: ChartDependencies) {
    this.seriesStore = new SeriesStore(client, controllerClock, parameterStore, alarmStore);
    this.comparisonStore = new ComparisonStore(client, controllerClock);
    this.eventMarkerStore = new EventMarkerStore(client, controllerClock);
    makeAutoObservable(this, {}, { deep: false });
  }

  /** Loads `request` and appends each poll, until the returned function is called. */
  startUpdates(request: ChartRequest, comparison: Comparison | null): () => void {
    const abortController = new AbortController();
    const { signal } = abortController;
    this.error = null;
    Promise.all([
      this.seriesStore.startUpdates(request, signal),
      comparison && this.comparisonStore.startUpdates(request, comparison, signal),
      request.includesEvents && this.eventMarkerStore.startUpdates(request, signal),
    ]).catch((error: unknown) => {
      if (!signal.aborted) {
        runInAction(() => (this.error = error));
      }
    });
    return () => abortController.abort();
  }
}
