import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';
import type { ChartView } from './useChartView';

/** Always as high as its button, so that the chart does not move under the finger. */
export function ChartHeader({
  caption,
  accessory,
  chartView: { baseView, view, crosshair, setView },
}: {
  caption: string;
  accessory: ReactNode;
  chartView: ChartView;
}): ReactNode {
  return (
    <View style={styles.header}>
      <Text variant="caption" color="secondaryText" style={styles.caption}>
        {caption}
      </Text>
      {(view !== baseView || crosshair) && (
        <Button
          label={baseView.type === 'fixed' ? 'Reset view' : 'Back to live'}
          onPress={() => setView(baseView)}
        />
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.small,
  },
  caption: { flex: 1 },
});
