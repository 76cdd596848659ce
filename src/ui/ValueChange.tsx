import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { MAX_VALUE_FONT_SCALE, SPACING, useColors } from './theme';
import { useScaledWidth } from './useScaledWidth';

/** Below this, two values such as "1200 rpm" fit on one line only in a smaller size. */
const MIN_FULL_SIZE_WIDTH = 360;

interface ValueChangeProps {
  oldValue: string;
  newValue: string;
}

export function ValueChange({ oldValue, newValue }: ValueChangeProps): ReactNode {
  const colors = useColors();
  const variant = useScaledWidth() >= MIN_FULL_SIZE_WIDTH ? 'value' : 'smallValue';
  return (
    <View accessible aria-label={`Old ${oldValue}, new ${newValue}`} style={styles.container}>
      <View>
        <Text variant="captionStrong" color="secondaryText">
          Old
        </Text>
        <Text variant={variant} maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}>
          {oldValue}
        </Text>
      </View>
      <ArrowRight color={colors.text} />
      <View>
        <Text variant="captionStrong" color="secondaryText">
          New
        </Text>
        <Text variant={variant} maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE} color="accent">
          {newValue}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: SPACING.small,
    paddingVertical: SPACING.small,
  },
});
