import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getTimeX } from '../../domain/chart/timeScale';
import type { TimeLayout } from './chartModel';

const ANCHOR_WIDTH = 64;

interface TimeAnchorProps {
  timeMs: number;
  layout: TimeLayout;
  children: ReactNode;
}

/** Centres its children on `timeMs`, and moves them with a gesture without stretching them. */
export function TimeAnchor({
  timeMs,
  layout: { range, gestureRange, width },
  children,
}: TimeAnchorProps): ReactNode {
  const x = getTimeX(timeMs, range, width);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getTimeX(timeMs, gestureRange.get() ?? range, width) - x }],
  }));
  return (
    <Animated.View style={[styles.anchor, { left: x - ANCHOR_WIDTH / 2 }, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: 0, bottom: 0, width: ANCHOR_WIDTH, alignItems: 'center' },
});
