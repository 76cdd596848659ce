import { useState } from 'react';

import type { TappedPoint } from '../../../domain/chart/tappedPoint';
import type { TimeRange } from '../../../domain/trend/trend';
import type { TrendView } from '../../../domain/trend/trendView';

export interface CrosshairPoint extends TappedPoint {
  subplotId: string;
  comparedRunId: string | undefined;
}

/** Which times a chart shows, and where its crosshair is. */
export interface ChartView {
  baseView: TrendView;
  /** `baseView` until the user pans or zooms. */
  view: TrendView;
  crosshair: CrosshairPoint | null;
  setView: (view: TrendView) => void;
  setCrosshair: (crosshair: CrosshairPoint) => void;
}

/** A new `baseView` object discards the user's pan, zoom and crosshair. */
export function useChartView(baseView: TrendView): ChartView {
  const [state, setState] = useState<Pick<ChartView, 'baseView' | 'view' | 'crosshair'>>();
  const { view, crosshair } =
    state?.baseView === baseView ? state : { view: baseView, crosshair: null };
  return {
    baseView,
    view,
    crosshair,
    setView: (newView) => setState({ baseView, view: newView, crosshair: null }),
    setCrosshair: (newCrosshair) => setState({ baseView, view, crosshair: newCrosshair }),
  };
}

/** Returns null once the point has scrolled out of `range`, or belongs to another comparison. */
export function selectCrosshair(
  { crosshair }: ChartView,
  range: TimeRange,
  comparedRunId: string | undefined,
): CrosshairPoint | null {
  return crosshair && crosshair.timeMs >= range.fromMs && crosshair.comparedRunId === comparedRunId
    ? crosshair
    : null;
}
