import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GuardedPressable } from './GuardedPressable';
import { MIN_TOUCH_SIZE, PRESSED_STYLE, useColors } from './theme';

interface IconButtonProps {
  icon: LucideIcon;
  accessibleName: string;
  isDisabled: boolean;
  onPress: () => void;
}

export function IconButton({
  icon: Icon,
  accessibleName,
  isDisabled,
  onPress,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <GuardedPressable
      role="button"
      aria-label={accessibleName}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && PRESSED_STYLE]}
    >
      <Icon color={isDisabled ? colors.border : colors.secondaryText} />
    </GuardedPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
