import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { type ColorName, SPACING, TEXT_STYLES, useColors } from './theme';

interface IconLabelProps {
  icon: LucideIcon;
  label: string;
  color: ColorName;
  variant?: 'heading' | 'label' | 'captionStrong' | 'caption';
  maxFontSizeMultiplier?: number;
}

export function IconLabel({
  icon: Icon,
  label,
  color,
  variant = 'captionStrong',
  maxFontSizeMultiplier,
}: IconLabelProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View>
        <Icon size={TEXT_STYLES[variant].fontSize + 2} color={colors[color]} />
      </View>
      <Text variant={variant} color={color} maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: SPACING.tiny },
});
