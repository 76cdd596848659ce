import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { calculateTimeTicks } from '../../domain/chart/timeTicks';
import type { TimeRange } from '../../domain/trend/trend';
import { Text } from '../Text';
import { SPACING, TEXT_STYLES } from '../theme';
import { type SubplotModel, VALUE_AXIS_WIDTH } from './chartModel';
import { EventStrip } from './EventStrip';
import { ReferenceLegend } from './ReferenceLegend';
import { Subplot } from './Subplot';
import { TimeAnchor } from './TimeAnchor';
import { type ChartInteraction, useChartGestures } from './useChartGestures';

/** A screen's and a card's padding on a phone, so that the first frame already has the right width. */
const ESTIMATED_HORIZONTAL_INSETS = 58;

interface ChartProps {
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
            />
          ))}
          {eventTimesMs && <EventStrip timesMs={eventTimesMs} layout={layout} />}
          <View aria-hidden style={styles.timeAxis}>
            {calculateTicks(range, width).map(({ timeMs, label }) => (
              <TimeAnchor key={timeMs} timeMs={timeMs} layout={layout}>
                <Text variant="axis" color="secondaryText" allowFontScaling={false}>
                  {label}
                </Text>
              </TimeAnchor>
            ))}
          </View>
        </View>
        <ReferenceLegend lines={subplots.flatMap(({ referenceLines = [] }) => referenceLines)} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Clips labels that a gesture moves away, but not one that is centred on the right edge.
  drawing: { overflow: 'hidden', marginRight: -SPACING.large, paddingRight: SPACING.large },
  timeAxis: { height: TEXT_STYLES.axis.lineHeight, marginLeft: VALUE_AXIS_WIDTH },
});
