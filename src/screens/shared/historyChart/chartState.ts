import type { TimeRange, TrendSeries } from '../../../domain/trend/trend';
import type { TrendKey } from '../../../domain/trend/trendSelection';
import type { CrosshairPoint } from './useChartView';

export interface TraceSource {
  seriesByKey: Partial<Record<TrendKey, TrendSeries>>;
  bucketMs: number;
  /** False while the series are missing, or still those of another range. */
  isLoaded: boolean;
}

export interface RunSources {
  parameters: TraceSource;
  samples: TraceSource;
}

/** What all subplots of a history chart are derived from. */
export interface ChartState {
  sources: RunSources;
  comparisonSources: RunSources | null;
  frozenKeys: readonly TrendKey[];
  range: TimeRange;
  crosshair: CrosshairPoint | null;
  isFollowingLive: boolean;
  /** Whether the view ends now, but no values are arriving. */
  isStale: boolean;
  /** The subplots whose scale omits outliers. */
  fittedIds: readonly string[];
  isGrowthLogarithmic: boolean;
}
