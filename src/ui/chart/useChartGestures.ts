import { useEffect, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { TimeRange } from '../../domain/trend/trend';
import { panRange, zoomRange } from '../../domain/trend/trendView';
import { type ChartInteraction, VALUE_AXIS_WIDTH } from './chartModel';

/** The movement in points that distinguishes a pan from a tap, and from scrolling the screen. */
export const TOUCH_SLOP = 10;

interface ChartGestures {
  gesture: ComposedGesture;
  gestureRange: SharedValue<TimeRange | null>;
  completedGestureCount: number;
}

/** Pan and pinch change only `gestureRange`, on the UI thread. React renders once, when both end. */
export function useChartGestures(
  range: TimeRange,
  width: number,
  interaction: ChartInteraction | undefined,
): ChartGestures {
  const gestureRange = useSharedValue<TimeRange | null>(null);
  const activeGestureCount = useSharedValue(0);
  const [completedGestureCount, setCompletedGestureCount] = useState(0);
  const isEnabled = interaction !== undefined;
  const currentTimeMs = interaction?.currentTimeMs ?? range.toMs;

  useEffect(() => {
    if (activeGestureCount.get() === 0) {
      gestureRange.set(null);
    }
  }, [activeGestureCount, completedGestureCount, gestureRange]);

  const commitRange = (newRange: TimeRange): void => {
    interaction?.onRangeChange(newRange);
    setCompletedGestureCount((count) => count + 1);
  };

  const startGesture = (): void => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() + 1);
  };
  const endGesture = (): void => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    const newRange = gestureRange.get();
    if (activeGestureCount.get() === 0 && newRange !== null) {
      scheduleOnRN(commitRange, newRange);
    }
  };

  const pan = Gesture.Pan()
    .withTestId('chartPan')
    .enabled(isEnabled)
    .averageTouches(true)
    .activeOffsetX([-TOUCH_SLOP, TOUCH_SLOP])
    .failOffsetY([-TOUCH_SLOP, TOUCH_SLOP])
    .onStart(startGesture)
    .onChange(({ changeX }) => {
      gestureRange.set(panRange(gestureRange.get() ?? range, -changeX / width, currentTimeMs));
    })
    .onEnd(endGesture);
  const pinch = Gesture.Pinch()
    .withTestId('chartPinch')
    .enabled(isEnabled)
    .onStart(startGesture)
    .onChange(({ scaleChange, focalX }) => {
      gestureRange.set(
        zoomRange(
          gestureRange.get() ?? range,
          scaleChange,
          (focalX - VALUE_AXIS_WIDTH) / width,
          currentTimeMs,
        ),
      );
    })
    .onEnd(endGesture);

  return {
    gesture: Gesture.Simultaneous(pan, pinch),
    gestureRange,
    completedGestureCount,
  };
}
