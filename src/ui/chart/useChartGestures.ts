import { useEffect, useMemo, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import type { TimeRange } from '../../domain/trend/trend';
import { panRange, zoomRange } from '../../domain/trend/trendView';
import {
  type ChartInteraction,
  type GestureLayout,
  type GestureState,
  VALUE_AXIS_WIDTH,
} from './chartModel';

/** The movement in points that distinguishes a pan from a tap, and from scrolling the screen. */
export const TOUCH_SLOP = 10;

/** Pan and pinch change only `gestureState`, on the UI thread. React renders once, when both end. */
export function useChartGestures(
  range: TimeRange,
  width: number,
  interaction: ChartInteraction | undefined,
): { gesture: ComposedGesture; layout: GestureLayout } {
  const isEnabled = interaction !== undefined;
  const currentTimeMs = interaction?.currentTimeMs ?? range.toMs;
  // A shared value, so that a poll does not rebuild the gestures.
  const drawing = useSharedValue({ range, currentTimeMs });
  useEffect(() => drawing.set({ range, currentTimeMs }), [currentTimeMs, drawing, range]);
  const gestureState = useSharedValue<GestureState | null>(null);
  const activeGestureCount = useSharedValue(0);
  const [drawingIndex, setDrawingIndex] = useState(0);
  const commitRange = useLatestCallback((newRange: TimeRange) => {
    interaction?.onRangeChange(newRange);
    setDrawingIndex((index) => index + 1);
  });

  return useMemo(() => {
    const startGesture = (): void => {
      'worklet';
      activeGestureCount.set(activeGestureCount.get() + 1);
    };
    const getShownRange = (): TimeRange => {
      'worklet';
      const state = gestureState.get();
      return state?.drawingIndex === drawingIndex ? state.shownRange : drawing.get().range;
    };
    const showRange = (shownRange: TimeRange): void => {
      'worklet';
      gestureState.set({ drawingIndex, drawnRange: drawing.get().range, shownRange });
    };
    const endGesture = (): void => {
      'worklet';
      activeGestureCount.set(activeGestureCount.get() - 1);
      if (activeGestureCount.get() === 0 && gestureState.get()?.drawingIndex === drawingIndex) {
        scheduleOnRN(commitRange, getShownRange());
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
        showRange(panRange(getShownRange(), -changeX / width, drawing.get().currentTimeMs));
      })
      .onEnd(endGesture);
    const pinch = Gesture.Pinch()
      .withTestId('chartPinch')
      .enabled(isEnabled)
      .onStart(startGesture)
      .onChange(({ scaleChange, focalX }) => {
        const focalFraction = (focalX - VALUE_AXIS_WIDTH) / width;
        showRange(
          zoomRange(getShownRange(), scaleChange, focalFraction, drawing.get().currentTimeMs),
        );
      })
      .onEnd(endGesture);
    return {
      gesture: Gesture.Simultaneous(pan, pinch),
      layout: { gestureState, drawingIndex, width },
    };
  }, [activeGestureCount, commitRange, drawing, drawingIndex, gestureState, isEnabled, width]);
}
