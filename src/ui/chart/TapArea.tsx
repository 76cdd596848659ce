import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { TOUCH_SLOP } from './useChartGestures';

interface TapAreaProps {
  id: string;
  onTap: (x: number, y: number) => void;
}

/** Covers its parent, and reports where it is tapped. */
export const TapArea = memo(function TapArea({ id, onTap }: TapAreaProps) {
  const tap = Gesture.Tap()
    .withTestId(`chartTap/${id}`)
    .maxDistance(TOUCH_SLOP)
    .runOnJS(true)
    .onStart(({ x, y }) => onTap(x, y));
  return (
    <GestureDetector gesture={tap}>
      <View style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});
