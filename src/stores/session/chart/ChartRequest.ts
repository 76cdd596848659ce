import type { ParameterKey } from '../../../domain/parameters/parameter';
import type { TrendView } from '../../../domain/trend/trendView';

export interface ChartRequest {
  keys: readonly ParameterKey[];
  view: TrendView;
  includesEvents: boolean;
  /** Data from before a jump of the controller's clock cannot be continued. */
  clockStepCount: number;
}
