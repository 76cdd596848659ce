import type { SharedValue } from 'react-native-reanimated';

import type { Severity } from '../../domain/alarms/severity';
import type { TimeRange, TrendSeries } from '../../domain/trend/trend';

/** The width in points of the value labels, left of the plots. */
export const VALUE_AXIS_WIDTH = 36;

export interface ReferenceLine {
  kind: 'setpoint' | 'limit';
  value: number;
  label: string;
}

export interface Marker {
  timeMs: number;
  kind: Severity;
}

export interface SubplotModel {
  label: string;
  /** Shown in the legend, opposite the label. */
  valueText: string;
  accessibleName: string;
  colorIndex: number;
  series: TrendSeries;
  bucketMs: number;
  /** The smallest range of the value scale. */
  minSpan: number;
  referenceLines?: readonly ReferenceLine[];
  markers?: readonly Marker[];
}

/** The horizontal layout that all parts of one chart share. */
export interface TimeLayout {
  range: TimeRange;
  /** The range under the user's fingers; null outside a gesture. */
  gestureRange: SharedValue<TimeRange | null>;
  width: number;
}
