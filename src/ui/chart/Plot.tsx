import type { ReactNode } from 'react';
import Svg, { Line, Path } from 'react-native-svg';

import { getTimeX, LINE_WIDTH, type SubplotGeometry } from '../../domain/chart/subplotGeometry';
import { useColors } from '../theme';
import type { Marker, ReferenceLine, TimeLayout } from './chartModel';

interface PlotProps {
  geometry: SubplotGeometry;
  color: string;
  referenceLines: readonly ReferenceLine[];
  markers: readonly Marker[];
  layout: TimeLayout;
  height: number;
  pixelRatio: number;
}

export function Plot({
  geometry,
  color,
  referenceLines,
  markers,
  layout: { range, width },
  height,
  pixelRatio,
}: PlotProps): ReactNode {
  const colors = useColors();

  /** Triangles that point down from the top edge. */
  function buildMarkerPath(kind: Marker['kind']): string {
    return markers
      .filter((marker) => marker.kind === kind)
      .map(({ timeMs }) => `M${getTimeX(timeMs, range, width)} 8l-5 -8h10z`)
      .join('');
  }

  return (
    <Svg width={width} height={height}>
      {referenceLines.map(({ kind, value, label }) => (
        <Line
          key={label}
          x2={width}
          y1={geometry.getY(value)}
          y2={geometry.getY(value)}
          stroke={kind === 'setpoint' ? colors.secondaryText : colors.critical}
          strokeDasharray={kind === 'setpoint' ? [6, 4] : [2, 4]}
        />
      ))}

      <Path
        d={geometry.path}
        transform={`scale(${1 / pixelRatio})`}
        fill="none"
        stroke={color}
        strokeWidth={LINE_WIDTH * pixelRatio}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d={buildMarkerPath('warning')} fill={colors.warning} />
      <Path d={buildMarkerPath('critical')} fill={colors.critical} />
    </Svg>
  );
}
