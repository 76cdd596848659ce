import type { ParameterKey } from '../../domain/parameter';
import type { TrendView } from '../../domain/trendView';

export interface ChartRequest {
  keys: readonly ParameterKey[];
  view: TrendView;
  includesEvents: boolean;
}
