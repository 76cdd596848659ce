import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TimeTick } from '../../domain/chart/timeTicks';
import { TEXT_STYLES } from '../theme';
import { AxisLabel } from './AxisLabel';
import { type TimeLayout, VALUE_AXIS_WIDTH } from './chartModel';
import { TimeAnchor } from './TimeAnchor';

export function TimeAxis({
  ticks,
  layout,
}: {
  ticks: readonly TimeTick[];
  layout: TimeLayout;
}): ReactNode {
  return (
    <View aria-hidden style={styles.axis}>
      {ticks.map(({ timeMs, label }) => (
        <TimeAnchor key={timeMs} timeMs={timeMs} layout={layout}>
          <AxisLabel label={label} />
        </TimeAnchor>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: TEXT_STYLES.axis.lineHeight, marginLeft: VALUE_AXIS_WIDTH },
});
