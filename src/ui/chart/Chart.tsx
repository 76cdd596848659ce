import { type ReactNode, useState } from 'react';
import { PixelRatio, useWindowDimensions, View } from 'react-native';
import { Path } from 'react-native-svg';

import { buildEventPath } from '../../domain/chart/markerPath';
import { calculateSubplotGeometry } from '../../domain/chart/subplotGeometry';
import { calculateTimeTicks } from '../../domain/chart/timeTicks';
import type { TimeRange } from '../../domain/trend/trend';
import { useColors } from '../theme';
import { Canvas } from './Canvas';
import {
  type ChartInteraction,
  type Enlargement,
  type SubplotModel,
  VALUE_AXIS_WIDTH,
} from './chartModel';
import { Crosshair } from './Crosshair';
import { GestureArea } from './GestureArea';
import { Plot } from './Plot';
import { ReferenceLegend } from './ReferenceLegend';
import { SubplotFrame } from './SubplotFrame';
import { TimeAxis } from './TimeAxis';
import { useChartGestures } from './useChartGestures';
import { useLegendLayout } from './useLegendLayout';

/** A screen's and a card's padding on a phone, so that the first frame already has the right width. */
const ESTIMATED_HORIZONTAL_INSETS = 58;
const EVENT_STRIP_HEIGHT = 10;

export interface ChartProps {
  subplots: readonly SubplotModel[];
  range: TimeRange;
  /** The height of each subplot, without its legend. */
  plotHeight: number;
  crosshairMs?: number | null;
  /** Adds a strip with a mark at each of these times. */
  eventTimesMs?: readonly number[];
  /** The default gives clock times. */
  calculateTicks?: typeof calculateTimeTicks;
  /** Enables pan, pinch and tap. */
  interaction?: ChartInteraction;
  enlargement?: Enlargement;
}

/** Subplots with their own value scales, above one time axis. */
export function Chart({
  subplots,
  range,
  plotHeight,
  crosshairMs = null,
  eventTimesMs,
  calculateTicks = calculateTimeTicks,
  interaction,
  enlargement,
}: ChartProps): ReactNode {
  const [chartWidth, setChartWidth] = useState(
    useWindowDimensions().width - ESTIMATED_HORIZONTAL_INSETS,
  );
  const width = Math.max(chartWidth - VALUE_AXIS_WIDTH, VALUE_AXIS_WIDTH);
  const { gesture, layout } = useChartGestures(range, width, interaction);
  const colors = useColors();
  const legendLayout = useLegendLayout(
    width,
    subplots.some(({ comparison }) => comparison),
    Boolean(enlargement?.enlargedId),
  );

  const pixelRatio = PixelRatio.get();
  const subplotHeight = legendLayout.height + plotHeight;
  const bottom = subplots.length * subplotHeight;
  const plots = subplots.map((model, index) => {
    const referenceValues = model.referenceLines?.map(({ value }) => value) ?? [];
    const input = { ...model, range, referenceValues, width, height: plotHeight, pixelRatio };
    return {
      input,
      geometry: calculateSubplotGeometry(input),
      top: index * subplotHeight + legendLayout.height,
    };
  });
  const referenceLines = subplots.flatMap((model) => model.referenceLines ?? []);

  return (
    <GestureArea gesture={gesture} onWidthChange={setChartWidth}>
      <View>
        {plots.map((plot) => (
          <SubplotFrame
            key={plot.input.id}
            {...plot}
            legendLayout={legendLayout}
            enlargement={enlargement}
            onSelectPoint={interaction?.onSelectPoint}
          />
        ))}
        {eventTimesMs && (
          <View
            accessible
            aria-label={`Events marked: ${eventTimesMs.length}`}
            style={{ height: EVENT_STRIP_HEIGHT }}
          />
        )}
        {/* Remounting replaces the transformed drawing and its transform in the same frame. */}
        <Canvas key={layout.drawingIndex} layout={layout} height={bottom + EVENT_STRIP_HEIGHT}>
          {plots.map((plot) => (
            <Plot key={plot.input.id} {...plot} />
          ))}
          {eventTimesMs && (
            <Path
              d={buildEventPath(eventTimesMs, range, width, bottom)}
              fill={colors.secondaryText}
            />
          )}
        </Canvas>
        {crosshairMs !== null && (
          <Crosshair timeMs={crosshairMs} range={range} layout={layout} plots={plots} />
        )}
      </View>
      <TimeAxis
        key={layout.drawingIndex}
        ticks={calculateTicks(range, width)}
        range={range}
        layout={layout}
      />
      {referenceLines.length > 0 && <ReferenceLegend lines={referenceLines} />}
    </GestureArea>
  );
}
