import { compareStructural, makeAutoObservable, reaction, runInAction, untracked } from 'mobx';

import type { ApiClient } from '../../../api/ApiClient';
import type { ParameterKey } from '../../../domain/parameters/parameter';
import {
  appendPoll,
  markAlarms,
  type PollSnapshot,
  type TrendData,
} from '../../../domain/trend/trendData';
import { getVisibleRange, type TrendView } from '../../../domain/trend/trendView';
import type { AlarmStore } from '../../monitoring/AlarmStore';
import type { ControllerClock } from '../../monitoring/ControllerClock';
import type { ParameterStore } from '../../monitoring/ParameterStore';
import type { ChartRequest } from './ChartRequest';
import { fetchTrendData } from './fetchTrendData';

/** The lines of one chart: history from the controller, extended by each poll. */
export class SeriesStore {
  /** The previous data stays while other data loads. */
  data: TrendData | null = null;
  /** The request that `data` belongs to. */
  private loadedRequest: ChartRequest | null = null;
  /** Whether `data` reaches the last poll. */
  isCurrent = false;
  frozenKeys: readonly ParameterKey[] = [];
  currentTimeMs: number;

  constructor(
    private readonly client: ApiClient,
    private readonly controllerClock: ControllerClock,
    private readonly parameterStore: ParameterStore,
    private readonly alarmStore: AlarmStore,
  ) {
    this.currentTimeMs = untracked(() => controllerClock.timeMs);
    makeAutoObservable(this, {}, { deep: false });
  }

  hasLoaded(request: ChartRequest): boolean {
    return compareStructural(request, this.loadedRequest);
  }

  /** Loads what `data` lacks for `request`, then appends each poll until `signal` aborts. */
  async startUpdates(request: ChartRequest, signal: AbortSignal): Promise<void> {
    const { controllerClock, parameterStore } = this;
    this.isCurrent = false;
    if (!this.hasLoaded(request)) {
      this.currentTimeMs = controllerClock.timeMs;
    }

    // Appending these to the previous data would draw a line across time that is not loaded yet.
    const queuedPolls: PollSnapshot[] = [];
    const unsubscribe = reaction(
      () => parameterStore.parameters,
      (parameters) => {
        this.frozenKeys = parameterStore.frozenParameters.map(({ key }) => key);
        queuedPolls.push({ timeMs: controllerClock.timeMs, parameters });
        if (this.isCurrent) {
          this.appendPolls(queuedPolls.splice(0), request.view);
        }
      },
      { signal, fireImmediately: true },
    );

    const data = await this.fetchData(request, signal).catch((error: unknown) => {
      unsubscribe();
      throw error;
    });
    if (signal.aborted) {
      return;
    }
    runInAction(() => {
      this.data = data;
      this.loadedRequest = request;
      this.isCurrent = true;
      this.appendPolls(queuedPolls.splice(0), request.view);
    });
    if (request.view.type !== 'fixed') {
      reaction(
        () => this.alarmStore.changedAlarms,
        (alarms) => {
          this.data &&= markAlarms(this.data, alarms);
        },
        { signal, fireImmediately: true },
      );
    }
  }

  private async fetchData(request: ChartRequest, signal: AbortSignal): Promise<TrendData> {
    const { timeMs } = this.controllerClock;
    const loadedData = this.hasLoaded(request) ? this.data : null;
    if (loadedData && request.view.type === 'fixed') {
      return loadedData;
    }
    const range = getVisibleRange(request.view, timeMs);
    return fetchTrendData(
      this.client,
      { keys: request.keys, range, endMs: timeMs, loadedData },
      signal,
    );
  }

  private appendPolls(polls: readonly PollSnapshot[], view: TrendView): void {
    for (const poll of polls) {
      this.currentTimeMs = poll.timeMs;
      if (this.data && view.type !== 'fixed') {
        this.data = appendPoll(this.data, poll, getVisibleRange(view, poll.timeMs).fromMs);
      }
    }
  }
}
