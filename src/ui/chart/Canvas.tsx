import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { getTimeX } from '../../domain/chart/timeScale';
import { type GestureLayout, OVERLAY_STYLE } from './chartModel';
import { memoizeWrapper } from './memoizeWrapper';

interface CanvasProps {
  layout: GestureLayout;
  height: number;
  children: ReactNode;
}

/** An `Svg` that is stretched and moved with a gesture, because redrawing it per frame is slow. */
export const Canvas = memoizeWrapper(function Canvas({
  layout: { gestureState, drawingIndex, width },
  height,
  children,
}: CanvasProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const state = gestureState.get();
    if (state?.drawingIndex !== drawingIndex) {
      return { transform: [{ translateX: 0 }, { scaleX: 1 }] };
    }
    const {
      drawnRange: { fromMs, toMs },
      shownRange,
    } = state;
    const translateX = getTimeX((fromMs + toMs) / 2, shownRange, width) - width / 2;
    return {
      transform: [
        { translateX },
        { scaleX: (toMs - fromMs) / (shownRange.toMs - shownRange.fromMs) },
      ],
    };
  });
  return (
    <View aria-hidden style={styles.canvas}>
      <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
        <Svg width={width} height={height}>
          {children}
        </Svg>
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({ canvas: OVERLAY_STYLE });
