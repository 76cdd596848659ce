import type { SharedValue } from 'react-native-reanimated';

import type { SubplotContent } from '../../domain/chart/subplotGeometry';
import type { TappedPoint } from '../../domain/chart/tappedPoint';
import type { TimeRange } from '../../domain/trend/trend';

/** The width in points of the value labels, left of the plots. */
export const VALUE_AXIS_WIDTH = 36;

/** Covers the parent, except for the value labels. */
export const PLOT_AREA_STYLE = {
  position: 'absolute',
  top: 0,
  right: 0,
  bottom: 0,
  left: VALUE_AXIS_WIDTH,
  overflow: 'hidden',
} as const;

/** For what is drawn over the subplots' frames. */
export const OVERLAY_STYLE = { ...PLOT_AREA_STYLE, zIndex: 2, pointerEvents: 'none' } as const;

export interface ReferenceLine {
  kind: 'setpoint' | 'limit';
  value: number;
  label: string;
}

export interface SubplotModel extends SubplotContent {
  id: string;
  label: string;
  /** `valueText` and `comparisonText` are shown opposite the label. */
  valueText: string;
  comparisonText?: string;
  accessibleName: string;
  colorIndex: number;
  /** Fades the line and greys the value. */
  isStale?: boolean;
  /** Draws a dot at this value on the crosshair. */
  markedValue?: number | null;
  referenceLines?: readonly ReferenceLine[];
}

export interface ChartInteraction {
  /** The latest time to which the chart can be moved. */
  currentTimeMs: number;
  onRangeChange: (range: TimeRange) => void;
  onSelectPoint: (subplotId: string, point: TappedPoint) => void;
}

/** Makes each subplot's title a button. */
export interface Enlargement {
  enlargedId: string | null;
  onToggle: (subplotId: string) => void;
}

/** What the parts of a chart need to follow a gesture. It does not change with the data. */
export interface GestureLayout {
  gestureState: SharedValue<GestureState | null>;
  /** Increases when a gesture ends, and the chart is drawn for the new range. */
  drawingIndex: number;
  width: number;
}

export interface GestureState {
  drawingIndex: number;
  drawnRange: TimeRange;
  /** The range under the user's fingers. */
  shownRange: TimeRange;
}
