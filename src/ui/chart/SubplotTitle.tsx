import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { GuardedPressable } from '../GuardedPressable';
import { Text } from '../Text';
import { PRESSED_STYLE, RADII, SPACING, useColors, useSeriesColor } from '../theme';
import { type Enlargement, type SubplotModel, VALUE_AXIS_WIDTH } from './chartModel';

interface SubplotTitleProps extends Pick<SubplotModel, 'id' | 'label' | 'colorIndex'> {
  height: number;
  marginBottom: number;
  enlargement: Enlargement | undefined;
}

export const SubplotTitle = memo(function SubplotTitle({
  id,
  label,
  colorIndex,
  height,
  marginBottom,
  enlargement,
}: SubplotTitleProps) {
  const colors = useColors();
  const color = useSeriesColor(colorIndex);
  const title = (
    <>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <Text variant="caption" numberOfLines={1}>
        {label}
      </Text>
    </>
  );
  if (!enlargement) {
    return <View style={[styles.title, { height, marginBottom }]}>{title}</View>;
  }
  const isEnlarged = enlargement.enlargedId === id;
  const Icon = isEnlarged ? Minimize2 : Maximize2;
  return (
    <GuardedPressable
      role="button"
      aria-label={`${isEnlarged ? 'Reduce' : 'Enlarge'} ${label}`}

      onPress={() => enlargement.onToggle(id)}
      style={({ pressed }) => [styles.title, { height, marginBottom }, pressed && PRESSED_STYLE]}
    >
      {title}
      <Icon size={14} color={colors.accent} />
    </GuardedPressable>
  );
});

const styles = StyleSheet.create({
  title: {
    // Above the plot, whose tap target overlaps it.
    zIndex: 1,
    paddingRight: SPACING.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    alignSelf: 'flex-start',
    paddingLeft: VALUE_AXIS_WIDTH,
  },

  swatch: { width: 12, height: 4, borderRadius: RADII.bar },
});
