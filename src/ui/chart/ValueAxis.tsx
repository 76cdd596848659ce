import { memo } from 'react';
import { View } from 'react-native';

import type { ValueTick } from '../../domain/chart/valueScale';
import { createThemedStyles, SPACING, TEXT_STYLES } from '../theme';
import { AxisLabel } from './AxisLabel';
import { VALUE_AXIS_WIDTH } from './chartModel';

/** A label and a grid line for each tick. Most redraws leave the ticks unchanged. */
export const ValueAxis = memo(
  function ValueAxis({ ticks }: { ticks: readonly ValueTick[] }) {
    const styles = useStyles();
    return ticks.map(({ y, label }) => (
      <View key={label} style={[styles.tick, { top: y - TEXT_STYLES.axis.lineHeight / 2 }]}>
        <View style={styles.label}>
          <AxisLabel label={label} />
        </View>
        <View style={styles.gridLine} />
      </View>
    ));
  },
  (previous, next) => JSON.stringify(previous.ticks) === JSON.stringify(next.ticks),
);

const useStyles = createThemedStyles((colors) => ({
  tick: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', alignItems: 'center' },
  label: { minWidth: VALUE_AXIS_WIDTH, paddingRight: SPACING.tiny, alignItems: 'flex-end' },
  gridLine: { flex: 1, height: 1, backgroundColor: colors.border },
}));
