import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { GuardedPressable } from './GuardedPressable';
import { Text } from './Text';
import { type ColorName, MIN_TOUCH_SIZE, PRESSED_STYLE, RADII, SPACING, useColors } from './theme';

type ButtonVariant = 'primary' | 'secondary' | 'destructive';

const BUTTON_COLORS: Record<
  ButtonVariant | 'disabled',
  Record<'fill' | 'border' | 'label', ColorName>
> = {
  primary: { fill: 'accent', border: 'accent', label: 'textOnAccent' },
  secondary: { fill: 'surface', border: 'border', label: 'accent' },
  destructive: { fill: 'surface', border: 'border', label: 'critical' },
  disabled: { fill: 'border', border: 'border', label: 'secondaryText' },
};

interface ButtonProps {
  label: string;
  /** For a `label` that several buttons on one screen share. */
  accessibleName?: string;
  /** Spoken after the name, to identify what the button acts on. */
  accessibleHint?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Shown after the label. */
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Accepts a press the moment it appears. */
  isUrgent?: boolean;
}

export function Button({
  label,
  accessibleName = label,
  accessibleHint,
  onPress,
  variant = 'primary',
  icon: Icon,
  isDisabled = false,
  isBusy = false,
  isUrgent,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const colorNames = BUTTON_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <GuardedPressable
      role="button"
      aria-label={accessibleName}
      accessibilityHint={accessibleHint}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      isUrgent={isUrgent}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors[colorNames.fill], borderColor: colors[colorNames.border] },
        pressed && PRESSED_STYLE,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[colorNames.label]} />}
      <Text variant="heading" color={colorNames.label} style={styles.label}>
        {label}
      </Text>
      {Icon && <Icon size={18} color={colors[colorNames.label]} />}
    </GuardedPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.small,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  label: { textAlign: 'center' },
});
