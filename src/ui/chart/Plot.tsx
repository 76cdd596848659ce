import type { ReactNode } from 'react';
import { Line, Path } from 'react-native-svg';

import { buildMarkerPath } from '../../domain/chart/markerPath';
import {
  LINE_WIDTH,
  type SubplotGeometry,
  type SubplotInput,
} from '../../domain/chart/subplotGeometry';
import { useColors, useSeriesColor } from '../theme';
import type { SubplotModel } from './chartModel';

const POINT_DIAMETER = 7;
const STALE_OPACITY = 0.5;

export interface PlotProps {
  input: SubplotModel & SubplotInput;
  geometry: SubplotGeometry;
  /** The plot's distance from the top of the canvas. */
  top: number;
}

/** The SVG content of one subplot. */
export function Plot({ input, geometry, top }: PlotProps): ReactNode {
  const colors = useColors();
  const color = useSeriesColor(input.colorIndex);
  const {
    series,
    comparison,
    drawing,
    isStale,
    referenceLines = [],
    range,
    width,
    pixelRatio,
  } = input;

  function renderTrace(path: string, stroke: string, strokeOpacity = 1): ReactNode {
    return (
      <Path
        d={path}
        transform={[1 / pixelRatio, 0, 0, 1 / pixelRatio, 0, top]}
        fill="none"
        stroke={stroke}
        strokeOpacity={strokeOpacity}
        strokeWidth={(drawing ? POINT_DIAMETER : LINE_WIDTH) * pixelRatio}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    );
  }

  function renderMarkers(timesMs: readonly number[] = [], fill: string): ReactNode {
    return (
      timesMs.length > 0 && <Path d={buildMarkerPath(timesMs, range, width, top)} fill={fill} />
    );
  }

  return (
    <>
      {referenceLines.map(({ kind, value, label }) => (
        <Line
          key={label}
          x2={width}
          y1={top + geometry.getY(value)}
          y2={top + geometry.getY(value)}
          stroke={kind === 'setpoint' ? colors.secondaryText : colors.critical}
          strokeDasharray={kind === 'setpoint' ? [6, 4] : [2, 4]}
        />
      ))}
      {geometry.comparisonPath !== undefined &&
        renderTrace(geometry.comparisonPath, colors.comparison)}
      {renderMarkers(comparison?.series.alarmMarkers?.warning, colors.comparison)}
      {renderMarkers(comparison?.series.alarmMarkers?.critical, colors.comparison)}
      {renderTrace(geometry.path, color, isStale ? STALE_OPACITY : 1)}
      {renderMarkers(series.alarmMarkers?.warning, colors.warning)}
      {renderMarkers(series.alarmMarkers?.critical, colors.critical)}
    </>
  );
}
