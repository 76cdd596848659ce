import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { MAX_VALUE_FONT_SCALE, SPACING, useColors } from './theme';

interface ValueChangeProps {
  oldValue: string;
  newValue: string;
}

export function ValueChange({ oldValue, newValue }: ValueChangeProps): ReactNode {
  const colors = useColors();
  return (
    <View accessible aria-label={`Old ${oldValue}, new ${newValue}`} style={styles.container}>
      <View>
        <Text variant="captionStrong" color="secondaryText">
          Old
        </Text>
        <Text variant="value" maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}>
          {oldValue}
        </Text>
      </View>
      <ArrowRight color={colors.text} />
      <View>
        <Text variant="captionStrong" color="secondaryText">
          New
        </Text>
        <Text variant="value" maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE} color="accent">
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
