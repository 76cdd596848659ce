import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ComposedGesture, GestureDetector } from 'react-native-gesture-handler';

import { SPACING } from '../theme';
import { memoizeWrapper } from './memoizeWrapper';

interface GestureAreaProps {
  gesture: ComposedGesture;

  onWidthChange: (width: number) => void;
  children: ReactNode;
}

export const GestureArea = memoizeWrapper(function GestureArea({
  gesture,
  onWidthChange,
  children,
}: GestureAreaProps) {
  return (
    <GestureDetector gesture={gesture}>
      <View onLayout={({ nativeEvent }) => onWidthChange(nativeEvent.layout.width)}>
        <View style={styles.drawing}>{children}</View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  // Clips labels that a gesture moves away, but not one that is centred on the right edge.
  drawing: { overflow: 'hidden', marginRight: -SPACING.large, paddingRight: SPACING.large },
});
