import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme';
import { Chart, type ChartProps } from './Chart';

/** Divides `subplots` among charts that stand side by side and show the same range. */
export function ChartColumns({
  columnCount,
  subplots,
  ...chartProps
}: ChartProps & { columnCount: number }): ReactNode {
  const rowCount = Math.ceil(subplots.length / columnCount);
  return (
    <View style={styles.columns}>
      {Array.from({ length: columnCount }, (_, index) => (
        <View key={index} style={styles.column}>
          <Chart
            {...chartProps}
            subplots={subplots.slice(index * rowCount, (index + 1) * rowCount)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.large },
  column: { flex: 1 },
});
