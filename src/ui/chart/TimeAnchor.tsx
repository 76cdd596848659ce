import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getTimeX } from '../../domain/chart/timeScale';
import type { TimeRange } from '../../domain/trend/trend';
import { AxisLabel } from './AxisLabel';
import type { GestureLayout } from './chartModel';

const ANCHOR_WIDTH = 64;

interface TimeAnchorProps {
  timeMs: number;
  range: TimeRange;
  layout: GestureLayout;
  label?: string;
  children?: ReactNode;
}

/** Centres its content on `timeMs`, and moves it with a gesture without stretching it. */
export function TimeAnchor({ timeMs, range, layout, label, children }: TimeAnchorProps): ReactNode {
  return (
    <View
      style={[styles.anchor, { left: getTimeX(timeMs, range, layout.width) - ANCHOR_WIDTH / 2 }]}
    >
      <MovingContent timeMs={timeMs} layout={layout} label={label}>
        {children}
      </MovingContent>
    </View>
  );
}

const MovingContent = memo(function MovingContent({
  timeMs,
  layout: { gestureState, drawingIndex, width },
  label,
  children,
}: Omit<TimeAnchorProps, 'range'>) {
  const animatedStyle = useAnimatedStyle(() => {
    const state = gestureState.get();
    const translateX =
      state?.drawingIndex === drawingIndex
        ? getTimeX(timeMs, state.shownRange, width) - getTimeX(timeMs, state.drawnRange, width)
        : 0;
    return { transform: [{ translateX }] };
  });
  return (
    <Animated.View style={[styles.content, animatedStyle]}>
      {label === undefined ? children : <AxisLabel label={label} />}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: 0, bottom: 0, width: ANCHOR_WIDTH },
  content: { flex: 1, alignItems: 'center' },
});
