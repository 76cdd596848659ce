import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TimeTick } from '../../domain/chart/timeTicks';
import type { TimeRange } from '../../domain/trend/trend';
import { TEXT_STYLES } from '../theme';
import { type GestureLayout, VALUE_AXIS_WIDTH } from './chartModel';
import { TimeAnchor } from './TimeAnchor';

interface TimeAxisProps {
  ticks: readonly TimeTick[];
  range: TimeRange;
  layout: GestureLayout;
}

export function TimeAxis({ ticks, range, layout }: TimeAxisProps): ReactNode {
  return (
    <View aria-hidden style={styles.axis}>
      {ticks.map(({ timeMs, label }) => (
        <TimeAnchor key={timeMs} timeMs={timeMs} range={range} layout={layout} label={label} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: TEXT_STYLES.axis.lineHeight, marginLeft: VALUE_AXIS_WIDTH },
});
