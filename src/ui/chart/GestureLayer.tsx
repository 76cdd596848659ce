import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getTimeX } from '../../domain/chart/timeScale';
import type { TimeLayout } from './chartModel';

interface GestureLayerProps {
  layout: TimeLayout;
  children: ReactNode;
}

/** Stretches and moves its children with a gesture, because redrawing an `Svg` per frame is slow. */
export function GestureLayer({
  layout: { range, gestureRange, width },
  children,
}: GestureLayerProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    const shownRange = gestureRange.get() ?? range;
    const translateX = getTimeX((range.fromMs + range.toMs) / 2, shownRange, width) - width / 2;
    const scaleX = (range.toMs - range.fromMs) / (shownRange.toMs - shownRange.fromMs);
    return { transform: [{ translateX }, { scaleX }] };
  });
  return <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>;
}
