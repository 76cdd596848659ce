import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { calculateTimeTicks } from '../../domain/chart/timeTicks';
import type { TimeRange } from '../../domain/trend/trend';
import { SPACING } from '../theme';
import {
  type ChartInteraction,
  type Enlargement,
  type SubplotModel,
  VALUE_AXIS_WIDTH,
} from './chartModel';
import { EventStrip } from './EventStrip';
import { ReferenceLegend } from './ReferenceLegend';
import { Subplot } from './Subplot';
import { TimeAxis } from './TimeAxis';
import { useChartGestures } from './useChartGestures';

/** A screen's and a card's padding on a phone, so that the first frame already has the right width. */
const ESTIMATED_HORIZONTAL_INSETS = 58;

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
  const { gesture, gestureRange, completedGestureCount } = useChartGestures(
    range,
    width,
    interaction,
  );
  const referenceLines = subplots.flatMap((model) => model.referenceLines ?? []);
  const layout = { range, gestureRange, width };
  return (
    <GestureDetector gesture={gesture}>
      <View onLayout={({ nativeEvent }) => setChartWidth(nativeEvent.layout.width)}>
        {/* Remounting replaces the transformed drawing and its transform in the same frame. */}
        <View key={completedGestureCount} style={styles.drawing}>
          {subplots.map((model) => (
            <Subplot
              key={model.label}
              model={model}
              layout={layout}
              height={plotHeight}
              crosshairMs={crosshairMs}
              enlargement={enlargement}
              onSelectPoint={interaction?.onSelectPoint}
            />
          ))}
          {eventTimesMs && <EventStrip timesMs={eventTimesMs} layout={layout} />}
          <TimeAxis ticks={calculateTicks(range, width)} layout={layout} />
        </View>
        {referenceLines.length > 0 && <ReferenceLegend lines={referenceLines} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Clips labels that a gesture moves away, but not one that is centred on the right edge.
  drawing: { overflow: 'hidden', marginRight: -SPACING.large, paddingRight: SPACING.large },
});
