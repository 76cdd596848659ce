import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getTimeX } from '../../domain/chart/timeScale';
import { useColors } from '../theme';
import { type TimeLayout, VALUE_AXIS_WIDTH } from './chartModel';
import { GestureLayer } from './GestureLayer';

const STRIP_HEIGHT = 10;

/** A diamond above the time axis for each of `timesMs`. */
export function EventStrip({
  timesMs,
  layout,
}: {
  timesMs: readonly number[];
  layout: TimeLayout;
}): ReactNode {
  const colors = useColors();
  const path = timesMs
    .map((timeMs) => `M${getTimeX(timeMs, layout.range, layout.width)} 0l4 4l-4 4l-4 -4z`)
    .join('');
  return (
    <View accessible aria-label={`Events marked: ${timesMs.length}`} style={styles.strip}>
      <GestureLayer layout={layout}>
        <Svg width={layout.width} height={STRIP_HEIGHT}>
          <Path d={path} fill={colors.secondaryText} />
        </Svg>
      </GestureLayer>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: STRIP_HEIGHT, marginLeft: VALUE_AXIS_WIDTH, overflow: 'hidden' },
});
