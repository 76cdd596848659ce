import type { ParameterKey } from '../../../domain/parameters/parameter';
import type { TimeRange } from '../../../domain/trend/trend';
import type { TrendView } from '../../../domain/trend/trendView';

export interface ChartRequest {
  keys: readonly ParameterKey[];
  view: TrendView;
  includesEvents: boolean;
  /** Data from before a jump of the controller's clock cannot be continued. */
  clockStepCount: number;
}

export interface Comparison {
  /** The start and the end of the compared run. */
  runRange: TimeRange;
  /** From the start of the compared run to that of the charted one. */
  offsetMs: number;
}
