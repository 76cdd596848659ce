import { compareStructural, makeAutoObservable, reaction, runInAction } from 'mobx';

import type { ApiClient } from '../../../api/ApiClient';
import { MINUTE_MS } from '../../../domain/time';
import { shiftRange } from '../../../domain/trend/trend';
import { mapSeries, type TrendData } from '../../../domain/trend/trendData';
import { shiftSeries, sliceSeries } from '../../../domain/trend/trendSeries';
import { getVisibleRange } from '../../../domain/trend/trendView';
import type { ControllerClock } from '../../monitoring/ControllerClock';
import type { ChartRequest, Comparison } from './ChartRequest';
import { fetchTrendData } from './fetchTrendData';

/** At least half of this stays loaded beyond the visible range, which covers samples 5 min apart. */
const LOOKAHEAD_MS = 11 * MINUTE_MS;

/** The lines of an ended run behind those of one chart. */
export class ComparisonStore {
  /** `data` has the compared run's own times. */
  private loaded: { request: ChartRequest; comparison: Comparison; data: TrendData } | null = null;

  constructor(
    private readonly client: ApiClient,
    private readonly controllerClock: ControllerClock,
  ) {
    makeAutoObservable(this, {}, { deep: false });
  }

  /** Limited to the compared run, and moved to the times of the charted one. */
  get data(): TrendData | null {
    if (!this.loaded) {
      return null;
    }
    const { comparison, data } = this.loaded;
    return mapSeries(data, (series) =>
      shiftSeries(sliceSeries(series, data.bucketMs, comparison.runRange, 0), comparison.offsetMs),
    );
  }

  hasLoaded(request: ChartRequest, comparison: Comparison): boolean {
    return compareStructural(
      [request, comparison],
      [this.loaded?.request, this.loaded?.comparison],
    );
  }

  /** Loads the visible range, and keeps ahead of it until `signal` aborts. */
  async startUpdates(
    request: ChartRequest,
    comparison: Comparison,
    signal: AbortSignal,
  ): Promise<void> {
    if (!compareStructural(comparison, this.loaded?.comparison)) {
      this.loaded = null;
    }
    await this.loadMissingData(request, comparison, signal);
    // The next refresh fetches what a failed one missed.
    reaction(
      () => this.controllerClock.refreshIndex,
      () => void this.loadMissingData(request, comparison, signal).catch(() => undefined),
      { signal },
    );
  }

  private async loadMissingData(
    request: ChartRequest,
    comparison: Comparison,
    signal: AbortSignal,
  ): Promise<void> {
    const range = shiftRange(
      getVisibleRange(request.view, this.controllerClock.timeMs),
      -comparison.offsetMs,
    );
    const loadedData = this.loaded && this.hasLoaded(request, comparison) ? this.loaded.data : null;
    if (
      loadedData &&
      loadedData.endMs >= Math.min(range.toMs + LOOKAHEAD_MS / 2, comparison.runRange.toMs)
    ) {
      return;
    }
    const data = await fetchTrendData(
      this.client,
      { keys: request.keys, range, endMs: Math.ceil(range.toMs + LOOKAHEAD_MS), loadedData },
      signal,
    );
    if (!signal.aborted) {
      const visibleData = mapSeries(data, (series) =>
        sliceSeries(series, data.bucketMs, { ...range, toMs: Infinity }, 1),
      );
      runInAction(() => {
        this.loaded = { request, comparison, data: visibleData };
      });
    }
  }
}
