import { makeAutoObservable, reaction, runInAction, untracked } from 'mobx';

import type { ApiClient } from '../../../api/ApiClient';
import { fetchTrend } from '../../../api/trendApi';
import type { ParameterKey } from '../../../domain/parameters/parameter';
import {
  appendHistory,
  appendPoll,
  type PollSnapshot,
  type TrendData,
} from '../../../domain/trend/trendData';
import {
  createCatchUpQuery,
  createTrendQuery,
  getVisibleRange,
  type TrendView,
} from '../../../domain/trend/trendView';
import type { ControllerClock } from '../../monitoring/ControllerClock';
import type { ParameterStore } from '../../monitoring/ParameterStore';
import type { ChartRequest } from './ChartRequest';

/** The lines of one chart: history from the controller, extended by each poll. */
export class SeriesStore {
  /** The previous data stays while other data loads. */
  data: TrendData | null = null;
  /** The request that `data` belongs to. */
  loadedRequest: ChartRequest | null = null;
  /** Whether `data` reaches the last poll. */
  isCurrent = false;
  frozenKeys: readonly ParameterKey[] = [];
  currentTimeMs: number;

  constructor(
    private readonly client: ApiClient,
    private readonly controllerClock: ControllerClock,
    private readonly parameterStore: ParameterStore,
  ) {
    this.currentTimeMs = untracked(() => controllerClock.timeMs);
    makeAutoObservable(this, {}, { deep: false });
  }

  /** Loads what `data` lacks for `request`, then appends each poll until `signal` aborts. */
  async startUpdates(request: ChartRequest, signal: AbortSignal): Promise<void> {
    const { controllerClock, parameterStore } = this;
    this.isCurrent = false;
    if (request !== this.loadedRequest) {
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
    if (!signal.aborted) {
      runInAction(() => {
        this.data = data;
        this.loadedRequest = request;
        this.isCurrent = true;
        this.appendPolls(queuedPolls.splice(0), request.view);
      });
    }
  }

  private async fetchData(request: ChartRequest, signal: AbortSignal): Promise<TrendData> {
    const { timeMs } = this.controllerClock;
    const loadedData = request === this.loadedRequest ? this.data : null;
    if (loadedData && request.view.type === 'fixed') {
      return loadedData;
    }
    const catchUpQuery = loadedData && createCatchUpQuery(loadedData, timeMs);
    const query = catchUpQuery ?? createTrendQuery(getVisibleRange(request.view, timeMs), timeMs);
    const seriesByKey = await fetchTrend(this.client, request.keys, query, signal);
    return loadedData && catchUpQuery
      ? appendHistory(loadedData, query, seriesByKey)
      : { seriesByKey, bucketMs: query.bucketMs, endMs: query.toMs };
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
