import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { GuardedPressable } from '../GuardedPressable';
import { Text } from '../Text';
import { MIN_TOUCH_SIZE, PRESSED_STYLE, RADII, SPACING, useColors, useSeriesColor } from '../theme';
import { type Enlargement, type SubplotModel, VALUE_AXIS_WIDTH } from './chartModel';

export const SUBPLOT_TITLE_HEIGHT = 28;

interface SubplotTitleProps extends Pick<SubplotModel, 'id' | 'label' | 'colorIndex'> {
  enlargement: Enlargement | undefined;
}

export const SubplotTitle = memo(function SubplotTitle({
  id,
  label,
  colorIndex,
  enlargement,
}: SubplotTitleProps) {
  const colors = useColors();
  const color = useSeriesColor(colorIndex);
  const title = (
    <>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <Text variant="caption">{label}</Text>
    </>
  );
  if (!enlargement) {
    return <View style={styles.title}>{title}</View>;
  }
  const isEnlarged = enlargement.enlargedId === id;
  const Icon = isEnlarged ? Minimize2 : Maximize2;
  return (
    <GuardedPressable
      role="button"
      aria-label={`${isEnlarged ? 'Reduce' : 'Enlarge'} ${label}`}

      onPress={() => enlargement.onToggle(id)}
      style={({ pressed }) => [
        styles.title,
        isEnlarged && styles.enlarged,
        pressed && PRESSED_STYLE,
      ]}
    >
      {title}
      <Icon size={14} color={colors.accent} />
    </GuardedPressable>
  );
});

const styles = StyleSheet.create({
  title: {
    paddingRight: SPACING.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    minHeight: SUBPLOT_TITLE_HEIGHT,
    paddingLeft: VALUE_AXIS_WIDTH,
  },
  enlarged: { minHeight: MIN_TOUCH_SIZE },
  swatch: { width: 12, height: 4, borderRadius: RADII.bar },
});
