import { makeAutoObservable, reaction, runInAction, untracked } from 'mobx';

import type { ApiClient } from '../../../api/ApiClient';
import { fetchTrend } from '../../../api/trendApi';
import type { ParameterKey } from '../../../domain/parameters/parameter';
import { appendPoll, type PollSnapshot, type TrendData } from '../../../domain/trend/trendData';
import { createTrendQuery, getVisibleRange, type TrendView } from '../../../domain/trend/trendView';
import type { ControllerClock } from '../ControllerClock';
import type { ParameterStore } from '../ParameterStore';
import type { ChartRequest } from './ChartRequest';

/** The lines of one chart: history from the controller, extended by each poll. */
export class SeriesStore {
  /** The previous data stays while other data loads. */
  data: TrendData | null = null;
  /** The request that `data` answers; null while loading and after a failure. */
  loadedRequest: ChartRequest | null = null;
  staleKeys: readonly ParameterKey[] = [];
  currentTimeMs: number;

  constructor(
    private readonly client: ApiClient,
    private readonly controllerClock: ControllerClock,
    private readonly parameterStore: ParameterStore,
  ) {
    this.currentTimeMs = untracked(() => controllerClock.timeMs);
    makeAutoObservable(this, {}, { deep: false });
  }

  /** Loads `request`, then appends each poll until `signal` aborts. */
  async startUpdates(request: ChartRequest, signal: AbortSignal): Promise<void> {
    const { client, controllerClock, parameterStore } = this;
    this.currentTimeMs = controllerClock.timeMs;
    this.loadedRequest = null;

    // Appending these to the previous data would draw a line across time that is not loaded yet.
    const queuedPolls: PollSnapshot[] = [];
    const unsubscribe = reaction(
      () => parameterStore.parameters,
      (parameters) => {
        this.staleKeys = parameterStore.staleParameters.map(({ key }) => key);
        queuedPolls.push({ timeMs: controllerClock.timeMs, parameters });
        if (this.loadedRequest) {
          this.appendPolls(queuedPolls.splice(0), request.view);
        }
      },
      { signal, fireImmediately: true },
    );

    const query = createTrendQuery(
      getVisibleRange(request.view, this.currentTimeMs),
      this.currentTimeMs,
    );
    const seriesByKey = await fetchTrend(client, request.keys, query, signal).catch(
      (error: unknown) => {
        unsubscribe();
        throw error;
      },
    );
    if (!signal.aborted) {
      runInAction(() => {
        this.data = { seriesByKey, bucketMs: query.bucketMs, endMs: query.toMs };
        this.loadedRequest = request;
        this.appendPolls(queuedPolls.splice(0), request.view);
      });
    }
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
