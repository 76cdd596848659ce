import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { SPACING } from '../theme';
import { type ReferenceLine, VALUE_AXIS_WIDTH } from './chartModel';

export function ReferenceLegend({ lines }: { lines: readonly ReferenceLine[] }): ReactNode {
  return (
    <View style={styles.legend}>
      {lines.map(({ kind, label }) => (
        <Text key={label} aria-label={label} variant="caption" color="secondaryText">
          <Text variant="captionStrong" color={kind === 'setpoint' ? 'secondaryText' : 'critical'}>
            {kind === 'setpoint' ? '– – ' : '··· '}
          </Text>
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.medium,
    marginLeft: VALUE_AXIS_WIDTH,
  },
});
